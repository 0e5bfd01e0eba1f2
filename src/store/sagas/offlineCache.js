import {all, call, put, select, takeEvery} from 'redux-saga/effects';
import {cacheRestored, isKeptResult} from '../serverData.js';
import {selectUser} from '../session.js';
import {readStored, removeStored, storedKeys, writeStored} from './storage.js';

const ANYONE = 'cache|anyone|';
const USERS = 'cache|user|';
const MAX_ENTRIES = 200;

const prefixOf = user => `${USERS}${user.id}|`;

// Android cannot read back a value near 2 MB, so a list is stored a page a value.
const PAGE_MARK = '|page|';
const pageKey = (key, index) => `${key}${PAGE_MARK}${index}`;

/** Stores a query's result. Of a list's pages it writes `onlyPage`, if that is given. */
export function* keepEntry(queryCacheKey, keptFor, onlyPage) {
  const entry = yield select(state => state.serverData.queries[queryCacheKey]);
  const user = yield select(selectUser);
  const prefix = keptFor === 'anyone' ? ANYONE : user && prefixOf(user);
  if (!prefix || entry?.status !== 'fulfilled') {
    return;
  }
  const key = prefix + queryCacheKey;
  const {pages = [], pageParams} = entry.data;
  yield all([
    writeStored(key, pageParams ? {...entry, data: {pageParams}} : entry),
    ...pages.flatMap((page, index) =>
      onlyPage === undefined || page === pages.at(onlyPage)
        ? writeStored(pageKey(key, index), page)
        : [],
    ),
  ]);
}

// A fetch with a direction has only added a last page.
const keepResult = ({meta: {arg, baseQueryMeta}}) =>
  keepEntry(arg.queryCacheKey, baseQueryMeta.keptFor, arg.direction && -1);

function* readEntry(key) {
  const entry = yield readStored(key);
  const pageParams = entry?.data?.pageParams;
  if (!pageParams) {
    return entry;
  }
  const pages = yield all(
    pageParams.map((_, index) => readStored(pageKey(key, index))),
  );
  return pages.every(Boolean) ? {...entry, data: {pages, pageParams}} : null;
}

/** Restores the most recently fetched entries and clears the rest away. */
function* restoreUnder(prefix) {
  const keys = yield call(storedKeys, prefix);
  const entryKeys = keys.filter(key => !key.includes(PAGE_MARK));
  const entries = yield all(entryKeys.map(key => call(readEntry, key)));
  const kept = Object.fromEntries(
    entries
      .map((entry, index) => [entryKeys[index].slice(prefix.length), entry])
      .filter(([, entry]) => entry?.data)
      .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
      .slice(0, MAX_ENTRIES),
  );
  yield put(cacheRestored(kept));
  yield removeStored(
    keys.filter(key => !kept[key.slice(prefix.length).split(PAGE_MARK)[0]]),
  );
}

export function* restoreCache(user) {
  yield all(
    [ANYONE, user && prefixOf(user)]
      .filter(Boolean)
      .map(prefix => call(restoreUnder, prefix)),
  );
}

export function* wipeUsersCache() {
  yield removeStored(yield call(storedKeys, USERS));
}

export function* offlineCacheSaga() {
  yield takeEvery(isKeptResult, keepResult);
}
