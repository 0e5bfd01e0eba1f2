import {invalidFields, Refusal} from '../refusals.js';
import {millisOf} from '../time.js';
import {bookingRefusals} from './refusals.js';
import {offerRefusal, slotProblem, timesOf} from './slots.js';

/** Refuses, under `field`, unless every one of `times` can be requested. */
export function checkTimes(offer, times, field) {
  const problems = times.map(time => slotProblem(offer, time)).filter(Boolean);
  if (problems.length > 0) {
    throw invalidFields({[field]: [...new Set(problems)].join('. ')});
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

/** Refuses a change of time that may not replace `original`. */
export function checkReplacement({place, now}, original) {
  if (original.placeId !== place.id || !canChangeTime(original, now)) {
    throw new Refusal(bookingRefusals.notChangeable);
  }
}
