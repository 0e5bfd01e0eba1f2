import {PROVIDERS, SIGN_IN_METHODS} from '@ongi/rules/accounts/methods';
import {ROLES} from '@ongi/rules/accounts/roles';
import {z} from '@ongi/rules/fields';
import {
  count,
  done,
  id,
  instant,
  named,
  optionalText,
  shape,
  text,
} from '../shapes/common.js';

export const user = named(
  'User',
  shape({
    id,
    authUid: id,
    role: z.enum(ROLES),
    displayName: text,
    email: optionalText,
    country: optionalText,
    phone: optionalText,
    preferredLanguage: text,
    placeId: id.nullable().describe('Where a staff member works'),
    createdAt: instant,
    methods: z.array(z.enum(SIGN_IN_METHODS)),
  }),
);

const signIn = named(
  'SignIn',
  shape({
    accessToken: text,
    refreshToken: text.optional().describe('Absent when it is set as a cookie'),
    user,
  }),
);

const ofProviders = PROVIDERS.flatMap(provider => [
  [`POST /auth/${provider}`, {200: signIn}],
  [`POST /me/confirm/${provider}`, {200: done}],
  [`POST /me/methods/${provider}`, {200: user}],
]);

export const accountReplies = {
  'POST /auth/signup': {200: done},
  'POST /auth/verify': {200: signIn},
  'POST /auth/forgot': {200: done},
  'POST /auth/reset': {200: signIn},
  'POST /auth/login': {200: signIn},
  'POST /auth/refresh': {200: signIn},
  'POST /auth/logout': {200: done},
  'POST /auth/apple/notifications': {200: done},
  ...Object.fromEntries(ofProviders),
  'GET /me': {200: user},
  'PUT /me': {200: user},
  'DELETE /me': {200: done},
  'GET /me/deletion': {200: shape({liveBookings: count, reviews: count})},
  'POST /me/confirm/email': {200: done},
  'POST /me/email/code': {200: done},
  'PUT /me/email': {200: user},
  'PUT /me/password': {200: user},
  'DELETE /me/methods/:method': {200: user},
};
