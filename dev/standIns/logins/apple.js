import {hash} from 'node:crypto';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';
import {idOf, newToken, serveProvider} from './provider.js';

const ISSUER = 'https://appleid.apple.com';
const SIGNING_KEY_ID = 'stand-in';
const TOKEN_SECONDS = 600;

const OUR_APP = {
  APPLE_BUNDLE_ID: 'app.ongi',
  APPLE_SERVICES_ID: 'app.ongi.android',
  APPLE_REDIRECT_URI: 'https://ongi.test/apple',
  APPLE_TEAM_ID: 'TEAM000000',
  APPLE_KEY_ID: 'KEY0000000',
};

const subjectOf = account => `001234.${idOf(account, 'hex').slice(0, 32)}.0456`;

/** Set `down` for an outage. A name is given on an account's first login only. */
export async function startApple({clock}) {
  const developerKey = await generateKeyPair('ES256', {extractable: true});
  // An RSA key is slow to make, and most runs never sign in with Apple.
  let madeKey;
  const signingKey = () => (madeKey ??= generateKeyPair('RS256'));
  const codes = new Map();
  const refreshTokens = new Map();
  const introduced = new Set();
  const standIn = {down: false, revoked: []};

  const nowInSeconds = () => Math.floor(clock.now() / 1000);

  const sign = async claims =>
    new SignJWT({
      iss: ISSUER,
      aud: OUR_APP.APPLE_BUNDLE_ID,
      iat: nowInSeconds(),
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid: SIGNING_KEY_ID})
      .sign((await signingKey()).privateKey);

  async function checkClient({body}, reply) {
    const secret = await jwtVerify(body.client_secret, developerKey.publicKey, {
      issuer: OUR_APP.APPLE_TEAM_ID,
      subject: body.client_id,
      audience: ISSUER,
      currentDate: clock.now(),
    }).catch(() => null);
    if (secret?.protectedHeader.kid !== OUR_APP.APPLE_KEY_ID) {
      return reply.code(400).send({error: 'invalid_client'});
    }
  }

  async function exchangeCode({body}, reply) {
    const login = codes.get(body.code);
    const redirectUri =
      body.client_id === OUR_APP.APPLE_SERVICES_ID
        ? OUR_APP.APPLE_REDIRECT_URI
        : undefined;
    if (
      !codes.delete(body.code) ||
      login.audience !== body.client_id ||
      body.redirect_uri !== redirectUri
    ) {
      return reply.code(400).send({error: 'invalid_grant'});
    }
    const refreshToken = newToken();
    refreshTokens.set(refreshToken, login);
    return {
      access_token: newToken(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: login.identityToken,
    };
  }

  async function revoke({body}, reply) {
    const login = refreshTokens.get(body.token);
    if (login?.audience === body.client_id) {
      introduced.delete(login.account);
      standIn.revoked.push(login.account);
    }
    return reply.send();
  }

  const {url, close} = await serveProvider(server => {
    server.addHook('onRequest', async (request, reply) =>
      standIn.down ? reply.code(503).send('Service Unavailable') : undefined,
    );
    server.get('/auth/keys', async () => {
      const key = await exportJWK((await signingKey()).publicKey);
      return {keys: [{...key, kid: SIGNING_KEY_ID, use: 'sig', alg: 'RS256'}]};
    });
    server.post('/auth/token', {preHandler: checkClient}, exchangeCode);
    server.post('/auth/revoke', {preHandler: checkClient}, revoke);
  });

  return Object.assign(standIn, {
    close,
    environment: {
      ...OUR_APP,
      APPLE_PRIVATE_KEY: await exportPKCS8(developerKey.privateKey),
      APPLE_API_URL: url,
    },
    async login({
      account,
      name,
      email,
      audience = OUR_APP.APPLE_BUNDLE_ID,
      claims,
    }) {
      const [nonce, authorizationCode] = [newToken(), newToken()];
      const identityToken = await sign({
        aud: audience,
        sub: subjectOf(account),
        exp: nowInSeconds() + TOKEN_SECONDS,
        nonce: hash('sha256', nonce, 'hex'),
        ...(email && {email, email_verified: 'true'}),
        ...claims,
      });
      const displayName = introduced.has(account) ? undefined : name;
      introduced.add(account);
      codes.set(authorizationCode, {account, audience, identityToken});
      return {identityToken, authorizationCode, nonce, displayName};
    },
    /** The body that Apple posts to a server when an account changes. */
    notification: async (account, event) => ({
      payload: await sign({
        jti: newToken(),
        events: JSON.stringify({
          ...event,
          sub: subjectOf(account),
          event_time: Number(clock.now()),
        }),
      }),
    }),
  });
}
