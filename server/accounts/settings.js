import {z} from '@ongi/rules/fields';
import {origin, privateKey} from '../settingFields.js';

const optional = z.string().optional();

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
