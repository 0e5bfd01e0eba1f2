import {Refusal, refusals} from '../refusals.js';
import {millisOf} from '../time.js';
import {bookingRefusals} from './refusals.js';
import {offerRefusal, slotProblem, timesOf} from './slots.js';

/**
 * Refuses, under `field`, unless every one of `times` can be requested.
 * `refusedTimes` lets a form drop those and keep the rest.
 */
export function checkTimes(offer, times, field) {
  const refused = times.filter(time => slotProblem(offer, time));
  if (refused.length > 0) {
    const problems = new Set(refused.map(time => slotProblem(offer, time)));
    throw new Refusal(refusals.invalid, {
      fields: {[field]: [...problems].join('. ')},
      refusedTimes: refused.map(({date, slot}) => ({date, slot})),
    });
  }
}

/** Refuses a well-formed request that the place cannot take. */
export function checkRequest(offer, {options}) {
  const refusal = offerRefusal(offer);
  if (refusal) {
    throw new Refusal(refusal);
  }
  checkTimes(offer, timesOf(options), 'options');
}

export const canChangeTime = (booking, now) =>
  booking.status === 'confirmed' &&
  millisOf(booking.confirmedStart) > millisOf(now);

export const hasWaitingChange = booking => booking.change?.status === 'request';

/** Why a change of time may not replace `original`, or null when it may. */
export function replacementRefusal({place, now}, original) {
  if (original.placeId !== place.id || !canChangeTime(original, now)) {
    return bookingRefusals.notChangeable;
  }
  return hasWaitingChange(original) ? bookingRefusals.changePending : null;
}

export function checkReplacement(offer, original) {
  const refusal = replacementRefusal(offer, original);
  if (refusal) {
    throw new Refusal(refusal);
  }
}
