import {PROVIDERS} from '@ongi/rules/accounts/methods';
import {z} from '@ongi/rules/fields';
import {
  done,
  empty,
  notJson,
  optionalText,
  shape,
  text,
} from '../shapes/common.js';

export const serviceReplies = {
  'GET /health': {200: shape({status: z.literal('ok')})},
  'GET /about': {
    200: shape({
      providers: z.array(z.enum(PROVIDERS)),
      operator: shape({
        name: text,
        email: text,
        phone: optionalText,
        address: optionalText,
      }),
    }),
  },
};

export const notificationReplies = {
  'PUT /me/push-token': {200: done},
  'GET /live': {101: empty},
};

export const pictureReplies = {
  'POST /photos': {201: shape({url: text})},
  'GET /photos/:name': {200: notJson('image/webp'), 304: empty},
  'GET /photos/card/:name': {200: notJson('image/webp'), 304: empty},
  'GET /maps/:id/:name': {200: notJson('image/webp'), 304: empty},
};
