import {hash, randomUUID} from 'node:crypto';
import {adminProblems, adminRefusals} from '@ongi/rules/admin/refusals';
import {wholeNumber} from '@ongi/rules/fields';
import {found, invalidFields, Refusal} from '@ongi/rules/refusals';
import {lockName} from '../database/locks.js';
import {assignments, raw, sql} from '../database/sql.js';

const REF_CONSTRAINTS = ['places_ref_key', 'programs_place_id_ref_key'];

/** The body of a PUT: any of the fields, and the `version` that the editor started from. */
export const editOf = schema =>
  schema
    .partial()
    .extend({version: wholeNumber({min: 1, max: 1e9}).optional()});

export async function checkPlaceExists(db, placeId) {
  if (!(await db.one(sql`select id from places where id = ${placeId}`))) {
    throw invalidFields({placeId: adminProblems.unknownPlace});
  }
}

export function explainTakenRef(error) {
  throw REF_CONSTRAINTS.includes(error.constraint)
    ? invalidFields({ref: adminProblems.refTaken})
    : error;
}

const lockRow = (tx, table, id) =>
  tx.one(sql`select * from ${raw(table)} where id = ${id} for no key update`);

export const updateRow = (tx, table, id, fields) =>
  tx.one(sql`
    update ${raw(table)} set ${assignments(fields)}, version = version + 1
    where id = ${id} returning *`);

/**
 * The `id` for the row that a call adds. It follows from the Idempotency-Key, so a
 * call that is sent again finds its `earlier` row, and updates that.
 */
export async function claimNewId(tx, table, {user, headers, body}) {
  const key = headers['idempotency-key'] ?? randomUUID();
  const sources = JSON.stringify([table, user.id, body.placeId, key]);
  const id = hash('sha256', sources).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
  await lockName(tx, id);
  return {id, earlier: await lockRow(tx, table, id)};
}

/**
 * Changes one row of `table` and gives the record as `show(row)` reads it then.
 * `prepare(tx, row)` checks the edit and gives the fields to store. A `version`
 * that is behind is refused with the record as it stands, for the editor to merge.
 */
export async function editRecord(db, {table, id, version, prepare, show}) {
  const {row, isStale} = await db
    .transaction(async tx => {
      const locked = found(await lockRow(tx, table, id));
      if ((version ?? locked.version) !== locked.version) {
        return {row: locked, isStale: true};
      }
      const fields = await prepare(tx, locked);
      if (Object.keys(fields).length > 0) {
        await updateRow(tx, table, id, fields);
      }
      return {row: locked, isStale: false};
    })
    .catch(explainTakenRef);
  const current = await show(row);
  if (isStale) {
    throw new Refusal(adminRefusals.staleEdit, {current});
  }
  return current;
}
