import {email, optionalText, text, z} from '../fields.js';
import {fieldProblems} from '../refusals.js';
import {isStorable} from '../text.js';
import {
  CODE_DIGITS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits.js';
import {accountProblems} from './refusals.js';

export const displayName = text({max: MAX_NAME_LENGTH});

// A password is never trimmed: its spaces are part of it.
const password = z
  .string(fieldProblems.required)
  .min(1, {error: fieldProblems.required, abort: true})
  .refine(isStorable, fieldProblems.notText)
  .refine(
    value => Array.from(value).length <= MAX_PASSWORD_LENGTH,
    fieldProblems.tooLong(MAX_PASSWORD_LENGTH),
  );

const newPassword = password.refine(
  value => Array.from(value).length >= MIN_PASSWORD_LENGTH,
  fieldProblems.tooShort(MIN_PASSWORD_LENGTH),
);

// A code may be pasted with spaces, or typed in full-width digits.
const code = z
  .string(accountProblems.notACode)
  .overwrite(value => value.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), accountProblems.notACode);

export const addressSchema = z.object({email});

export const passwordSchema = z.object({password});

export const newPasswordSchema = z.object({password: newPassword});

export const loginSchema = z.object({email, password});

export const codeSchema = z.object({email, code});

export const codeAndPasswordSchema = codeSchema.extend({password: newPassword});

// Tokens go on into headers and forms, so only printable ASCII will do.
export const providerToken = z
  .string(fieldProblems.required)
  .regex(/^[!-~]{1,8192}$/, accountProblems.notAToken);

/** What each provider's login gives the app to send. */
export const providerSchemas = {
  apple: z.object({
    identityToken: providerToken,
    authorizationCode: providerToken,
    nonce: providerToken,
    displayName: optionalText({max: 1000}),
  }),
  kakao: z.object({accessToken: providerToken}),
  naver: z.object({refreshToken: providerToken}),
};
