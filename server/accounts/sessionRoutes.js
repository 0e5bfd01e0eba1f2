import {z} from '@ongi/rules/fields';
import {Refusal, refusals} from '@ongi/rules/refusals';
import {endSession, renewSession} from './sessions.js';
import {
  clearRefreshCookie,
  presentedRefreshToken,
  refreshTokenField,
  signInReply,
} from './signInReply.js';
import {findUser} from './users.js';

const body = z.object({refreshToken: refreshTokenField});

export default async function sessionRoutes(app) {
  app.post('/auth/refresh', {
    config: {access: 'anyone'},
    schema: {summary: 'Trade a refresh token for new tokens', body},
    async handler(request, reply) {
      const token = presentedRefreshToken(request);
      const renewed = token && (await renewSession(app, token));
      if (!renewed) {
        throw new Refusal(refusals.signedOut);
      }
      return signInReply(
        reply,
        await findUser(app.db, renewed.userId),
        renewed.tokens,
      );
    },
  });

  app.post('/auth/logout', {
    config: {access: 'anyone'},
    schema: {summary: 'End a sign-in', body},
    async handler(request, reply) {
      const token = presentedRefreshToken(request);
      if (token) {
        await endSession(app, token);
        clearRefreshCookie(reply);
      }
      return {};
    },
  });
}
