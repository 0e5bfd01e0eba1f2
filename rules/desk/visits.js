import {endOf} from '../bookings/slots.js';
import {DAY_MS, HOUR_MS, instantOf, koreaDate, millisOf} from '../time.js';

/** A visit this close before or after a slot counts as being around it. */
export const AROUND_MS = HOUR_MS;
const NIGHT_MS = 5 * HOUR_MS;

/** Today in Korea, stretched at both ends so that midnight does not split a night shift. */
export function deskDay(now) {
  const midnight = instantOf(koreaDate(now));
  return {
    from: Math.min(midnight, millisOf(now) - NIGHT_MS),
    until: midnight + DAY_MS + NIGHT_MS,
  };
}

/** The confirmed visits near one of a request's times, each marked if it `overlaps`. */
export function visitsAround(request, {start}, visits) {
  const gapTo = visit =>
    Math.max(
      millisOf(visit.confirmedStart) - endOf(request, start),
      start - endOf(visit),
    );
  return visits
    .filter(visit => visit.id !== request.replacesId)
    .filter(visit => gapTo(visit) <= AROUND_MS)
    .map(visit => ({...visit, overlaps: gapTo(visit) < 0}));
}
