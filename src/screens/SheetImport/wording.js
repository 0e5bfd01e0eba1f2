import {formatDuration, formatPrice} from '@ongi/rules/format';
import {FACTS} from '@ongi/rules/places/vocabulary';
import {writeWeek} from '@ongi/rules/sheets/writing';
import {describeInput} from '../Admin/editing/describeInput.js';

export const fieldLabel = (t, field) =>
  field in FACTS
    ? t(`catalog.facts.${field}.label`)
    : t([`sheets.fields.${field}`, `admin.fields.${field}`]);

export const columnTitle = (t, {header, letter}) =>
  header || t('sheets.columns.unnamed', {letter});

const DESCRIBERS = {
  hours: writeWeek,
  priceKrw: formatPrice,
  durationMin: formatDuration,
  slotMinutes: formatDuration,
  closedDates: dates => dates.join(', '),
  highlights: items => items.join(' · '),
  includes: items => items.join(' · '),
};

/** What a record holds in `field`, in words. */
export function describeValue(t, field, value) {
  if (value === null || field in DESCRIBERS) {
    return (value !== null && DESCRIBERS[field](value)) || t('admin.blank');
  }
  const input =
    field === 'closedWeeks'
      ? Object.fromEntries(value.map(({weekday, weeks}) => [weekday, weeks]))
      : value;
  return describeInput(t, field, input);
}

const IDS = ['ongiId', 'placeId'];

/** The `[field, words]` of all that a record states. */
export const statedValues = (t, record, fields = Object.keys(record)) =>
  fields
    .filter(field => field in record && !IDS.includes(field))
    .map(field => [field, describeValue(t, field, record[field])])
    .filter(([, words]) => words !== t('admin.blank'));

export function problemLocation(t, {line, letter, column, field}) {
  if (letter) {
    return t('sheets.row.problemIn', {
      line,
      letter,
      column: column || fieldLabel(t, field),
    });
  }
  return field
    ? t('sheets.row.problemWithout', {line, field: fieldLabel(t, field)})
    : t('sheets.row.line', {line});
}
