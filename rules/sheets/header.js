import {excerpt, isBlank} from './cellText.js';
import {HEADER_SEARCH_ROWS} from './limits.js';
import {COLUMNS, SHEET_KINDS} from './vocabulary.js';
import {dictionary, HEADER_WORDS} from './words.js';

const SAMPLE_LENGTH = 80;

const lookups = Object.fromEntries(
  SHEET_KINDS.map(kind => [
    kind,
    {
      byName: dictionary(COLUMNS[kind]),
      byAnyWord: dictionary(COLUMNS[kind], HEADER_WORDS[kind]),
    },
  ]),
);

/**
 * The header among `{line, cells}` rows, below any title: its `index`, how many
 * of its cells are `filled` and how many are `known` as our columns.
 */
export function findHeader(kind, rows) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map(({cells}, index) => ({
      index,
      filled: cells.filter(Boolean).length,
      known: new Set(cells.map(lookups[kind].byAnyWord).filter(Boolean)).size,
    }));
  const most = count => Math.max(...candidates.map(each => each[count]));
  return most('known') > 1
    ? candidates.find(({known}) => known === most('known'))
    : candidates.find(({filled}) => filled > most('filled') / 2);
}

/** Of several ways to see a file, each with `rows`, the one with the likeliest header. */
export function likeliestTable(kind, tables) {
  const [best] = tables
    .filter(({rows}) => rows.length > 0)
    .map(table => ({table, ...findHeader(kind, table.rows)}))
    .sort((a, b) => b.known - a.known || b.filled - a.filled);
  return best?.table;
}

const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/**
 * Each column with the `field` that it is read as, or null. A field goes to one
 * column: by the curator's choice, else by its own name, else by another word.
 */
export function mapColumns(kind, {headers, rows}, chosen) {
  const columns = headers.map((cell, index) => ({
    index,
    letter: letterOf(index),
    header: excerpt(cell, SAMPLE_LENGTH),
    sample: excerpt(
      rows.find(({cells}) => !isBlank(cells[index] ?? ''))?.cells[index] ?? '',
      SAMPLE_LENGTH,
    ),
  }));
  const {byName, byAnyWord} = lookups[kind];
  for (const fieldOf of [
    column => chosen[column.letter],
    column => byName(column.header),
    column => byAnyWord(column.header),
    () => null,
  ]) {
    for (const column of columns.filter(({field}) => field === undefined)) {
      const field = fieldOf(column);
      if (!field || !columns.some(other => other.field === field)) {
        column.field = field;
      }
    }
  }
  return columns.filter(column => column.header || column.sample);
}
