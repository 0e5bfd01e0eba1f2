import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, beforeEach} from 'node:test';
import {dropDatabase, ensureDatabase} from '../../dev/databases.js';
import {startStandIns} from '../../dev/standIns/index.js';
import {startSession} from '../../server/accounts/sessions.js';
import {buildServer} from '../../server/buildServer.js';
import {migrate} from '../../server/database/migrate.js';
import {sql} from '../../server/database/sql.js';
import {readSettings} from '../../server/settings.js';
import {createTestClock, TEST_START} from './clock.js';
import {eventually} from './eventually.js';
import {createFixtures} from './fixtures.js';
import {watchReplies} from './replyCheck.js';

/** `as` signs a user in afresh for the call; `token` sends a given access token. */
export const caller = (app, url) =>
  async function call(method, path, {as, token, body, headers} = {}) {
    const bearer = as ? (await startSession(app, as.id)).accessToken : token;
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(bearer && {authorization: `Bearer ${bearer}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const gotJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: gotJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  };

/**
 * The real server, with its jobs running, on a database and stand-ins of its
 * own. Sweeps run only when a test calls `sweep`. Closing it fails if it has
 * sent a reply that server/openapi does not describe.
 */
export async function startTestServer({environment, browserBuildDir} = {}) {
  const databaseName = `ongi_test_${randomBytes(6).toString('hex')}`;
  const clock = createTestClock();
  const standIns = await startStandIns({clock});
  const photoDir = await mkdtemp(join(tmpdir(), 'ongi-photos-'));
  const fullEnvironment = {
    DATABASE_URL: await ensureDatabase(databaseName),
    SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://ongi.test',
    PHOTO_DIR: photoDir,
    LOG_LEVEL: 'error',
    ...standIns.environment,
    ...environment,
  };
  const settings = readSettings(fullEnvironment);
  await migrate(settings.DATABASE_URL);
  const app = await buildServer({settings, clock, browserBuildDir});
  standIns.addRoutesTo(app);
  const undocumented = watchReplies(app);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  await app.jobs.start();
  const call = caller(app, url);

  /** Waits until no job is running or due. */
  const finishJobs = () =>
    eventually(async () => {
      const due = await app.db.many(sql`
        select task_identifier, last_error from graphile_worker.jobs
        where locked_at is not null or (run_at <= now() and attempts < max_attempts)`);
      assert.deepEqual(due, []);
    });

  return {
    app,
    url,
    clock,
    standIns,
    environment: fullEnvironment,
    db: app.db,
    call,
    finishJobs,
    sweep: () => app.sweeps.runAll().then(finishJobs),
    ...createFixtures({app, clock, call}),
    async close() {
      await app.close();
      await standIns.close();
      await dropDatabase(databaseName);
      await rm(photoDir, {recursive: true, force: true});
      assert.ok(
        undocumented.size === 0,
        ['Replies differ from server/openapi:', ...undocumented].join('\n'),
      );
    },
  };
}

/** One server for a test file, with its clock put back before each test. */
export async function serverForThisFile(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.set(TEST_START));
  after(() => server.close());
  return server;
}
