import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {on} from '../../support/bookings.js';
import {curatorCalls} from '../../support/curator.js';
import {daily} from '../../support/fixtures.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {succeed, attempt} = await curatorCalls(server);

const draft = {name: 'Kiln House', category: 'holistic'};

async function refusedFields(...call) {
  const {status, body} = await attempt(...call);
  assert.equal(status, 400);
  return body.fields;
}

test('a draft needs a name and a category, and shows once it is published', async () => {
  const {id, published} = await succeed('POST', '/places', draft);
  const asTraveler = () => server.call('GET', `/places/${id}`);
  assert.equal(published, false);
  assert.equal((await asTraveler()).status, 404);

  await succeed('PUT', `/places/${id}`, {published: true});
  assert.equal((await asTraveler()).body.name, 'Kiln House');
  const program = await succeed('POST', '/programs', {
    placeId: id,
    title: 'Tea',
  });
  assert.equal((await asTraveler()).body.programs[0].title, 'Tea');
  await succeed('PUT', `/programs/${program.id}`, {active: false});
  assert.deepEqual((await asTraveler()).body.programs, []);
});

test('a PUT changes only the fields that are sent', async () => {
  const {place, program} = await server.addScene();
  for (const [path, change] of [
    [`/places/${place.id}`, {area: null, hours: daily('09:00', '24:00')}],
    [`/programs/${program.id}`, {priceKrw: 0}],
  ]) {
    const before = await succeed('GET', path);
    assert.deepEqual(await succeed('PUT', path, {ratingAvg: 5}), before);
    assert.deepEqual(await succeed('PUT', path, change), {
      ...before,
      ...change,
      version: 2,
    });
  }
});

test('of two edits from one version, the second is refused with the first', async () => {
  const {place, program} = await server.addScene();
  for (const path of [`/places/${place.id}`, `/programs/${program.id}`]) {
    const replies = await Promise.all(
      ['a', 'b'].map(ref => attempt('PUT', path, {ref, version: 1})),
    );
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    assert.deepEqual([won.status, lost.status], [200, 409]);
    assert.deepEqual(lost.body.current, won.body);
    assert.deepEqual(await succeed('GET', path), won.body);
  }
});

test('coordinates that are swapped, abroad or half given are refused', async () => {
  const add = point => refusedFields('POST', '/places', {...draft, ...point});
  assert.match((await add({lat: 126.98, lng: 37.58})).lat, /swapped/);
  assert.match((await add({lat: 35.68, lng: 139.69})).lat, /outside Korea/);
  assert.match((await add({lat: 37.58})).lng, /both/);

  const path = `/places/${(await server.addPlace()).id}`;
  assert.match((await refusedFields('PUT', path, {lng: null})).lng, /both/);
  assert.equal((await succeed('PUT', path, {lat: 35.1})).lat, 35.1);
});

test('bad input is refused by the name of its field', async () => {
  const {place, program} = await server.addScene({
    place: {ref: 'taken'},
    program: {ref: 'taken'},
  });
  const other = await server.addPlace();
  const tea = {placeId: place.id, title: 'Tea'};
  const forged = Buffer.from(JSON.stringify(['\0', place.id])).toString(
    'base64url',
  );
  for (const [field, ...call] of [
    ['name', 'POST', '/places', {...draft, name: 'a\0'}],
    ['ref', 'POST', '/places', {...draft, ref: 'taken'}],
    ['ref', 'PUT', `/places/${other.id}`, {ref: 'taken'}],
    ['photos', 'POST', '/places', {...draft, photos: ['/photos/other.webp']}],
    ['photos', 'PUT', `/places/${other.id}`, {photos: ['/photos/other.webp']}],
    [
      'hours.mon',
      'POST',
      '/places',
      {...draft, hours: {mon: ['10:00', '10:00']}},
    ],
    ['version', 'PUT', `/places/${other.id}`, {version: 1e30}],
    ['ref', 'POST', '/programs', {...tea, ref: 'taken'}],
    ['placeId', 'POST', '/programs', {...tea, placeId: randomUUID()}],
    ['placeId', 'PUT', `/programs/${program.id}`, {placeId: other.id}],
    ['cursor', 'GET', `/places?cursor=${forged}`],
    ['search', 'GET', '/programs?search=%00'],
  ]) {
    assert.deepEqual(Object.keys(await refusedFields(...call)), [field]);
  }
  const unknown = await attempt('PUT', `/places/${randomUUID()}`, draft);
  assert.equal(unknown.status, 404);
});

