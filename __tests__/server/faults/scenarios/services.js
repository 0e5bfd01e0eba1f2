import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir, rename, rm, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {setTimeout} from 'node:timers/promises';
import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';
import {accountSteps} from '../../../support/accounts.js';
import {eventually} from '../../../support/eventually.js';
import {photoForm, picture} from '../../../support/reviews.js';
import {createStage} from '../../../support/stage.js';
import {createBookingLoad} from '../bookingLoad.js';
import {startWithMaps} from '../everyRoute.js';

const PROVIDER_URLS = ['APPLE_API_URL', 'KAKAO_API_URL', 'NAVER_AUTH_URL'];

/** Settings that lead to the providers through a gate, which says nothing while it `hangs`. */
async function gatedProviders({environment}, gate) {
  const settings = {};
  for (const name of PROVIDER_URLS) {
    const {port} = new URL(environment[name]);
    const server = createServer(socket =>
      gate.hangs
        ? socket.on('error', () => {}).resume()
        : pipeline(socket, connect(port, '127.0.0.1'), socket, () => {}),
    );
    await once(
      server.listen({host: '127.0.0.1', port: 0, signal: gate.signal}),
      'listening',
    );
    settings[name] = `http://127.0.0.1:${server.unref().address().port}`;
  }
  return settings;
}

export async function hangServices(deployment, {bookings, hangMs}) {
  const {mail, push} = deployment.standIns;
  const gate = new AbortController();
  await deployment.startServer(await gatedProviders(deployment, gate));
  const {signInWith} = accountSteps(deployment);
  const load = await createBookingLoad(deployment);
  const setHanging = hangs =>
    [mail, push.apns, push.fcm, gate].forEach(each => (each.hangs = hangs));
  const signInWithEach = check =>
    Promise.all(
      Object.entries(PROVIDER_NAMES).map(async ([provider, name]) =>
        check(await signInWith(provider, {account: 'maya'}), name),
      ),
    );

  setHanging(true);
  const start = performance.now();
  const [providerRefusalMs] = await Promise.all([
    signInWithEach(({status, body}, name) => {
      assert.equal(status, 503);
      assert.ok(body.message.includes(name), body.message);
    }).then(() => Math.round(performance.now() - start)),
    load.run(bookings),
    setTimeout(hangMs),
  ]);
  assert.deepEqual([mail.messages, push.pushes], [[], []]);

  setHanging(false);
  await eventually(() =>
    signInWithEach(({status}) => assert.equal(status, 200)),
  );
  gate.abort();
  return {providerRefusalMs, ...(await load.verify())};
}

export async function breakPhotoFolder(deployment) {
  const {call, environment} = deployment;
  const {PHOTO_DIR, TMPDIR} = environment;
  await startWithMaps(deployment);
  const {get} = createStage(deployment);
  const earlier = await get('photo');
  const {mapUrl} = await get('placePage');
  const upload = async () =>
    call('POST', '/photos', {
      as: await get('traveler'),
      body: photoForm(await picture().jpeg().toBuffer()),
    });

  // Permissions would not stop root, but a file in the folder's place stops everyone.
  await rename(PHOTO_DIR, `${PHOTO_DIR}.away`);
  await writeFile(PHOTO_DIR, '');
  const refused = await upload();
  assert.deepEqual(
    [refused.status, refused.body.code],
    [503, 'photos_unavailable'],
  );
  assert.equal((await call('GET', mapUrl)).status, 503);
  // Phones keep photos for a year, and must not keep their absence.
  const missing = await call('GET', earlier);
  assert.equal(missing.headers.get('cache-control'), 'no-store');
  assert.equal((await get('confirmed')).status, 'confirmed');

  await rm(PHOTO_DIR);
  await rename(`${PHOTO_DIR}.away`, PHOTO_DIR);
  for (const url of [earlier, (await upload()).body.url, mapUrl]) {
    assert.equal((await call('GET', url)).status, 200);
  }
  await eventually(async () => assert.deepEqual(await readdir(TMPDIR), []));
}
