// A sheet's kind, "places" or "programs", is also the name of its table.
import {BLANKS, IMPORTED_FIELDS} from '@ongi/rules/sheets/changes';
import {snakeCase} from 'change-case';
import {jsonb, raw, sql, when} from '../database/sql.js';

const IDENTITIES = {
  places: sql`select id, ref, name, address, address_ko from places`,
  programs: sql`select id, ref, title, place_id from programs`,
};

const EXPORTS = {
  places: sql`select * from places order by lower(name), id`,
  programs: sql`
    select g.*, p.ref as place_ref, p.name as place_name
    from programs g join places p on p.id = g.place_id
    order by lower(p.name), p.id, g.seq`,
};

/** Of every record, just what a row can be matched by. */
export const loadIdentities = (db, kind) => db.many(IDENTITIES[kind]);

export const loadForExport = (db, kind) => db.many(EXPORTS[kind]);

export async function loadById(db, kind, {ids, lock}) {
  const records = await db.many(sql`
    select * from ${raw(kind)} where id = any(${ids})
    ${when(lock, sql`order by id for no key update`)}`);
  return new Map(records.map(record => [record.id, record]));
}

/** Saves planned rows in two statements. */
export async function saveRows(tx, kind, rows) {
  const table = raw(kind);
  const names = IMPORTED_FIELDS[kind].map(field => [field, snakeCase(field)]);
  const columns = raw(names.map(([, column]) => column).join(', '));
  const byColumn = fields =>
    Object.fromEntries(names.map(([field, column]) => [column, fields[field]]));
  const rowsTo = wanted => rows.filter(({action}) => action === wanted);

  const edits = rowsTo('update').map(({id, changes}) => ({
    id,
    changes: byColumn(changes),
  }));
  await tx.many(sql`
    update ${table} stored set version = version + 1,
      (${columns}) = (select ${columns} from jsonb_populate_record(stored, edit.changes))
    from jsonb_to_recordset(${jsonb(edits)}) as edit (id uuid, changes jsonb)
    where stored.id = edit.id`);

  const added = rowsTo('create').map(({changes}) =>
    byColumn({...BLANKS[kind], ...changes}),
  );
  await tx.many(sql`
    insert into ${table} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${table}, ${jsonb(added)})`);
}
