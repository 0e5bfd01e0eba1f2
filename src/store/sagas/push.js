export function* pushSaga() {}
