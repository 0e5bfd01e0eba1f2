import {formatDate, formatTime} from '../format.js';

function formatOption({date, slots}) {
  const times = slots.map(slot => formatTime({date, slot}));
  return `${formatDate(date)}, ${times.join(' · ')}`;
}

/** A line like "Tue 16 Mar, 10:00 · 15:00" per date, for use under a "Korea time" label. */
export const formatOptions = options => options.map(formatOption).join('\n');
