import {formatDate, formatSlot} from '../format.js';
import {refusal} from '../refusals.js';
import {
  MAX_DATES,
  MAX_DAYS_AHEAD,
  MAX_OPEN_REQUESTS,
  MAX_SLOTS_PER_DATE,
  NOTICE_HOURS,
} from './limits.js';

export const bookingRefusals = {
  alreadyUpdated: refusal(
    409,
    'already_updated',
    'This request was already updated',
  ),
  notOffered: refusal(409, 'not_offered', 'This program is no longer offered'),
  noHours: refusal(409, 'no_hours', 'Hours not provided'),
  paused: refusal(
    409,
    'requests_paused',
    'This place is not taking requests right now',
  ),
  tooManyOpen: refusal(
    409,
    'too_many_requests_open',
    `You have ${MAX_OPEN_REQUESTS} requests waiting. Cancel one or wait for an answer`,
  ),
  duplicate: refusal(
    409,
    'duplicate_request',
    'You have already sent this request',
  ),
  keyReused: refusal(
    409,
    'idempotency_key_reused',
    'Your earlier attempt went through, with the details it had then',
  ),
  notChangeable: refusal(
    409,
    'not_changeable',
    'Only an upcoming confirmed booking at the same place can change its time',
  ),
  changePending: refusal(
    409,
    'change_pending',
    'A change of time is already waiting for an answer',
  ),
  notVisitDay: refusal(
    409,
    'not_visit_day',
    'Messages can be sent on the day of a confirmed visit, until it ends',
  ),
  notStarted: refusal(400, 'not_started', 'This visit has not started yet'),
  placeHasStaff: refusal(
    403,
    'place_has_staff',
    "This place's own staff answer its requests",
  ),
};

export const bookingProblems = {
  noDate: 'Pick a date',
  noSlot: 'Pick a time for each date',
  tooManyDates: `Up to ${MAX_DATES} dates`,
  tooManySlots: `Up to ${MAX_SLOTS_PER_DATE} times per date`,
  repeatedDate: 'Each date can be listed once',
  repeatedSlot: 'Each time can be listed once',
  clashingPreferences: 'Pick at most one pressure and one therapist',
  noReason: 'Give a reason',
  slotNotRequested: 'Pick one of the requested times',
  slotStarted: 'This time has already started',
  earlyNoShow: 'A no-show can be recorded once the visit was due to start',
  closed: ({date}) => `The place is closed on ${formatDate(date)}`,
  tooFar: ({date}) =>
    `${formatDate(date)} is more than ${MAX_DAYS_AHEAD} days ahead`,
  tooSoon: time =>
    `${formatSlot(time)} is less than ${NOTICE_HOURS} hours from now`,
  outsideHours: time => `${formatSlot(time)} is not one of the place's times`,
};
