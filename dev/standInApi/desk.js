import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {checkTimes} from '@ongi/rules/bookings/request';
import {
  confirmSchema,
  declineSchema,
  providerCancelSchema,
} from '@ongi/rules/bookings/schemas';
import {offerRefusal, timesOf} from '@ongi/rules/bookings/slots';
import {deskGroupOf} from '@ongi/rules/bookings/states';
import {DESK_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {mayAnswer} from '@ongi/rules/desk/permissions';
import {deskDay, visitsAround} from '@ongi/rules/desk/visits';
import {parseInput, z} from '@ongi/rules/fields';
import {scheduleOf} from '@ongi/rules/places/views';
import {Refusal} from '@ongi/rules/refusals';
import {millisOf} from '@ongi/rules/time';
import {availability} from './availability.js';
import {forDesk, historyOf, soonestFirst} from './bookingViews.js';
import {changeBooking, offerOf, writeOnce} from './bookingWrites.js';
import {
  call,
  contested,
  findIn,
  mentions,
  pageOf,
  pick,
  sortedBy,
} from './calls.js';
import {bookingsAt, staffOf} from './records.js';

const hasStaff = (data, {placeId}) => staffOf(data, placeId).length > 0;

const findReachable = ({data, user}, id) =>
  findIn(
    user.role === 'curator' ? data.bookings : bookingsAt(data, user.placeId),
    id,
  );

const withStaffing = (data, booking) => ({
  ...forDesk(data, booking),
  placeHasStaff: hasStaff(data, booking),
});

function inboxGroup({data, user}, group) {
  const answered =
    user.role === 'curator'
      ? data.bookings.filter(booking => !hasStaff(data, booking))
      : bookingsAt(data, user.placeId);
  const held = answered.filter(booking => deskGroupOf(booking) === group);
  return group === 'past'
    ? sortedBy(held, ({updatedAt}) => updatedAt).reverse()
    : soonestFirst(held);
}

function helpToAnswer(context, request) {
  const offer = offerOf(context, request.programId);
  const isNearby = visit =>
    visit.status === 'confirmed' &&
    timesOf(request.options).some(
      time => visitsAround(request, time, [visit]).length > 0,
    );
  return {
    nearbyVisits: soonestFirst(
      bookingsAt(context.data, request.placeId).filter(isNearby),
    ).map(visit =>
      pick(visit, 'id', 'confirmedStart', 'durationMin', 'partySize'),
    ),
    offer: offerRefusal(offer)
      ? null
      : {
          place: scheduleOf(offer.place),
          program: pick(offer.program, 'durationMin'),
        },
  };
}

const answer = (schema, action, curatorAction) =>
  contested('desk', (context, {id, retryKey, ...fields}) => {
    const {data, user} = context;
    const input = parseInput(schema, fields);
    const booking = findReachable(context, id);
    const overruling = user.role === 'curator' && curatorAction;
    writeOnce(context, retryKey, [id, action, input], () => {
      const offer = offerOf(context, booking.programId);
      checkTimes(offer, input.suggestedTimes ?? [], 'suggestedTimes');
      if (!overruling && !mayAnswer(user, withStaffing(data, booking))) {
        throw new Refusal(bookingRefusals.placeHasStaff);
      }
      return changeBooking(context, booking, {
        action: overruling || action,
        input,
      });
    });
    return withStaffing(data, booking);
  });

export const desk = {
  list: call('desk', (context, {group = 'new', ...page} = {}) =>
    pageOf(inboxGroup(context, group), page, booking =>
      forDesk(context.data, booking),
    ),
  ),

  count: call('desk', context =>
    Object.fromEntries(
      DESK_GROUPS.map(group => [group, inboxGroup(context, group).length]),
    ),
  ),

  get: call('desk', (context, id) => {
    const booking = findReachable(context, id);
    return {
      ...withStaffing(context.data, booking),
      ...historyOf(context.data, booking, {namesActors: true}),
      nearbyVisits: [],
      offer: null,
      ...(booking.status === 'request' && helpToAnswer(context, booking)),
    };
  }),

  confirm: answer(confirmSchema, 'confirm'),
  decline: answer(declineSchema, 'decline'),
  complete: answer(z.object({}), 'complete'),
  cancel: answer(providerCancelSchema, 'providerCancel', 'curatorCancel'),

  listToday: call('staff', ({data, now, user}, {search, ...page} = {}) => {
    const {from, until} = deskDay(now);
    const isListed = ({confirmedStart, code, traveler}) =>
      millisOf(confirmedStart) >= from &&
      (search
        ? mentions(search, code, traveler?.displayName)
        : millisOf(confirmedStart) < until);
    const visits = soonestFirst(bookingsAt(data, user.placeId))
      .map(booking => forDesk(data, booking))
      .filter(isListed);
    return pageOf(visits, page);
  }),

  ...availability,
};
