import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import Fastify from 'fastify';
import {raw} from '../../../server/database/sql.js';
import {guardRoutes} from '../../../server/http/access.js';
import {inParallel} from '../../support/inParallel.js';
import {routesOf} from '../../support/routes.js';
import {createStage, NOTE} from '../../support/stage.js';
import {serverForThisFile} from '../../support/testServer.js';
import {callRoute, validInputOf} from '../../support/validCalls.js';
import {tinyTown} from '../maps/tinyTown.js';
import {ACTORS, IN, WHO_GETS_IN} from './whoGetsIn.js';

const OUTSIDERS = ['stranger', 'otherTraveler', 'otherStaff'];
const GUARDED_TABLES = [
  'users',
  'places',
  'programs',
  'bookings',
  'reviews',
  'feedback',
];

const folder = await mkdtemp(join(tmpdir(), 'ongi-access-'));
after(() => rm(folder, {recursive: true}));
await writeFile(join(folder, 'index.html'), '<title>Ongi</title>');
await writeFile(join(folder, 'tiles'), tinyTown());

const server = await serverForThisFile({
  browserBuildDir: folder,
  environment: {MAP_TILES: join(folder, 'tiles')},
});
const routes = routesOf(server.app);

const visits = routes.flatMap(route =>
  (WHO_GETS_IN[route.name] ?? []).map((answer, index) => ({
    route,
    answer,
    actor: ACTORS[index],
  })),
);
const admitted = visits.filter(({answer}) => answer === IN);
const isRead = ({route}) => route.method === 'GET';

/** Gives what was wrong with the reply, if anything. */
async function tryVisit(stage, {route, actor, answer}, input, unseen = []) {
  const token = await stage.tokenOf(actor);
  const {status, body} = await callRoute(server, route, {...input, token});
  const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
  const isRight =
    (status < 300 ? IN : status) === answer &&
    !unseen.some(detail => text.includes(detail));
  return isRight ? [] : [`${route.name} as ${actor}: ${status} ${text}`];
}

async function inputsOf(stage, some) {
  const inputs = new Map();
  for (const route of new Set(some.map(visit => visit.route))) {
    inputs.set(route, await validInputOf(route, stage));
  }
  return inputs;
}

const assertAllRight = async (some, check) =>
  assert.deepEqual((await inParallel(some, 4, check)).flat(), []);

test('the table names every route, and no other', () => {
  const names = routes.map(route => route.name);
  assert.deepEqual(
    names.filter(name => !WHO_GETS_IN[name]),
    [],
  );
  assert.deepEqual(
    Object.keys(WHO_GETS_IN).filter(name => !names.includes(name)),
    [],
  );
});

test('a route that declares no access rule cannot be added', () => {
  const app = Fastify();
  guardRoutes(app);
  for (const config of [undefined, {access: 'owner'}, {access: 'toString'}]) {
    assert.throws(
      () => app.get('/new', {config}, async () => ({})),
      /GET \/new declares no access rule/,
    );
  }
});

test('whoever may not make a call is refused, and changes nothing', async () => {
  const stage = createStage(server);
  const refused = visits.filter(({answer}) => answer !== IN);
  const inputs = await inputsOf(stage, refused);
  await Promise.all(ACTORS.map(stage.get));
  const readTables = () =>
    inParallel(GUARDED_TABLES, 1, table =>
      server.db.many(raw(`select * from ${table} order by id`)),
    );
  const before = await readTables();

  await assertAllRight(refused, visit =>
    tryVisit(stage, visit, inputs.get(visit.route)),
  );
  assert.deepEqual(await readTables(), before);
});

test("whoever may read does, and outsiders see nothing of a traveler's own", async () => {
  const stage = createStage(server);
  const reads = admitted.filter(isRead);
  const inputs = await inputsOf(stage, reads);
  const privateDetails = [
    NOTE,
    (await stage.get('traveler')).email,
    (await stage.get('request')).id,
    (await stage.get('started')).id,
    (await stage.get('review')).bookingId,
  ];

  await assertAllRight(reads, visit =>
    tryVisit(
      stage,
      visit,
      inputs.get(visit.route),
      OUTSIDERS.includes(visit.actor) ? privateDetails : [],
    ),
  );
});

test('whoever may make a change does', () =>
  assertAllRight(
    admitted.filter(visit => !isRead(visit)),
    async visit => {
      const stage = createStage(server, visit.actor);
      return tryVisit(stage, visit, await validInputOf(visit.route, stage));
    },
  ));
