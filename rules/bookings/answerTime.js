// A desk answers while it is open, so waiting is counted in open time only.
import {openingsAround} from '../places/hours.js';
import {
  addDays,
  DAY_MINUTES,
  instantOf,
  koreaDate,
  millisOf,
  MINUTE_MS,
} from '../time.js';

export const ANSWERS_SAMPLED = 30;
const MIN_ANSWERS = 3;
const TYPICAL_SHARE = 0.75;
const ROUND_TO_MINUTES = 10;
const HORIZON_DAYS = 14;

const roundedUp = (value, step) => Math.ceil(value / step) * step;

/** The stretches of open time from `since` on, in order and never overlapping. */
function* openSpans(place, since) {
  const firstDate = koreaDate(since);
  let reached = millisOf(since);
  for (let days = 0; days < HORIZON_DAYS; days++) {
    const date = addDays(firstDate, days);
    const at = minutes =>
      instantOf(date) + Math.min(minutes, DAY_MINUTES) * MINUTE_MS;
    for (const opening of openingsAround(place, date)) {
      const start = Math.max(at(opening.start), reached);
      const end = at(opening.end);
      if (start < end) {
        yield {start, end};
        reached = end;
      }
    }
  }
}

function openMinutesBetween(place, since, until) {
  let open = 0;
  for (const {start, end} of openSpans(place, since)) {
    if (start >= millisOf(until)) {
      break;
    }
    open += Math.min(end, millisOf(until)) - start;
  }
  return open / MINUTE_MS;
}

function afterOpenMinutes(place, since, minutes) {
  let left = minutes * MINUTE_MS;
  for (const {start, end} of openSpans(place, since)) {
    if (left <= end - start) {
      return start + left;
    }
    left -= end - start;
  }
  return null;
}

/** The open minutes within which three answers in four came, or null with too few. */
export function typicalAnswerMinutes(place, answered) {
  if (answered.length < MIN_ANSWERS) {
    return null;
  }
  const waits = answered
    .map(each => openMinutesBetween(place, each.createdAt, each.answeredAt))
    .sort((a, b) => a - b);
  const wait = waits[Math.ceil(waits.length * TYPICAL_SHARE) - 1];
  return roundedUp(Math.max(wait, 1), ROUND_TO_MINUTES);
}

/**
 * What to expect of a request. `kind` is "by" or "late" for a place with a
 * record of answers, and otherwise "open", "opens" or "closed".
 */
export function answerOutlook(place, {typicalMinutes, sentAt, now}) {
  const due = typicalMinutes && afterOpenMinutes(place, sentAt, typicalMinutes);
  if (due) {
    const at = roundedUp(due, ROUND_TO_MINUTES * MINUTE_MS);
    return at > millisOf(now) ? {kind: 'by', at} : {kind: 'late'};
  }
  const at = afterOpenMinutes(place, now, 0);
  if (at === null) {
    return {kind: 'closed'};
  }
  return at > millisOf(now) ? {kind: 'opens', at} : {kind: 'open'};
}
