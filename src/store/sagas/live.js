export function* liveSaga() {}
