import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {dropDatabase, ensureDatabase} from '../../dev/databases.js';
import {startStandIns} from '../../dev/standIns/index.js';
import {systemClock as clock} from '../../server/clock.js';
import {openDatabase} from '../../server/database/database.js';
import {createFixtures} from './fixtures.js';
import {collectSecrets} from './secrets.js';
import {spawnServer} from './serverProcess.js';
import {caller} from './testServer.js';

const LOG_TAIL_LENGTH = 20_000;

/**
 * Gives `work` an empty database, a photo folder and stand-ins, on which it starts
 * real server processes. `call` and the fixtures use the newest that still runs.
 * Afterwards no log may hold a password, token, code or note that was sent.
 */
export async function withDeployment(work, options) {
  const databaseName = `ongi_test_${randomBytes(6).toString('hex')}`;
  const folder = await mkdtemp(join(tmpdir(), 'ongi-deployment-'));
  const standIns = await startStandIns({clock});
  const environment = {
    ...standIns.environment,
    DATABASE_URL: await ensureDatabase(databaseName),
    SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://ongi.test',
    PHOTO_DIR: join(folder, 'photos'),
    TMPDIR: join(folder, 'uploads'),
  };
  await mkdir(environment.TMPDIR);
  const db = openDatabase(environment.DATABASE_URL);
  // The servers hear of a fixture from the database, like any other change.
  const app = {db, clock, catalog: {forget() {}}};
  const secrets = collectSecrets(environment.SECRET, standIns.mail);
  const servers = [];

  async function startServer(settings) {
    const server = spawnServer({...environment, ...settings});
    servers.push(server);
    server.url = await server.listening;
    assert.ok(server.url, server.output());
    server.call = secrets.watching(caller(app, server.url));
    return server;
  }

  const running = () => servers.filter(each => each.url && !each.isSignalled());
  const call = (...request) =>
    running()
      .at(-1)
      .call(...request);

  try {
    const deployment = {
      db,
      clock,
      standIns,
      environment,
      folder,
      startServer,
      running,
      call,
      ...createFixtures({app, clock, call}),
    };
    const result = await work(deployment, options);
    const logs = servers.map(server => server.output()).join('');
    assert.deepEqual(secrets.foundIn(logs), []);
    return result;
  } catch (error) {
    for (const server of running()) {
      console.error(server.output().slice(-LOG_TAIL_LENGTH));
    }
    throw error;
  } finally {
    await Promise.all(servers.map(server => server.signal('SIGKILL')));
    await Promise.all([db.close(), standIns.close()]);
    await dropDatabase(databaseName);
    await rm(folder, {recursive: true, force: true});
  }
}
