import {createAction} from '@reduxjs/toolkit';
import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
  throttle,
} from 'redux-saga/effects';
import {caughtUp, serverData} from '../serverData.js';
import {profileReceived, selectUser} from '../session.js';
import {whileSignedIn} from './whileSignedIn.js';

const BURST_MS = 150;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

export const bookingChanged = createAction('live/bookingChanged');

// Random, so that phones do not all return at once to a restarted server.
const pauseAfter = failures =>
  Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS) *
  (1 + Math.random());

function* followAccess({role, placeId}) {
  const user = yield select(selectUser);
  if (user.role !== role || user.placeId !== placeId) {
    yield put(profileReceived({...user, role, placeId}));
  }
}

/** Follows one socket until it closes. Gives whether it ever worked. */
function* followSocket() {
  const api = yield getContext('api');
  const events = eventChannel(api.notifications.listen, buffers.expanding());
  let hasWorked = false;
  try {
    for (;;) {
      const event = yield take(events);
      if (event.type === 'closed') {
        return hasWorked;
      }
      if (event.type === 'ready') {
        hasWorked = true;
        yield call(followAccess, event);
      }
      // Anything may have changed before the socket was ready, so that has no id.
      if (event.type === 'ready' || event.type === 'booking') {
        yield put(bookingChanged({id: event.id}));
      }
    }
  } finally {
    events.close();
  }
}

function* reconnectForever() {
  let failures = 0;
  for (;;) {
    failures = (yield call(followSocket)) ? 0 : failures + 1;
    yield delay(pauseAfter(failures));
  }
}

export function* liveSaga() {
  yield throttle(BURST_MS, bookingChanged.match, function* () {
    yield put(serverData.util.invalidateTags(['Booking']));
  });
  yield whileSignedIn(function* () {
    // After the background or a change of network, the old socket cannot be trusted.
    for (;;) {
      yield race([call(reconnectForever), take(caughtUp.match)]);
    }
  });
}
