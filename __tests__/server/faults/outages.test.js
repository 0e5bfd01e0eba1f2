import {describe, test} from 'node:test';
import {withDeployment} from '../../support/deployment.js';
import {
  cutConnections,
  migrateUnderServer,
  silenceConnections,
} from './scenarios/database.js';
import {breakPhotoFolder, hangServices} from './scenarios/services.js';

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
