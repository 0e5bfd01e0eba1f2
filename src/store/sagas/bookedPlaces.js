import {DAY_MS} from '@ongi/rules/time';
import {put, select, takeLatest} from 'redux-saga/effects';
import {bookingPlace, itemsOf, myBookings} from '../bookings.js';

// One call at a time, one per program, and none for a copy from the last day.
function* fetchPlacesAhead({payload}) {
  for (const {id, programId} of itemsOf(payload)) {
    const known = yield select(bookingPlace.select({programId}));
    if (known.fulfilledTimeStamp > Date.now() - DAY_MS) {
      continue;
    }
    const fetching = yield put(
      bookingPlace.initiate(
        {id, programId},
        {subscribe: false, forceRefetch: true},
      ),
    );
    const {isSuccess} = yield fetching;
    if (!isSuccess) {
      return;
    }
  }
}

/** Keeps the place and program of every listed booking readable offline. */
export function* bookedPlacesSaga() {
  yield takeLatest(myBookings.matchFulfilled, fetchPlacesAhead);
}
