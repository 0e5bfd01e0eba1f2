import assert from 'node:assert/strict';
import {inspect} from 'node:util';
import fc from 'fast-check';
import {sql} from '../../../../server/database/sql.js';
import {inParallel} from '../../../support/inParallel.js';
import {createStage} from '../../../support/stage.js';
import {formOf, pathOf, validInputOf} from '../../../support/validCalls.js';
import {discoverRoutes, startWithMaps} from '../everyRoute.js';
import {jsonOf} from '../hostileValues.js';
import {changesTo, targetsOf, withChange} from '../mutations.js';
import {drainJobs} from '../waiting.js';

const SEED = 2027;
const ROUTES_AT_ONCE = 4;
// Node itself refuses a longer address, before any route sees it.
const MAX_URL_PART = 3000;

const textOf = value =>
  typeof value === 'string' ? value : `${jsonOf(value)}`;

// A lone surrogate goes as the bytes that it would have in UTF-8.
const escape = value =>
  encodeURIComponent(textOf(value).toWellFormed())
    .replaceAll('%EF%BF%BD', '%ED%A0%80')
    .slice(0, MAX_URL_PART);

async function send({url}, route, {token, headers, form, body, ...input}) {
  const json = jsonOf(body);
  const fields = Object.entries(form ?? {}).map(([name, value]) => [
    name,
    Buffer.isBuffer(value) ? value : textOf(value),
  ]);
  const reply = await fetch(url + pathOf(route, input, escape), {
    method: route.method,
    redirect: 'manual',
    body: json ?? (form && formOf(Object.fromEntries(fields))),
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(json && {'content-type': 'application/json'}),
      ...headers,
    },
  });
  return {status: reply.status, text: await reply.text()};
}

const isClearAnswer = ({status, text}) =>
  status < 400 || (status < 500 && /^{"code":"\w+","message":"./.test(text));

async function freshInput(deployment, route) {
  const stage = createStage(deployment, route.actor);
  const input = await validInputOf(route, stage);
  return {...input, token: await stage.tokenOf(route.actor)};
}

/** By its number of fields. Calls on spreadsheets each start a process, so they get fewer. */
const shareOf = (route, input) =>
  (targetsOf(route, input).length + 1) *
  (/\/(import|export|template)\//.test(route.url) ? 0.1 : 1);

async function usesUpItsRecords(server, route, input) {
  if (route.method === 'GET') {
    return false;
  }
  await send(server, route, input);
  return (await send(server, route, input)).status >= 300;
}

export async function sendMalformedInput(deployment, {inputs}) {
  const server = await startWithMaps(deployment);
  const routes = await discoverRoutes(deployment);
  const {get} = createStage(deployment);
  const ids = await inParallel(
    ['place', 'program', 'confirmed', 'review', 'guest'],
    1,
    async name => (await get(name)).id,
  );
  const statuses = {};
  const failures = [];

  const plans = await inParallel(routes, ROUTES_AT_ONCE, async route => {
    const input = await freshInput(deployment, route);
    return {route, input, share: shareOf(route, input)};
  });
  const shares = plans.reduce((sum, {share}) => sum + share, 0);

  await inParallel(plans, ROUTES_AT_ONCE, async ({route, input, share}) => {
    const samples = fc.sample(changesTo(route, input, ids), {
      seed: SEED + routes.indexOf(route),
      numRuns: Math.ceil((inputs * share) / shares),
    });
    const worksOnce = await usesUpItsRecords(server, route, input);
    let valid;
    for (const changes of samples) {
      valid ??= await freshInput(deployment, route);
      const reply = await send(
        server,
        route,
        changes.reduce(withChange, valid),
      );
      statuses[reply.status] = (statuses[reply.status] ?? 0) + 1;
      if (!isClearAnswer(reply)) {
        failures.push(
          inspect([route.name, changes, reply], {
            depth: 5,
            maxStringLength: 120,
            maxArrayLength: 5,
          }),
        );
      }
      if (reply.status < 300 && worksOnce) {
        valid = null;
      } else if (reply.status === 429) {
        // The limit would keep the rest from reaching the SQL.
        await deployment.db.many(sql`delete from rate_limits`);
      }
    }
  });

  assert.deepEqual(failures, []);
  // What was accepted must not break a job either.
  await drainJobs(deployment);
  const sent = Object.values(statuses).reduce((sum, count) => sum + count);
  assert.ok(statuses[200] > sent / 20, 'Too little got past validation');
  return {routes: routes.length, inputs: sent, statuses};
}
