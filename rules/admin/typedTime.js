import {DAY_MINUTES, timeOf} from '../time.js';

const TYPED_TIME =
  /^(\d{1,2}?)(?:[:.h시]?([0-5]\d)분?|[h시])?(?:([ap])\.?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12pm'],
  ['midnight', '12am'],
]);

function minutesTyped(text) {
  const typed = text.toLowerCase().replace(/\s/g, '');
  const [, hour, minute = 0, half] =
    TYPED_TIME.exec(NAMED_TIMES.get(typed) ?? typed) ?? [];
  if (!hour || (half && (hour < 1 || hour > 12))) {
    return null;
  }
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  return minutes <= DAY_MINUTES ? minutes : null;
}

/**
 * "9", "930", "9.30", "9:30 pm" or "21시" as "HH:mm", or null. Midnight is 00:00
 * for the `edge` "opens" and 24:00 for "closes".
 */
export function readTypedTime(text, edge) {
  const minutes = minutesTyped(text);
  if (minutes === null) {
    return null;
  }
  const isMidnight = minutes % DAY_MINUTES === 0;
  return isMidnight && edge === 'closes' ? '24:00' : timeOf(minutes);
}
