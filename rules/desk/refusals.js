import {MAX_CLOSING_DAYS_AHEAD} from './limits.js';

export const closingProblems = {
  outOfRange: `Pick a date from today to ${MAX_CLOSING_DAYS_AHEAD} days ahead`,
};
