import {DESK_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {MAX_COUNTED, MAX_SEARCH_LENGTH} from '@ongi/rules/desk/limits';
import {choice, optionalText} from '@ongi/rules/fields';
import {idParams} from '../http/input.js';
import {pageQuery, sortKey} from '../http/paging.js';
import {deskBookingDetail} from './detail.js';
import {countInbox, listInbox} from './inbox.js';
import {listToday} from './today.js';

const pageByTime = pageQuery(sortKey.instant, sortKey.seq);

export default async function readRoutes(app) {
  app.get('/staff/bookings', {
    config: {access: 'desk'},
    schema: {
      summary:
        "One group of my inbox. A curator's holds the places with no staff",
      querystring: pageByTime.extend({
        group: choice(DESK_GROUPS).default('new'),
      }),
    },
    handler: ({user, query}) => listInbox(app, user, query),
  });

  app.get('/staff/counts', {
    config: {access: 'desk'},
    schema: {
      summary: `The size of each group of my inbox, up to ${MAX_COUNTED}`,
    },
    handler: ({user}) => countInbox(app, user),
  });

  app.get('/staff/bookings/:id', {
    config: {access: 'desk'},
    schema: {
      summary:
        'A booking, who did what, and the visits around its requested times',
      params: idParams,
    },
    handler: ({user, params}) => deskBookingDetail(app, user, params.id),
  });

  app.get('/staff/today', {
    config: {access: 'staff'},
    schema: {
      summary: "Today's visits, or those from today on with a code or name",
      querystring: pageByTime.extend({
        search: optionalText({max: MAX_SEARCH_LENGTH}),
      }),
    },
    handler: ({user, query}) => listToday(app, user, query),
  });
}
