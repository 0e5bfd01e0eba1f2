export const RATINGS = [1, 2, 3, 4, 5];
export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REVIEW_PHOTOS = 5;
export const MAX_BLOCKED_AUTHORS = 500;
export const MAX_QUEUE_SEARCH_LENGTH = 100;
