import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {clockSlice} from './clock.js';
import {offlineRetention} from './offlineRetention.js';
import {bookedPlacesSaga} from './sagas/bookedPlaces.js';
import {connectionSaga} from './sagas/connection.js';
import {listedBookingsSaga} from './sagas/listedBookings.js';
import {liveSaga} from './sagas/live.js';
import {offlineCacheSaga} from './sagas/offlineCache.js';
import {pushSaga} from './sagas/push.js';
import {sessionSaga} from './sagas/session.js';
import {serverData} from './serverData.js';
import {sessionSlice} from './session.js';

const sagas = [
  offlineCacheSaga,
  bookedPlacesSaga,
  connectionSaga,
  listedBookingsSaga,
  liveSaga,
  pushSaga,
  sessionSaga,
];

/** `runSagas` gives the function that stops them. */
export function createStore({api, device}) {
  const sagaMiddleware = createSagaMiddleware({context: {api, device}});
  const store = configureStore({
    reducer: combineSlices(sessionSlice, clockSlice, serverData),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {api}},
        // Both walk the whole catalog on every action, and uploads carry files.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(offlineRetention, serverData.middleware, sagaMiddleware),
    devTools: false,
  });

  function runSagas() {
    const tasks = sagas.map(saga => sagaMiddleware.run(saga));
    return () => tasks.forEach(task => task.cancel());
  }
  return {store, runSagas};
}
