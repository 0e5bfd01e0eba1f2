export const CATEGORIES = ['spa', 'aesthetic', 'bodycare', 'holistic'];

export const CONCERNS = [
  'recovery',
  'relaxation',
  'swelling care',
  'tension relief',
  'skin firming',
  'jet lag care',
  'muscle tension',
  'fatigue',
  'puffiness',
  'stress',
];

export const SLOT_MINUTES = [30, 60];

export const HOLIDAY_GROUPS = ['seollal', 'chuseok', 'public'];

export const LAST_WEEK = -1;
export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5, LAST_WEEK];

/** The "Before you book" facts, each with its possible answers. */
export const FACTS = {
  admits: ['everyone', 'adults', 'women', 'men'],
  tattoos: ['welcome', 'covered', 'refused'],
  nudity: ['none', 'partial', 'required'],
  pregnancy: ['welcome', 'ask', 'unsuitable'],
  english: ['fluent', 'basic', 'none'],
  foreignCards: ['accepted', 'refused'],
};
