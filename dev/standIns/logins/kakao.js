import {stringify} from 'lossless-json';
import {bearerOf, idOf, newToken, serveProvider} from './provider.js';

const APP_ID = 1048576;
const ADMIN_KEY = 'kakao-stand-in-admin-key';

// Too large for a JavaScript number, as Kakao's ids can be.
const largeIdOf = account => BigInt(`0x7${idOf(account, 'hex').slice(0, 15)}`);

/** `faults` is how many calls in a row get Kakao's outage, which is an HTTP 400. */
export async function startKakao() {
  const tokens = new Map();
  const linked = new Set();
  const standIn = {faults: 0, revoked: []};

  const refuse = (reply, status, code) =>
    reply.code(status).send({code, msg: 'Refused by the stand-in'});

  const aboutHolder = describe => async (request, reply) => {
    const person = tokens.get(bearerOf(request));
    return linked.has(person?.id)
      ? reply
          .type('application/json')
          .send(stringify({id: person.id, ...describe(person)}))
      : refuse(reply, 401, -401);
  };

  const {url, close} = await serveProvider(server => {
    server.addHook('onRequest', async (request, reply) => {
      if (standIn.faults > 0) {
        standIn.faults -= 1;
        return refuse(reply, 400, -1);
      }
    });
    server.get(
      '/v1/user/access_token_info',
      aboutHolder(({appId}) => ({expires_in: 43199, app_id: appId})),
    );
    server.get(
      '/v2/user/me',
      aboutHolder(({name, email, verified}) => ({
        kakao_account: {
          ...(name && {profile: {nickname: name}}),
          email_needs_agreement: !email,
          ...(email && {
            email,
            is_email_valid: true,
            is_email_verified: verified,
          }),
        },
      })),
    );
    server.post('/v1/user/unlink', async ({headers, body}, reply) => {
      if (headers.authorization !== `KakaoAK ${ADMIN_KEY}`) {
        return refuse(reply, 401, -401);
      }
      const id = BigInt(body.target_id);
      if (body.target_id_type !== 'user_id' || !linked.delete(id)) {
        return refuse(reply, 400, -101);
      }
      standIn.revoked.push(
        [...tokens.values()].find(each => each.id === id).account,
      );
      return reply.type('application/json').send(stringify({id}));
    });
  });

  return Object.assign(standIn, {
    close,
    environment: {
      KAKAO_APP_ID: String(APP_ID),
      KAKAO_ADMIN_KEY: ADMIN_KEY,
      KAKAO_API_URL: url,
    },
    async login({id, appId = APP_ID, verified = true, ...given}) {
      const person = {
        ...given,
        id: id ?? largeIdOf(given.account),
        appId,
        verified,
      };
      const accessToken = newToken();
      tokens.set(accessToken, person);
      linked.add(person.id);
      return {accessToken};
    },
  });
}
