import {randomUUID} from 'node:crypto';
import Fastify from 'fastify';
import {jwtVerify} from 'jose';
import {whenAwake} from '../hanging.js';
import {newKeys} from './keys.js';

const PROJECT_ID = 'ongi-stand-in';
const CLIENT_EMAIL = 'push@ongi-stand-in.test';
const MAX_PAYLOAD_BYTES = 4096;

const fcmError = errorCode => ({
  '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
  errorCode,
});

const badField = field => ({
  '@type': 'type.googleapis.com/google.rpc.BadRequest',
  fieldViolations: [{field}],
});

function faultyField({token, data, notification}) {
  if (!/^[\w:-]+$/.test(token)) {
    return 'message.token';
  }
  const isTooLarge =
    Buffer.byteLength(JSON.stringify({data, notification})) > MAX_PAYLOAD_BYTES;
  const isAllText = Object.values(data).every(
    value => typeof value === 'string',
  );
  return (isTooLarge || !isAllText) && 'message.data';
}

const refuse = (reply, code, status, ...details) =>
  reply.code(code).send({error: {code, status, details}});

/** Firebase Cloud Messaging's HTTP v1 API, with Google's token endpoint. */
export async function startFcmStandIn({clock, phones}) {
  const {publicKey, pem} = await newKeys('rsa', {modulusLength: 2048});
  const standIn = {
    hangs: false,
    failure: null,
    credentials: new Set(),
    expired: new Set(),
  };
  const server = Fastify({forceCloseConnections: true});
  const tokenUri = () => `${server.listeningOrigin}/token`;

  server.addHook('onRequest', () => whenAwake(standIn));
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (request, form) => new URLSearchParams(form),
  );

  server.post('/token', async ({body}, reply) => {
    const {payload} = await jwtVerify(body.get('assertion'), publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: tokenUri(),
      requiredClaims: ['exp'],
      maxTokenAge: '1h',
      currentDate: clock.now(),
    }).catch(() => ({}));
    if (
      body.get('grant_type') !==
        'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload?.scope !== 'https://www.googleapis.com/auth/firebase.messaging'
    ) {
      return reply.code(400).send({error: 'invalid_grant'});
    }
    const accessToken = randomUUID();
    standIn.credentials.add(accessToken);
    return {access_token: accessToken, expires_in: 3599, token_type: 'Bearer'};
  });

  server.post(
    `/v1/projects/${PROJECT_ID}/messages::send`,
    async ({headers, body: {message}}, reply) => {
      if (standIn.failure) {
        const {status, retryAfter} = standIn.failure;
        reply.headers(retryAfter ? {'retry-after': retryAfter} : {});
        return refuse(
          reply,
          status,
          status === 429 ? 'RESOURCE_EXHAUSTED' : 'UNAVAILABLE',
        );
      }
      const accessToken = headers.authorization?.replace(/^Bearer /, '');
      if (
        !standIn.credentials.has(accessToken) ||
        standIn.expired.has(accessToken)
      ) {
        return refuse(reply, 401, 'UNAUTHENTICATED');
      }
      const field = faultyField(message);
      if (field) {
        return refuse(reply, 400, 'INVALID_ARGUMENT', badField(field));
      }
      const {token, data, notification, android} = message;
      if (phones.isUninstalled(token)) {
        return refuse(reply, 404, 'NOT_FOUND', fcmError('UNREGISTERED'));
      }
      const {channelId} = android.notification;
      phones.receive({
        token,
        platform: 'android',
        ...notification,
        data,
        channelId,
      });
      return {name: `projects/${PROJECT_ID}/messages/${randomUUID()}`};
    },
  );
  await server.listen({host: '127.0.0.1', port: 0});

  return Object.assign(standIn, {
    environment: {
      FCM_API_URL: server.listeningOrigin,
      FCM_SERVICE_ACCOUNT: JSON.stringify({
        project_id: PROJECT_ID,
        client_email: CLIENT_EMAIL,
        private_key: pem,
        token_uri: tokenUri(),
      }),
    },
    close: () => server.close(),
  });
}
