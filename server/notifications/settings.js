import {z} from '@ongi/rules/fields';
import {origin, privateKey, readWith} from '../settingFields.js';

const serviceAccountFile = z.object({
  project_id: z.string(),
  client_email: z.string(),
  token_uri: z.url(),
  private_key: privateKey,
});

export const pushSettings = {
  APNS_PRIVATE_KEY: privateKey.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().default('app.ongi'),
  APNS_API_URL: origin('https://api.push.apple.com'),

  FCM_SERVICE_ACCOUNT: readWith(
    json => serviceAccountFile.parse(JSON.parse(json)),
    "the text of Firebase's service account JSON file",
  ).optional(),
  FCM_API_URL: origin('https://fcm.googleapis.com'),
};
