import {MAX_SEARCH_LENGTH} from '@ongi/rules/desk/limits';
import {optionalText} from '@ongi/rules/fields';
import {containing, join, raw, sql, when} from '../database/sql.js';

const FEW_PLACES = 50;
const FEW_PEOPLE = 500;

export const searchText = optionalText({max: MAX_SEARCH_LENGTH});

// No index serves one or two letters, so every row is read. That takes under half
// the time in the "C" collation, which knows no capitals but A to Z.
const SHORT_AND_PLAIN = /^([A-Za-z]|\P{Cased}){1,2}$/u;

const patternOf = search =>
  sql`${containing(search)} ${when(SHORT_AND_PLAIN.test(search), sql`collate "C"`)}`;

/** Whether any of `columns` holds the text that was searched for. */
export const matches = (search, ...columns) =>
  sql`(${join(
    columns.map(column => sql`${raw(column)} ilike ${patternOf(search)}`),
    ' or ',
  )})`;

export const placeMatches = search =>
  matches(search, 'p.name', 'p.name_ko', 'p.area', 'p.ref');

export const personMatches = search =>
  matches(search, 'u.display_name', 'u.email');

/**
 * Whether `column` points at a row of `table` that meets `condition`. A few such
 * rows are named by id, so that an index finds what points at them. With many,
 * hits lie close together, and testing row after row fills a page sooner.
 */
async function pointsAtMatch(db, column, {table, condition, few}) {
  const rows = await db.many(
    sql`select id from ${table} where ${condition} limit ${few + 1}`,
  );
  return rows.length > few
    ? sql`(select ${condition} from ${table} where id = ${column})`
    : sql`${column} = any(${rows.map(({id}) => id)}::uuid[])`;
}

export const belongsToMatchingPlace = (db, column, search) =>
  pointsAtMatch(db, column, {
    table: sql`places p`,
    condition: placeMatches(search),
    few: FEW_PLACES,
  });

export const belongsToMatchingPerson = (db, column, search) =>
  pointsAtMatch(db, column, {
    table: sql`users u`,
    condition: personMatches(search),
    few: FEW_PEOPLE,
  });
