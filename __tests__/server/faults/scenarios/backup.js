import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFile, rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {cardUrlOf} from '@ongi/rules/photos';
import {dropDatabase, ensureDatabase} from '../../../../dev/databases.js';
import {inParallel, numbersBelow} from '../../../support/inParallel.js';
import {shellEnvironment} from '../../../support/serverProcess.js';
import {createStage} from '../../../support/stage.js';
import {createBookingLoad} from '../bookingLoad.js';

const PAGE = new URL('../../../../docs/production.md', import.meta.url);

/** Runs the first commands under a heading of the production page. */
async function follow(heading, {folder, environment}) {
  const page = await readFile(PAGE, 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`# ${heading}\n`)[1]);
  await promisify(execFile)('sh', ['-euc', commands], {
    cwd: folder,
    env: {...shellEnvironment, ...environment},
  });
}

/** Gives the function that reads a visit, its review and its photo, with a token from before. */
async function addReviewedVisit(deployment) {
  const {succeed} = deployment;
  const {get, tokenOf} = createStage(deployment);
  const [{id, bookingId, placeId}, photo] = [
    await get('review'),
    await get('photo'),
  ];
  const token = await tokenOf('traveler');
  await succeed('PUT', `/reviews/${id}`, {token, body: {photos: [photo]}});
  const paths = [
    `/bookings/${bookingId}`,
    `/places/${placeId}`,
    photo,
    cardUrlOf(photo),
  ];
  return () => Promise.all(paths.map(path => succeed('GET', path, {token})));
}

export async function restoreBackup(deployment, {bookings, photos}) {
  const {standIns, environment, startServer} = deployment;
  const server = await startServer();
  const readers = await inParallel(numbersBelow(photos), 4, () =>
    addReviewedVisit(deployment),
  );
  const readAll = () => inParallel(readers, 4, read => read());
  const before = await readAll();
  const load = await createBookingLoad(deployment);
  // Mail that is still owed belongs in the backup too.
  standIns.mail.down = true;
  await load.run(bookings);
  await follow('Back up', deployment);

  await server.signal('SIGKILL');
  const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
  await dropDatabase(databaseName);
  await rm(environment.PHOTO_DIR, {recursive: true});
  await ensureDatabase(databaseName);

  await follow('Restore', deployment);
  standIns.mail.down = false;
  await startServer();
  assert.deepEqual(await readAll(), before);
  await load.run(1);
  await load.verify();
  return {bookings, photos};
}
