export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'];
export const MAX_FEEDBACK_LENGTH = 2000;
