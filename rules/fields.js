// The pieces that every schema is made of.
import * as z from 'zod';
import {fieldProblems, invalidFields} from './refusals.js';
import {isStorable, textLength} from './text.js';

// Zod would otherwise probe for eval, which the browser build's policy forbids.
z.config({jitless: true});

export {z};

export const text = ({min = 1, max}) =>
  z
    .string(fieldProblems.required)
    .trim()
    .refine(isStorable, fieldProblems.notText)
    .refine(
      value => textLength(value) >= min,
      min > 1 ? fieldProblems.tooShort(min) : fieldProblems.required,
    )
    .refine(value => textLength(value) <= max, fieldProblems.tooLong(max))
    .meta({minLength: min, maxLength: max});

/** Blank becomes null. Left out stays left out, so a PUT does not touch it. */
export const optionalText = ({max}) =>
  text({min: 0, max})
    .transform(value => value || null)
    .nullish();

export function wholeNumber({min, max}) {
  const problem = fieldProblems.outOfRange(min, max);
  return z.int(problem).min(min, problem).max(max, problem);
}

export const choice = values => z.enum(values, fieldProblems.notAChoice);

export const list = (item, {max}) =>
  z
    .array(item, fieldProblems.required)
    .max(max, fieldProblems.tooManyItems(max));

/** A list whose repeats are dropped. */
export const set = (item, {max}) =>
  list(item, {max}).transform(items => [...new Set(items)]);

export const id = z.guid(fieldProblems.notAnId).toLowerCase();

export const date = z.iso
  .date({error: fieldProblems.notADate, abort: true})
  .startsWith('20', fieldProblems.notADate);

export const time = z.iso.time({precision: -1, error: fieldProblems.notATime});

export const email = z
  .string(fieldProblems.required)
  .trim()
  .toLowerCase()
  .pipe(z.email(fieldProblems.notAnEmail).max(254, fieldProblems.notAnEmail));

const MAX_NAMED_PROBLEMS = 50;

/** Gives the clean value, or refuses with each faulty field named. */
export function parseInput(schema, input, wholeName = 'body') {
  const {success, data, error} = schema.safeParse(input);
  if (success) {
    return data;
  }
  const fields = {};
  for (const {path, message} of error.issues.slice(0, MAX_NAMED_PROBLEMS)) {
    fields[path.join('.') || wholeName] ??= message;
  }
  throw invalidFields(fields);
}
