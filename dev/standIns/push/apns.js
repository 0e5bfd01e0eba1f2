import {once} from 'node:events';
import {createServer} from 'node:http2';
import {text} from 'node:stream/consumers';
import {jwtVerify} from 'jose';
import {whenAwake} from '../hanging.js';
import {newKeys} from './keys.js';

const TEAM_ID = 'STANDIN123';
const KEY_ID = 'STANDINKEY';
const BUNDLE_ID = 'app.ongi';
const MAX_PAYLOAD_BYTES = 4096;

/** Apple's push service, over HTTP/2 without TLS. */
export async function startApnsStandIn({clock, phones}) {
  const {publicKey, pem} = await newKeys('ec', {namedCurve: 'P-256'});
  const standIn = {
    hangs: false,
    failure: null,
    credentials: new Set(),
    expired: new Set(),
  };
  const sessions = new Set();

  async function credentialProblem(authorization = '') {
    const jwt = authorization.replace(/^bearer /, '');
    try {
      const {protectedHeader} = await jwtVerify(jwt, publicKey, {
        algorithms: ['ES256'],
        issuer: TEAM_ID,
        maxTokenAge: '1h',
        currentDate: clock.now(),
      });
      standIn.credentials.add(jwt);
      if (protectedHeader.kid !== KEY_ID) {
        return 'InvalidProviderToken';
      }
      return standIn.expired.has(jwt) && 'ExpiredProviderToken';
    } catch ({claim}) {
      return claim === 'iat' ? 'ExpiredProviderToken' : 'InvalidProviderToken';
    }
  }

  async function answer(headers, payload) {
    await whenAwake(standIn);
    if (standIn.failure) {
      const {status, retryAfter} = standIn.failure;
      return [
        status,
        status === 429 ? 'TooManyRequests' : 'ServiceUnavailable',
        retryAfter,
      ];
    }
    const token = /^\/3\/device\/([0-9a-f]+)$/.exec(headers[':path'])?.[1];
    const refusal = [
      [405, headers[':method'] !== 'POST' && 'MethodNotAllowed'],
      [403, await credentialProblem(headers.authorization)],
      [400, headers['apns-topic'] !== BUNDLE_ID && 'TopicDisallowed'],
      [400, headers['apns-push-type'] !== 'alert' && 'InvalidPushType'],
      [400, !token && 'BadDeviceToken'],
      [410, phones.isUninstalled(token) && 'Unregistered'],
      [
        413,
        Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES && 'PayloadTooLarge',
      ],
    ].find(([, reason]) => reason);
    if (!refusal) {
      const {aps, ...data} = JSON.parse(payload);
      phones.receive({token, platform: 'ios', ...aps.alert, data});
    }
    return refusal ?? [200];
  }

  const server = createServer((request, reply) =>
    text(request)
      .then(payload => answer(request.headers, payload))
      .then(([status, reason, retryAfter]) =>
        reply
          .writeHead(status, retryAfter ? {'retry-after': retryAfter} : {})
          .end(reason && JSON.stringify({reason})),
      )
      .catch(() => reply.destroy()),
  ).on('session', session => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(standIn, {
    environment: {
      APNS_API_URL: `http://127.0.0.1:${server.address().port}`,
      APNS_PRIVATE_KEY: pem,
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
    },
    dropConnections: () => sessions.forEach(session => session.destroy()),
    close() {
      standIn.dropConnections();
      server.close();
    },
  });
}
