import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  bookableDates,
  offeredSlots,
  offerRefusal,
  slotProblem,
} from '@ongi/rules/bookings/slots';
import * as fc from 'fast-check';
import {arbitraryOffer} from '../support/arbitraryOffers.js';
import {TEST_START} from '../support/clock.js';
import {daily} from '../support/fixtures.js';

// No rule may depend on the zone that it runs in.
process.env.TZ = 'America/Los_Angeles';

const offerOf = ({durationMin = 60, now = TEST_START, ...place}) => ({
  place: {
    published: true,
    slotMinutes: 30,
    hours: daily('10:00', '21:00'),
    ...place,
  },
  program: {active: true, durationMin},
  now,
});

const firstAndLast = slots => [slots[0], slots.at(-1)];

test('hours across midnight list each slot under its true date', () => {
  const offer = offerOf({hours: daily('22:00', '06:00'), durationMin: 90});
  assert.ok(offeredSlots(offer, '2027-03-12').includes('23:30'));
  const night = offeredSlots(offer, '2027-03-13').filter(at => at < '22:00');
  assert.deepEqual(firstAndLast(night), ['00:00', '04:30']);
});

test('the last slot ends by closing time, and takes an hour with no duration', () => {
  const slotsFor = durationMin =>
    offeredSlots(
      offerOf({hours: daily('10:00', '18:00'), durationMin}),
      '2027-03-16',
    );
  assert.equal(slotsFor(50).at(-1), '17:00');
  assert.equal(slotsFor(30).at(-1), '17:30');
  assert.equal(slotsFor(null).at(-1), '17:00');
});

test('the grid starts at opening time', () => {
  const offer = offerOf({hours: daily('10:15', '13:15'), slotMinutes: 60});
  assert.deepEqual(offeredSlots(offer, '2027-03-16'), [
    '10:15',
    '11:15',
    '12:15',
  ]);
});

test('three hours of notice count to the second', () => {
  const problemAt = time =>
    slotProblem(offerOf({now: `2027-03-16T${time}+09:00`}), {
      date: '2027-03-16',
      slot: '14:00',
    });
  assert.equal(problemAt('11:00:00'), null);
  assert.equal(
    problemAt('11:00:01'),
    'Tue 16 Mar, 14:00 is less than 3 hours from now',
  );
});

test("today and the 90th day are Korea's", () => {
  const offer = offerOf({now: '2027-01-08T16:30:00-08:00'});
  assert.deepEqual(bookableDates(offer), {
    first: '2027-01-09',
    last: '2027-04-09',
    opensOn: '2027-01-09',
  });
  assert.equal(offeredSlots(offer, '2027-01-09')[0], '12:30');
  assert.equal(offeredSlots(offer, '2027-04-09').at(-1), '20:00');
  assert.deepEqual(offeredSlots(offer, '2027-04-10'), []);
});

test('the calendar opens on the first date that has a slot left', () => {
  const offer = offerOf({now: '2027-03-31T19:00:00+09:00'});
  assert.equal(bookableDates(offer).opensOn, '2027-04-01');
});

test('all-day hours join, but no visit runs into a closed day', () => {
  const offer = offerOf({
    hours: daily('00:00', '24:00'),
    closedDates: ['2027-03-18'],
    durationMin: 120,
  });
  assert.deepEqual(firstAndLast(offeredSlots(offer, '2027-03-16')), [
    '00:00',
    '23:30',
  ]);
  assert.equal(offeredSlots(offer, '2027-03-17').at(-1), '22:00');
  assert.deepEqual(offeredSlots(offer, '2027-03-18'), []);
});

test('a closed day also takes away the night that would have opened on it', () => {
  const offer = offerOf({hours: {...daily('22:00', '06:00'), mon: null}});
  assert.deepEqual(offeredSlots(offer, '2027-03-15'), []);
  assert.equal(offeredSlots(offer, '2027-03-16')[0], '22:00');
});

