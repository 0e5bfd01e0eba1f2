import {isAnyOf} from '@reduxjs/toolkit';
import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query';
import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {isSmallChange, itemsOf, myBooking, myBookings} from '../bookings.js';
import {serverData} from '../serverData.js';
import {bookingChanged} from './live.js';
import {keepEntry} from './offlineCache.js';

const {invalidateTags, updateQueryData} = serverData.util;
const LIST_KEY = defaultSerializeQueryArgs({endpointName: myBookings.name});

/** A fetch under way may bring what was true before the change, so this waits it out. */
function* settled(endpoint, argument) {
  const selector = endpoint.select(argument);
  while ((yield select(selector)).isLoading) {
    yield take('*');
  }
  return yield select(selector);
}

function* relist(booking) {
  const isSame = ({id}) => id === booking.id;
  const {data} = yield call(settled, myBookings);
  const page = data?.pages.findIndex(({items}) => items.some(isSame));
  if (page >= 0) {
    yield put(
      updateQueryData(myBookings.name, undefined, ({pages}) => {
        const {items} = pages[page];
        items[items.findIndex(isSame)] = booking;
      }),
    );
    yield call(keepEntry, LIST_KEY, 'user', page);
  }
}

/** Gives whether the list has that booking, and now has it as it stands. */
function* renew(id) {
  const {data: list} = yield call(settled, myBookings);
  if (!itemsOf(list).some(booking => booking.id === id)) {
    return false;
  }
  yield call(settled, myBooking, id);
  const fetching = yield put(
    myBooking.initiate(id, {subscribe: false, forceRefetch: true}),
  );
  const {isSuccess, data} = yield fetching;
  if (isSuccess) {
    yield call(relist, data);
  }
  return isSuccess;
}

/** When one of a traveler's bookings changes, fetches that one and not the whole list. */
export function* listedBookingsSaga() {
  const changes = yield actionChannel(isAnyOf(bookingChanged, isSmallChange));
  for (;;) {
    const {payload, meta} = yield take(changes);
    const {id} = meta?.arg.originalArgs ?? payload;
    if (!(yield call(renew, id))) {
      yield put(invalidateTags(['MyBookings']));
    }
  }
}
