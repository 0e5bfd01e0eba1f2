import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {zipSync} from 'fflate';
import {LIMITS} from '../../../../server/accounts/limits.js';
import {eventually} from '../../../support/eventually.js';
import {inParallel, numbersBelow} from '../../../support/inParallel.js';
import {picture} from '../../../support/reviews.js';
import {createStage} from '../../../support/stage.js';
import {formOf} from '../../../support/validCalls.js';

const MEGABYTE = 1024 ** 2;
const HEAP_CAP_MEGABYTES = 128;
// Less than either bomb would take, on top of the server itself.
const MEMORY_CAP_MEGABYTES = 350;
const CALLS_AT_ONCE = 8;

const FORM = {
  type: 'multipart/form-data; boundary=x',
  opening:
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n',
};
const ENDLESS_BODIES = {
  '/feedback': {type: 'application/json', opening: '{"text":"'},
  '/photos': FORM,
  '/admin/import/places': FORM,
};

/** Starts a call whose body never ends, so any reply comes before the end. */
function startEndless({url}, token, path, headers) {
  const {type, opening} = ENDLESS_BODIES[path];
  const sending = request(url + path, {
    method: 'POST',
    signal: AbortSignal.timeout(30_000),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': type,
      ...headers,
    },
  });
  sending.on('error', () => {}).write(opening);
  return sending;
}

async function replyTo(sending, bytes) {
  sending.write(bytes);
  const [reply] = await once(sending, 'response');
  const body = await json(reply);
  sending.destroy();
  return {status: reply.statusCode, body};
}

export async function exceedLimits(deployment, {repeats}) {
  const {call, environment} = deployment;
  const server = await deployment.startServer({
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEGABYTES}`,
  });
  const stage = createStage(deployment);
  const token = await stage.tokenOf('curator');
  const uploadsLeft = count =>
    eventually(async () =>
      assert.equal((await readdir(environment.TMPDIR)).length, count),
    );
  const slowestMs = {};

  async function assertRefused(name, expected, send) {
    await inParallel(numbersBelow(repeats), CALLS_AT_ONCE, async () => {
      const start = performance.now();
      const {status, body} = await send();
      assert.match(`${status} ${body.message}`, expected, name);
      slowestMs[name] = Math.max(
        slowestMs[name] ?? 0,
        Math.round(performance.now() - start),
      );
    });
  }

  const filler = Buffer.alloc(20 * MEGABYTE, 'a');
  const gigabyte = {'content-length': 1024 * MEGABYTE};
  for (const path of Object.keys(ENDLESS_BODIES)) {
    await assertRefused('announcedGigabyte', /^413/, () =>
      replyTo(startEndless(server, token, path, gigabyte), 'a'),
    );
    await assertRefused('endlessBody', /^413/, () =>
      replyTo(startEndless(server, token, path), filler),
    );
  }
  await uploadsLeft(0);

  const abandoned = startEndless(server, token, '/photos');
  abandoned.write(filler.subarray(0, MEGABYTE));
  await uploadsLeft(1);
  abandoned.destroy();
  await uploadsLeft(0);

  const uploading = (path, file) => () =>
    call('POST', path, {token, body: formOf({file})});
  const image = await picture({width: 9000, height: 9000}).png().toBuffer();
  await assertRefused(
    'imageBomb',
    /^400 .*megapixels/,
    uploading('/photos', image),
  );
  const workbook = zipSync(
    {'xl/worksheets/sheet1.xml': new Uint8Array(64 * MEGABYTE)},
    {level: 1},
  );
  await assertRefused(
    'workbookBomb',
    /^413/,
    uploading('/admin/import/places', Buffer.from(workbook)),
  );

  const {email} = await stage.get('member');
  const guess = () =>
    call('POST', '/auth/login', {body: {email, password: 'a wrong guess'}});
  const {max} = LIMITS.failuresPerAccountAndIp;
  const guesses = await Promise.all(numbersBelow(max * 5).map(guess));
  assert.equal(guesses.filter(({status}) => status !== 429).length, max);
  await assertRefused('passwordGuess', /^429/, guess);

  assert.equal((await stage.get('confirmed')).status, 'confirmed');
  const peakMegabytes = await server.peakMegabytes();
  assert.ok(
    peakMegabytes < MEMORY_CAP_MEGABYTES,
    `It took ${peakMegabytes} MB`,
  );
  return {slowestMs, peakMegabytes};
}
