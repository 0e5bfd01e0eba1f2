import {adminProblems, adminRefusals} from '@ongi/rules/admin/refusals';
import {wholeNumber} from '@ongi/rules/fields';
import {found, invalidFields, Refusal} from '@ongi/rules/refusals';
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

/**
 * Changes one row of `table` and gives the record as `show(row)` reads it then.
 * `prepare(tx, row)` checks the edit and gives the fields to store. A `version`
 * that is behind is refused with the record as it stands, for the editor to merge.
 */
export async function editRecord(db, {table, id, version, prepare, show}) {
  const {row, isStale} = await db
    .transaction(async tx => {
      const locked = found(
        await tx.one(
          sql`select * from ${raw(table)} where id = ${id} for no key update`,
        ),
      );
      if ((version ?? locked.version) !== locked.version) {
        return {row: locked, isStale: true};
      }
      const fields = await prepare(tx, locked);
      if (Object.keys(fields).length > 0) {
        await tx.many(sql`
          update ${raw(table)} set ${assignments(fields)}, version = version + 1
          where id = ${id}`);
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
