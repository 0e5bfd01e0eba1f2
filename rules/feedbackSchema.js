import {FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH} from './feedback.js';
import {choice, text, z} from './fields.js';

export const feedbackSchema = z.object({
  category: choice(FEEDBACK_CATEGORIES),
  text: text({max: MAX_FEEDBACK_LENGTH}),
});
