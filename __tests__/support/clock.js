import {millisOf} from '@ongi/rules/time';

/** Wednesday 10 March 2027, 09:00 in Korea. */
export const TEST_START = '2027-03-10T09:00:00+09:00';

/** A clock that stands still until a test moves it. */
export function createTestClock(start = TEST_START) {
  let millis = millisOf(start);
  return {
    now: () => new Date(millis),
    set: instant => (millis = millisOf(instant)),
    advance: by => (millis += by),
  };
}
