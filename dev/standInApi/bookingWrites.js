import {MAX_OPEN_REQUESTS} from '@ongi/rules/bookings/limits';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {checkReplacement, checkRequest} from '@ongi/rules/bookings/request';
import {
  bookingAt,
  LAPSE,
  planChange,
  REPLACEMENT,
  withdrawalBy,
} from '@ongi/rules/bookings/states';
import {Refusal} from '@ongi/rules/refusals';
import {add, findIn, withId} from './calls.js';

const sameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);

export const bookingsOf = ({data, user}) =>
  data.bookings.filter(({travelerId}) => travelerId === user.id);

const waitingChangeOf = (data, {id}) =>
  data.bookings.find(
    ({replacesId, status}) => replacesId === id && status === 'request',
  );

export function addEvent({now, user, announce}, booking, event) {
  const actorId = event.side === 'provider' ? user.id : null;
  booking.events.push({message: null, ...event, at: now, actorId});
  announce(booking);
  return booking;
}

function applyChange(context, booking, {kind, side, fields}) {
  Object.assign(booking, fields, {
    unseen: side !== 'traveler',
    updatedAt: context.now,
  });
  return addEvent(context, booking, {kind, side});
}

export function changeBooking(context, booking, {action, input}) {
  const {data, now} = context;
  const change = planChange(booking, action, input, now);
  applyChange(context, booking, change);
  const original = withId(data.bookings, booking.replacesId);
  if (original && change.kind === 'confirmed') {
    applyChange(context, original, REPLACEMENT);
  }
  const waiting = waitingChangeOf(data, booking);
  if (waiting) {
    applyChange(context, waiting, withdrawalBy(change.side));
  }
  return booking;
}

export function lapseOverdue(context) {
  for (const booking of context.data.bookings) {
    const {status, updatedAt} = bookingAt(booking, context.now);
    if (status !== booking.status) {
      applyChange({...context, now: updatedAt}, booking, LAPSE);
    }
  }
}

function checkAgainstOthers(context, offer, request) {
  const own = bookingsOf(context);
  const refuseFor = (other, refusal) => {
    if (other) {
      throw new Refusal(refusal, {bookingId: other.id});
    }
  };
  const original = request.replacesId && findIn(own, request.replacesId);
  if (original) {
    checkReplacement(offer, original);
  }
  const open = own.filter(({status}) => status === 'request');
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw new Refusal(bookingRefusals.tooManyOpen);
  }
  const isTwin = other =>
    ['programId', 'partySize', 'options'].every(name =>
      sameJson(other[name], request[name]),
    );
  refuseFor(open.find(isTwin), bookingRefusals.duplicate);
  refuseFor(
    original && waitingChangeOf(context.data, original),
    bookingRefusals.changePending,
  );
}

export function offerOf({data, now}, programId) {
  const program = findIn(data.programs, programId);
  return {program, place: withId(data.places, program.placeId), now};
}

export function addRequest(context, request) {
  const {data, now, user} = context;
  const {place, program} = offerOf(context, request.programId);
  const booking = add(data, 'bookings', {
    code: `K${String(data.serial).padStart(5, '0')}`,
    travelerId: user.id,
    placeId: place.id,
    programId: program.id,
    replacesId: request.replacesId ?? null,
    options: request.options,
    partySize: request.partySize,
    note: request.note ?? null,
    preferences: request.preferences ?? [],
    status: 'request',
    confirmedStart: null,
    declineReason: null,
    suggestedTimes: [],
    cancelReason: null,
    canceledBy: null,
    programTitle: program.title,
    programTitleKo: program.titleKo,
    priceKrw: program.priceKrw,
    durationMin: program.durationMin,
    refundPolicy: place.refundPolicy,
    unseen: false,
    createdAt: now,
    updatedAt: now,
    events: [],
  });
  return addEvent(context, booking, {kind: 'requested', side: 'traveler'});
}

export function requestBooking(context, request) {
  const offer = offerOf(context, request.programId);
  checkRequest(offer, request);
  checkAgainstOthers(context, offer, request);
  return addRequest(context, request);
}

/** Runs `write` at most once per retry key. `sent` tells one call from another. */
export function writeOnce({data, user}, retryKey, sent, write) {
  const key = `${user.id} ${retryKey}`;
  if (!retryKey) {
    return write();
  }
  data.retries[key] ??= {sent, bookingId: write().id};
  const {bookingId, sent: sentFirst} = data.retries[key];
  if (!sameJson(sent, sentFirst)) {
    throw new Refusal(bookingRefusals.keyReused, {bookingId});
  }
  return withId(data.bookings, bookingId);
}
