import {snakeCase} from 'change-case';
import sql, {empty, join, raw} from 'sql-template-tag';

export {empty, join, raw, sql};

// pg would send an array as a PostgreSQL array, not as JSON.
export const jsonb = value =>
  sql`${value === null ? null : JSON.stringify(value)}::jsonb`;

/** A clause that is part of a query only when `condition` holds. */
export const when = (condition, clause) => (condition ? clause : empty);

const columnNames = Object.create(null);
const columnName = field => (columnNames[field] ??= snakeCase(field));

const column = field => raw(`"${columnName(field)}"`);

const given = fields =>
  Object.entries(fields).filter(([, value]) => value !== undefined);

export const columnsOf = fields =>
  join(given(fields).map(([field]) => column(field)));

const valuesOf = fields => join(given(fields).map(([, value]) => value));

/** `(a, b) values ($1, $2)`, without the fields that are undefined. */
export const insertion = fields =>
  sql`(${columnsOf(fields)}) values (${valuesOf(fields)})`;

/** Records as rows of `table` to select from, in one parameter however many they are. */
export function rowsOf(table, records) {
  const rows = records.map(fields =>
    Object.fromEntries(
      given(fields).map(([field, value]) => [columnName(field), value]),
    ),
  );
  return sql`jsonb_populate_recordset(null::${table}, ${jsonb(rows)})`;
}

/** `a = $1, b = $2`, without the fields that are undefined. */
export const assignments = fields =>
  join(given(fields).map(([field, value]) => sql`${column(field)} = ${value}`));

/** A LIKE pattern that finds `text` anywhere, with its wildcards kept as text. */
export const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
