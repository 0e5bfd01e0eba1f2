// Finds the stored record that each row is about, so that no import makes a double.
import {adminProblems} from '../admin/refusals.js';
import {tidy} from './cellText.js';
import {flag, refuse} from './problems.js';
import {rowProblems} from './refusals.js';
import {NAME_COLUMNS} from './vocabulary.js';

const folded = text => tidy(text).toLowerCase().replace(/\s+/g, ' ');

// A program's ref and title count within its place.
const refKey = ({placeId, ref}) => `ref\n${placeId}\n${ref}`;
const nameKey = ({placeId, name, title}) =>
  `name\n${placeId}\n${folded(name ?? title ?? '')}`;
const addressKey = (record, address) =>
  `${nameKey(record)}\n${folded(address)}`;

const addressesOf = ({address, addressKo}) =>
  [address, addressKo].filter(Boolean);

function addressKeys(record) {
  const addresses = addressesOf(record);
  return (addresses.length > 0 ? addresses : ['']).map(address =>
    addressKey(record, address),
  );
}

/** Gives `find(key)`, the records under one of the keys above or an id. */
function indexOf(records) {
  const index = new Map();
  for (const record of records) {
    const keys = [
      record.id,
      record.ref && refKey(record),
      nameKey(record),
      ...addressKeys(record),
    ];
    for (const key of new Set(keys.filter(Boolean))) {
      index
        .set(key, index.get(key) ?? [])
        .get(key)
        .push(record);
    }
  }
  return key => index.get(key) ?? [];
}

const firstFound = (find, keys) =>
  keys.map(find).find(found => found.length > 0) ?? [];

/** Gives each program's row the `placeId` of the place that it names. */
export function findPlaces(rows, places) {
  const find = indexOf(places);
  for (const row of rows.filter(({action}) => !action)) {
    const {placeId, placeRef: ref, placeName: name} = row.record;
    const byName = name ? find(nameKey({name})) : [];
    const [byId] = find(placeId);
    const found = ref ? find(refKey({ref})) : ((byId && [byId]) ?? byName);
    const field = ['placeRef', 'placeName', 'placeId'].find(
      each => row.record[each],
    );
    if (!field) {
      refuse(row, 'placeRef', rowProblems.noPlace);
    } else if (found.length !== 1) {
      const problem =
        found.length > 1
          ? rowProblems.severalMatches
          : rowProblems.unknownPlace;
      refuse(row, field, problem, row.record[field]);
    } else if (!ref && byName.length > 0 && !byName.includes(found[0])) {
      refuse(row, 'placeId', rowProblems.otherPlace, placeId);
    } else {
      row.record.placeId = found[0].id;
      row.placeName = found[0].name;
    }
  }
}

/** The keys to try for a row with no known ref: an address tells namesakes apart. */
function likenessKeys(record) {
  if (addressesOf(record).length > 0) {
    return [...addressKeys(record), addressKey(record, '')];
  }
  const statesNoAddress = 'address' in record || 'addressKo' in record;
  return [...(statesNoAddress ? addressKeys(record) : []), nameKey(record)];
}

/** Refuses each row that stands for the same record as an earlier one. */
function refuseRepeats(rows, nameField) {
  const lines = new Map();
  for (const row of rows) {
    const {ref, ongiId} = row.record;
    const ownKeys = [ref && refKey(row.record), ongiId].filter(Boolean);
    const likeness = group =>
      addressKeys(row.record).map(key => `${group}\n${key}`);
    // Rows that look alike are two records only if each has a key of its own.
    const isKeyed = ownKeys.length > 0;
    const rivals = [
      ...ownKeys,
      ...likeness('unkeyed'),
      ...(isKeyed ? [] : likeness('keyed')),
    ];
    const repeated = rivals.find(key => lines.has(key));
    if (repeated === undefined) {
      [...ownKeys, ...likeness(isKeyed ? 'keyed' : 'unkeyed')].forEach(key =>
        lines.set(key, row.line),
      );
    } else if (repeated === ongiId) {
      refuse(row, 'ongiId', rowProblems.copiedId(lines.get(repeated)), ongiId);
    } else {
      const field = ref ? 'ref' : nameField;
      refuse(
        row,
        field,
        rowProblems.repeat(lines.get(repeated)),
        row.record[field],
      );
    }
  }
}

function matchByKey(row, find) {
  const {ongiId, ref, placeId} = row.record;
  const [byId] = find(ongiId);
  const [byRef] = ref ? find(refKey(row.record)) : [];
  if (byId && byId.placeId !== placeId) {
    refuse(row, 'ongiId', adminProblems.programStays, ongiId);
  } else if (byId && byRef && byId !== byRef) {
    refuse(row, 'ref', adminProblems.refTaken, ref);
  } else {
    row.id = (byId ?? byRef)?.id;
  }
}

/** Gives a row the `id` of its `stored` record: by ongiId, else ref, else name and address. */
export function matchRows(kind, rows, stored) {
  const nameField = NAME_COLUMNS[kind];
  const unmatched = () => rows.filter(({action, id}) => !action && !id);
  const find = indexOf(stored);
  refuseRepeats(unmatched(), nameField);
  unmatched().forEach(row => matchByKey(row, find));

  const claims = new Map(
    rows.filter(({id}) => id).map(({id, line}) => [id, line]),
  );
  // A new ref can be given to a record that has none, but takes no other's place.
  const findRefless = indexOf(
    stored.filter(({id, ref}) => !ref && !claims.has(id)),
  );
  for (const row of unmatched()) {
    const {record} = row;
    const name = record[nameField];
    const found = firstFound(
      record.ref ? findRefless : find,
      likenessKeys(record),
    );
    if (found.length > 1) {
      refuse(row, nameField, rowProblems.severalMatches, name);
    } else if (found.length === 0) {
      if (!record.ref && find(nameKey(record)).length > 0) {
        flag(row, nameField, rowProblems.namesake, name);
      }
    } else if (!claims.has(found[0].id)) {
      row.id = found[0].id;
      claims.set(row.id, row.line);
    } else if (!record.ref) {
      refuse(row, nameField, rowProblems.repeat(claims.get(found[0].id)), name);
    }
  }
}
