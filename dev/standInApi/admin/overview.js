import {addDays, koreaDate, millisOf, MINUTE_MS} from '@ongi/rules/time';
import {answeredAt} from '../bookingViews.js';
import {sortedBy} from '../calls.js';

const rankOf = {
  requests: ({requests}) => -requests,
  confirmRate: ({confirmRate}) => confirmRate ?? Infinity,
  answerMinutes: ({answerMinutes}) => -(answerMinutes ?? -Infinity),
};

function medianOf(values) {
  const sorted = sortedBy(values, Number);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function measure(bookings) {
  const count = holds => bookings.filter(holds).length;
  const waits = bookings
    .filter(answeredAt)
    .map(each => millisOf(answeredAt(each)) - millisOf(each.createdAt));
  const decided =
    waits.length +
    count(({events}) => events.some(({kind}) => kind === 'lapsed'));
  return {
    requests: bookings.length,
    confirmRate: decided ? count(each => each.confirmedStart) / decided : null,
    answerMinutes: waits.length > 0 ? medianOf(waits) / MINUTE_MS : null,
  };
}

export function overviewOf({data, now}, {days = 30, sort = 'requests'} = {}) {
  const firstDate = addDays(koreaDate(now), 1 - days);
  const made = data.bookings
    .map(booking => ({...booking, date: koreaDate(booking.createdAt)}))
    .filter(({date}) => date >= firstDate);
  const places = data.places
    .map(({id, name}) => ({
      id,
      name,
      ...measure(made.filter(({placeId}) => placeId === id)),
    }))
    .filter(({requests}) => requests > 0);
  return {
    totals: measure(made),
    daily: Array.from({length: days}, (_, index) => {
      const date = addDays(firstDate, index);
      return {date, requests: made.filter(each => each.date === date).length};
    }),
    placeCount: places.length,
    places: [({name}) => name, rankOf.requests, rankOf[sort]].reduce(
      sortedBy,
      places,
    ),
  };
}
