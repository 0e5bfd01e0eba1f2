// How a request is put together. A step that a limit stops gives a `hint`.
import {MAX_DATES, MAX_SLOTS_PER_DATE} from './limits.js';
import {bookingProblems} from './refusals.js';
import {canChangeTime} from './request.js';
import {PREFERENCE_GROUPS} from './vocabulary.js';

export function toggleDate(options, date) {
  if (options.some(option => option.date === date)) {
    return {options: options.filter(option => option.date !== date)};
  }
  if (options.length >= MAX_DATES) {
    return {options, hint: bookingProblems.tooManyDates};
  }
  const added = [...options, {date, slots: []}];
  return {options: added.sort((a, b) => (a.date < b.date ? -1 : 1))};
}

export function toggleSlot(options, {date, slot}) {
  const {slots: picked} = options.find(option => option.date === date);
  const slots = picked.includes(slot)
    ? picked.filter(each => each !== slot)
    : [...picked, slot].sort();
  if (slots.length > MAX_SLOTS_PER_DATE) {
    return {options, hint: bookingProblems.tooManySlots};
  }
  return {
    options: options.map(each => (each.date === date ? {date, slots} : each)),
  };
}

/** Options less some times, and less any date that this leaves empty. */
export const withoutTimes = (options, times) =>
  options
    .map(({date, slots}) => ({
      date,
      slots: slots.filter(
        slot => !times.some(time => time.date === date && time.slot === slot),
      ),
    }))
    .filter(({slots}) => slots.length > 0);

/** In a group that takes one choice, a new choice replaces the old. */
export function togglePreference(picked, preference) {
  if (picked.includes(preference)) {
    return picked.filter(each => each !== preference);
  }
  const {single, choices} = Object.values(PREFERENCE_GROUPS).find(group =>
    group.choices.includes(preference),
  );
  const kept = picked.filter(each => !(single && choices.includes(each)));
  return [...kept, preference];
}

/** A note and preferences can hold health details. */
export const needsConsent = ({note, preferences}) =>
  note.trim() !== '' || preferences.length > 0;

/** A declined request once more, for one of the times that the desk suggested. */
export const requestForSuggestion = (booking, {date, slot}, now) => ({
  programId: booking.programId,
  options: [{date, slots: [slot]}],
  partySize: booking.partySize,
  note: booking.note,
  preferences: booking.preferences,
  replacesId:
    booking.original && canChangeTime(booking.original, now)
      ? booking.original.id
      : null,
});
