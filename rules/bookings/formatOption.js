import {formatDate, formatTime} from '../format.js';

/** "Tue 16 Mar, 10:00 · 15:00", for use under a "Korea time" label. */
export function formatOption({date, slots}, language) {
  const times = slots.map(slot => formatTime({date, slot}, language));
  return `${formatDate(date, language)}, ${times.join(' · ')}`;
}
