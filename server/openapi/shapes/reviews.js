import {z} from '@ongi/rules/fields';
import {RATINGS} from '@ongi/rules/reviews/limits';
import {REPORT_REASONS} from '@ongi/rules/reviews/vocabulary';
import {
  count,
  flag,
  id,
  instant,
  named,
  optionalText,
  shape,
  text,
  texts,
} from './common.js';

export const rating = z.literal(RATINGS);

export const placeLabel = named(
  'PlaceLabel',
  shape({id, name: text, photo: optionalText}),
);

export const author = named(
  'Author',
  shape({
    id,
    name: optionalText.describe('The first name, when it can be shown'),
    country: optionalText,
  }),
);

export const review = named(
  'Review',
  shape({
    id,
    placeId: id,
    programId: id,
    programTitle: text,
    author,
    rating,
    text,
    photos: texts,
    createdAt: instant,
    editedAt: instant.nullable(),
  }),
);

export const ownReview = named(
  'OwnReview',
  review.extend({
    bookingId: id,
    travelerId: id,
    hidden: flag,
    place: placeLabel,
  }),
);

export const queuedReview = named(
  'QueuedReview',
  ownReview.extend({
    reported: flag,
    reports: z.array(shape({reason: z.enum(REPORT_REASONS), count})),
  }),
);
