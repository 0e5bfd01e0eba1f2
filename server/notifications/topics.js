import {koreaDate} from '@ongi/rules/time';

const VISIT = [
  'program',
  'code',
  'party',
  'price',
  'address',
  'forDriver',
  'station',
  'phone',
  'policy',
];
const GUEST = ['guest', 'program', 'party', 'place', 'code'];
const ENDED_REQUEST = {
  facts: ['reason', 'suggestedTimes', 'program', 'requestedTimes'],
  push: ['place', 'reason'],
};

const isNotCanceled = ({status}) => status !== 'canceled';
const isConfirmed = ({status}) => status === 'confirmed';

/**
 * What each audience can be told. The sentences are in `words/`.
 * - `facts`: what the e-mail lists; `push`: what fits on a lock screen
 * - `calendar`: the iCalendar method of the e-mail's calendar file
 * - `holds(booking, now)`: a message that has become untrue is not sent
 */
export const topics = {
  traveler: {
    confirmed: {
      facts: ['time', 'place', ...VISIT],
      push: ['place', 'time'],
      calendar: 'REQUEST',
      holds: isNotCanceled,
    },
    timeChanged: {
      facts: ['time', 'earlierTime', 'place', ...VISIT],
      push: ['place', 'time'],
      calendar: 'REQUEST',
      holds: isNotCanceled,
    },
    visitTomorrow: {
      facts: ['time', 'place', ...VISIT],
      push: ['place', 'time'],
      holds: (booking, now) =>
        isConfirmed(booking) &&
        koreaDate(now) < koreaDate(booking.confirmedStart),
    },
    declined: ENDED_REQUEST,
    changeDeclined: ENDED_REQUEST,
    lapsed: ENDED_REQUEST,
    requestCanceled: ENDED_REQUEST,
    changeCanceled: ENDED_REQUEST,
    changeOvertaken: ENDED_REQUEST,
    visitCanceled: {
      facts: ['reason', 'time', 'program', 'phone'],
      push: ['place', 'time', 'reason'],
      calendar: 'CANCEL',
    },
    youCanceled: {facts: ['time', 'program', 'policy'], calendar: 'CANCEL'},
  },
  // A desk's tablet lies in view of guests, so a traveler's reason stays off its pushes.
  desk: {
    requested: {
      facts: ['requestedTimes', ...GUEST],
      push: ['program', 'party', 'firstRequestedTime'],
    },
    changeRequested: {
      facts: ['requestedTimes', 'currentTime', ...GUEST],
      push: ['guest', 'program', 'firstRequestedTime'],
    },
    unanswered: {
      facts: ['requestedTimes', 'currentTime', ...GUEST],
      push: ['program', 'party', 'firstRequestedTime'],
      holds: ({status}) => status === 'request',
    },
    requestCanceled: {
      facts: ['reason', 'requestedTimes', ...GUEST],
      push: ['guest', 'program', 'firstRequestedTime'],
    },
    changeCanceled: {
      facts: ['reason', 'requestedTimes', ...GUEST],
      push: ['guest', 'program'],
    },
    visitCanceled: {
      facts: ['time', 'reason', ...GUEST],
      push: ['guest', 'program', 'time'],
    },
    visitMessage: {
      facts: ['message', 'time', ...GUEST],
      push: ['message', 'guest', 'time'],
      holds: isConfirmed,
    },
    uncompleted: {
      facts: ['time', ...GUEST],
      push: ['guest', 'program', 'time'],
      holds: isConfirmed,
    },
  },
};
