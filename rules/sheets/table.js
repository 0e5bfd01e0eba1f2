import isEqual from 'fast-deep-equal';
import {CATEGORIES} from '../places/vocabulary.js';
import {Refusal} from '../refusals.js';
import {isBlank, tidy} from './cellText.js';
import {findHeader, mapColumns} from './header.js';
import {
  MAX_CATEGORY_WORD_LENGTH,
  MAX_CATEGORY_WORDS,
  MAX_SHEET_COLUMNS,
  MAX_SHEET_ROWS,
} from './limits.js';
import {sheetRefusals} from './refusals.js';
import {readRows} from './rows.js';
import {CATEGORY_WORDS, dictionary, wordKey} from './words.js';

const knownCategory = dictionary(CATEGORIES, CATEGORY_WORDS);

/** A `{line, cells}` row, or null if it holds nothing. */
export function filledRow(texts, line) {
  const cells = texts.map(text => text && tidy(text));
  return cells.every(isBlank) ? null : {line, cells};
}

/** The category words that are not ours, commonest first. "" stands for none. */
function foreignCategories(rows, {columns, categoryOf}) {
  const column = columns.find(({field}) => field === 'category');
  const words = new Map();
  for (const {cells} of rows) {
    const cell = cells[column?.index] ?? '';
    const word = isBlank(cell) ? '' : cell;
    if (word.length <= MAX_CATEGORY_WORD_LENGTH && !knownCategory(word)) {
      const seen = words.get(wordKey(word)) ?? {
        word,
        category: categoryOf(word) ?? null,
        count: 0,
      };
      words.set(wordKey(word), {...seen, count: seen.count + 1});
    }
  }
  return [...words.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_CATEGORY_WORDS);
}

/** Reads the `{line, cells}` rows of a sheet, with the curator's `mapping`. */
export function readTable(kind, allRows, mapping) {
  const [header, ...below] = allRows.slice(findHeader(kind, allRows).index);
  // Sheets that were pasted together repeat their header.
  const rows = below.filter(({cells}) => !isEqual(cells, header.cells));
  if (rows.length > MAX_SHEET_ROWS) {
    throw new Refusal(sheetRefusals.tooManyRows);
  }
  if (header.cells.slice(MAX_SHEET_COLUMNS).some(Boolean)) {
    throw new Refusal(sheetRefusals.tooManyColumns);
  }
  const chosen = new Map(
    mapping.categories.map(({word, category}) => [wordKey(word), category]),
  );
  const headers = header.cells.slice(0, MAX_SHEET_COLUMNS);
  const sheet = {
    width: header.cells.length,
    columns: mapColumns(kind, {headers, rows}, mapping.columns),
    categoryOf: word => knownCategory(word) ?? chosen.get(wordKey(word)),
  };
  return {
    headerLine: header.line,
    columns: sheet.columns.map(({index, ...column}) => column),
    categories: kind === 'places' ? foreignCategories(rows, sheet) : [],
    rows: readRows(rows, sheet),
  };
}
