// Apart from schemas.js, so that signing in does not load the country list.
import {optionalText, z} from '../fields.js';
import {MAX_PHONE_LENGTH} from './limits.js';
import {accountProblems} from './refusals.js';
import {codeAndPasswordSchema, displayName} from './schemas.js';
import {COUNTRIES, entryOf, LANGUAGES} from './world.js';

const country = z
  .string(accountProblems.notACountry)
  .toUpperCase()
  .refine(code => entryOf(COUNTRIES, code), accountProblems.notACountry)
  .nullish();

const preferredLanguage = z
  .string(accountProblems.notALanguage)
  .toLowerCase()
  .refine(code => entryOf(LANGUAGES, code), accountProblems.notALanguage);

export const signUpSchema = codeAndPasswordSchema.extend({
  displayName,
  country,
});

/** `phone` is still as typed: `readPhone` needs the country to read it. */
export const profileSchema = z
  .object({
    displayName,
    country,
    preferredLanguage,
    phone: optionalText({max: MAX_PHONE_LENGTH}),
  })
  .partial();
