import {readTypedTime} from '../admin/typedTime.js';
import {isAfterMidnight} from '../format.js';
import {dayHours} from '../places/schemas.js';
import {DAY_MINUTES, minutesOf} from '../time.js';
import {cellProblems, unclear} from './refusals.js';

const HALF_DAY = DAY_MINUTES / 2;

const AM_PM = '[ap]\\.?m(?![a-z])\\.?';
const CLOCK =
  '\\d{1,2}(?: ?시(?!간)(?: ?\\d{1,2} ?분|\\d\\d| ?반)?|(?: ?[:;] ?|[.h])\\d\\d(?::00)?[시분]?|\\d\\d)?(?!\\d)';
const TIME = `(?:noon|midnight|정오|자정|(?:오전|오후|아침|저녁|새벽|밤|${AM_PM}) ?${CLOCK}|${CLOCK}(?: ?${AM_PM})?)`;

/** Two times, with "next day" before or after the second. */
export const TIME_SPAN = `(${TIME}) ?(?:-|to|until|부터(?: ?-)?) ?(익일 ?|다음 ?날 ?)?(${TIME})(?: ?까지)?( ?\\(next day\\)| next day)?`;

const NAMED_TIMES = {
  noon: '12pm',
  정오: '12pm',
  midnight: '12am',
  자정: '12am',
};

function halfOf(text, hour) {
  if (text.includes('밤')) {
    return hour % 12 < 6 ? 'am' : 'pm';
  }
  if (/a\.?m|오전|아침|새벽/.test(text)) {
    return 'am';
  }
  return /p\.?m|오후|저녁/.test(text) ? 'pm' : '';
}

function readTime(written, edge) {
  const text = NAMED_TIMES[written] ?? written;
  const [digits, minute = text.includes('반') ? '30' : '00'] = text
    .replace(/(\d\d?)(\d\d)/, '$1:$2')
    .match(/\d+/g);
  const hour = Number(digits);
  const half = halfOf(text, hour);
  // People write 오후 12시 for both noon and midnight.
  const isEitherTwelve =
    hour === 12 && edge === 'closes' && /오전|오후|저녁/.test(text);
  if (
    isEitherTwelve ||
    (half === 'am' && hour > 12) ||
    (half === 'pm' && hour === 0)
  ) {
    unclear(cellProblems.halfOfDay);
  }
  const needsHalf = hour >= 1 && hour <= 12;
  const typed = `${hour}:${minute.padStart(2, '0')}${needsHalf ? half : ''}`;
  const time = readTypedTime(typed, edge) ?? unclear(cellProblems.hours);
  return {
    time,
    minutes: minutesOf(time),
    half,
    mayBeEvening: needsHalf && !half,
    isOn24HourClock: !half && /^(0\d|\d\d:?\d\d)/.test(text),
  };
}

/** Whether the span also makes sense with one of its times twelve hours later. */
function hasSecondReading(open, close, endsNextDay) {
  const mayCloseLater =
    close.mayBeEvening &&
    !endsNextDay &&
    close.minutes + HALF_DAY > open.minutes;
  if (open.isOn24HourClock && close.isOn24HourClock) {
    // 10:00-02:00 is a late night, but 10:00-08:00 is often meant as 8 pm.
    return (
      mayCloseLater &&
      close.minutes < open.minutes &&
      !isAfterMidnight(close.time)
    );
  }
  const mayOpenLater =
    open.mayBeEvening &&
    !open.isOn24HourClock &&
    close.half === 'pm' &&
    open.minutes + HALF_DAY < close.minutes;
  const mayOpenAtNight =
    open.mayBeEvening && !open.isOn24HourClock && close.minutes < open.minutes;
  return mayOpenLater || mayOpenAtNight || mayCloseLater;
}

/** A match of `TIME_SPAN` as `[open, close]`. */
export function readTimeSpan([, opens, nextDayBefore, closes, nextDayAfter]) {
  const open = readTime(opens, 'opens');
  const close = readTime(closes, 'closes');
  const endsNextDay = Boolean(nextDayBefore ?? nextDayAfter);
  if (hasSecondReading(open, close, endsNextDay)) {
    unclear(cellProblems.halfOfDay);
  }
  if (endsNextDay && close.minutes % DAY_MINUTES > open.minutes) {
    unclear(cellProblems.hours);
  }
  const {data, error} = dayHours.safeParse([open.time, close.time]);
  return data ?? unclear(error.issues[0].message);
}
