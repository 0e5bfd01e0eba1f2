import {formatNumber} from '../format.js';
import {invalidFields, refusal} from '../refusals.js';
import {
  MAX_SHEET_COLUMNS,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROWS,
} from './limits.js';

const tooLarge = message => refusal(413, 'too_large', message);

export const sheetRefusals = {
  tooManyBytes: tooLarge(
    `A file can be at most ${MAX_SHEET_MEGABYTES} MB. Split it in two`,
  ),
  tooManyRows: tooLarge(
    `A sheet can have at most ${formatNumber(MAX_SHEET_ROWS)} rows. Split it in two`,
  ),
  tooManyColumns: tooLarge(
    `A sheet can have at most ${MAX_SHEET_COLUMNS} columns. Delete the ones you do not need`,
  ),
  tooHeavy: tooLarge(
    'This spreadsheet holds too much to handle at once. Use CSV, or fewer rows',
  ),
  stalePreview: refusal(
    409,
    'stale_preview',
    'The catalog has changed since this preview. Check the rows again',
  ),
};

const SAVE_AGAIN = 'Save it as XLSX or CSV UTF-8';

export const fileProblems = {
  missing: 'Send one spreadsheet as the multipart field "file"',
  empty: 'This file is empty',
  unreadable: `This file cannot be read as a spreadsheet. ${SAVE_AGAIN}, without a password`,
  garbled: line =>
    `Line ${line} has characters that cannot be read. ${SAVE_AGAIN}`,
  openQuote: line =>
    `A quotation mark on line ${line} is out of place or never closed`,
  noWorksheet: 'This file has no worksheet of that name',
  mapping: 'Send the mapping as JSON',
};

export const badFile = problem => invalidFields({file: problem});

export const rowProblems = {
  extraCells:
    'This row has more cells than the header. Put quotation marks round text that holds a comma',
  repeat: line =>
    `This repeats line ${line}. If they differ, give each its own ref`,
  copiedId: line => `Line ${line} has this id too. Leave it blank on a new row`,
  severalMatches:
    'Several have this name. Give the one you mean a ref in Admin, and use it here',
  otherPlace:
    'This is the id of another place than the one named. Leave it blank',
  namesake:
    'A place of this name exists at another address. If it has moved, change its address in Admin first',
  noPlace: 'Name the place by its ref or its name',
  unknownPlace: 'There is no such place. Import the places first',
  publishInAdmin: 'An import does not publish or unpublish. Do that in Admin',
};

export const cellProblems = {
  formulaError: 'This is a spreadsheet error, not a value',
  tooLong: 'This is far too long',
  category: 'Choose which category this word means',
  price: 'Write one price in won, like ₩120,000, 8000원 or Free',
  duration: 'Write one duration, like 90, 90 min or 1시간 30분',
  degrees: 'Write degrees as a decimal number, like 37.5826',
  oneOf: words => `Use one of: ${words.join(', ')}`,
  unknownWords: words => `“${words}” is not understood`,
  hours: 'Write hours like 10:00-21:00, or Mon-Fri 10am-9pm; Sat 10am-6pm',
  closings: 'Write closing days like Mon, 2nd and 4th Tue, or Chuseok',
  halfOfDay:
    'Morning or evening? Write it like 9am-6pm, 09:00-18:00 or 09:00-06:00 next day',
  twoOpenings: 'A day can have only one opening and one closing time',
  whichWeeks: 'Which weeks? Write it like: every Mon, 2nd and 4th Tue',
  contradiction: 'The open days and the closing days disagree',
  wrongClosings: 'Put closings of this kind in the column "closed"',
  closedWithoutHours: 'These closing days need opening hours too',
  reopenedWithoutHours: 'Give hours for the days that are no longer closed',
};

/** Thrown by a cell's reader. The cell is then reported and left out. */
export class UnclearCell extends Error {}

export function unclear(message) {
  throw new UnclearCell(message);
}
