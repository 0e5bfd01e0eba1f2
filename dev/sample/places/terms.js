import {WEEKDAYS} from '@ongi/rules/time';

export const daily = (open, close) =>
  Object.fromEntries(WEEKDAYS.map(day => [day, [open, close]]));

export const policies = {
  easy: 'Cancel or change free of charge up to 3 hours before your visit. You pay at the desk afterwards.',
  dayBefore:
    'Cancel or change free of charge until 18:00 on the day before. After that we may ask for 30% of the price. If you arrive late, your program still ends on time.',
  twoDays:
    'A room is prepared for you alone, so please cancel at least 48 hours ahead. For a later cancellation or a missed visit we ask for half the price.',
};
