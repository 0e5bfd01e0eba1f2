import {call, select, takeLatest} from 'redux-saga/effects';
import {
  selectUser,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from '../session.js';

const sessionChanges = [sessionRestored, signedIn, signedOut, sessionExpired];

/** Runs `saga` afresh for each sign-in, and cancels it when that ends. */
export const whileSignedIn = saga =>
  takeLatest(
    sessionChanges.map(action => action.match),
    function* () {
      if (yield select(selectUser)) {
        yield call(saga);
      }
    },
  );
