import {formatDate, formatTime, isAfterMidnight} from '../format.js';

function formatOption({date, slots}) {
  // The night is named once, after the last of its slots.
  const lastOfNight = slots.filter(isAfterMidnight).pop();
  const times = slots.map(slot =>
    slot === lastOfNight ? formatTime({date, slot}) : slot,
  );
  return `${formatDate(date)}, ${times.join(' · ')}`;
}

/** A line like "Tue 16 Mar, 10:00 · 15:00" per date, for use under a "Korea time" label. */
export const formatOptions = options => options.map(formatOption).join('\n');
