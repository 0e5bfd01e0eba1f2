import {accountCalls} from './account.js';
import {adminCalls} from './admin.js';
import {authCalls} from './auth.js';
import {bookingCalls} from './bookings.js';
import {createClient} from './client.js';
import {deskCalls} from './desk.js';
import {notificationCalls} from './notifications.js';
import {photoCalls} from './photos.js';
import {placeCalls} from './places.js';
import {reviewCalls} from './reviews.js';
import {sheetCalls} from './sheets.js';

/** Every call gives the reply's body, or throws a `Refusal`. */
export function createApi({serverUrl, secrets, storage}) {
  const listeners = new Set();
  const emit = event => listeners.forEach(listener => listener(event));
  const client = createClient({serverUrl, secrets, storage, emit});

  return {
    serverUrl,
    /** Events by `type`: "time" `{serverTime}`, "user" `{user}` and "expired". */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    auth: authCalls(client),
    account: accountCalls(client),
    places: placeCalls(client),
    bookings: bookingCalls(client),
    desk: deskCalls(client),
    notifications: notificationCalls(client),
    reviews: reviewCalls(client),
    photos: photoCalls(client),
    admin: adminCalls(client),
    sheets: sheetCalls(client),
  };
}
