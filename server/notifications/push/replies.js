import {TryLater} from '../../jobs/queue.js';

export const PUSH_TIMEOUT_MS = 10_000;
/** How long a service keeps a push for a phone that is switched off. */
export const PUSH_LIFE_SECONDS = 2 * 24 * 3600;

const QUOTA_PAUSE_SECONDS = 60;
const OUTAGE_PAUSE_SECONDS = 10;

/** A proxy or a failing service may answer with something else. */
export function jsonOrEmpty(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** Retry-After is a number of seconds or a date. NaN when it is neither. */
const secondsIn = (retryAfter, now) =>
  /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : (Date.parse(retryAfter) - now) / 1000;

/** What a job throws for a reply that is neither a success nor about the token. */
export function failureOf(service, {status, reason, retryAfter}, now) {
  const pause =
    secondsIn(retryAfter, now) ||
    (status === 429 ? QUOTA_PAUSE_SECONDS : OUTAGE_PAUSE_SECONDS);
  return new TryLater(
    `${service} answered ${status} ${reason ?? ''}`,
    Math.min(pause, PUSH_LIFE_SECONDS),
  );
}
