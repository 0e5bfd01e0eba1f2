export const REPORT_REASONS = [
  'abusive',
  'private',
  'photos',
  'spam',
  'untrue',
];

export const QUEUE_FILTERS = ['all', 'reported', 'hidden'];
