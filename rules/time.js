// Dates are "YYYY-MM-DD" and times "HH:mm", always in Korea time.
// An instant is a Date, an ISO string or epoch milliseconds.
import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

// Korea keeps no daylight saving time, so a fixed offset is exact.
const KOREA_OFFSET_HOURS = 9;

export const millisOf = instant => new Date(instant).getTime();

export const addMillis = (instant, millis) =>
  new Date(millisOf(instant) + millis);

const inKorea = instant =>
  moment.utc(millisOf(instant)).utcOffset(KOREA_OFFSET_HOURS);

export const koreaDate = instant => inKorea(instant).format('YYYY-MM-DD');

export const koreaTime = instant => inKorea(instant).format('HH:mm');

export const minutesOf = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOf = minutes =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

/** Epoch milliseconds of a Korean date and time. */
export const instantOf = (date, time = '00:00') =>
  Date.parse(date) + minutesOf(time) * MINUTE_MS - KOREA_OFFSET_HOURS * HOUR_MS;

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const weekdayOf = date => WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];
