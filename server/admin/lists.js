import {id, z} from '@ongi/rules/fields';
import {isStorable} from '@ongi/rules/text';
import {join, raw, sql, when} from '../database/sql.js';
import {pageOf, pageQuery} from '../http/paging.js';
import {searchText} from './search.js';

/** The `place` of a program or a staff member, from `places p`. */
export const placeLabel = sql`
  json_build_object('id', p.id, 'name', p.name, 'photo', p.photos[1]) as place`;

export const alphabeticalQuery = pageQuery(
  z.string().refine(isStorable),
  id,
).extend({search: searchText});

/** A page of `from` in the order of the column `name`. Conditions that are not SQL are skipped. */
export async function alphabeticalPage(
  db,
  {columns, from, name, conditions},
  {cursor, limit},
) {
  const [table] = name.split('.');
  const order = raw(`lower(${name}), ${table}.id`);
  const rows = await db.many(sql`
    select lower(${raw(name)}) as sort_name, ${columns} from ${from}
    where ${join([sql`true`, ...conditions.filter(Boolean)], ' and ')}
      ${when(cursor, sql`and (${order}) > (${cursor?.[0]}, ${cursor?.[1]})`)}
    order by ${order} limit ${limit + 1}`);
  const page = pageOf(rows, limit, row => [row.sortName, row.id]);
  return {...page, items: page.items.map(({sortName, ...item}) => item)};
}
