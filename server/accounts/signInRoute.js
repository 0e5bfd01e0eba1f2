import {endSession, startSession} from './sessions.js';
import {
  presentedRefreshToken,
  refreshTokenField,
  signInReply,
} from './signInReply.js';
import {findUser} from './users.js';

/**
 * The options of a route that signs in. `prove(request)` does the slow checks.
 * `admit(tx, proof)` then gives the user's id, in the session's own transaction.
 */
export const signInRoute = ({summary, body, prove, admit}) => ({
  config: {access: 'anyone'},
  schema: {summary, body: body.extend({replacesToken: refreshTokenField})},
  async handler(request, reply) {
    const {db, clock} = request.server;
    const proof = await prove(request);
    const {user, tokens} = await db.transaction(async tx => {
      const userId = await admit(tx, proof);
      return {
        tokens: await startSession({db: tx, clock}, userId),
        user: await findUser(tx, userId),
      };
    });
    // A device holds one sign-in. The one before would go on getting its pushes.
    const replaced = presentedRefreshToken(request, 'replacesToken');
    if (replaced) {
      await endSession({db}, replaced);
    }
    return signInReply(reply, user, tokens);
  },
});