test('lists page by name, and search takes wildcards as text', async () => {
  for (const name of ['yuja 100%', 'Yuja B', 'Yuja B', 'yuja a']) {
    const place = await server.addPlace({name, published: name === 'Yuja B'});
    await server.addProgram(place, {title: 'Citron Wrap'});
  }
  const namesIn = ({items}) => items.map(item => item.name ?? item.place.name);
  const found = async path => namesIn(await succeed('GET', path));

  const first = await succeed('GET', '/places?search=YUJA&limit=3');
  assert.deepEqual(namesIn(first), ['yuja 100%', 'yuja a', 'Yuja B']);
  assert.deepEqual(
    await found(`/places?search=yuja&cursor=${first.nextCursor}`),
    ['Yuja B'],
  );
  assert.deepEqual(await found('/places?search=yuja&published=false'), [
    'yuja 100%',
    'yuja a',
  ]);
  assert.deepEqual(await found('/programs?search=%25'), ['yuja 100%']);
  assert.equal((await found('/programs?search=citron')).length, 4);
  assert.deepEqual(await found('/programs?search=citron&active=false'), []);
});

test('a search that matches many places still finds all that is theirs', async () => {
  await Promise.all(
    Array.from({length: 60}, async () =>
      server.addProgram(await server.addPlace({area: 'Udo, Jeju'})),
    ),
  );
  const {items} = await succeed('GET', '/programs?search=udo&limit=100');
  assert.equal(items.length, 60);
});

test('an edit names the live bookings that it touches, and cancels none', async () => {
  const scene = await server.addScene();
  const late = await server.addConfirmedBooking(
    scene,
    on('2027-03-16', '19:30'),
  );
  const asked = await server.addBooking(
    scene,
    on('2027-03-23', '11:00', '15:00'),
  );
  const onHoliday = await server.addBooking(scene, on('2027-05-05', '11:00'));
  await server.addCompletedBooking(scene, on('2027-03-16', '20:00'));
  const live = [late, asked, onHoliday];

  const place = `/places/${scene.place.id}`;
  for (const [path, change, expected] of [
    [place, {hours: daily('10:00', '20:00')}, [late]],
    [place, {hours: daily('09:00', '22:00'), name: 'Longer'}, []],
    [place, {hours: null}, live],
    [place, {closedDates: ['2027-03-16']}, [late]],
    [place, {closedWeeks: [{weekday: 'tue', weeks: [2, 4]}]}, [asked]],
    [place, {closedHolidays: ['public']}, [onHoliday]],
    [place, {published: false}, live],
    [`/programs/${scene.program.id}`, {active: false}, live],
  ]) {
    const {total, items} = await succeed(
      'POST',
      `${path}/affected-bookings`,
      change,
    );
    assert.deepEqual(
      items.map(({id}) => id),
      expected.map(({id}) => id),
    );
    assert.equal(total, expected.length);
  }

  await succeed('PUT', place, {published: false, hours: null});
  const kept = await server.succeed('GET', `/bookings/${late.id}`, {
    as: scene.traveler,
  });
  assert.equal(kept.status, 'confirmed');
});

test('a preview shows an edit as travelers would see it, and saves nothing', async () => {
  const {place} = await server.addScene({program: {active: false}});
  const preview = await succeed('POST', `/places/${place.id}/preview`, {
    name: 'Renamed',
    closedHolidays: ['chuseok'],
  });
  assert.deepEqual([preview.name, preview.programs], ['Renamed', []]);
  assert.ok(preview.holidayDates.includes('2027-09-15'));
  assert.equal(
    (await server.succeed('GET', `/places/${place.id}`)).name,
    place.name,
  );
});

test('adding again with the same key keeps one record, with what was typed since', async () => {
  const [as, colleague] = [
    await server.addCurator(),
    await server.addCurator(),
  ];
  const headers = {'idempotency-key': 'one form'};
  const {id: placeId} = await server.addPlace();
  for (const [path, fields] of [
    ['/admin/places', draft],
    ['/admin/programs', {placeId, title: 'Tea'}],
  ]) {
    const add = (ref, user = as) =>
      server.succeed('POST', path, {as: user, headers, body: {...fields, ref}});
    const [first, twin] = await Promise.all([add('once'), add('once')]);
    const later = await add('retyped');
    assert.deepEqual(
      [twin.id, later.id, later.ref],
      [first.id, first.id, 'retyped'],
    );
    assert.notEqual((await add('theirs', colleague)).id, first.id);
  }
});
