import isEqual from 'fast-deep-equal';
import {placeForm, programForm} from '../admin/forms.js';
import {coordinatesProblem} from '../places/coordinates.js';
import {placeSchema, programSchema} from '../places/schemas.js';
import {fieldProblems} from '../refusals.js';
import {tidy} from './cellText.js';
import {checked, flag, flagging, refuse} from './problems.js';
import {rowProblems} from './refusals.js';
import {orderedClosings, scheduleFields} from './schedule.js';
import {writeWeek} from './writing.js';

/** The fields that an import writes. */
export const IMPORTED_FIELDS = {
  places: Object.keys(placeSchema.omit({photos: true, published: true}).shape),
  programs: Object.keys(programSchema.shape),
};

export const BLANKS = {places: placeForm.blank, programs: programForm.blank};

const REQUIRED = {places: ['name', 'category'], programs: ['title']};

const statedFacts = facts =>
  Object.fromEntries(Object.entries(facts).filter(([, answer]) => answer));

const MEANINGS = {
  ...orderedClosings,
  facts: statedFacts,
  hours: hours => writeWeek(hours ?? {}),
};

function tidied(value) {
  if (Array.isArray(value)) {
    return value.map(tidy).filter(Boolean);
  }
  return typeof value === 'string' ? tidy(value) || null : value;
}

function meansTheSame(field, a, b) {
  const meaningOf = MEANINGS[field] ?? tidied;
  return isEqual(a, b) || isEqual(meaningOf(a), meaningOf(b));
}

/** Settles the cells whose meaning depends on the place as it stands. */
function completePlace(row, place) {
  const {record} = row;
  const scheduleCell = row.closed ? 'closed' : 'hours';
  flagging(
    () => {
      const fields = scheduleFields(row, place);
      checked(placeSchema.shape.closedDates, fields.closedDates);
      Object.assign(record, fields);
    },
    message => flag(row, scheduleCell, message, row[scheduleCell].text),
  );
  const {lat = place.lat, lng = place.lng} = record;
  const problem =
    (lat !== place.lat || lng !== place.lng) && coordinatesProblem({lat, lng});
  if (problem) {
    flag(row, 'lat', problem, [lat, lng].filter(Number.isFinite).join(', '));
    delete record.lat;
    delete record.lng;
  }
  if ((record.published ?? place.published) !== place.published) {
    flag(row, 'published', rowProblems.publishInAdmin);
  }
}

/**
 * Gives a row its `action` and the `changes` to save. `stored` is the record that
 * it matched, if any, and `defaults` fill what a new one leaves blank.
 */
export function planRow(kind, row, {stored, defaults}) {
  const before = stored ?? BLANKS[kind];
  if (kind === 'places') {
    completePlace(row, before);
  }
  if (!stored && !row.action) {
    row.record = {...defaults, ...row.record};
    REQUIRED[kind]
      .filter(field => !row.record[field])
      .forEach(field => refuse(row, field, fieldProblems.required));
  }
  if (row.action) {
    return;
  }
  const {facts} = row.record;
  const after = {
    ...row.record,
    facts: facts && statedFacts({...before.facts, ...facts}),
  };
  const changed = IMPORTED_FIELDS[kind].filter(
    field =>
      after[field] !== undefined &&
      !(stored && meansTheSame(field, after[field], stored[field])),
  );
  const changedOf = fields =>
    Object.fromEntries(changed.map(field => [field, fields[field]]));
  row.changes = changedOf(after);
  if (!stored) {
    row.action = 'create';
  } else if (changed.length > 0) {
    row.action = 'update';
    row.before = changedOf(stored);
  } else {
    row.action = 'unchanged';
  }
}
