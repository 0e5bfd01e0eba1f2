import {bearer, callProvider, ProofRefused, unexpected} from './calls.js';

const OUTAGES = ['server_error', 'temporarily_unavailable'];

export function createNaver({settings}) {
  const callAsOurApp = (path, fields) =>
    callProvider(settings.NAVER_AUTH_URL + path, {
      form: {
        client_id: settings.NAVER_CLIENT_ID,
        client_secret: settings.NAVER_CLIENT_SECRET,
        ...fields,
      },
    });

  // No reply of Naver's names a token's app, but only ours can refresh ours.
  async function refresh(refreshToken) {
    const reply = await callAsOurApp('/oauth2.0/token', {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    // A failure comes as HTTP 200 too.
    const {access_token: accessToken, error} = reply.body;
    if (error && reply.status < 429 && !OUTAGES.includes(error)) {
      throw new ProofRefused();
    }
    if (!accessToken) {
      throw unexpected(reply);
    }
    return accessToken;
  }

  return {
    async verify({refreshToken}) {
      const reply = await callProvider(`${settings.NAVER_API_URL}/v1/nid/me`, {
        headers: bearer(await refresh(refreshToken)),
      });
      const person = reply.body.response;
      if (!person?.id) {
        throw reply.status === 401 ? new ProofRefused() : unexpected(reply);
      }
      return {
        subject: person.id,
        name: person.name || person.nickname,
        // Naver does not say whether an address is really the person's.
        email: null,
        grant: {refreshToken},
      };
    },

    async revoke({grant}) {
      const reply = await callAsOurApp('/oauth2.0/revoke', {
        token: grant.refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (!reply.ok) {
        throw unexpected(reply);
      }
    },
  };
}
