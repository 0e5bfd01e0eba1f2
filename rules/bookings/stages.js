// How a booking's status is told to its traveler.
import {isTooSoon} from './slots.js';
import {isVisitAhead} from './visit.js';
import {REASONS} from './vocabulary.js';

function endingOf(booking, now) {
  const {canceledBy, declineReason, cancelReason, suggestedTimes} = booking;
  if (!canceledBy) {
    return 'lapsed';
  }
  if (declineReason) {
    const canTakeOne = suggestedTimes.some(time => !isTooSoon(time, now));
    return canTakeOne ? 'suggested' : 'declined';
  }
  if (booking.change) {
    return 'replaced';
  }
  if (booking.replacesId && cancelReason === REASONS.originalEnded) {
    return 'withdrawn';
  }
  return canceledBy === 'traveler' ? 'travelerCanceled' : 'providerCanceled';
}

/** Finer than the status: it decides what the traveler is told comes next. */
export function stageOf(booking, now) {
  switch (booking.status) {
    case 'request':
      return 'waiting';
    case 'confirmed':
      return isVisitAhead(booking, now) ? 'ahead' : 'over';
    case 'canceled':
      return endingOf(booking, now);
    default:
      return booking.status;
  }
}

/** The statuses on a booking's way, each "done", "current" or "ahead". */
export function trackOf({status, confirmedStart}) {
  const way =
    status === 'canceled'
      ? ['request', ...(confirmedStart ? ['confirmed'] : []), status]
      : ['request', 'confirmed', 'completed'];
  const reached = way.indexOf(status);
  return way.map((step, index) => {
    const otherState = index < reached ? 'done' : 'ahead';
    return {status: step, state: index === reached ? 'current' : otherState};
  });
}
