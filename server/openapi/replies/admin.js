import {FEEDBACK_CATEGORIES} from '@ongi/rules/feedback';
import {z} from '@ongi/rules/fields';
import {deskBooking} from '../shapes/bookings.js';
import {
  count,
  date,
  done,
  flag,
  id,
  instant,
  named,
  only,
  pageOf,
  shape,
  text,
} from '../shapes/common.js';
import {curatedPlace, curatedProgram, placeDetail} from '../shapes/places.js';
import {placeLabel} from '../shapes/reviews.js';
import {user} from './accounts.js';

const placeRow = shape({
  ...only(curatedPlace, 'id', 'name', 'nameKo', 'category', 'area').shape,
  ...only(curatedPlace, 'photos', 'hours', 'published', 'requestsPaused').shape,
  ...only(curatedPlace, 'activeProgramCount', 'staffCount').shape,
});

const staffMember = named(
  'StaffMember',
  shape({
    ...only(user, 'id', 'role', 'displayName', 'email').shape,
    ...only(user, 'preferredLanguage', 'placeId', 'createdAt').shape,
    place: placeLabel,
    invited: flag.describe('They have no way to sign in yet'),
  }),
);

const affectedBookings = shape({total: count, items: z.array(deskBooking)});

const measures = shape({
  requests: count,
  confirmRate: z.number().nullable(),
  answerMinutes: z.number().nullable(),
});

export const adminReplies = {
  'GET /admin/places': {200: pageOf(placeRow)},
  'POST /admin/places': {201: curatedPlace},
  'GET /admin/places/:id': {200: curatedPlace},
  'PUT /admin/places/:id': {200: curatedPlace},
  'POST /admin/places/:id/preview': {200: placeDetail},
  'POST /admin/places/:id/affected-bookings': {200: affectedBookings},
  'GET /admin/programs': {200: pageOf(curatedProgram)},
  'POST /admin/programs': {201: curatedProgram},
  'GET /admin/programs/:id': {200: curatedProgram},
  'PUT /admin/programs/:id': {200: curatedProgram},
  'POST /admin/programs/:id/affected-bookings': {200: affectedBookings},
  'GET /admin/staff': {200: pageOf(staffMember)},
  'POST /admin/staff': {201: staffMember},
  'GET /admin/staff/:id': {200: staffMember},
  'PUT /admin/staff/:id': {200: staffMember},
  'DELETE /admin/staff/:id': {200: done},
  'GET /admin/bookings': {200: pageOf(deskBooking)},
  'GET /admin/summary': {
    200: shape({
      unanswered: count,
      uncompleted: count,
      openFeedback: count,
      reportedReviews: count,
      hasPlaces: flag,
      hasHolidayClosings: flag,
      unknownHolidayYear: count.nullable(),
    }),
  },
  'GET /admin/overview': {
    200: shape({
      totals: measures,
      daily: z.array(shape({date, requests: count})),
      placeCount: count,
      places: z.array(measures.extend({id, name: text})),
    }),
  },
};

const feedback = named(
  'Feedback',
  shape({
    id,
    userId: id,
    category: z.enum(FEEDBACK_CATEGORIES),
    text,
    handled: flag,
    createdAt: instant,
  }),
);

export const feedbackReplies = {
  'POST /feedback': {201: feedback},
  'GET /admin/feedback': {
    200: pageOf(
      feedback.extend({sender: only(user, 'displayName', 'email', 'role')}),
    ),
  },
  'PUT /admin/feedback/:id': {200: feedback},
};
