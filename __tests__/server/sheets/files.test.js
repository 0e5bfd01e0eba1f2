import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_SHEET_BYTES, MAX_SHEET_ROWS} from '@ongi/rules/sheets/limits';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import {daily} from '../../support/fixtures.js';
import {actionsOf, csv, sheetCalls} from '../../support/sheets.js';
import {serverForThisFile} from '../../support/testServer.js';

const server = await serverForThisFile();
const {save, preview, attempt, get} = await sheetCalls(server);

const WORKSHEET = 'xl/worksheets/sheet1.xml';

test('names come through in each encoding and with each separator', async () => {
  // 똠 and 뷁 are in CP949 but not in EUC-KR.
  const name = '똠방 뷁 스파, 본점';
  for (const [encoding, addBOM, separator] of [
    ['cp949', false, ','],
    ['utf8', true, ';'],
    ['utf16le', true, '\t'],
    ['utf16be', true, ','],
  ]) {
    const text = csv(
      'Partners, 2027',
      `name${separator}category`,
      `"${name}"${separator}spa`,
    );
    const {rows} = await preview(
      'places',
      iconv.encode(text, encoding, {addBOM}),
    );
    assert.deepEqual(
      rows.map(({line, record}) => [line, record]),
      [[3, {name, category: 'spa'}]],
      encoding,
    );
  }
});

test('a workbook is read from the worksheet that has our headers, with typed cells', async () => {
  const date = {
    type: Date,
    value: new Date('2027-05-05'),
    format: 'dd/mm/yyyy',
  };
  const workbook = await writeWorkbook([
    {sheet: 'Notes', data: [['Read me first']]},
    {
      sheet: 'Partners',
      data: [
        ['Spring'],
        [],
        ['ref', 'name', 'category', 'closedDates'],
        [17, '가마집', '스파', date],
      ],
    },
  ]).toBuffer();
  const {worksheet, rows} = await preview('places', workbook);
  assert.deepEqual(
    [worksheet, rows[0].line, rows[0].record],
    [
      'Partners',
      4,
      {ref: '17', name: '가마집', category: 'spa', closedDates: ['2027-05-05']},
    ],
  );
});

test('a formula that failed is flagged, not read as blank', async () => {
  const parts = unzipSync(
    await writeWorkbook([
      ['name', 'area'],
      ['Kiln', 7],
    ]).toBuffer(),
  );
  const xml = strFromU8(parts[WORKSHEET]).replace(
    /<c r="B2".*?<\/c>/,
    '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>',
  );
  const {rows} = await preview(
    'places',
    zipSync({...parts, [WORKSHEET]: strToU8(xml)}),
  );
  assert.deepEqual(
    [rows[0].record, rows[0].problems[0].value],
    [{name: 'Kiln'}, '#N/A'],
  );
});

test('the templates import cleanly', async () => {
  for (const [kind, format] of [
    ['places', 'xlsx'],
    ['programs', 'csv'],
  ]) {
    const {rows} = await save(
      kind,
      await get(`/template/${kind}?format=${format}`),
    );
    assert.deepEqual(
      rows.map(({action, problems}) => [action, problems]),
      [['create', []]],
    );
  }
});

test('an export holds no formula and imports back unchanged, also for twins with no ref', async () => {
  const fields = {
    name: '=SUM(1,2)',
    nameKo: 'null',
    area: "'@home",
    phone: '+82 2-000-0000',
    concept: '-1\r\n"Two" <b>&amp; _x000A_ lines \u0007😀',
    highlights: ['Tea; cake', '- Quiet'],
    hours: {...daily('22:00', '06:00'), tue: null, sun: ['00:00', '24:00']},
    closedWeeks: [{weekday: 'wed', weeks: [-1, 2]}],
    facts: {admits: 'women', english: null},
  };
  for (const place of [
    await server.addPlace(fields),
    await server.addPlace(fields),
  ]) {
    await server.addProgram(place, {title: '@cmd', priceKrw: 0});
    await server.addProgram(place, {
      title: '@cmd',
      priceKrw: null,
      active: false,
    });
  }
  for (const kind of ['places', 'programs']) {
    const text = await get(`/export/${kind}?format=csv`);
    const workbook = await get(`/export/${kind}?format=xlsx`);
    assert.deepEqual(
      Papa.parse(`${text}`)
        .data.flat()
        .filter(cell => /^[=+\-@\t\r]/.test(cell)),
      [],
    );
    assert.doesNotMatch(strFromU8(unzipSync(workbook)[WORKSHEET]), /<f[ >]/);
    for (const file of [text, workbook]) {
      const result = await preview(kind, file);
      assert.deepEqual(
        result.rows.flatMap(({problems, after}) => after ?? problems),
        [],
      );
      assert.deepEqual([...new Set(actionsOf(result))], ['unchanged']);
    }
  }
});

test('what is no readable spreadsheet is refused with the cause', async () => {
  for (const [content, cause] of [
    ['', /empty/],
    [Buffer.from('d0cf11e0a1b11ae10000000000', 'hex'), /cannot be read/],
    [zipSync({'notes.xml': strToU8('<a/>')}), /cannot be read/],
    [csv('name,category', '"Open,spa', 'Next,spa'), /line 2/],
    [Buffer.from('name,category\nCaf\xe9 Spa,spa', 'latin1'), /Line 2/],
    [iconv.encode('name,category\nKim’s Spa,spa', 'windows-1252'), /Line 2/],
  ]) {
    const {status, body} = await attempt('places', content);
    assert.equal(status, 400);
    assert.match(body.fields.file, cause);
  }
});

test('too many bytes or rows, and workbooks that expand hugely, are refused', async () => {
  const parts = unzipSync(await writeWorkbook([['name']]).toBuffer());
  const workbookOf = sheet =>
    zipSync({...parts, [WORKSHEET]: sheet}, {level: 1});
  const farCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  for (const [content, cause] of [
    [Buffer.alloc(MAX_SHEET_BYTES + 1, 'a'), /10 MB/],
    [Buffer.alloc(2 * MAX_SHEET_BYTES, 'a'), /10 MB/],
    [`name,category${'\nA,spa'.repeat(MAX_SHEET_ROWS + 1)}`, /10,000 rows/],
    [workbookOf(Buffer.alloc(50 * 1024 * 1024, ' ')), /too much/],
    [workbookOf(strToU8(farCell)), /too much/],
  ]) {
    const {status, body} = await attempt('places', content);
    assert.equal(status, 413);
    assert.match(body.message, cause);
  }
  assert.deepEqual(
    actionsOf(await preview('places', csv('name,category', 'After,spa'))),
    ['create'],
  );
});
