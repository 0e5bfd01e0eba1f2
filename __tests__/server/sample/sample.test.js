import assert from 'node:assert/strict';
import {test} from 'node:test';
import {STATUSES} from '@ongi/rules/bookings/vocabulary';
import {CONCERNS} from '@ongi/rules/places/vocabulary';
import sharp from 'sharp';
import {loadSampleData} from '../../../dev/sample/load.js';
import {TEST_LOGINS, TEST_PASSWORD} from '../../../dev/sample/logins.js';
import {renderScene, sceneSvg} from '../../../dev/sample/pictures/render.js';
import {SAMPLE_PLACES} from '../../../dev/sample/places/index.js';
import {sql} from '../../../server/database/sql.js';
import {startTestServer} from '../../support/testServer.js';

// Drawing the real pictures is most of a load's time.
const drawDot = () =>
  sharp({create: {width: 8, height: 8, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();

async function emptyServer(t) {
  const server = await startTestServer();
  t.after(() => server.close());
  return server;
}

const distinct = values => [...new Set(values)].sort();

const countRows = ({db}) =>
  db.one(sql`
    select (select count(*)::int from places) as places,
      (select count(*)::int from users) as users,
      (select count(*)::int from bookings) as bookings`);

const moments = {
  'just after midnight at Seollal': '2027-02-07T00:01:00+09:00',
  'late on a Monday, in a year with no known holidays':
    '2035-12-31T23:58:00+09:00',
};

for (const [moment, instant] of Object.entries(moments)) {
  test(`every test login has something to do ${moment}`, async t => {
    const server = await emptyServer(t);
    server.clock.set(instant);
    await loadSampleData(server.app, drawDot);
    const {announced} = await server
      .finishJobs()
      .then(() =>
        server.db.one(
          sql`select count(*)::int as announced from booking_events where announced`,
        ),
      );
    assert.equal(announced, 0);

    const [traveler, desk, koreanDesk, curator] = await Promise.all(
      TEST_LOGINS.map(({email}) =>
        server.succeed('POST', '/auth/login', {
          body: {email, password: TEST_PASSWORD},
        }),
      ),
    );
    const list = async (path, {accessToken: token} = {}) =>
      (await server.succeed('GET', path, {token})).items;

    const bookings = await list('/bookings', traveler);
    assert.deepEqual(
      distinct(bookings.map(({status}) => status)),
      distinct(STATUSES),
    );
    assert.ok(bookings.some(({suggestedTimes}) => suggestedTimes.length > 0));
    assert.ok(
      bookings.some(({cancelReason}) => cancelReason === 'No response'),
    );

    assert.equal(koreanDesk.user.preferredLanguage, 'ko');
    assert.equal(koreanDesk.user.placeId, desk.user.placeId);
    assert.equal((await list('/staff/bookings?group=new', desk)).length, 4);
    const [toComplete] = await list('/staff/bookings?group=upcoming', desk);
    assert.ok(new Date(toComplete.confirmedStart) < server.clock.now());

    for (const path of [
      '/admin/reviews?filter=reported',
      '/admin/reviews?filter=hidden',
      '/staff/bookings?group=new',
    ]) {
      assert.equal((await list(path, curator)).length, 1, path);
    }
    assert.equal((await list('/places')).length, SAMPLE_PLACES.length - 1);
  });
}

test('the sample loads whole or not at all, and only once', async t => {
  const server = await emptyServer(t);
  await server.db.many(
    sql`alter table feedback add constraint closed check (false)`,
  );
  await assert.rejects(loadSampleData(server.app, drawDot), {
    constraint: 'closed',
  });
  assert.deepEqual(await countRows(server), {places: 0, users: 0, bookings: 0});

  await server.addPlace();
  await loadSampleData(server.app, drawDot);
  assert.deepEqual(await countRows(server), {places: 1, users: 0, bookings: 0});
});

test('every concern finds a program', () => {
  const offered = SAMPLE_PLACES.filter(({published}) => published !== false)
    .flatMap(({programs}) => programs)
    .filter(({active}) => active !== false);
  assert.deepEqual(
    distinct(offered.flatMap(({concerns}) => concerns)),
    distinct(CONCERNS),
  );
});

test('each place has its own cover, and every scene can be drawn', async () => {
  const covers = distinct(SAMPLE_PLACES.map(({scenes}) => scenes[0]));
  assert.equal(covers.length, SAMPLE_PLACES.length);
  for (const name of distinct(SAMPLE_PLACES.flatMap(({scenes}) => scenes))) {
    assert.ok(!/NaN|undefined|Infinity/.test(await sceneSvg(name)), name);
  }
  const {entropy} = await sharp(await renderScene('kilnSauna')).stats();
  assert.ok(entropy > 6);
});
