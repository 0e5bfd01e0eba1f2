import {timesOf} from '@ongi/rules/bookings/slots';
import {REASONS} from '@ongi/rules/bookings/vocabulary';
import {HOUR_MS} from '@ongi/rules/time';
import {STORIES} from './stories.js';
import {timingOf} from './timing.js';

const NEXT_DAY_MS = 18 * HOUR_MS;

const STEPS_OF_OUTCOME = {
  waiting: ['request'],
  lapsed: ['request', 'lapse'],
  declined: ['request', 'decline'],
  confirmed: ['request', 'confirm'],
  changingTime: ['request', 'confirm', 'askForAnotherTime'],
  calledOff: ['request', 'confirm', 'callOff'],
  missed: ['request', 'confirm', 'recordNoShow'],
  completed: ['request', 'confirm', 'complete'],
};

/** Each step is `[instant, services => …]`. */
function stepsOf(story, turn, world, writes) {
  const {requestBooking, changeBooking, lapseOverdue, writeReview} = writes;
  const {places, people, now} = world;
  const {partySize = 1, note, preferences, review} = story;
  const place = places.find(({ref}) => ref === story.place);
  const program = place.programs.find(({ref}) => ref === story.program);
  const guest = people[story.guest];
  const {staff} = place.desk;
  const actorId = (people[staff[turn % staff.length]] ?? people.hana).id;
  const timing = timingOf(story, {place, program, now}, turn);
  const {options, laterOptions, answeredAt, endsAt} = timing;
  const request = {
    programId: program.id,
    options,
    partySize,
    note,
    preferences,
  };
  const suggestedTimes = timesOf(laterOptions).map(({date, slot}) => ({
    date,
    slot,
  }));

  let booking;
  const change =
    (action, input = {}) =>
    async services => {
      booking = await changeBooking(services, booking, {
        action,
        input,
        actorId,
      });
    };
  const steps = {
    request: [
      timing.requestedAt,
      async services => {
        booking = await requestBooking(services, guest, request);
      },
    ],
    lapse: [timing.lapsesAt, lapseOverdue],
    decline: [
      answeredAt,
      change('decline', {reason: REASONS.fullyBooked, suggestedTimes}),
    ],
    confirm: [answeredAt, change('confirm', timing.time)],
    askForAnotherTime: [
      timing.recently,
      services =>
        requestBooking(services, guest, {
          ...request,
          options: laterOptions,
          replacesId: booking.id,
        }),
    ],
    callOff: [
      answeredAt + NEXT_DAY_MS,
      change('travelerCancel', {reason: REASONS.plansChanged}),
    ],
    recordNoShow: [endsAt, change('providerCancel', {reason: REASONS.noShow})],
    complete: [endsAt, change('complete')],
    review: [
      endsAt + NEXT_DAY_MS,
      services => writeReview(services, world, {guest, booking, review}),
    ],
  };
  return STEPS_OF_OUTCOME[story.outcome]
    .concat(review ? 'review' : [])
    .map(name => steps[name]);
}

/** The steps of all stories up to now, in order. `writes` carry them out. */
export const storySteps = (world, writes) =>
  STORIES.flatMap((story, turn) => stepsOf(story, turn, world, writes))
    .filter(([instant]) => instant <= world.now)
    .sort(([a], [b]) => a - b);
