import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as settle} from 'node:timers/promises';
import {PASSWORD} from '../support/accounts.js';
import {standInSide} from './contract/sides.js';
import {createWorld, emailOf, idsOf, refused} from './contract/world.js';

async function standInWorld() {
  const side = standInSide();
  return {...(await createWorld(side)), switches: side.switches};
}

test('offline, no call arrives', async () => {
  const {switches, traveler, request} = await standInWorld();
  switches.offline = true;
  await refused(request(), 0, 'offline');
  await refused(traveler.places.list(), 0, 'offline');
  assert.deepEqual(await new Promise(traveler.notifications.listen), {
    type: 'closed',
  });
  switches.offline = false;
  assert.deepEqual(idsOf(await traveler.bookings.list()), []);
});

test('on a timeout a write arrives, and its reply is given up on after 15 seconds', async t => {
  const {switches, traveler, request} = await standInWorld();
  t.mock.timers.enable({apis: ['setTimeout']});
  switches.timeout = true;
  const sending = request({retryKey: 'once'});
  t.mock.timers.tick(14_999);
  assert.equal(await Promise.race([sending, settle('waiting')]), 'waiting');
  t.mock.timers.tick(1);
  await refused(sending, 0, 'offline');

  switches.timeout = false;
  const arrived = idsOf(await traveler.bookings.list());
  assert.deepEqual(arrived, [(await request({retryKey: 'once'})).id]);
});

test('401 ends the session and leaves browsing open', async () => {
  const {switches, traveler, place} = await standInWorld();
  const events = [];
  traveler.subscribe(({type}) => events.push(type));
  switches.unauthorized = true;
  await refused(traveler.bookings.list(), 401, 'signed_out');
  assert.equal(events.at(-1), 'expired');
  assert.deepEqual(idsOf(await traveler.places.list()), [place.id]);

  switches.unauthorized = false;
  await refused(traveler.bookings.list(), 401, 'signed_out');
  await traveler.auth.signIn({email: emailOf('Maya'), password: PASSWORD});
  assert.deepEqual(idsOf(await traveler.bookings.list()), []);
});

test('409 refuses each change to a booking and leaves it as it was', async () => {
  const {switches, traveler, request, confirm} = await standInWorld();
  const booking = await request();
  switches.conflict = true;
  await refused(confirm(booking), 409, 'already_updated');
  await refused(traveler.bookings.cancel(booking), 409, 'already_updated');
  assert.equal((await traveler.bookings.get(booking.id)).status, 'request');
  switches.conflict = false;
  assert.equal((await confirm(booking)).status, 'confirmed');
});
