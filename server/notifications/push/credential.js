import {millisOf, MINUTE_MS} from '@ongi/rules/time';

// Apple's and Google's both last an hour, and Apple refuses a new one within 20 minutes.
const RENEW_AFTER_MS = 40 * MINUTE_MS;

/**
 * Gives `withCredential(call)`. Calls share what `obtain` gave until it is old,
 * or until a reply says `isExpired`, when that call is made once more.
 */
export function sharedCredential(clock, obtain) {
  let held;

  function current(spent) {
    const now = millisOf(clock.now());
    // A clock that was set back makes a credential look issued in the future.
    if (
      !held ||
      held === spent ||
      Math.abs(now - held.since) > RENEW_AFTER_MS
    ) {
      held = {since: now, value: obtain()};
      held.value.catch(() => (held = null));
    }
    return held;
  }

  return async function withCredential(call) {
    const tried = current();
    const reply = await call(await tried.value);
    return reply.isExpired ? call(await current(tried).value) : reply;
  };
}
