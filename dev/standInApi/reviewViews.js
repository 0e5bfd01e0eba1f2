import {byFrequency} from '@ongi/rules/places/cards';
import {withId} from './calls.js';
import {placeLabel} from './records.js';

export const authorOf = ({id, displayName, country}) => ({
  id,
  name: displayName.split(/\s/)[0],
  country,
});

export function reviewForAuthor(data, {reported, reports, ...review}) {
  return {
    ...review,
    programTitle: withId(data.bookings, review.bookingId).programTitle,
    author: authorOf(withId(data.users, review.travelerId)),
    place: placeLabel(withId(data.places, review.placeId)),
  };
}

export function reviewForAnyone(data, stored) {
  const {bookingId, travelerId, hidden, place, ...review} = reviewForAuthor(
    data,
    stored,
  );
  return review;
}

export function reviewForCurator(data, review) {
  const reasons = Object.values(review.reports);
  return {
    ...reviewForAuthor(data, review),
    reported: review.reported,
    reports: byFrequency(reasons).map(reason => ({
      reason,
      count: reasons.filter(each => each === reason).length,
    })),
  };
}
