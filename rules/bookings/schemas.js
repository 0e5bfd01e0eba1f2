import {
  choice,
  date,
  id,
  list,
  optionalText,
  set,
  text,
  time,
  wholeNumber,
  z,
} from '../fields.js';
import {
  MAX_DATES,
  MAX_NOTE_LENGTH,
  MAX_PARTY_SIZE,
  MAX_REASON_LENGTH,
  MAX_SLOTS_PER_DATE,
  MAX_SUGGESTED_TIMES,
} from './limits.js';
import {bookingProblems} from './refusals.js';
import {
  PREFERENCE_GROUPS,
  PREFERENCES,
  STATUSES,
  VISIT_MESSAGES,
} from './vocabulary.js';

const allDiffer = values => new Set(values).size === values.length;

// Options are put in order, so that identical requests compare equal.
const slots = z
  .array(time, bookingProblems.noSlot)
  .min(1, bookingProblems.noSlot)
  .max(MAX_SLOTS_PER_DATE, bookingProblems.tooManySlots)
  .refine(allDiffer, bookingProblems.repeatedSlot)
  .transform(times => times.sort());

const options = z
  .array(z.object({date, slots}), bookingProblems.noDate)
  .min(1, bookingProblems.noDate)
  .max(MAX_DATES, bookingProblems.tooManyDates)
  .refine(
    days => allDiffer(days.map(day => day.date)),
    bookingProblems.repeatedDate,
  )
  .transform(days => days.sort((a, b) => (a.date < b.date ? -1 : 1)));

const preferences = set(choice(PREFERENCES), {max: PREFERENCES.length}).refine(
  picked =>
    Object.values(PREFERENCE_GROUPS).every(
      ({single, choices}) =>
        !single || choices.filter(key => picked.includes(key)).length <= 1,
    ),
  bookingProblems.clashingPreferences,
);

export const requestSchema = z.object({
  programId: id,
  options,
  partySize: wholeNumber({min: 1, max: MAX_PARTY_SIZE}),
  note: optionalText({max: MAX_NOTE_LENGTH}),
  preferences: preferences.optional(),
  replacesId: id.nullish(),
});

const reason = text({max: MAX_REASON_LENGTH});
const expectedStatus = choice(STATUSES).optional();

export const confirmSchema = z.object({date, slot: time});

export const declineSchema = z.object({
  reason,
  suggestedTimes: list(confirmSchema, {max: MAX_SUGGESTED_TIMES})
    .refine(
      times => allDiffer(times.map(each => each.date + each.slot)),
      bookingProblems.repeatedSlot,
    )
    .optional(),
});

export const providerCancelSchema = z.object({reason, expectedStatus});

export const travelerCancelSchema = z.object({
  reason: optionalText({max: MAX_REASON_LENGTH}),
  expectedStatus,
});

export const messageSchema = z.object({message: choice(VISIT_MESSAGES)});

export const seenSchema = z.object({status: choice(STATUSES)});
