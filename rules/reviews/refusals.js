import {refusal} from '../refusals.js';
import {MAX_BLOCKED_AUTHORS} from './limits.js';

export const reviewRefusals = {
  notCompleted: refusal(
    409,
    'not_completed',
    'You can write a review once your visit is completed',
  ),
  alreadyReviewed: refusal(
    409,
    'already_reviewed',
    'You have already reviewed this visit',
  ),
  ownReview: refusal(400, 'own_review', 'This review is your own'),
  tooManyBlocked: refusal(
    409,
    'too_many_blocked',
    `You have blocked ${MAX_BLOCKED_AUTHORS} authors. Unblock one first`,
  ),
};

export const reviewProblems = {
  abusive: word => `Reword this without “${word}”`,
};
