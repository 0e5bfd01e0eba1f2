import {Refusal} from '@ongi/rules/refusals';
import {cellOfText} from '@ongi/rules/sheets/cellText';
import {likeliestTable} from '@ongi/rules/sheets/header';
import {HEADER_SEARCH_ROWS, MAX_SHEET_ROWS} from '@ongi/rules/sheets/limits';
import {
  badFile,
  fileProblems,
  sheetRefusals,
} from '@ongi/rules/sheets/refusals';
import {filledRow} from '@ongi/rules/sheets/table';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SAMPLE_BYTES = 16 * 1024;
const DELIMITERS = [',', ';', '\t'];
const MAX_FILLED_ROWS = HEADER_SEARCH_ROWS + MAX_SHEET_ROWS;
const LOST_CHARACTER = '\ufffd';
const KOREAN_EXCEL = 'cp949';

// Given a free choice, chardet takes an English sheet with a few Korean names for Latin-1.
function encodingOf(bytes) {
  const start = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f),
  );
  const unicode = chardet
    .analyse(bytes.subarray(start, start + SAMPLE_BYTES))
    .find(({name}) => name.startsWith('UTF'));
  return unicode?.name ?? KOREAN_EXCEL;
}

function garbledRow(rows, {bytes, text, encoding}) {
  const firstWith = pattern =>
    rows.find(({cells}) => cells.some(cell => cell.match(pattern)));
  // Western Excel's "Kim’s" is valid CP949 too, and reads "Kim뭩".
  const mayBeWestern = encoding === KOREAN_EXCEL && !/[가-힣]{2}/.test(text);
  return (
    (!bytes.includes(LOST_CHARACTER) &&
      text.includes(LOST_CHARACTER) &&
      firstWith(LOST_CHARACTER)) ||
    (mayBeWestern && firstWith(/[a-z][가-힣]|[가-힣][a-z]/i))
  );
}

function parse(text, delimiter, maxRows) {
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode would split the whole file before it gives the first row.
    fastMode: false,
    step({data, errors}, parser) {
      const row = filledRow(data, ++line);
      if (row && rows.push({...row, isBroken: errors.length > 0}) >= maxRows) {
        parser.abort();
      }
    },
  });
  return {delimiter, rows};
}

/** The file's one table, if it holds anything. */
export function read(bytes, kind) {
  const encoding = encodingOf(bytes);
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw badFile(fileProblems.unreadable);
  }
  const beginning = likeliestTable(
    kind,
    DELIMITERS.map(delimiter => parse(text, delimiter, HEADER_SEARCH_ROWS)),
  );
  if (!beginning) {
    return [];
  }
  const {rows} = parse(text, beginning.delimiter, MAX_FILLED_ROWS + 1);
  if (rows.length > MAX_FILLED_ROWS) {
    throw new Refusal(sheetRefusals.tooManyRows);
  }
  const garbled = garbledRow(rows, {bytes, text, encoding});
  if (garbled) {
    throw badFile(fileProblems.garbled(garbled.line));
  }
  const broken = rows.find(({isBroken}) => isBroken);
  if (broken) {
    throw badFile(fileProblems.openQuote(broken.line));
  }
  return [{name: null, rows}];
}

export function write(rows) {
  const cells = rows.map(row =>
    row.map(value => cellOfText(`${value}`, 'csv')),
  );
  // Without the mark, Excel reads UTF-8 in the system's own encoding.
  return Buffer.from(
    `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells, {quotes: true})}\r\n`,
  );
}
