import {eventChannel} from 'redux-saga';
import {
  all,
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {clockMeasured, selectClockOffset} from '../clock.js';
import {caughtUp, serverData} from '../serverData.js';
import {
  profileReceived,
  selectSession,
  selectUser,
  sessionExpired,
  sessionRestored,
  sessionSlice,
  signedIn,
  signedOut,
} from '../session.js';
import {restoreCache, wipeUsersCache} from './offlineCache.js';
import {readStored, writeStored} from './storage.js';

function* followServerTime({serverTime}) {
  const before = yield select(selectClockOffset);
  yield put(clockMeasured(serverTime - Date.now()));
  const offset = yield select(selectClockOffset);
  if (offset !== before) {
    yield writeStored('clockOffset', offset);
  }
}

function* followUser({user}) {
  const known = yield select(selectUser);
  // Another browser tab may have signed somebody else in.
  yield put(known?.id === user.id ? profileReceived(user) : signedIn(user));
}

function* followExpiry() {
  yield put(sessionExpired());
}

const apiEventHandlers = {
  time: followServerTime,
  user: followUser,
  expired: followExpiry,
};

function* settleSignOut() {
  const api = yield getContext('api');
  // Offline it stays owed, and is tried again when the connection returns.
  yield call(() => api.auth.settleSignOut().catch(() => {}));
}

function* signOutOfServer() {
  const api = yield getContext('api');
  yield call(api.auth.signOut);
  yield call(settleSignOut);
}

function* forgetPreviousOwner() {
  yield put(serverData.util.resetApiState());
  yield call(wipeUsersCache);
  yield call(restoreCache);
}

/** Stores each change of session, and leaves nothing of one person to the next. */
function* keepSession() {
  for (;;) {
    const {ownerId: previousOwnerId} = yield select(selectSession);
    const action = yield take(({type}) =>
      type.startsWith(`${sessionSlice.name}/`),
    );
    const {user, ownerId, signInLanguage} = yield select(selectSession);
    yield fork(function* () {
      yield writeStored('session', {user, signInLanguage});
    });
    if (previousOwnerId && previousOwnerId !== ownerId) {
      yield fork(forgetPreviousOwner);
    } else if (sessionExpired.match(action)) {
      yield fork(wipeUsersCache);
    } else if (previousOwnerId && signedIn.match(action)) {
      yield put(caughtUp());
    }
  }
}

export function* sessionSaga() {
  const api = yield getContext('api');
  const [session, clockOffset] = yield all([
    readStored('session'),
    readStored('clockOffset'),
  ]);
  yield put(clockMeasured(clockOffset ?? 0));
  yield call(restoreCache, session?.user);

  yield takeEvery(eventChannel(api.subscribe), event =>
    apiEventHandlers[event.type](event),
  );
  yield takeEvery(signedOut.match, signOutOfServer);
  yield takeLeading([sessionRestored.match, caughtUp.match], settleSignOut);
  yield put(sessionRestored(session));
  yield call(keepSession);
}
