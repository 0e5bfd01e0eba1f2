export const MAX_SHEET_MEGABYTES = 10;
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 1024 * 1024;
export const MAX_SHEET_ROWS = 10_000;
export const MAX_SHEET_COLUMNS = 200;
export const MAX_CATEGORY_WORDS = 100;
export const MAX_CATEGORY_WORD_LENGTH = 80;

/** The header is among this many of the first rows that hold anything. */
export const HEADER_SEARCH_ROWS = 30;
