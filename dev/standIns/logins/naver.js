import {bearerOf, idOf, newToken, serveProvider} from './provider.js';

const CLIENT_ID = 'naver-stand-in-client';
const CLIENT_SECRET = 'naver-stand-in-secret';

// Naver's tokens hold characters that a form must encode.
const newAwkwardToken = () => `${newToken()}+/=`;

const isOurApp = form =>
  form.client_id === CLIENT_ID && form.client_secret === CLIENT_SECRET;

/** Set `down` for an outage. The token call reports every failure as HTTP 200. */
export async function startNaver() {
  const refreshTokens = new Map();
  const accessTokens = new Map();
  const standIn = {down: false, revoked: []};

  const {url, close} = await serveProvider(server => {
    server.post('/oauth2.0/token', async ({body}) => {
      const person = refreshTokens.get(body.refresh_token);
      if (standIn.down) {
        return {error: 'server_error'};
      }
      if (
        !isOurApp(body) ||
        body.grant_type !== 'refresh_token' ||
        person?.clientId !== CLIENT_ID
      ) {
        return {error: 'invalid_request'};
      }
      const accessToken = newAwkwardToken();
      accessTokens.set(accessToken, person);
      return {
        access_token: accessToken,
        token_type: 'bearer',
        expires_in: '3600',
      };
    });

    server.get('/v1/nid/me', async (request, reply) => {
      const person = accessTokens.get(bearerOf(request));
      if (!person) {
        return reply
          .code(401)
          .send({resultcode: '024', message: 'Authentication failed'});
      }
      const {account, name, email} = person;
      return {
        resultcode: '00',
        message: 'success',
        response: {id: idOf(account, 'base64url'), name, email},
      };
    });

    server.post('/oauth2.0/revoke', async ({body}, reply) => {
      if (standIn.down) {
        return reply.code(503).send({error: 'temporarily_unavailable'});
      }
      if (!isOurApp(body)) {
        return reply.code(401).send({error: 'unauthorized_client'});
      }
      const person = refreshTokens.get(body.token);
      if (refreshTokens.delete(body.token)) {
        standIn.revoked.push(person.account);
      }
      return reply.send();
    });
  });

  return Object.assign(standIn, {
    close,
    environment: {
      NAVER_CLIENT_ID: CLIENT_ID,
      NAVER_CLIENT_SECRET: CLIENT_SECRET,
      NAVER_AUTH_URL: url,
      NAVER_API_URL: url,
    },
    async login(person) {
      const refreshToken = newAwkwardToken();
      refreshTokens.set(refreshToken, {clientId: CLIENT_ID, ...person});
      return {refreshToken};
    },
  });
}
