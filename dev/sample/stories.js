// A story is one booking: `guest` asks for `program` at `place`, about `day`
// days from today and near the time `around`, and `outcome` is how it goes on.
import {hasHours} from '@ongi/rules/places/hours';
import {SAMPLE_PLACES} from './places/index.js';

const ofTestTraveler = [
  {place: 'plum-courtyard', program: 'harvest', day: -58, outcome: 'completed'},
  {
    place: 'slow-steps',
    program: 'steps',
    day: -9,
    outcome: 'completed',
    partySize: 2,
    review: {
      rating: 5,
      text: 'We limped in after a day of palaces and strolled out. Choose the chrysanthemum soak.',
      scenes: ['footBath'],
    },
  },
  {place: 'pine-fire', program: 'rounds', day: -6, outcome: 'lapsed'},
  {place: 'cypress-room', program: 'scrub', day: -4, outcome: 'completed'},
  {
    place: 'peach-hour',
    program: 'contour',
    day: 3,
    around: '11:00',
    outcome: 'declined',
  },
  {
    place: 'tideline',
    program: 'float',
    day: 6,
    around: '17:00',
    outcome: 'confirmed',
    partySize: 2,
    preferences: ['lightPressure'],
  },
  {
    place: 'plum-courtyard',
    program: 'mugwort',
    day: 2,
    outcome: 'waiting',
    minutesAgo: 12,
    partySize: 2,
    preferences: ['mediumPressure', 'neckShoulders'],
    note: 'It is my sister’s birthday. Could we share a room?',
  },
].map(story => ({...story, guest: 'maya'}));

const ofTestDesk = [
  {guest: 'noah', program: 'shoulders', day: -5, outcome: 'missed'},
  {guest: 'wei', program: 'rice', day: -2, outcome: 'calledOff'},
  {
    guest: 'ingrid',
    program: 'mugwort',
    day: -1,
    around: '19:00',
    outcome: 'confirmed',
  },
  {
    guest: 'daniel',
    program: 'shoulders',
    day: 0,
    around: '10:30',
    outcome: 'completed',
  },
  {
    guest: 'nur',
    program: 'rice',
    day: 0,
    around: '14:00',
    outcome: 'confirmed',
    preferences: ['femaleTherapist', 'sensitiveSkin'],
  },
  {
    guest: 'mateo',
    program: 'mugwort',
    day: 0,
    around: '19:00',
    outcome: 'confirmed',
    partySize: 2,
    preferences: ['firmPressure', 'back'],
  },
  {
    guest: 'aiko',
    program: 'mugwort',
    day: 1,
    around: '11:00',
    outcome: 'confirmed',
  },
  {
    guest: 'chloe',
    program: 'rice',
    day: 4,
    outcome: 'changingTime',
    minutesAgo: 41,
  },
  {
    guest: 'lukas',
    program: 'landed',
    day: 1,
    around: '11:00',
    outcome: 'waiting',
    minutesAgo: 26,
    preferences: ['legsFeet'],
    note: 'My flight lands at 07:40. May I bring a large suitcase?',
  },
  {
    guest: 'priya',
    program: 'shoulders',
    day: 5,
    outcome: 'waiting',
    minutesAgo: 190,
    partySize: 4,
    preferences: ['nutAllergy'],
  },
].map(story => ({...story, place: 'plum-courtyard'}));

// This place has no staff, so its requests reach the curator's Inbox.
const ofTestCurator = [
  {guest: 'omar', program: 'walk', day: 3, outcome: 'confirmed'},
  {
    guest: 'hannah',
    program: 'bamboo',
    day: 4,
    outcome: 'waiting',
    minutesAgo: 33,
  },
].map(story => ({...story, place: 'bamboo-wind'}));

const inTurn = (choices, turn) => choices[turn % choices.length];

const TIMES_OF_DAY = ['11:00', '16:00', '13:30', '19:00', '15:00'];

const behindReviews = SAMPLE_PLACES.flatMap((place, placeIndex) =>
  place.reviews.map(({guest, program, ...review}, index) => ({
    guest,
    program,
    review,
    place: place.ref,
    day: -3 - (placeIndex % 7) - index * (5 + (placeIndex % 4)),
    around: inTurn(TIMES_OF_DAY, placeIndex + index),
    outcome: 'completed',
  })),
);

const REGULARS = ['sofia', 'aiko', 'amara', 'wei', 'chloe', 'nur', 'ingrid'];
const AT_QUICK_DESKS = [
  'completed',
  'completed',
  'declined',
  'completed',
  'calledOff',
  'completed',
  'completed',
];
const AT_SLOW_DESKS = ['completed', 'lapsed', 'completed', 'declined'];

/** A month of other business, for the curator's overview to measure. */
const everyday = SAMPLE_PLACES.filter(
  place => place.published !== false && hasHours(place),
).flatMap((place, placeIndex) =>
  Array.from({length: place.reviews.length + 2}, (_, index) => {
    const turn = placeIndex + index;
    return {
      guest: inTurn(REGULARS, turn),
      place: place.ref,
      program: inTurn(
        place.programs.filter(({active}) => active !== false),
        turn,
      ).ref,
      day: -2 - ((placeIndex * 5 + index * 11) % 27),
      around: inTurn(TIMES_OF_DAY, turn),
      partySize: inTurn([2, 3, 2], turn),
      outcome: inTurn(
        place.desk.answerMinutes > 60 ? AT_SLOW_DESKS : AT_QUICK_DESKS,
        turn,
      ),
    };
  }),
);

export const STORIES = [
  ...ofTestTraveler,
  ...ofTestDesk,
  ...ofTestCurator,
  ...behindReviews,
  ...everyday,
];
