import {stageOf} from '@ongi/rules/bookings/stages';
import {forDesk} from '../bookingViews.js';
import {
  call,
  findIn,
  fits,
  mentions,
  newestFirst,
  pageOf,
  pick,
  withId,
} from '../calls.js';
import {catalog, placeMatches} from './catalog.js';
import {overviewOf} from './overview.js';
import {staffing} from './staff.js';

const STAGE_OF_VIEW = {unanswered: 'waiting', uncompleted: 'over'};

const inView = ({data, now}, view) =>
  view === 'all'
    ? newestFirst(data.bookings)
    : data.bookings.filter(each => stageOf(each, now) === STAGE_OF_VIEW[view]);

export const admin = {
  ...catalog,
  ...staffing,

  listBookings: call('curator', (context, query = {}) => {
    const {view = 'all', search} = query;
    const matching = inView(context, view)
      .map(booking => forDesk(context.data, booking))
      .filter(
        ({code, traveler, place}) =>
          mentions(search, code, traveler?.displayName) ||
          placeMatches(search, place),
      );
    return pageOf(matching, query);
  }),

  listFeedback: call('curator', ({data}, {handled, ...page} = {}) =>
    pageOf(
      newestFirst(data.feedback).filter(each => fits(each, {handled})),
      page,
      feedback => {
        const user = withId(data.users, feedback.userId);
        const sender = pick(user, 'displayName', 'email', 'role');
        return {...feedback, sender};
      },
    ),
  ),

  markFeedback: call('curator', ({data}, {id, handled}) =>
    Object.assign(findIn(data.feedback, id), {handled}),
  ),

  getSummary: call('curator', context => {
    const {feedback, reviews, places} = context.data;
    return {
      unanswered: inView(context, 'unanswered').length,
      uncompleted: inView(context, 'uncompleted').length,
      openFeedback: feedback.filter(({handled}) => !handled).length,
      reportedReviews: reviews.filter(({reported}) => reported).length,
      hasPlaces: places.length > 0,
      hasHolidayClosings: places.some(each => each.closedHolidays.length > 0),
      unknownHolidayYear: null,
    };
  }),

  getOverview: call('curator', overviewOf),
};
