import {refusals} from '@ongi/rules/refusals';
import {AppState} from 'react-native';
import {eventChannel} from 'redux-saga';
import {
  delay,
  getContext,
  put,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {caughtUp} from '../serverData.js';

const RETRY_MS = 10_000;

const chancesToCatchUp = network =>
  eventChannel(emit => {
    let wasOnline = true;
    const stopWatchingNetwork = network.subscribe(online => {
      if (online && !wasOnline) {
        emit('online');
      }
      wasOnline = online;
    });
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && emit(state),
    );
    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  });

const isFailedRead = ({meta, payload}) =>
  meta?.arg?.type === 'query' &&
  [refusals.offline.code, refusals.unavailable.code].includes(payload?.code);

export function* connectionSaga() {
  const {network} = yield getContext('device');
  yield takeEvery(chancesToCatchUp(network), function* () {
    yield put(caughtUp());
  });
  // A weak signal or a restarting server comes back without any event.
  yield takeLeading(isFailedRead, function* () {
    yield delay(RETRY_MS);
    yield put(caughtUp());
  });
}
