// A change is `{kind, side, fields}`: its name in the history, who made it
// ("traveler", "provider", or null for Ongi itself) and what it sets.
import {invalidFields, Refusal} from '../refusals.js';
import {millisOf} from '../time.js';
import {bookingProblems, bookingRefusals} from './refusals.js';
import {timesOf} from './slots.js';
import {REASONS} from './vocabulary.js';

const LIVE = ['request', 'confirmed'];

const cancellation = (kind, side, cancelReason) => ({
  kind,
  side,
  fields: {status: 'canceled', cancelReason, canceledBy: side},
});

export const LAPSE = cancellation('lapsed', null, REASONS.noResponse);

/** Ends a confirmed booking when its change of time is confirmed. */
export const REPLACEMENT = cancellation(
  'replaced',
  'traveler',
  REASONS.timeChanged,
);

/** Ends a waiting change of time when the booking it would replace ends. */
export const withdrawalBy = side =>
  cancellation('withdrawn', side, REASONS.originalEnded);

export const lapsesAt = booking => timesOf(booking.options).pop().start;

export const hasStarted = (booking, now) =>
  Boolean(booking.confirmedStart) &&
  millisOf(booking.confirmedStart) <= millisOf(now);

/** A booking as it reads at `now`, whether or not its lapse is stored yet. */
export function bookingAt(booking, now) {
  if (booking.status !== 'request' || lapsesAt(booking) > millisOf(now)) {
    return booking;
  }
  const updatedAt = new Date(lapsesAt(booking)).toISOString();
  return {...booking, ...LAPSE.fields, updatedAt, unseen: true};
}

/** A lapse is part of the history from the moment it happens, stored or not. */
export function historyWithLapse(events, {status, canceledBy, updatedAt}) {
  const {kind, side} = LAPSE;
  const isMissing =
    status === 'canceled' &&
    !canceledBy &&
    !events.some(event => event.kind === kind);
  return isMissing
    ? [...events, {kind, side, message: null, at: updatedAt}]
    : events;
}

export const isLive = ({status}) => LIVE.includes(status);

export const deskGroupOf = ({status}) =>
  ({request: 'new', confirmed: 'upcoming'})[status] ?? 'past';

function confirm(booking, {date, slot}, now) {
  const time = timesOf(booking.options).find(
    offered => offered.date === date && offered.slot === slot,
  );
  if (!time) {
    throw invalidFields({slot: bookingProblems.slotNotRequested});
  }
  if (time.start <= millisOf(now)) {
    throw invalidFields({slot: bookingProblems.slotStarted});
  }
  const confirmedStart = new Date(time.start).toISOString();
  return {
    kind: 'confirmed',
    side: 'provider',
    fields: {status: 'confirmed', confirmedStart},
  };
}

const decline = (booking, {reason, suggestedTimes = []}) => ({
  kind: 'declined',
  side: 'provider',
  fields: {
    status: 'canceled',
    declineReason: reason,
    canceledBy: 'provider',
    suggestedTimes,
  },
});

function complete(booking, input, now) {
  if (!hasStarted(booking, now)) {
    throw new Refusal(bookingRefusals.notStarted);
  }
  return {kind: 'completed', side: 'provider', fields: {status: 'completed'}};
}

function providerCancel(booking, {reason}, now) {
  if (reason === REASONS.noShow && !hasStarted(booking, now)) {
    throw invalidFields({reason: bookingProblems.earlyNoShow});
  }
  return cancellation('canceled', 'provider', reason);
}

function travelerCancel(booking, {reason = null}) {
  if (booking.status === 'confirmed' && !reason) {
    throw invalidFields({reason: bookingProblems.noReason});
  }
  return cancellation('canceled', 'traveler', reason);
}

const actions = {
  confirm: {from: ['request'], plan: confirm},
  decline: {from: ['request'], plan: decline},
  complete: {from: ['confirmed'], plan: complete},
  providerCancel: {from: ['confirmed'], plan: providerCancel},
  curatorCancel: {from: LIVE, plan: providerCancel},
  travelerCancel: {from: LIVE, plan: travelerCancel},
};

/**
 * The change that an action makes to a booking, or a refusal.
 * `input.expectedStatus` is the status that the person saw when they acted.
 */
export function planChange(booking, action, input, now) {
  const {from, plan} = actions[action];
  const {status} = bookingAt(booking, now);
  if (!from.includes(status) || (input.expectedStatus ?? status) !== status) {
    throw new Refusal(bookingRefusals.alreadyUpdated);
  }
  return plan(booking, input, now);
}
