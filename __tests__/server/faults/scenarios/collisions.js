import assert from 'node:assert/strict';
import fc from 'fast-check';
import {inParallel} from '../../../support/inParallel.js';
import {createStage} from '../../../support/stage.js';
import {callRoute, validInputOf} from '../../../support/validCalls.js';
import {discoverRoutes} from '../everyRoute.js';
import {drainJobs} from '../waiting.js';

const SEED = 2027;

/** Every write at once on the same people and records, their deletion included. A deadlock would be a 503. */
export async function writeAllAtOnce(deployment, {rounds}) {
  const server = await deployment.startServer();
  const writes = (await discoverRoutes(deployment)).filter(
    ({method, schema}) => method !== 'GET' && !schema.consumes,
  );
  const anyOrder = fc.shuffledSubarray(writes, {minLength: writes.length});
  const failures = [];

  for (const order of fc.sample(anyOrder, {seed: SEED, numRuns: rounds})) {
    const stage = createStage(deployment);
    const inputs = await inParallel(writes, 1, route =>
      validInputOf(route, stage),
    );
    const tokens = await inParallel(writes, 1, ({actor}) =>
      stage.tokenOf(actor),
    );
    await inParallel(order, order.length, async route => {
      const at = writes.indexOf(route);
      const {status} = await callRoute(deployment, route, {
        ...inputs[at],
        token: tokens[at],
      });
      if (status >= 500) {
        failures.push(`${route.name}: ${status}`);
      }
    });
  }

  assert.deepEqual(failures, [], `${failures}\n${server.output()}`);
  await drainJobs(deployment);
  return {rounds, writesAtOnce: writes.length};
}
