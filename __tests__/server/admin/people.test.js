import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  databaseUrlOf,
  dropDatabase,
  ensureDatabase,
} from '../../../dev/databases.js';
import {findUser, insertUser} from '../../../server/accounts/users.js';
import {curatorCalls, runCuratorCommand} from '../../support/curator.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {curator, succeed, attempt} = await curatorCalls(server);

const invite = (place, email, fields) =>
  attempt('POST', '/staff', {
    email,
    displayName: 'Minji',
    placeId: place.id,
    ...fields,
  });

async function mailTo(email) {
  await server.finishJobs();
  return server.standIns.mail.sentTo(email);
}

test('an invitation links to password reset in the chosen language, with no code', async () => {
  const place = await server.addPlace();
  const {status, body} = await invite(place, ' Min+Desk@Ongi.test ');
  await invite(place, 'ko@ongi.test', {preferredLanguage: 'ko'});
  assert.equal(status, 201);
  assert.deepEqual(
    [body.role, body.placeId, body.invited],
    ['staff', place.id, true],
  );

  const [english] = await mailTo('min+desk@ongi.test');
  assert.match(english.subject, /Pine Courtyard/);
  assert.match(
    english.text,
    /\/app\/reset-password\?email=min%2Bdesk%40ongi\.test$/m,
  );
  assert.doesNotMatch(english.text, /\d{6}/);
  const [korean] = await mailTo('ko@ongi.test');
  assert.match(korean.subject, /솔마당/);
  assert.match(korean.text, /email=ko%40ongi\.test&lang=ko$/m);
});

test('inviting one address twice at once makes one account', async () => {
  const place = await server.addPlace();
  const replies = await Promise.all(
    [1, 2].map(() => invite(place, 'twice@ongi.test')),
  );
  assert.deepEqual(
    replies.map(({status}) => status),
    [201, 201],
  );
  assert.equal(
    (await succeed('GET', `/staff?placeId=${place.id}`)).items.length,
    1,
  );
});

test("a curator and another place's staff cannot be invited, and a traveler only once confirmed", async () => {
  const {staff, traveler} = await server.addScene();
  const place = await server.addPlace();
  for (const [{email}, confirm, code] of [
    [curator, true, 'is_curator'],
    [staff, true, 'works_elsewhere'],
    [traveler, undefined, 'is_traveler'],
  ]) {
    const {status, body} = await invite(place, email, {confirm});
    assert.deepEqual([status, body.code], [409, code]);
    assert.deepEqual(await mailTo(email), []);
  }
  const {body} = await invite(place, traveler.email, {confirm: true});
  assert.deepEqual([body.id, body.displayName], [traveler.id, 'Maya Chen']);
});

test('an address that a provider reported gives its account no role', async () => {
  const email = 'claimed@ongi.test';
  const social = await insertUser(
    server.db,
    {displayName: 'Social', email, createdAt: server.clock.now()},
    {provider: 'kakao', subject: '1'},
  );
  const {status, body} = await invite(await server.addPlace(), email, {
    confirm: true,
  });
  assert.equal(status, 201);
  assert.notEqual(body.id, social.id);
  assert.equal((await findUser(server.db, social.id)).role, 'traveler');
});

test('staff who are moved or removed lose access at once, and keep their account', async () => {
  const scene = await server.addScene();
  const booking = await server.addBooking(scene);
  const other = await server.addPlace({name: 'Harbour Baths'});
  const {accessToken: token} = await server.signIn(scene.staff);
  const reading = async () =>
    (await server.call('GET', `/staff/bookings/${booking.id}`, {token})).status;
  const path = `/staff/${scene.staff.id}`;
  assert.equal(await reading(), 200);

  await succeed('PUT', path, {placeId: other.id});
  assert.equal(await reading(), 404);
  const {items} = await succeed('GET', '/staff?search=harbour');
  assert.deepEqual(
    items.map(({id}) => id),
    [scene.staff.id],
  );

  await succeed('DELETE', path);
  assert.equal(await reading(), 403);
  assert.equal((await findUser(server.db, scene.staff.id)).role, 'traveler');
  assert.equal((await attempt('PUT', path, {placeId: other.id})).status, 404);
  assert.equal((await attempt('DELETE', `/staff/${curator.id}`)).status, 404);
});

test('the curator command migrates a new database, and promotes an account that exists', async t => {
  const name = `ongi_test_curator_${process.pid}`;
  t.after(() => dropDatabase(name));
  const staff = await server.addStaff(await server.addPlace());
  const [fresh] = await Promise.all([
    runCuratorCommand(
      {DATABASE_URL: await ensureDatabase(name)},
      'New@Ongi.test',
    ),
    runCuratorCommand(server.environment, staff.email),
  ]);
  assert.match(fresh.stdout, /^new@ongi\.test is a curator/);
  const {role, placeId} = await findUser(server.db, staff.id);
  assert.deepEqual([role, placeId], ['curator', null]);
});

test('the curator command says in one line why it cannot run', async () => {
  const missing = {DATABASE_URL: databaseUrlOf('ongi_test_missing')};
  await Promise.all(
    [
      [/^Give one e-mail address.*\n$/, server.environment, 'hana'],
      [/^Set DATABASE_URL.*\n$/, {}, 'a@ongi.test'],
      [/^The database is unavailable.*\n$/, missing, 'a@ongi.test'],
    ].map(async ([advice, ...command]) => {
      const {code, stderr} = await runCuratorCommand(...command);
      assert.equal(code, 1);
      assert.match(stderr, advice);
    }),
  );
});
