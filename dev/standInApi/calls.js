// A call's `run` gets a context, `{data, now, user, session, announce}`, and
// then the arguments of the API function that it stands in for.
import {found, Refusal, refusal} from '@ongi/rules/refusals';

const PAGE_SIZE = 20;

export const call = (access, run) => ({access, run});

/** A change that somebody else could make first, which the 409 switch acts out. */
export const contested = (access, run) => ({access, run, isContested: true});

export const needsServer = what =>
  call('anyone', () => {
    const message = `${what} needs the real server, and this is the stand-in API`;
    throw new Refusal(refusal(501, 'needs_server', message));
  });

export const newId = data =>
  `00000000-0000-4000-8000-${String(++data.serial).padStart(12, '0')}`;

export const withId = (records, id) => records.find(each => each.id === id);

export const findIn = (records, id) => found(withId(records, id));

export function add(data, table, fields) {
  const record = {id: newId(data), ...fields};
  data[table].push(record);
  return record;
}

export const pick = (record, ...names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

export const newestFirst = records => [...records].reverse();

export const sortedBy = (records, keyOf) =>
  [...records].sort(
    (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)),
  );

export const mentions = (search, ...texts) =>
  !search ||
  texts.some(text => text?.toLowerCase().includes(search.trim().toLowerCase()));

/** Whether a record has each of the values that a query gives. */
export const fits = (record, wanted) =>
  Object.entries(wanted).every(
    ([name, value]) =>
      value === undefined || String(record[name]) === String(value),
  );

export function pageOf(records, {cursor = 0, limit = PAGE_SIZE}, present) {
  const end = Number(cursor) + limit;
  const items = records.slice(Number(cursor), end);
  return {
    items: present ? items.map(present) : items,
    nextCursor: end < records.length ? String(end) : null,
  };
}
