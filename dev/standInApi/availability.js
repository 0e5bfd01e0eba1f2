import {isLive} from '@ongi/rules/bookings/states';
import {
  affectedByClosing,
  checkClosable,
  closableDates,
} from '@ongi/rules/desk/closings';
import {scheduleOf} from '@ongi/rules/places/views';
import {forDesk, soonestFirst} from './bookingViews.js';
import {call, pick, withId} from './calls.js';
import {bookingsAt, edit} from './records.js';

const ownPlace = ({data, user}) => withId(data.places, user.placeId);

function affectedOn(context, date) {
  const {data, now} = context;
  const place = ownPlace(context);
  const live = soonestFirst(bookingsAt(data, place.id).filter(isLive));
  return affectedByClosing({place, date, now}, live);
}

function availabilityOf(context) {
  const place = ownPlace(context);
  const {first, last} = closableDates(context.now);
  return {
    ...pick(place, 'name', 'nameKo', 'published', 'requestsPaused'),
    ...scheduleOf(place),
    closings: place.closedDates
      .filter(date => date >= first && date <= last)
      .sort()
      .map(date => ({date, bookingCount: affectedOn(context, date).length})),
  };
}

const setClosed = closed =>
  call('staff', (context, date) => {
    checkClosable(date, context.now);
    const place = ownPlace(context);
    const others = place.closedDates.filter(other => other !== date);
    edit(place, {closedDates: closed ? [...others, date].sort() : others});
    return availabilityOf(context);
  });

export const availability = {
  getAvailability: call('staff', availabilityOf),
  setPaused: call('staff', (context, requestsPaused) => {
    edit(ownPlace(context), {requestsPaused});
    return availabilityOf(context);
  }),
  getClosing: call('staff', (context, date) => ({
    date,
    bookings: affectedOn(context, date).map(booking =>
      forDesk(context.data, booking),
    ),
  })),
  closeDate: setClosed(true),
  reopenDate: setClosed(false),
};
