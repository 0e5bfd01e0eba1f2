import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  fork,
  getContext,
  take,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {pushWanted} from '../push.js';
import {caughtUp} from '../serverData.js';
import {sessionExpired, signedOut} from '../session.js';
import {whileSignedIn} from './whileSignedIn.js';

// The app works without pushes, and the next chance to catch up tries again.
const attempt = work =>
  call(async () => {
    try {
      return await work();
    } catch {
      return null;
    }
  });

function* register(device) {
  const api = yield getContext('api');
  if (device) {
    yield attempt(() => api.notifications.registerPushToken(device));
  }
}

function* registerCurrentToken() {
  const {push} = yield getContext('device');
  yield call(register, yield attempt(() => push.getToken()));
}

function* askThenRegister() {
  const {push} = yield getContext('device');
  yield attempt(() => push.requestPermission());
  yield call(registerCurrentToken);
}

function* keepTokenRegistered() {
  const {push} = yield getContext('device');
  yield takeLeading(pushWanted.match, askThenRegister);
  // This also notices a permission given in the system's settings.
  yield takeLatest(caughtUp.match, registerCurrentToken);
  yield fork(registerCurrentToken);
  const changes = eventChannel(push.onTokenChange, buffers.sliding(1));
  try {
    for (;;) {
      yield call(register, yield take(changes));
    }
  } finally {
    changes.close();
  }
}

export function* pushSaga() {
  const {push} = yield getContext('device');
  if (push) {
    yield whileSignedIn(keepTokenRegistered);
    yield takeEvery([signedOut.match, sessionExpired.match], function* () {
      yield attempt(() => push.clear());
    });
  }
}
