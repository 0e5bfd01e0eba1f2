import {z} from '@ongi/rules/fields';
import {count, id, named, shape, slot, text} from './common.js';
import {curatedPlace, curatedProgram} from './places.js';

const details = shape({
  fields: z.record(text, text).describe('What is wrong, by dotted field path'),
  retryAfterSeconds: count,
  refusedTimes: z.array(slot).describe('The times that cannot be had'),
  bookingId: id.describe('The booking that is in the way'),
  reviewId: id.describe('The review that is in the way'),
  current: z
    .union([curatedPlace, curatedProgram])
    .describe('The record as somebody else saved it'),
}).partial();

export const refusal = named(
  'Refusal',
  shape({
    code: text.describe('Stable, for programs'),
    message: text.describe('In English, for people'),
    ...details.shape,
  }),
);
