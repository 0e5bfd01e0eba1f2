import {createHash} from 'node:crypto';
import {Refusal} from '@ongi/rules/refusals';
import {planRow} from '@ongi/rules/sheets/changes';
import {findPlaces, matchRows} from '@ongi/rules/sheets/matching';
import {sheetRefusals} from '@ongi/rules/sheets/refusals';
import {NAME_COLUMNS} from '@ongi/rules/sheets/vocabulary';
import {explainTakenRef} from '../admin/editing.js';
import {lockName} from '../database/locks.js';
import {countAffectedBookings} from './affected.js';
import {loadById, loadIdentities, saveRows} from './records.js';

// Bounds the records and bookings that are in memory at once.
const BATCH_ROWS = 250;

function presentProblem({field, ...problem}, line, columns) {
  const readAs = name => name && columns.find(each => each.field === name);
  const column =
    readAs(field) ?? (field === 'lat' ? readAs('coordinates') : null);
  return {
    line,
    column: column?.header ?? field,
    letter: column?.letter ?? null,
    field,
    ...problem,
  };
}

const presentRow = (row, {kind, columns}, stored) => ({
  line: row.line,
  action: row.action,
  record: row.record,
  problems: row.problems.map(problem =>
    presentProblem(problem, row.line, columns),
  ),
  label: row.record[NAME_COLUMNS[kind]] ?? stored?.[NAME_COLUMNS[kind]] ?? null,
  placeName: row.placeName,
  ...(row.action === 'update' && {
    before: row.before,
    after: row.changes,
    affectedBookings: row.affectedBookings ?? 0,
  }),
});

async function goThrough(db, sheet, {now, saves}) {
  const {kind, categories, rows} = sheet;
  if (kind === 'programs') {
    findPlaces(rows, await loadIdentities(db, 'places'));
  }
  matchRows(kind, rows, await loadIdentities(db, kind));

  const category = categories.find(({word}) => word === '')?.category;
  const defaults = category && {category};
  const digest = createHash('sha256');
  const presented = [];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    const ids = batch.flatMap(({id}) => id ?? []);
    const storedById = await loadById(db, kind, {ids, lock: saves});
    batch.forEach(row =>
      planRow(kind, row, {stored: storedById.get(row.id), defaults}),
    );
    await countAffectedBookings(db, {rows: batch, storedById, now});
    if (saves) {
      await saveRows(db, kind, batch);
    }
    for (const row of batch) {
      digest.update(
        JSON.stringify([row.action, row.id, row.before, row.changes]),
      );
      presented.push(presentRow(row, sheet, storedById.get(row.id)));
    }
  }
  return {...sheet, rows: presented, plan: digest.digest('hex')};
}

/** What saving a sheet would do. `plan` is a digest of that. */
export const previewSheet = (db, sheet, {now}) =>
  goThrough(db, sheet, {now, saves: false});

/** Saves all rows that are not refused, or none. Given a preview's `plan`, it does only that. */
export function saveSheet(db, sheet, {now, plan}) {
  return db
    .transaction(async tx => {
      await lockName(tx, 'an import is saved');
      const done = await goThrough(tx, sheet, {now, saves: true});
      if (plan && plan !== done.plan) {
        throw new Refusal(sheetRefusals.stalePreview);
      }
      return done;
    })
    .catch(explainTakenRef);
}
