// These only document. The running server never loads them.
import {accountReplies} from './accounts.js';
import {adminReplies, feedbackReplies} from './admin.js';
import {bookingReplies} from './bookings.js';
import {deskReplies} from './desk.js';
import {placeReplies} from './places.js';
import {reviewReplies} from './reviews.js';
import {
  notificationReplies,
  pictureReplies,
  serviceReplies,
} from './service.js';
import {sheetReplies} from './sheets.js';

const repliesByTag = {
  Accounts: accountReplies,
  Places: placeReplies,
  Bookings: bookingReplies,
  Desk: deskReplies,
  Notifications: notificationReplies,
  Reviews: reviewReplies,
  Pictures: pictureReplies,
  Feedback: feedbackReplies,
  Admin: adminReplies,
  Spreadsheets: sheetReplies,
  Service: serviceReplies,
};

export const TAGS = Object.keys(repliesByTag);

/** `{tag, replies}` under a name like "GET /places/:id". `replies` goes by status. */
export const documentedRoutes = new Map(
  TAGS.flatMap(tag =>
    Object.entries(repliesByTag[tag]).map(([name, replies]) => [
      name,
      {tag, replies},
    ]),
  ),
);