test('the 2nd and 4th Tuesday, and holidays, are closed', () => {
  const offer = offerOf({
    closedWeeks: [{weekday: 'tue', weeks: [2, 4]}],
    holidayDates: ['2027-05-05'],
  });
  const open = ['04-06', '04-13', '04-20', '04-27', '05-05'].filter(
    day => offeredSlots(offer, `2027-${day}`).length > 0,
  );
  assert.deepEqual(open, ['04-06', '04-20']);
});

test('a program says why it takes no requests', () => {
  const messageFor = place => offerRefusal(offerOf(place))?.message;
  assert.equal(messageFor({}), undefined);
  assert.equal(messageFor({hours: null}), 'Hours not provided');
  assert.equal(messageFor({hours: {mon: null}}), 'Hours not provided');
  assert.equal(
    messageFor({published: false}),
    'This program is no longer offered',
  );
  assert.match(messageFor({requestsPaused: true}), /not taking requests/);
});

// The oracle shares no code with the rules: it paints open minutes on a timeline.
const DAY = 1440;

function hoursOnDay({hours, closedDates, closedWeeks}, dayNumber) {
  const day = new Date(dayNumber * DAY * 60_000);
  const weekday = day.toUTCString().slice(0, 3).toLowerCase();
  const monthLength = new Date(
    Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0),
  ).getUTCDate();
  const likeDays = Array.from(
    {length: monthLength},
    (_, index) => index + 1,
  ).filter(other => (other - day.getUTCDate()) % 7 === 0);
  const isListedWeek = week =>
    likeDays.at(week > 0 ? week - 1 : week) === day.getUTCDate();
  const isClosed =
    closedDates.includes(day.toISOString().slice(0, 10)) ||
    closedWeeks.some(
      rule => rule.weekday === weekday && rule.weeks.some(isListedWeek),
    );
  return isClosed
    ? null
    : hours[weekday]?.map(time => Date.parse(`1970-01-01T${time}Z`) / 60_000);
}

function paintTimeline(place, days) {
  const openMinutes = new Set();
  const gridMinutes = new Set();
  for (const day of days.filter(each => hoursOnDay(place, each))) {
    const [open, close] = hoursOnDay(place, day);
    const cutOff = hoursOnDay(place, day + 1) ? Infinity : DAY;
    const end = Math.min(close > open ? close : close + DAY, cutOff);
    for (let minute = open; minute < end; minute++) {
      openMinutes.add(day * DAY + minute);
      if ((minute - open) % place.slotMinutes === 0) {
        gridMinutes.add(day * DAY + minute);
      }
    }
  }
  return {openMinutes, gridMinutes};
}

function oracleSlots({place, program, now, date}) {
  const day = Date.parse(date) / 60_000 / DAY;
  const nowInKorea = now / 60_000 + 9 * 60;
  const {openMinutes, gridMinutes} = paintTimeline(place, [
    day - 1,
    day,
    day + 1,
  ]);
  const visit = [...Array(program.durationMin ?? 60).keys()];
  return [...gridMinutes]
    .filter(
      start =>
        Math.floor(start / DAY) === day &&
        day - Math.floor(nowInKorea / DAY) <= 90 &&
        start - nowInKorea >= 180 &&
        visit.every(minute => openMinutes.has(start + minute)),
    )
    .map(start => new Date(start * 60_000).toISOString().slice(11, 16))
    .sort();
}

test('offered slots agree with a minute-by-minute oracle', () => {
  let daysWithSlots = 0;
  fc.assert(
    fc.property(arbitraryOffer, offer => {
      const slots = offeredSlots(offer, offer.date);
      daysWithSlots += Math.sign(slots.length);
      assert.deepEqual(slots, oracleSlots(offer));
    }),
    {seed: 2027, numRuns: 1500},
  );
  assert.ok(daysWithSlots > 600, `only ${daysWithSlots} days had slots`);
});
