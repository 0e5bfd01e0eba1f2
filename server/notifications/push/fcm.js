import {addMillis, HOUR_MS} from '@ongi/rules/time';
import {SignJWT} from 'jose';
import {sharedCredential} from './credential.js';
import {
  failureOf,
  jsonOrEmpty,
  PUSH_LIFE_SECONDS,
  PUSH_TIMEOUT_MS,
} from './replies.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ANDROID_CHANNEL = 'bookings';

async function post(url, request) {
  const reply = await fetch(url, {
    method: 'POST',
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    ...request,
  });
  return {
    status: reply.status,
    retryAfter: reply.headers.get('retry-after'),
    body: jsonOrEmpty(await reply.text()),
    isExpired: reply.status === 401,
  };
}

async function obtainAccessToken(account, now) {
  const assertion = await new SignJWT({scope: SCOPE})
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(addMillis(now, HOUR_MS))
    .sign(account.private_key);
  const reply = await post(account.token_uri, {
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!reply.body.access_token) {
    throw failureOf('Google', {...reply, reason: reply.body.error}, now);
  }
  return reply.body.access_token;
}

// A bad token and a bad message are both a 400, and only the details differ.
const blamesToken = ({errorCode, fieldViolations = []}) =>
  ['UNREGISTERED', 'SENDER_ID_MISMATCH'].includes(errorCode) ||
  fieldViolations.some(({field}) => field === 'message.token');

export function createFcm({settings, clock}) {
  const account = settings.FCM_SERVICE_ACCOUNT;
  const url = `${settings.FCM_API_URL}/v1/projects/${account.project_id}/messages:send`;
  const withAccessToken = sharedCredential(clock, () =>
    obtainAccessToken(account, clock.now()),
  );

  return {
    /** Gives false when the token is dead, and throws when another try could help. */
    async send(token, {title, body, data}) {
      const message = {
        token,
        data,
        notification: {title, body},
        android: {
          priority: 'high',
          ttl: `${PUSH_LIFE_SECONDS}s`,
          notification: {channelId: ANDROID_CHANNEL, tag: data.bookingId},
        },
      };
      const reply = await withAccessToken(accessToken =>
        post(url, {
          headers: {
            authorization: `Bearer ${accessToken}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({message}),
        }),
      );
      const {status: reason, details = []} = reply.body.error ?? {};
      if (reply.status !== 200 && !details.some(blamesToken)) {
        throw failureOf('FCM', {...reply, reason}, clock.now());
      }
      return reply.status === 200;
    },
  };
}
