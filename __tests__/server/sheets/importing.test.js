import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../../server/database/sql.js';
import {daily} from '../../support/fixtures.js';
import {actionsOf, csv, sheetCalls} from '../../support/sheets.js';
import {serverForThisFile, startTestServer} from '../../support/testServer.js';

const server = await serverForThisFile();
const {save, preview, attempt, get} = await sheetCalls(server);

const placesNamed = name =>
  server.db.many(
    sql`select * from places where name = ${name} order by address`,
  );

test('a preview saves nothing, and new places arrive as drafts, once', async () => {
  const sheet = csv(
    'REF, Name ,Category,name_ko,Hours,Closed,Foreign Cards,published',
    'k1,Kiln House,Body care,가마집,10am–9pm,"매주 월요일, 명절",가능,yes',
  );
  const {rows} = await preview('places', sheet);
  assert.deepEqual(rows[0].record.hours, {
    ...daily('10:00', '21:00'),
    mon: null,
  });
  assert.deepEqual(await placesNamed('Kiln House'), []);

  assert.deepEqual(actionsOf(await save('places', sheet)), ['create']);
  assert.deepEqual(actionsOf(await save('places', sheet)), ['unchanged']);
  const [place, ...doubles] = await placesNamed('Kiln House');
  assert.deepEqual(doubles, []);
  assert.deepEqual(place, {
    ...place,
    ...rows[0].record,
    category: 'bodycare',
    closedHolidays: ['seollal', 'chuseok'],
    facts: {foreignCards: 'accepted'},
    published: false,
    version: 1,
  });
});

test('an update leaves absent columns and flagged cells alone, and shows at once', async () => {
  const place = await server.addPlace({
    ref: 'u1',
    hours: {...daily('10:00', '21:00'), mon: null},
    closedHolidays: ['chuseok'],
    facts: {tattoos: 'welcome', english: 'basic'},
  });
  const shown = () => server.succeed('GET', `/places/${place.id}`);
  const before = await get(`/places/${place.id}`);
  await shown();

  await save(
    'places',
    csv('ref,area,hours,english,lat,lng', 'u1,,09:00-18:00,fluent,126.9,37.5'),
  );
  assert.equal((await shown()).area, null);
  assert.deepEqual(await get(`/places/${place.id}`), {
    ...before,
    area: null,
    hours: {...daily('09:00', '18:00'), mon: null},
    facts: {tattoos: 'welcome', english: 'fluent'},
    version: 2,
  });

  await save('places', csv('ref,closed', 'u1,Tue'));
  assert.deepEqual((await shown()).hours, {
    ...daily('09:00', '18:00'),
    tue: null,
  });
});

test('problems are named by line and column, and only refused rows are left out', async () => {
  const result = await save(
    'places',
    csv(
      'Partners, spring',
      '',
      'ref,name,category,Opening hours',
      'p1,Good One,spa,9-6',
      'p2,,spa,',
      ',,,',
      'p3,Odd One,barber,null',
      'p1,Twice,spa,',
      'p4,Comma,spa,10:00-20:00,Mon',
      `p5,${'x'.repeat(121)},spa,`,
    ),
  );
  assert.deepEqual(
    result.rows.map(({action, problems: [{line, column}]}) => [
      action,
      line,
      column,
    ]),
    [
      ['create', 4, 'Opening hours'],
      ['refused', 5, 'name'],
      ['refused', 7, 'category'],
      ['refused', 8, 'ref'],
      ['refused', 9, null],
      ['refused', 10, 'name'],
    ],
  );
  assert.equal(result.rows[2].record.name, 'Odd One');
  assert.deepEqual(
    await server.db.many(
      sql`select name, hours from places where ref like 'p_'`,
    ),
    [{name: 'Good One', hours: null}],
  );
});

test('rows with no ref are told apart by name and address, and can gain a ref', async () => {
  const sheet = csv(
    'name,category,address',
    'Chain,spa,1 East',
    'Chain,spa,2 West',
    'CHAIN,spa,1 east',
  );
  assert.deepEqual(actionsOf(await save('places', sheet)), [
    'create',
    'create',
    'refused',
  ]);
  assert.deepEqual(actionsOf(await save('places', sheet)), [
    'unchanged',
    'unchanged',
    'refused',
  ]);
  assert.deepEqual(
    actionsOf(await save('places', csv('name,vibe', 'Chain,Calm'))),
    ['refused'],
  );

  await save('places', csv('ref,name,address', 'west,Chain,2 West'));
  assert.deepEqual(
    (await placesNamed('Chain')).map(({ref}) => ref),
    [null, 'west'],
  );
});

