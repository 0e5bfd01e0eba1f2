import {accountScreens} from './account.js';
import {adminScreens} from './admin.js';
import {bookingsScreens} from './bookings.js';
import {deskScreens} from './desk.js';
import {discoverScreens} from './discover.js';
import {reviewsScreens} from './reviews.js';
import {sheetsScreens} from './sheets.js';

/**
 * Every screen by its route name:
 * - `path`: its URL, under /app/ in a browser and after ongi:// on a phone
 * - `access`: one of the rules' `ACCESS_RULES`
 * - `load`: imports the module whose default export is the screen
 * - `bilingual`: shown in Korean to a desk that reads Korean
 * - `signInStep`: leaves the stack once somebody has signed in
 * - `useNewCount`: for a tab, the hook that gives its badge's number
 */
export const screens = {
  ...discoverScreens,
  ...bookingsScreens,
  ...reviewsScreens,
  ...accountScreens,
  ...deskScreens,
  ...adminScreens,
  ...sheetsScreens,
  NotFound: {
    path: '*',
    access: 'anyone',
    bilingual: true,
    load: () => import('../../screens/NotFound/NotFound.jsx'),
  },
};
