export const MAX_SEARCH_LENGTH = 100;
export const MAX_SAVED_PLACES = 200;