test('unknown headers and category words are offered for mapping', async () => {
  const sheet = csv('shop,kind', 'Mapped,목욕탕', 'Other,nails');
  const columns = {A: 'name', B: 'category'};
  const categories = [{word: '목욕탕', category: 'spa'}];
  const result = await preview('places', sheet, {
    mapping: {columns, categories},
  });
  assert.deepEqual(result.rows[0].record, {name: 'Mapped', category: 'spa'});
  assert.deepEqual(actionsOf(result), ['create', 'refused']);
  assert.deepEqual(result.categories[1], {
    word: 'nails',
    category: null,
    count: 1,
  });

  const {status, body} = await attempt('places', sheet, {
    mapping: {columns: {A: 'ratingAvg'}},
  });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['columns.A']]);
});

test("programs find their place, keep the sheet's order, and update within it", async () => {
  const first = await server.addPlace({ref: 'g1'});
  await server.addPlace({name: 'No Ref Baths'});
  const sheet = price =>
    csv(
      'place ref,place,ref,title,price,duration,concerns,active',
      `g1,,a,Zest Scrub,${price},1시간 30분,"Jet lag, 피로",`,
      'g1,,,Aroma,무료,,,',
      ',no ref baths,a,Zest Scrub,,,,',
      'g9,,a,Lost,,,,',
      'g1,,b,Unsure,,,,maybe',
    );
  assert.deepEqual(actionsOf(await save('programs', sheet('8000원'))), [
    'create',
    'create',
    'create',
    'refused',
    'refused',
  ]);
  assert.deepEqual(
    actionsOf(await save('programs', sheet('9000'))).slice(0, 3),
    ['update', 'unchanged', 'unchanged'],
  );
  const {programs} = await server.succeed('GET', `/places/${first.id}`);
  assert.deepEqual(
    programs.map(({title, priceKrw, durationMin, concerns}) => [
      title,
      priceKrw,
      durationMin,
      concerns,
    ]),
    [
      ['Zest Scrub', 9000, 90, ['jet lag care', 'fatigue']],
      ['Aroma', 0, null, []],
    ],
  );
});

test('an update counts the live bookings that it affects, and cancels none', async () => {
  const scene = await server.addScene({
    place: {ref: 'b1'},
    program: {ref: 'a'},
  });
  const {id} = await server.addConfirmedBooking(scene);
  for (const [kind, sheet, affected] of [
    ['places', csv('ref,closed', 'b1,Mon'), 0],
    ['places', csv('ref,closed', 'b1,3rd Tuesday'), 1],
    ['programs', csv('placeRef,ref,active', 'b1,a,no'), 1],
  ]) {
    assert.equal((await save(kind, sheet)).rows[0].affectedBookings, affected);
  }
  const {status} = await server.succeed('GET', `/bookings/${id}`, {
    as: scene.traveler,
  });
  assert.equal(status, 'confirmed');
});

test('nothing is saved when the catalog no longer fits the preview', async () => {
  await server.addPlace({ref: 's1'});
  const added = Array.from({length: 300}, (_, n) => `s-${n},Together,spa,`);
  const sheet = csv('ref,name,category,vibe', ...added, 's1,Pine,spa,Mine');
  const {plan} = await preview('places', sheet);
  await server.db.many(sql`update places set vibe = 'Theirs' where ref = 's1'`);

  const {status, body} = await attempt('places', sheet, {
    query: `plan=${plan}`,
  });
  assert.deepEqual([status, body.code], [409, 'stale_preview']);
  assert.deepEqual(await placesNamed('Together'), []);
});

test('two servers that import one sheet at once add each place once', async context => {
  const other = await startTestServer({environment: server.environment});
  context.after(() => other.close());
  const rows = Array.from({length: 600}, (_, n) => `Racer,spa,${n} Track-ro`);
  const sheet = csv('name,category,address', ...rows);
  const results = await Promise.all(
    [save, (await sheetCalls(other, {email: 'other@ongi.test'})).save].map(
      each => each('places', sheet),
    ),
  );
  assert.deepEqual(results.map(result => actionsOf(result)[0]).sort(), [
    'create',
    'unchanged',
  ]);
  assert.equal((await placesNamed('Racer')).length, 600);
});

test('only curators import and export', async () => {
  const {staff} = await server.addScene();
  assert.equal((await attempt('places', 'name', {as: staff})).status, 403);
  assert.equal(
    (await server.call('GET', '/admin/export/places', {as: staff})).status,
    403,
  );
});
