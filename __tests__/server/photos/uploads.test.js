import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {rename, rm, writeFile} from 'node:fs/promises';
import {test} from 'node:test';
import {cardUrlOf, MAX_PHOTO_BYTES, readPhotoUrl} from '@ongi/rules/photos';
import {HOUR_MS} from '@ongi/rules/time';
import sharp from 'sharp';
import {thumbHashToAverageRGBA} from 'thumbhash';
import {photoForm, picture, reviewFixtures} from '../../support/reviews.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile({environment: {LOG_LEVEL: 'silent'}});
const {addPhoto} = reviewFixtures(server);
const user = await server.addUser();

const send = options => server.call('POST', '/photos', {as: user, ...options});
const upload = bytes => send({body: photoForm(bytes)});

async function store(image) {
  const {
    status,
    body: {url},
  } = await upload(await image.toBuffer());
  assert.equal(status, 201);
  return {
    url,
    full: await server.call('GET', url),
    card: await server.call('GET', cardUrlOf(url)),
  };
}

async function sizeOf({body}) {
  const {width, height} = await sharp(body).metadata();
  return [width, height];
}

const firstPixelOf = async ({body}) =>
  [...(await sharp(body).raw().toBuffer()).subarray(0, 3)].map(value =>
    Math.round(value / 255),
  );

test('a photo is served for good in two sizes, with its placeholder in its name', async () => {
  const {url, full, card} = await store(
    picture({width: 2000, height: 1000, background: 'red'}).jpeg(),
  );

  assert.deepEqual(await sizeOf(full), [1600, 800]);
  assert.deepEqual(await sizeOf(card), [528, 528]);
  for (const {headers} of [full, card]) {
    assert.equal(headers.get('content-type'), 'image/webp');
    assert.equal(
      headers.get('cache-control'),
      'public, max-age=31536000, immutable',
    );
  }
  const {r, g} = thumbHashToAverageRGBA(
    Buffer.from(readPhotoUrl(url).placeholder, 'base64url'),
  );
  assert.deepEqual([r, g].map(Math.round), [1, 0]);
});

test('a photo is turned upright and loses all its metadata', async () => {
  const leftHalf = await picture({width: 32, background: 'red'})
    .png()
    .toBuffer();
  const {full, card} = await store(
    picture({background: 'blue'})
      .composite([{input: leftHalf, gravity: 'west'}])
      .withMetadata({orientation: 8})
      .withExifMerge({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '37/1 34/1 0/1'},
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Room 1204</x:xmpmeta>')
      .jpeg(),
  );

  assert.deepEqual(await sizeOf(full), [48, 64]);
  assert.deepEqual(await firstPixelOf(full), [0, 0, 1]);
  for (const {body} of [full, card]) {
    const {exif, xmp, icc, orientation} = await sharp(body).metadata();
    assert.equal(exif ?? xmp ?? icc ?? orientation, undefined);
  }
});

test('a file is judged by its content, in any colour space or shape', async () => {
  const white = size => picture({background: 'white', ...size});
  const clear = () => picture({background: '#0000'});
  for (const image of [
    clear().png(),
    clear().webp(),
    clear().toColourspace('b-w').png(),
    white().toColourspace('rgb16').png(),
    white().toColourspace('b-w').jpeg(),
    white().toColourspace('cmyk').jpeg(),
    white({width: 1, height: 1}).png(),
    white({width: 9000, height: 1}).png(),
  ]) {
    assert.deepEqual(await firstPixelOf((await store(image)).full), [1, 1, 1]);
  }
});

test('an unreadable file is refused with its cause', async () => {
  const noise = () =>
    sharp(randomBytes(200 * 200 * 3), {
      raw: {width: 200, height: 200, channels: 3},
    });
  const cutOff = async image => (await image.toBuffer()).subarray(0, 9000);
  const claiming = async (edge, options) => {
    const jpeg = await picture().jpeg(options).toBuffer();
    const sizeAt = jpeg.indexOf(Buffer.from([8, 0, 48, 0, 64])) + 1;
    jpeg.writeUInt16BE(edge, sizeAt);
    jpeg.writeUInt16BE(edge, sizeAt + 2);
    return jpeg;
  };

  for (const [bytes, cause] of [
    ['', /empty/],
    ['Dear diary', /not a JPEG, PNG or WebP/],
    [
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      /not a JPEG/,
    ],
    [await picture().gif().toBuffer(), /not a JPEG/],
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', /HEIC/],
    [Buffer.from([0xff, 0xd8, 0xff]), /cut off/],
    [await cutOff(noise().jpeg()), /cut off/],
    [await cutOff(noise().png()), /cut off/],
    [await cutOff(noise().webp()), /cut off/],
    [await claiming(7072), /more than 50 megapixels/],
    [await claiming(3000, {progressive: true}), /up to 8 megapixels/],
    [
      await picture({width: 16_385, height: 1}).png().toBuffer(),
      /16,384 pixels long/,
    ],
    [await claiming(65_000), /more than 50 megapixels/],
  ]) {
    const {status, body} = await upload(bytes);
    assert.equal(status, 400, String(cause));
    assert.match(body.message, cause);
    assert.equal(body.fields.file, body.message);
  }
});

test('15 MB is taken and one byte more is refused', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const padded = length => upload(Buffer.concat([jpeg], length));

  assert.equal((await padded(MAX_PHOTO_BYTES)).status, 201);
  const {status, body} = await padded(MAX_PHOTO_BYTES + 1);
  assert.equal(status, 413);
  assert.match(body.message, /15 MB/);
});

