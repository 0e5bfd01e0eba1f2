import {connect} from 'node:http2';
import {SignJWT} from 'jose';
import {sharedCredential} from './credential.js';
import {
  failureOf,
  jsonOrEmpty,
  PUSH_LIFE_SECONDS,
  PUSH_TIMEOUT_MS,
} from './replies.js';

const DEAD_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
];

/** One HTTP/2 connection, opened again when it has ended. */
function createConnection(origin) {
  let session;

  return function request(headers, body) {
    if (!session || session.closed || session.destroyed) {
      // Each request under way reports the error too.
      session = connect(origin).on('error', () => {});
      session.unref();
    }
    const used = session;
    // A connection can die without a word, so silence ends all of it.
    const timer = setTimeout(() => used.destroy(), PUSH_TIMEOUT_MS);
    return new Promise((resolve, reject) => {
      let replyHeaders;
      let text = '';
      used
        .request({':method': 'POST', ...headers})
        .on('response', received => (replyHeaders = received))
        .on('data', chunk => (text += chunk))
        .on('error', reject)
        .on('close', () =>
          replyHeaders
            ? resolve({headers: replyHeaders, body: jsonOrEmpty(text)})
            : reject(new Error('APNs did not answer')),
        )
        .end(JSON.stringify(body));
    }).finally(() => clearTimeout(timer));
  };
}

export function createApns({settings, clock}) {
  const request = createConnection(settings.APNS_API_URL);
  const withJwt = sharedCredential(clock, () =>
    new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: settings.APNS_KEY_ID})
      .setIssuer(settings.APNS_TEAM_ID)
      .setIssuedAt(clock.now())
      .sign(settings.APNS_PRIVATE_KEY),
  );

  async function post(jwt, token, {title, body, data}) {
    const reply = await request(
      {
        ':path': `/3/device/${encodeURIComponent(token)}`,
        authorization: `bearer ${jwt}`,
        'apns-topic': settings.APNS_BUNDLE_ID,
        'apns-push-type': 'alert',
        'apns-collapse-id': data.bookingId,
        'apns-expiration': Math.floor(clock.now() / 1000) + PUSH_LIFE_SECONDS,
      },
      {aps: {alert: {title, body}, sound: 'default'}, ...data},
    );
    const {reason} = reply.body;
    return {
      status: reply.headers[':status'],
      retryAfter: reply.headers['retry-after'],
      reason,
      isExpired: reason === 'ExpiredProviderToken',
    };
  }

  return {
    /** Gives false when the token is dead, and throws when another try could help. */
    async send(token, push) {
      const reply = await withJwt(jwt => post(jwt, token, push));
      if (reply.status !== 200 && !DEAD_TOKEN_REASONS.includes(reply.reason)) {
        throw failureOf('APNs', reply, clock.now());
      }
      return reply.status === 200;
    },
  };
}
