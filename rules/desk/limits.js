/** An inbox group is counted up to here, so that a long past costs nothing. */
export const MAX_COUNTED = 1000;
export const MAX_SEARCH_LENGTH = 80;
export const MAX_CLOSING_DAYS_AHEAD = 365;
