import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import Fastify from 'fastify';
import sharp from 'sharp';
import {keepMap} from '../../../server/maps/files.js';
import {mapSvg} from '../../../server/maps/mapSvg.js';
import {mapUrlOf} from '../../../server/maps/mapUrl.js';
import {latinNameOf} from '../../../server/maps/names.js';
import {AREAS, colours, CREDIT, ROADS} from '../../../server/maps/style.js';
import {openTileFile, tileFileOf} from '../../../server/maps/tileFile.js';
import {SettingsError} from '../../../server/settings.js';
import {serverForThisFile} from '../../support/testServer.js';
import {tinyTown, TOWN} from './tinyTown.js';

const scratch = await mkdtemp(join(tmpdir(), 'ongi-tiles-'));
after(() => rm(scratch, {recursive: true}));

async function saved(bytes) {
  const path = join(scratch, `${randomUUID()}.pmtiles`);
  await writeFile(path, bytes);
  return path;
}

const server = await serverForThisFile({
  environment: {MAP_TILES: await saved(tinyTown())},
});
const {app, call, succeed} = server;

const mapUrlAt = async ({id}) => (await succeed('GET', `/places/${id}`)).mapUrl;
const folderOf = ({id}) => join(app.settings.PHOTO_DIR, 'maps', id);

async function anotherServer(t, MAP_TILES) {
  const other = Fastify().decorate('settings', {MAP_TILES});
  t.after(() => other.close());
  await openTileFile(other);
  return other;
}

test('a map shows what lies round the pin, across the edge of a tile', async () => {
  const {headers, body} = await call(
    'GET',
    await mapUrlAt(await server.addPlace(TOWN)),
  );
  assert.equal(headers.get('content-type'), 'image/webp');
  assert.match(headers.get('cache-control'), /max-age=31\d{6}, immutable/);

  const {data, info} = await sharp(body)
    .raw()
    .toBuffer({resolveWithObject: true});
  assert.deepEqual([info.width, info.height], [1200, 600]);
  const expected = {
    lake: [200, 174, colours.water],
    wood: [
      1000,
      174,
      AREAS.find(({classes}) => classes?.includes('wood')).fill,
    ],
    building: [800, 174, AREAS.find(({layer}) => layer === 'building').fill],
    'main road': [850, 426, ROADS.at(-1).fill],
    'land over the tunnel': [200, 502, colours.land],
    pin: [600, 268, colours.pin],
  };
  for (const [what, [x, y, colour]] of Object.entries(expected)) {
    const start = (y * info.width + x) * info.channels;
    const seen = data.subarray(start, start + 3);
    const isClose = Buffer.from(colour.slice(1), 'hex').every(
      (value, channel) => Math.abs(value - seen[channel]) < 9,
    );
    assert.ok(
      isClose,
      `The ${what} is #${seen.toString('hex')}, not ${colour}`,
    );
  }

  const corner = await sharp(body)
    .extract({left: 900, top: 565, width: 290, height: 30})
    .greyscale()
    .raw()
    .toBuffer();
  assert.ok(
    corner.some(grey => grey < 130),
    'The credit is not written',
  );
});

test('roads and stations are named once, in Latin letters and clear of the pin', async () => {
  const svg = mapSvg(await tileFileOf(app).tilesAround(TOWN));
  assert.deepEqual(svg.match(/[^>]+(?=<\/text>)/g), [
    'Sejong-daero',
    'Salt &amp; &quot;Pepper&quot; Street',
    'Anguk',
    'Sicheong',
    CREDIT,
  ]);
});

test('Hangul names are spelt as on street signs', () => {
  const spellings = {
    종로: 'Jong-ro',
    을지로: 'Eulji-ro',
    수표로28길: 'Supyo-ro 28-gil',
    중동1로: 'Jungdong 1-ro',
    동홍로99번길: 'Donghong-ro 99beon-gil',
    鐘路: undefined,
    '': undefined,
  };
  for (const [name, spelling] of Object.entries(spellings)) {
    assert.equal(latinNameOf({name}), spelling);
  }
});

test('a moved pin gets a new map, and the old one goes', async () => {
  const place = await server.addPlace(TOWN);
  const oldUrl = await mapUrlAt(place);
  const oldMap = await succeed('GET', oldUrl);
  await succeed('PUT', `/admin/places/${place.id}`, {
    as: await server.addCurator(),
    body: {...TOWN, lng: TOWN.lng + 0.002},
  });

  assert.ok(!oldMap.equals(await succeed('GET', await mapUrlAt(place))));
  assert.equal((await call('GET', oldUrl)).status, 404);
  assert.equal((await readdir(folderOf(place))).length, 1);
});

test('servers agree on a URL until the tile file changes', async t => {
  const place = {id: randomUUID(), ...TOWN};
  const urlWith = async bytes =>
    mapUrlOf(await anotherServer(t, await saved(bytes)), place);
  const url = await mapUrlOf(app, place);
  assert.equal(await urlWith(tinyTown()), url);
  assert.notEqual(await urlWith(tinyTown({metadata: {version: 2}})), url);
});

test('there is no map without a tile file, a pin, tiles under it or a saved place', async () => {
  const id = randomUUID();
  assert.equal(await mapUrlOf({settings: {}}, {id, ...TOWN}), null);
  assert.equal(await mapUrlOf(app, TOWN), null);
  for (const point of [
    {lat: null, lng: null},
    {lat: 35.16, lng: 129.16},
    {lat: 90, lng: 180},
    {lat: -90, lng: -180},
  ]) {
    assert.equal(await mapUrlOf(app, {id, ...point}), null);
  }
});

test('an address that the server did not give out draws nothing', async () => {
  const place = await server.addPlace(TOWN);
  const url = await mapUrlAt(place);
  for (const path of [
    url.replace(place.id, randomUUID()),
    `/maps/${place.id}/other.webp`,
    `/maps/${place.id}/..%2F..%2Ffull`,
  ]) {
    assert.equal((await call('GET', path)).status, 404);
  }
  assert.equal((await call('GET', '/maps/1/other.webp')).status, 400);
  assert.equal(existsSync(folderOf(place)), false);
});

test('a map is drawn once however many ask, and a failure is not kept', async t => {
  const folder = join(scratch, 'place');
  await assert.rejects(
    keepMap(folder, 'a.webp', () => Promise.reject(new Error('torn tile'))),
    /torn tile/,
  );
  const draw = t.mock.fn(async () => 'map');
  await Promise.all([1, 2, 3].map(() => keepMap(folder, 'a.webp', draw)));
  assert.equal(draw.mock.callCount(), 1);
  assert.deepEqual(await readdir(folder), ['a.webp']);
});

test('a tile file that cannot be used is refused in one line that says why', async t => {
  const causes = [
    [join(scratch, 'missing.pmtiles'), /no such file/],
    [scratch, /directory/],
    [await saved('SQLite format 3'), /magic number/],
    [await saved(tinyTown({tileType: 2})), /no vector tiles/],
    [await saved(tinyTown().subarray(0, 400)), /cut off/],
  ];
  for (const [path, cause] of causes) {
    await assert.rejects(anotherServer(t, path), error => {
      assert.match(error.message, /^Set MAP_TILES to .+$/);
      assert.match(error.message, cause);
      return error instanceof SettingsError;
    });
  }
});
