import {bearer, callProvider, ProofRefused, unexpected} from './calls.js';

// Kakao answers HTTP 400 for its own faults too, so only the code tells them apart.
const TEMPORARY_FAULT = '-1';
const NOT_LINKED = '-101';
const NO_ACCOUNT = '-103';
const BAD_PROOF = ['-2', '-401', '-406', NOT_LINKED, NO_ACCOUNT];
const SCOPE_NOT_AGREED = '-402';

export function createKakao({settings}) {
  const {KAKAO_API_URL, KAKAO_APP_ID, KAKAO_ADMIN_KEY} = settings;

  async function read(path, accessToken) {
    const ask = () =>
      callProvider(KAKAO_API_URL + path, {headers: bearer(accessToken)});
    const first = await ask();
    const reply = first.body.code === TEMPORARY_FAULT ? await ask() : first;
    if (BAD_PROOF.includes(reply.body.code)) {
      throw new ProofRefused();
    }
    if (!reply.body.id && reply.body.code !== SCOPE_NOT_AGREED) {
      throw unexpected(reply);
    }
    return reply.body;
  }

  return {
    async verify({accessToken}) {
      const token = await read('/v1/user/access_token_info', accessToken);
      if (token.app_id !== KAKAO_APP_ID) {
        throw new ProofRefused();
      }
      const {kakao_account: account, properties} = await read(
        '/v2/user/me',
        accessToken,
      );
      const isTheirs = account?.is_email_valid && account.is_email_verified;
      return {
        subject: token.id,
        name: account?.profile?.nickname ?? properties?.nickname,
        email: isTheirs ? account.email : null,
      };
    },

    async revoke({subject}) {
      if (!KAKAO_ADMIN_KEY) {
        throw new Error('Set KAKAO_ADMIN_KEY, which unlinks people who leave.');
      }
      const reply = await callProvider(`${KAKAO_API_URL}/v1/user/unlink`, {
        headers: {authorization: `KakaoAK ${KAKAO_ADMIN_KEY}`},
        form: {target_id_type: 'user_id', target_id: subject},
      });
      if (!reply.ok && ![NOT_LINKED, NO_ACCOUNT].includes(reply.body.code)) {
        throw unexpected(reply);
      }
    },
  };
}
