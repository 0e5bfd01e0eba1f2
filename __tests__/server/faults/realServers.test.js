// One file, so that these take turns: together they could use up PostgreSQL's connections.
import {describe, test} from 'node:test';
import which from 'which';
import {withDeployment} from '../../support/deployment.js';
import {restoreBackup} from './scenarios/backup.js';
import {writeAllAtOnce} from './scenarios/collisions.js';
import {
  cutConnections,
  migrateUnderServer,
  silenceConnections,
} from './scenarios/database.js';
import {exceedLimits} from './scenarios/limits.js';
import {failLoudly} from './scenarios/logs.js';
import {sendMalformedInput} from './scenarios/malformed.js';
import {
  killServers,
  startTogether,
  stopGracefully,
} from './scenarios/processes.js';
import {raceForRequests} from './scenarios/races.js';
import {breakPhotoFolder, hangServices} from './scenarios/services.js';

test('killing one of two servers under load loses no booking and no notification', () =>
  withDeployment(killServers, {kills: 2, bookingsPerKill: 30}));

test('of two staff, the traveler and the timer, exactly one wins a request', () =>
  withDeployment(raceForRequests, {races: 40}));

test('all writes at once on the same records neither fail nor deadlock', () =>
  withDeployment(writeAllAtOnce, {rounds: 1}));

test('SIGTERM finishes the calls under way, and leaves its jobs to the next server', () =>
  withDeployment(stopGracefully));

test('two servers that start together migrate once', () =>
  withDeployment(startTogether));

// These mostly wait for timeouts.
describe(
  'the server answers clearly and recovers by itself',
  {concurrency: 2},
  () => {
    test('when its database connections fall silent', () =>
      withDeployment(silenceConnections));

    test('when its database connections are cut under load', () =>
      withDeployment(cutConnections, {cuts: 2, bookingsPerCut: 20}));

    test('when mail, push and the login providers hang', () =>
      withDeployment(hangServices, {bookings: 16, hangMs: 0}));

    test('when the photo folder cannot be written', () =>
      withDeployment(breakPhotoFolder));

    test('when a newer server adds a column', () =>
      withDeployment(migrateUnderServer));
  },
);

test('malformed input to any route gets a clear answer, never a 5xx', () =>
  withDeployment(sendMalformedInput, {inputs: 600}));

test('what is too large or too frequent is refused early, in little memory', () =>
  withDeployment(exceedLimits, {repeats: 2}));

test('logs hold no password, token, code or note, even when everything fails', () =>
  withDeployment(failLoudly));

const skip =
  !which.sync('pg_dump', {nothrow: true}) && 'pg_dump is not on PATH';

test(
  'the documented backup brings back bookings, photos, sign-ins and owed mail',
  {skip},
  () => withDeployment(restoreBackup, {bookings: 8, photos: 2}),
);
