import {count, empty, pageOf, shape} from '../shapes/common.js';
import {placeCard, placeDetail} from '../shapes/places.js';

export const placeReplies = {
  'GET /places': {200: pageOf(placeCard), 304: empty},
  'GET /places/:id': {200: placeDetail, 304: empty},
  'GET /places/:id/answer-time': {
    200: shape({typicalMinutes: count.nullable()}),
  },
  'GET /me/saved-places': {200: pageOf(placeCard)},
  'PUT /me/saved-places/:id': {204: empty},
  'DELETE /me/saved-places/:id': {204: empty},
};
