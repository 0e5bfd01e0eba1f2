import {choice, id, set, text, wholeNumber, z} from '../fields.js';
import {fieldProblems} from '../refusals.js';
import {
  MAX_REVIEW_LENGTH,
  MAX_REVIEW_PHOTOS,
  MIN_REVIEW_LENGTH,
  RATINGS,
} from './limits.js';
import {REPORT_REASONS} from './vocabulary.js';

export const reviewSchema = z.object({
  rating: wholeNumber({min: 1, max: RATINGS.length}),
  text: text({min: MIN_REVIEW_LENGTH, max: MAX_REVIEW_LENGTH}),
  photos: set(text({max: 300}), {max: MAX_REVIEW_PHOTOS}).optional(),
});

export const newReviewSchema = reviewSchema.extend({bookingId: id});

export const reviewChangesSchema = reviewSchema.partial();

export const reportSchema = z.object({reason: choice(REPORT_REASONS)});

export const moderationSchema = z.object({
  hidden: z.boolean(fieldProblems.notAChoice),
});
