// A leading apostrophe marks a cell as plain text, as it does in a spreadsheet.
import {cellProblems, unclear} from './refusals.js';

const NO_VALUE = /^(null|n\/a|[-–—])$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|ERROR)!)$/;
const FORMULA = /^[=+\-@＝＋－＠]/;

// Control characters but NUL, tab and line feed, and spaces of no width.
const INVISIBLE = /(?![\0\t\n])\p{Cc}|[\u200b\ufeff\ufffe\uffff]/gu;

/** Text without the differences that come from how a file was saved. */
export const tidy = text =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();

const isReserved = text => NO_VALUE.test(text) || FORMULA_ERROR.test(text);

function isMarked(cell) {
  const text = cell.replace(/^'+/, '');
  return text !== cell && (isReserved(text) || FORMULA.test(text));
}

export const isBlank = cell => cell === '' || NO_VALUE.test(cell);

export function textOfCell(cell) {
  if (FORMULA_ERROR.test(cell)) {
    unclear(cellProblems.formulaError);
  }
  if (isBlank(cell)) {
    return '';
  }
  return isMarked(cell) ? cell.slice(1) : cell;
}

/** An XLSX cell has a type that keeps it text. A CSV cell has only the mark. */
export function cellOfText(untidy, format) {
  const text = tidy(untidy);
  const needsMark =
    isReserved(text) ||
    isMarked(text) ||
    (format === 'csv' && FORMULA.test(text));
  return needsMark ? `'${text}` : text;
}

export const excerpt = (text, length) =>
  text.length > length
    ? `${[...text.slice(0, length + 1)].slice(0, -1).join('')}…`
    : text;
