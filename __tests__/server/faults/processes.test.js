import {test} from 'node:test';
import {withDeployment} from '../../support/deployment.js';
import {writeAllAtOnce} from './scenarios/collisions.js';
import {
  killServers,
  startTogether,
  stopGracefully,
} from './scenarios/processes.js';
import {raceForRequests} from './scenarios/races.js';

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
