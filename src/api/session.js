import {Refusal, refusals} from '@ongi/rules/refusals';
import {withinTimeout} from './transport.js';

const SIGN_OUT_OWED = 'signOutOwed';

const isSignedOut = error => error.code === refusals.signedOut.code;

/** Holds the tokens. Without `secrets`, the browser keeps the refresh token. */
export function createSession({send, secrets, storage, emit}) {
  let accessToken = null;
  let userId = null;
  let renewal = null;
  let settling = null;
  // Moves on whenever the person changes, so a late reply cannot cross over.
  let era = 0;

  const post = (url, data) =>
    withinTimeout(signal =>
      send({
        method: 'post',
        url,
        data,
        signal,
        headers: secrets ? {} : {'ongi-token-store': 'cookie'},
      }),
    );

  const heldToken = async () => (await secrets?.read()) ?? undefined;

  const postRefreshToken = async url =>
    post(url, {refreshToken: await heldToken()});

  function forget() {
    era += 1;
    accessToken = userId = renewal = null;
  }

  async function keep(reply) {
    if (userId && userId !== reply.user.id) {
      forget();
    }
    accessToken = reply.accessToken;
    userId = reply.user.id;
    await secrets?.write(reply.refreshToken);
  }

  async function renew() {
    const startedIn = era;
    const owesSignOut = await storage.getItem(SIGN_OUT_OWED);
    try {
      if (owesSignOut) {
        throw new Refusal(refusals.signedOut);
      }
      const reply = await postRefreshToken('/auth/refresh');
      if (era === startedIn) {
        await keep(reply);
        emit({type: 'user', user: reply.user});
      }
    } catch (error) {
      if (isSignedOut(error) && era === startedIn) {
        forget();
        // A sign-out that is still owed needs the token to name its session.
        if (!owesSignOut) {
          await secrets?.clear();
        }
        emit({type: 'expired'});
      }
      throw error;
    }
  }

  function sharedRenewal() {
    if (!renewal) {
      const started = renew().finally(() => {
        renewal = renewal === started ? null : renewal;
      });
      renewal = started;
    }
    return renewal;
  }

  /** Runs `attempt(accessToken)`, and once more after a shared refresh on a 401. */
  async function withToken(attempt) {
    const startedIn = era;
    const tried = accessToken;
    if (tried) {
      try {
        return await attempt(tried);
      } catch (error) {
        if (!isSignedOut(error)) {
          throw error;
        }
      }
    }
    if (accessToken === tried) {
      await sharedRenewal();
    }
    if (era !== startedIn) {
      throw new Refusal(refusals.signedOut);
    }
    return attempt(accessToken);
  }

  async function reportOwedSignOut() {
    if (await storage.getItem(SIGN_OUT_OWED)) {
      await postRefreshToken('/auth/logout');
      await secrets?.clear();
      await storage.removeItem(SIGN_OUT_OWED);
    }
  }

  /** Tells the server of a sign-out that it has not heard of yet. */
  const settleSignOut = () =>
    // One at a time, or a slower report would clear the next person's token.
    (settling ??= reportOwedSignOut().finally(() => (settling = null)));

  return {
    withToken,
    settleSignOut,
    /** Posts to any route that signs in, and gives the user. */
    async signIn(url, credentials) {
      await settleSignOut();
      const replacesToken = await heldToken();
      const reply = await post(url, {...credentials, replacesToken});
      forget();
      await keep(reply);
      return reply.user;
    },
    /** Takes effect at once. Follow it with `settleSignOut`. */
    async signOut() {
      forget();
      await storage.setItem(SIGN_OUT_OWED, 'yes');
    },
  };
}
