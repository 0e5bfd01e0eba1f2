import {empty, pageOf} from '../shapes/common.js';
import {author, ownReview, queuedReview, review} from '../shapes/reviews.js';

export const reviewReplies = {
  'GET /places/:id/reviews': {200: pageOf(review)},
  'GET /reviews': {200: pageOf(ownReview)},
  'POST /reviews': {201: ownReview},
  'PUT /reviews/:id': {200: ownReview},
  'DELETE /reviews/:id': {204: empty},
  'POST /reviews/:id/report': {204: empty},
  'POST /reviews/:id/block-author': {200: author},
  'GET /me/blocked-authors': {200: pageOf(author)},
  'DELETE /me/blocked-authors/:id': {204: empty},
  'GET /admin/reviews': {200: pageOf(queuedReview)},
  'PUT /admin/reviews/:id': {200: queuedReview},
  'DELETE /admin/reviews/:id/reports': {200: queuedReview},
};
