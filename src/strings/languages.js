import account from './en/account.js';
import admin from './en/admin.js';
import bookings from './en/bookings.js';
import catalog from './en/catalog.js';
import common from './en/common.js';
import desk from './en/desk.js';
import discover from './en/discover.js';
import reviews from './en/reviews.js';
import sheets from './en/sheets.js';
import terms from './en/terms.js';
import accountKo, {problems as accountProblems} from './ko/account.js';
import commonKo, {problems as commonProblems} from './ko/common.js';
import deskKo, {problems as deskProblems} from './ko/desk.js';
import termsKo from './ko/terms.js';

export const english = {
  account,
  admin,
  bookings,
  catalog,
  common,
  desk,
  discover,
  reviews,
  sheets,
  terms,
};

/** The areas that staff see. */
export const korean = {
  account: accountKo,
  common: commonKo,
  desk: deskKo,
  terms: termsKo,
};

/** The rules and the server state a problem in English, which is its key here. */
export const koreanProblems = new Map(
  Object.entries({...commonProblems, ...accountProblems, ...deskProblems}),
);
