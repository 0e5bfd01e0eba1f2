// The device's storage only ever holds copies, so the app carries on when it fails.
import {call, getContext} from 'redux-saga/effects';

function* tryStorage(work) {
  const {storage} = yield getContext('device');
  try {
    return yield call(work, storage);
  } catch {
    return null;
  }
}

export const readStored = key =>
  call(tryStorage, async storage => JSON.parse(await storage.getItem(key)));

export const writeStored = (key, value) =>
  call(tryStorage, storage => storage.setItem(key, JSON.stringify(value)));

export const removeStored = keys =>
  call(tryStorage, storage => storage.removeMany(keys));

export function* storedKeys(prefix) {
  const keys = yield call(tryStorage, storage => storage.getAllKeys());
  return (keys ?? []).filter(key => key.startsWith(prefix));
}
