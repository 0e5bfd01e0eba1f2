import {bookedTimes} from '@ongi/rules/bookings/slots';
import {placeSummary} from '@ongi/rules/places/views';
import {pick, sortedBy, withId} from './calls.js';

export const soonestFirst = bookings =>
  sortedBy(bookings, booking => bookedTimes(booking)[0].start);

export const forTraveler = (data, {events, ...booking}) => ({
  ...booking,
  place: placeSummary(withId(data.places, booking.placeId)),
});

export function forDesk(data, booking) {
  const traveler = withId(data.users, booking.travelerId);
  const messages = booking.events.filter(({kind}) => kind === 'message');
  return {
    ...forTraveler(data, booking),
    traveler: traveler
      ? pick(traveler, 'displayName', 'country', 'phone')
      : null,
    replacesStart:
      withId(data.bookings, booking.replacesId)?.confirmedStart ?? null,
    lastMessage:
      (booking.status === 'confirmed' && messages.pop()?.message) || null,
  };
}

export function historyOf(data, booking, {namesActors} = {}) {
  const original = withId(data.bookings, booking.replacesId);
  const change = data.bookings.find(
    ({replacesId, status, confirmedStart}) =>
      replacesId === booking.id && (confirmedStart || status === 'request'),
  );
  const nameOf = id => withId(data.users, id)?.displayName ?? null;
  return {
    history: booking.events.map(({actorId, ...event}) =>
      namesActors ? {...event, actorName: nameOf(actorId)} : event,
    ),
    change: change ? pick(change, 'id', 'status') : null,
    original: original
      ? pick(original, 'id', 'status', 'confirmedStart')
      : null,
  };
}

export const answeredAt = ({events}) =>
  events.find(({kind}) => kind === 'confirmed' || kind === 'declined')?.at;
