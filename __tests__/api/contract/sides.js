import {WebSocket} from 'ws';
import {createStandIn} from '../../../dev/standInApi/index.js';
import {addUser, emptyData} from '../../../dev/standInApi/records.js';
import {sql} from '../../../server/database/sql.js';
import {createApi} from '../../../src/api/index.js';
import {createTestClock} from '../../support/clock.js';
import {memoryStorage} from '../../support/memoryStorage.js';

globalThis.WebSocket = WebSocket;

function newPhone(serverUrl) {
  const storage = memoryStorage();
  const secrets = {
    read: () => storage.getItem('token'),
    write: token => storage.setItem('token', token),
    clear: () => storage.removeItem('token'),
  };
  return {serverUrl, storage, secrets};
}

export async function realSide(server) {
  await server.finishJobs();
  await server.db.many(sql`truncate places, users cascade`);
  server.app.catalog.forget();
  return {
    clock: server.clock,
    addUser: server.addUser,
    connect: () => createApi(newPhone(server.url)),
  };
}

export function standInSide() {
  const data = emptyData();
  const clock = createTestClock();
  const {connect, switches} = createStandIn({data, clock});
  return {
    clock,
    switches,
    addUser: profile =>
      addUser(data, {...profile, createdAt: clock.now().toISOString()}),
    connect: () => connect(newPhone('http://ongi.test')),
  };
}
