import {durationOf, offeredSlots, timesOf} from '@ongi/rules/bookings/slots';
import {
  addDays,
  DAY_MS,
  instantOf,
  koreaDate,
  MINUTE_MS,
  minutesOf,
} from '@ongi/rules/time';

const SLOTS_ASKED_FOR = 3;
const ANSWERED_DAYS_BEFORE = 2;

/** Whole hours apart and near `around`, on the first open day from `date`, going by `step`. */
function optionNear(offer, date, around, step) {
  const distance = slot => Math.abs(minutesOf(slot) - minutesOf(around));
  const nearest = offeredSlots(offer, date).sort(
    (a, b) => distance(a) - distance(b),
  );
  const slots = nearest
    .filter(slot => slot.slice(3) === nearest[0].slice(3))
    .slice(0, SLOTS_ASKED_FOR);
  return slots.length > 0
    ? {date, slots: [...slots].sort(), best: slots[0]}
    : optionNear(offer, addDays(date, step), around, step);
}

/**
 * Fits a story to its place's hours and to today's date. Closing days push it
 * away from today, so what is past stays past and what is to come stays so.
 */
export function timingOf(story, {place, program, now}, turn) {
  const {day, around = '15:00', outcome, minutesAgo} = story;
  const today = koreaDate(now);
  const step = day < 0 ? -1 : 1;
  const recently = now - minutesAgo * MINUTE_MS;
  const isWaiting = outcome === 'waiting';
  const offer = {
    place,
    program,
    now: isWaiting ? now : instantOf(today) + (day - 30) * DAY_MS,
  };

  const {best, ...first} = optionNear(offer, addDays(today, day), around, step);
  const after = ({date}) => {
    const next = optionNear(offer, addDays(date, step), around, step);
    return {date: next.date, slots: next.slots.slice(0, 2)};
  };
  const second = after(first);
  const options = day < 0 ? [first] : [first, second];

  const answerDate = addDays(
    day < 0 ? first.date : today,
    -ANSWERED_DAYS_BEFORE,
  );
  const answeredAt = instantOf(answerDate, best) + (turn % 29) * MINUTE_MS;
  const waited = Math.round(place.desk.answerMinutes * (0.6 + (turn % 5) / 5));
  return {
    options,
    time: {date: first.date, slot: best},
    laterOptions: day < 0 ? [] : [after(second)],
    recently,
    requestedAt: isWaiting ? recently : answeredAt - waited * MINUTE_MS,
    answeredAt,
    lapsesAt: timesOf(options).at(-1).start,
    endsAt: instantOf(first.date, best) + durationOf(program) * MINUTE_MS,
  };
}