test('a call without exactly one file names the field', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const twoFiles = photoForm(jpeg);
  twoFiles.append('file', new Blob([jpeg]), 'second.jpg');
  for (const options of [
    {},
    {body: {file: 'photo'}},
    {body: new FormData()},
    {body: photoForm(jpeg, 'picture')},
    {body: twoFiles},
    {body: 'no parts', headers: {'content-type': 'multipart/form-data'}},
    {
      body: 'no parts',
      headers: {'content-type': 'multipart/form-data; boundary=x'},
    },
  ]) {
    const {status, body} = await send(options);
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['file']]);
  }
  assert.equal((await send({as: null, body: photoForm(jpeg)})).status, 401);
});

test("a file's name does not matter", async () => {
  const jpeg = new Blob([await picture().jpeg().toBuffer()]);
  for (const name of ['사진 1.HEIC', `a.${'x'.repeat(400)}`, 'a.b/c', 'none']) {
    const body = new FormData();
    body.append('file', jpeg, name);
    assert.equal((await send({body})).status, 201, name);
  }
});

test('a traveler gets 60 tries an hour', async () => {
  const busy = await server.addUser();
  const {accessToken: token} = await server.signIn(busy);
  const tries = await Promise.all(
    Array.from({length: 61}, () => send({as: null, token})),
  );

  assert.equal(tries.filter(({status}) => status === 429).length, 1);
  await addPhoto(user);
  server.clock.advance(HOUR_MS);
  await addPhoto(busy);
});

test('a folder that cannot be written answers 503 until it is back', async () => {
  const dir = server.environment.PHOTO_DIR;
  const earlier = await addPhoto(user);
  // A file in the folder's place stops root too, which permissions would not.
  await rename(dir, `${dir}-away`);
  await writeFile(dir, '');
  const {status, body} = await upload(await picture().jpeg().toBuffer());
  const meanwhile = await server.call('GET', earlier);
  await rm(dir);
  await rename(`${dir}-away`, dir);

  assert.deepEqual([status, body.code], [503, 'photos_unavailable']);
  assert.deepEqual(
    [meanwhile.status, meanwhile.headers.get('cache-control')],
    [404, 'no-store'],
  );
  await server.succeed('GET', earlier);
  await server.succeed('GET', await addPhoto(user));
});

test('a name that is no photo answers 404', async () => {
  for (const name of [
    `${'0'.repeat(32)}.abc.webp`,
    'card/x.webp',
    '..%2Ffull',
    '%00',
  ]) {
    const {status, body} = await server.call('GET', `/photos/${name}`);
    assert.deepEqual([status, body.code], [404, 'not_found'], name);
  }
});
