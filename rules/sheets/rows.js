import {id} from '../fields.js';
import {placeSchema, programSchema} from '../places/schemas.js';
import {FACTS} from '../places/vocabulary.js';
import {
  choiceReader,
  readBoolean,
  readConcerns,
  readDegrees,
  readDuration,
  readList,
  readPoint,
  readPrice,
} from './cells.js';
import {textOfCell} from './cellText.js';
import {checked, flag, flagging, refuse} from './problems.js';
import {cellProblems, rowProblems, unclear} from './refusals.js';
import {closingsReader, readClosings, readHours} from './scheduleCells.js';
import {FACT_WORDS} from './words.js';

const MAX_CELL_LENGTH = 10_000;

// How a column is `read`, and what its `blank` cell gives: undefined changes nothing.
const TEXT = {read: text => text, blank: null};
const KEY = {read: text => text, isVital: true};
const NAME = {...KEY, blank: ''};
const LIST = {read: readList, blank: []};
const DEGREES = {read: readDegrees, blank: null};
const closings = field => ({read: closingsReader(field), blank: []});

const READERS = {
  ongiId: KEY,
  ref: KEY,
  placeId: KEY,
  placeRef: KEY,
  placeName: KEY,
  name: NAME,
  title: NAME,
  category: {
    read: (text, {categoryOf}) =>
      categoryOf(text) ?? unclear(cellProblems.category),
    isVital: true,
  },
  highlights: LIST,
  includes: LIST,
  concerns: {read: readConcerns, blank: []},
  lat: DEGREES,
  lng: DEGREES,
  coordinates: {read: readPoint},
  hours: {read: text => ({text, ...readHours(text)}), blank: readHours('')},
  closed: {
    read: text => ({text, ...readClosings(text)}),
    blank: readClosings(''),
  },
  closedDates: closings('closedDates'),
  closedWeeks: closings('closedWeeks'),
  closedHolidays: closings('closedHolidays'),
  slotMinutes: {read: readDuration},
  durationMin: {read: readDuration, blank: null},
  priceKrw: {read: readPrice, blank: null},
  requestsPaused: {read: readBoolean},
  published: {read: readBoolean},
  // Left out, it would put a new program on offer.
  active: {read: readBoolean, isVital: true},
  ...Object.fromEntries(
    Object.entries(FACTS).map(([fact, answers]) => [
      fact,
      {read: choiceReader(answers, FACT_WORDS[fact]), blank: null},
    ]),
  ),
};

const SCHEMAS = {
  ...placeSchema.omit({hours: true}).shape,
  ...programSchema.shape,
  ongiId: id,
  placeRef: placeSchema.shape.ref,
  placeName: placeSchema.shape.name,
};

// Half of a schedule or of a position would be a wrong one.
const READ_TOGETHER = [
  ['hours', 'closed', 'closedWeeks', 'closedHolidays'],
  ['lat', 'lng', 'coordinates'],
];

function readCell(field, cell, sheet) {
  if (cell.length > MAX_CELL_LENGTH) {
    unclear(cellProblems.tooLong);
  }
  const {read, blank} = READERS[field] ?? TEXT;
  const text = textOfCell(cell);
  const value = text ? read(text, sheet) : blank;
  return SCHEMAS[field] && value !== undefined
    ? checked(SCHEMAS[field], value)
    : value;
}

/** Cells repeat down a column, so each distinct one is read once. */
function columnReader({field, index}, sheet) {
  const known = new Map();
  function read(cell) {
    if (!known.has(cell)) {
      known.set(cell, readCell(field, cell, sheet));
    }
    return known.get(cell);
  }
  return {field, index, read, report: READERS[field]?.isVital ? refuse : flag};
}

/**
 * One row's values as a `record`. `hours` and `closed` stay beside it, as their
 * meaning depends on the place that the row turns out to be.
 */
function readRow({line, cells}, readers, width) {
  const row = {line, problems: []};
  const values = {};
  for (const {field, index, read, report} of readers) {
    const cell = cells[index];
    if (cell !== undefined) {
      const value = flagging(
        () => read(cell),
        message => report(row, field, message, cell),
      );
      if (value !== undefined) {
        const holder = field in FACTS ? (values.facts ??= {}) : values;
        holder[field] = value;
      }
    }
  }
  if (cells.slice(width).some(Boolean)) {
    refuse(row, null, rowProblems.extraCells);
  }
  READ_TOGETHER.filter(group =>
    row.problems.some(({field}) => group.includes(field)),
  )
    .flat()
    .forEach(field => delete values[field]);

  const {hours, closed, coordinates, ...record} = values;
  return {...row, hours, closed, record: Object.assign(record, coordinates)};
}

export function readRows(rows, sheet) {
  const readers = sheet.columns
    .filter(({field}) => field)
    .map(column => columnReader(column, sheet));
  return rows.map(row => readRow(row, readers, sheet.width));
}
