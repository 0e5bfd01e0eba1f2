import {placeForTravelers} from '@ongi/rules/places/views';
import {mapUrlOf} from '../maps/mapUrl.js';
import {reviewsOverview} from '../reviews/records.js';

/** All that Place Detail shows. */
export async function placeDetail(app, place, bookedProgramId) {
  const [reviews, mapUrl] = await Promise.all([
    reviewsOverview(app.db, place.id),
    mapUrlOf(app, place),
  ]);
  return {...placeForTravelers(place, bookedProgramId), ...reviews, mapUrl};
}
