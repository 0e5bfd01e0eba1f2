import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_SAVED_PLACES} from '@ongi/rules/places/limits';
import {sql} from '../../../server/database/sql.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {app, call, succeed, addPlace, addProgram, addUser} = server;

const namesIn = ({items}) => items.map(({name}) => name);
const listed = async query =>
  namesIn(await succeed('GET', `/places?${query}`)).sort();

async function unpublish({id}) {
  await app.db.many(sql`update places set published = false where id = ${id}`);
  app.catalog.forget(id);
}

test('the list filters by concern, category, search, price and date', async () => {
  const area = 'Gangneung';
  const dawn = await addPlace({area, name: 'Dawn', closedHolidays: ['public']});
  const dusk = await addPlace({area, name: 'Dusk', category: 'holistic'});
  await addProgram(dawn, {concerns: ['jet lag care'], priceKrw: 50_000});
  await addProgram(dusk, {concerns: ['stress']});

  for (const [query, names] of [
    ['concern=jet+lag+care', ['Dawn']],
    ['concern=jet+lag+care&concern=stress', ['Dawn', 'Dusk']],
    ['concern=stress&category=spa', []],
    ['category=spa&category=holistic&search=', ['Dawn', 'Dusk']],
    ['search=JETLAG', ['Dawn']],
    ['maxPriceKrw=50000', ['Dawn']],
    ['openOn=2027-05-05', ['Dusk']],
  ]) {
    assert.deepEqual(await listed(`area=${area}&${query}`), names, query);
  }
});

test("drafts, inactive programs and the curator's own fields stay hidden", async () => {
  const area = 'Sokcho';
  const draft = await addPlace({area, name: 'Draft', published: false});
  const place = await addPlace({area, name: 'Open', ref: 'contract-7'});
  await addProgram(draft, {concerns: ['fatigue']});
  await addProgram(place, {
    title: 'Retired',
    concerns: ['fatigue'],
    priceKrw: 1,
    active: false,
  });
  await addProgram(place, {title: 'Current', ref: 'contract-8'});

  assert.deepEqual(await listed(`area=${area}`), ['Open']);
  assert.deepEqual(await listed('concern=fatigue'), []);
  assert.deepEqual(await listed('search=retired'), []);
  const curator = await server.addCurator();
  assert.equal(
    (await call('GET', `/places/${draft.id}`, {as: curator})).status,
    404,
  );

  const list = await succeed('GET', `/places?area=${area}`);
  const detail = await succeed('GET', `/places/${place.id}`, {as: curator});
  assert.equal(list.items[0].fromPriceKrw, 120_000);
  assert.deepEqual(
    detail.programs.map(({title}) => title),
    ['Current'],
  );
  assert.deepEqual(detail.reviews, []);
  assert.doesNotMatch(JSON.stringify([list, detail]), /Retired|contract/);
});

test('paging skips and repeats nothing when places come and go meanwhile', async () => {
  const area = 'Jeonju';
  const addRated = ratingAvg =>
    addPlace({area, name: `Rated ${ratingAvg}`, ratingAvg, ratingCount: 9});
  await Promise.all([1, 2, 3, 4].map(addRated));
  const path = `/places?area=${area}&limit=2`;

  const first = await succeed('GET', path);
  await Promise.all([...first.items.map(unpublish), addRated(5)]);
  const second = await succeed('GET', `${path}&cursor=${first.nextCursor}`);

  assert.deepEqual(namesIn(first), ['Rated 4', 'Rated 3']);
  assert.deepEqual(namesIn(second), ['Rated 2', 'Rated 1']);
  assert.equal(second.nextCursor, null);
});

test('a bad query is refused with its field named', async () => {
  for (const query of [
    'concern=luck',
    'category=',
    'search=%00',
    'search=a&search=b',
    `search=${'a'.repeat(101)}`,
    'limit=0',
    'cursor=e30',
    'maxPriceKrw=1e99',
    'openOn=2027-02-30',
    'sort=distance',
  ]) {
    const {status, body} = await call('GET', `/places?${query}`);
    assert.equal(status, 400, query);
    assert.ok(
      Object.keys(body.fields)[0].startsWith(query.split('=')[0]),
      query,
    );
  }
});

test('a reply is compressed for those who accept it, and not sent again while it holds', async () => {
  const place = await addPlace({concept: 'Warm. '.repeat(300)});
  const get = headers => call('GET', `/places/${place.id}`, {headers});

  const packed = await get({'accept-encoding': 'br, gzip;q=0.5'});
  const plain = await get({'accept-encoding': 'gzip;q=0'});
  assert.equal(packed.headers.get('content-encoding'), 'gzip');
  assert.equal(plain.headers.get('content-encoding'), null);
  assert.deepEqual(packed.body, plain.body);

  const known = {'if-none-match': packed.headers.get('etag')};
  assert.equal((await get(known)).status, 304);
  await addProgram(place);
  assert.equal((await get(known)).body.programs.length, 1);
});

test('saved places belong to one account, newest first, and hide what is unpublished', async () => {
  const [maya, other] = [await addUser(), await addUser()];
  const places = await Promise.all(
    ['A', 'B', 'C'].map(name => addPlace({name})),
  );
  const pathOf = ({id}) => `/me/saved-places/${id}`;
  const savedBy = async as =>
    namesIn(await succeed('GET', '/me/saved-places', {as}));
  for (const place of [...places, places[0]]) {
    await succeed('PUT', pathOf(place), {as: maya});
  }
  await succeed('DELETE', pathOf(places[0]), {as: other});
  assert.deepEqual(await savedBy(maya), ['C', 'B', 'A']);
  assert.deepEqual(await savedBy(other), []);

  await succeed('DELETE', pathOf(places[0]), {as: maya});
  await unpublish(places[1]);
  assert.deepEqual(await savedBy(maya), ['C']);
  assert.equal((await call('PUT', pathOf(places[1]), {as: other})).status, 404);
  assert.equal((await call('PUT', pathOf(places[2]))).status, 401);
});

test('parallel saves cannot pass the limit', async () => {
  const user = await addUser();
  await app.db.many(sql`
    with added as (
      insert into places (name, category, published)
      select 'Filler', 'spa', true from generate_series(2, ${MAX_SAVED_PLACES}::int) returning id)
    insert into saved_places (user_id, place_id) select ${user.id}, id from added`);
  const places = await Promise.all([addPlace(), addPlace(), addPlace()]);
  const replies = await Promise.all(
    places.map(({id}) => call('PUT', `/me/saved-places/${id}`, {as: user})),
  );
  assert.deepEqual(replies.map(({status}) => status).sort(), [204, 409, 409]);
});
