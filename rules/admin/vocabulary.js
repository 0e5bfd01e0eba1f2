export const BOOKING_VIEWS = ['all', 'unanswered', 'uncompleted'];

/** The overview's periods, in days. */
export const PERIODS = [7, 30, 90];

export const MEASURES = ['requests', 'confirmRate', 'answerMinutes'];

export const STAFF_LANGUAGES = ['en', 'ko'];
