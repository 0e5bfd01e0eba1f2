export const MAX_SEARCH_LENGTH = 100;
export const MAX_SAVED_PLACES = 200;
export const MAX_PRICE_KRW = 100_000_000;
