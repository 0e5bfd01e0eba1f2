import {cardOf} from '@ongi/rules/places/cards';
import {findPlaces} from '@ongi/rules/places/filter';
import {placeForTravelers} from '@ongi/rules/places/views';
import {RATINGS} from '@ongi/rules/reviews/limits';
import {koreaDate} from '@ongi/rules/time';
import {call, findIn, newestFirst, pageOf, withId} from './calls.js';
import {shownReviewsOf, wholePlace} from './records.js';
import {reviewForAnyone} from './reviewViews.js';

const REVIEWS_IN_DETAIL = 10;

const publishedPlaces = data => data.places.filter(({published}) => published);

export const publishedPlace = (data, id) => findIn(publishedPlaces(data), id);

const cardsOf = ({data, now}) =>
  publishedPlaces(data).map(stored => {
    const place = wholePlace(data, stored);
    const offered = place.programs.filter(({active}) => active);
    return cardOf(place, offered, koreaDate(now));
  });

export function placeDetail(data, place, bookedProgramId) {
  const reviews = newestFirst(shownReviewsOf(data, place.id));
  return {
    ...placeForTravelers(wholePlace(data, place), bookedProgramId),
    reviews: reviews
      .slice(0, REVIEWS_IN_DETAIL)
      .map(review => reviewForAnyone(data, review)),
    ratingBars: [...RATINGS].reverse().map(rating => ({
      rating,
      count: reviews.filter(review => review.rating === rating).length,
    })),
    reviewPhotos: reviews.flatMap(({photos, travelerId}) =>
      photos.map(url => ({url, authorId: travelerId})),
    ),
    mapUrl: null,
  };
}

export const places = {
  list: call('anyone', (context, {cursor, limit, ...criteria} = {}) =>
    pageOf(findPlaces(cardsOf(context), criteria), {cursor, limit}),
  ),

  get: call('anyone', ({data}, id) =>
    placeDetail(data, publishedPlace(data, id)),
  ),

  listSaved: call('signedIn', (context, page = {}) => {
    const cards = cardsOf(context);
    const ids = newestFirst(context.user.savedPlaceIds);
    return pageOf(
      ids.flatMap(id => withId(cards, id) ?? []),
      page,
    );
  }),

  save: call('signedIn', ({data, user}, id) => {
    publishedPlace(data, id);
    user.savedPlaceIds = [...new Set([...user.savedPlaceIds, id])];
  }),

  unsave: call('signedIn', ({user}, id) => {
    user.savedPlaceIds = user.savedPlaceIds.filter(saved => saved !== id);
  }),
};
