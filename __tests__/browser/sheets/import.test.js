import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {MAX_SHEET_ROWS} from '@ongi/rules/sheets/limits';
import iconv from 'iconv-lite';
import {
  appForThisFile,
  assertAccessible,
  LAPTOP,
  see,
  tap,
} from '../../support/browser.js';
import {csv, sheetCalls} from '../../support/sheets.js';

const {server, open} = await appForThisFile();
const {get, save} = await sheetCalls(server);
const curator = await server.addCurator();

async function choose(page, content, button = 'Choose a file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, button),
  ]);
  await chooser.setFiles({
    name: 'partners.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('a curator maps a Korean sheet, sees its problems and saves the rest', async () => {
  const page = await open('admin/import', {as: curator});
  await choose(page, '');
  await see(page, 'This file is empty');
  await assertAccessible(page);

  const sheet = csv(
    '업소명,업종,안내',
    '똠방 목욕탕,목욕업,오전 9시~오후 8시 (월요일 휴무)',
    '달빛 사우나,목욕업,9시~6시',
    ',목욕업,null',
  );
  await choose(page, iconv.encode(sheet, 'cp949'));
  await see(page, 'No rows to save');
  await page.getByRole('button', {name: 'Choose categories'}).click();
  await tap(page, 'Spa', 'radio');
  await see(page, 'Save 2 rows');
  await assertAccessible(page);

  await tap(page, 'Columns', 'tab');
  await assertAccessible(page);
  await page.getByRole('button', {name: '안내'}).click();
  await assertAccessible(page);
  await tap(page, 'Opening hours', 'radio');
  await tap(page, 'Rows', 'tab');
  await see(page, 'Line 2 · Spa · Tue-Sun 09:00-20:00');
  await see(page, 'Line 3, column C (안내): 9시~6시');
  await assertAccessible(page);

  await choose(page, sheet.replace(/^(?=.)/gm, ','), 'Change the file');
  await see(page, 'Line 3, column D (안내): 9시~6시');

  await page.context().setOffline(true);
  await tap(page, 'Save 2 rows');
  await see(page, "You're offline – try again");
  await page.context().setOffline(false);
  await tap(page, 'Save 2 rows');
  await see(page, 'Saved: 2 new, 0 changed.');
  await assertAccessible(page);
  await tap(page, 'Go to Admin');
  await tap(page, 'Places', 'tab');
  await see(page, '똠방 목욕탕');
});

test('an edited export shows its changes, its bookings and what others did meanwhile', async () => {
  const scene = await server.addScene({place: {ref: 'pine'}});
  await server.addConfirmedBooking(scene);
  const page = await open('admin/import', {as: curator, viewport: LAPTOP});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export as CSV'),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  await choose(page, exported);
  await see(page, 'No rows to save');

  await choose(
    page,
    exported.replace('10:00-21:00', '12:00-21:00'),
    'Change the file',
  );
  await page.getByRole('button', {name: 'Affects 1 live booking'}).click();
  await see(page, 'Opening hours: Mon-Sun 10:00-21:00 → Mon-Sun 12:00-21:00');
  await assertAccessible(page);
  await tap(page, 'Close');

  await save('places', csv('ref,vibe', 'pine,Calm'));
  await tap(page, 'Save 1 row');
  await assertAccessible(page);
  await tap(page, 'Save anyway');
  await see(
    page,
    'The catalog has changed since this preview. Check the rows again',
  );
  await see(page, 'Vibe: Calm → (empty)');
  await assertAccessible(page);
  await tap(page, 'Save 1 row');
  await tap(page, 'Save anyway');
  await see(page, 'Saved: 0 new, 1 changed.');
  assert.deepEqual((await get(`/places/${scene.place.id}`)).hours.tue, [
    '12:00',
    '21:00',
  ]);
});

test('the longest sheet draws few rows, and its one refused row is a tap away', async () => {
  const rows = Array.from(
    {length: MAX_SHEET_ROWS - 1},
    (_, n) => `Spa ${n},spa`,
  );
  const page = await open('admin/import', {as: curator});
  await choose(page, csv('name,category', ...rows, 'Spa 0,spa'));
  await see(page, 'Save 9,999 rows');
  assert.ok((await page.getByRole('button', {name: /^Spa \d/}).count()) < 100);
  await tap(page, 'Refused 1', 'radio');
  await see(page, 'Line 10001, column A (name): Spa 0');
});
