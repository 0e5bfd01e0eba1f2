import {createPrivateKey} from 'node:crypto';
import {z} from '@ongi/rules/fields';

const optional = z.string().optional();

const origin = usual =>
  z
    .url({protocol: /^https?$/, error: `an origin, like ${usual}`})
    .transform(url => url.replace(/\/+$/, ''))
    .default(usual);

const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue("the text of the key's .p8 file");
    return z.NEVER;
  }
});

export const accountSettings = {
  OPERATOR_NAME: z.string().default('Ongi'),
  OPERATOR_EMAIL: z.email('the address that answers support mail').optional(),
  OPERATOR_PHONE: optional,
  OPERATOR_ADDRESS: optional,

  KAKAO_APP_ID: z
    .string()
    .regex(/^\d+$/, "the Kakao app's numeric id, not one of its keys")
    .optional(),
  KAKAO_ADMIN_KEY: optional,
  KAKAO_API_URL: origin('https://kapi.kakao.com'),

  NAVER_CLIENT_ID: optional,
  NAVER_CLIENT_SECRET: optional,
  NAVER_AUTH_URL: origin('https://nid.naver.com'),
  NAVER_API_URL: origin('https://openapi.naver.com'),

  APPLE_BUNDLE_ID: optional,
  APPLE_TEAM_ID: optional,
  APPLE_KEY_ID: optional,
  APPLE_PRIVATE_KEY: privateKey.optional(),
  APPLE_SERVICES_ID: optional,
  APPLE_REDIRECT_URI: optional,
  APPLE_API_URL: origin('https://appleid.apple.com'),
};
