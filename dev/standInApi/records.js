// The data is plain JSON, so that a browser can keep it over a reload.
import {placeSchema, programSchema} from '@ongi/rules/places/schemas';
import {add} from './calls.js';

const nullsOf = schema =>
  Object.fromEntries(Object.keys(schema.shape).map(name => [name, null]));

export const emptyData = () => ({
  serial: 0,
  users: [],
  places: [],
  programs: [],
  bookings: [],
  reviews: [],
  feedback: [],
  retries: {},
});

export const addUser = (data, fields) =>
  add(data, 'users', {
    role: 'traveler',
    country: null,
    phone: null,
    preferredLanguage: 'en',
    placeId: null,
    password: null,
    savedPlaceIds: [],
    blockedIds: [],
    ...fields,
  });

export const addPlace = (data, fields) =>
  add(data, 'places', {
    ...nullsOf(placeSchema),
    highlights: [],
    photos: [],
    facts: {},
    closedDates: [],
    closedWeeks: [],
    closedHolidays: [],
    holidayDates: [],
    slotMinutes: 30,
    requestsPaused: false,
    published: false,
    version: 1,
    ...fields,
  });

export const addProgram = (data, fields) =>
  add(data, 'programs', {
    ...nullsOf(programSchema),
    includes: [],
    concerns: [],
    active: true,
    version: 1,
    ...fields,
  });

export const staffOf = (data, placeId) =>
  data.users.filter(user => user.placeId === placeId);

export const shownReviewsOf = (data, placeId) =>
  data.reviews.filter(review => review.placeId === placeId && !review.hidden);

/** A place with its programs and its rating. */
export function wholePlace(data, place) {
  const ratings = shownReviewsOf(data, place.id).map(({rating}) => rating);
  const total = ratings.reduce((sum, rating) => sum + rating, 0);
  return {
    ...place,
    ratingAvg: total && total / ratings.length,
    ratingCount: ratings.length,
    programs: data.programs.filter(({placeId}) => placeId === place.id),
  };
}

export const placeLabel = ({id, name, photos}) => ({
  id,
  name,
  photo: photos[0] ?? null,
});

export const bookingsAt = (data, placeId) =>
  data.bookings.filter(booking => booking.placeId === placeId);

export const edit = (record, changes) =>
  Object.assign(record, changes, {version: record.version + 1});
