import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as settle} from 'node:timers/promises';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {liveSaga} from '../../src/store/sagas/live.js';
import {pushSaga} from '../../src/store/sagas/push.js';
import {caughtUp, serverData} from '../../src/store/serverData.js';
import {sessionSlice, signedIn, signedOut} from '../../src/store/session.js';
import {eventually} from '../support/eventually.js';

const user = {id: 'maya', role: 'traveler', placeId: null};

function runSignedIn(t, saga, context) {
  const actions = [];
  const record = () => next => action => actions.push(action) && next(action);
  const sagas = createSagaMiddleware({context});
  const {dispatch} = configureStore({
    reducer: combineSlices(sessionSlice),
    middleware: () => [record, sagas],
  });
  const task = sagas.run(saga);
  t.after(() => task.cancel());
  dispatch(signedIn(user));
  return {dispatch, actions};
}

function createSource() {
  const listeners = new Set();
  return {
    listeners,
    emit: event => listeners.forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

test('a token is registered again after a failure and when it changes, until sign-out', async t => {
  const changes = createSource();
  const registered = [];
  let isOnline = false;
  const push = {
    getToken: async () => 'first',
    onTokenChange: changes.subscribe,
    clear: t.mock.fn(),
  };
  async function registerPushToken(device) {
    assert.ok(isOnline);
    registered.push(device);
  }
  const {dispatch} = runSignedIn(t, pushSaga, {
    device: {push},
    api: {notifications: {registerPushToken}},
  });
  await settle();
  isOnline = true;
  dispatch(caughtUp());
  await settle();
  changes.emit('second');
  dispatch(signedOut());
  changes.emit('third');
  await settle();

  assert.deepEqual(registered, ['first', 'second']);
  assert.equal(push.clear.mock.callCount(), 1);
});

test('a burst of changes reloads bookings at once, and then once more', async t => {
  const socket = createSource();
  const {actions} = runSignedIn(t, liveSaga, {
    api: {notifications: {listen: socket.subscribe}},
  });
  const reloads = () =>
    actions.filter(serverData.util.invalidateTags.match).length;
  for (let id = 0; id < 20; id += 1) {
    socket.emit({type: 'booking', id});
  }

  assert.equal(reloads(), 1);
  await eventually(() => assert.equal(reloads(), 2));
});

test('a return to the foreground takes a new socket, and sign-out leaves none', t => {
  const {listeners, subscribe} = createSource();
  const {dispatch} = runSignedIn(t, liveSaga, {
    api: {notifications: {listen: subscribe}},
  });
  const [first] = listeners;

  dispatch(caughtUp());
  assert.deepEqual([listeners.size, listeners.has(first)], [1, false]);
  dispatch(signedOut());
  assert.equal(listeners.size, 0);
});
