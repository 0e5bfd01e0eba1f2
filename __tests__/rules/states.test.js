import assert from 'node:assert/strict';
import {test} from 'node:test';
import {stageOf, trackOf} from '@ongi/rules/bookings/stages';
import {
  bookingAt,
  planChange,
  REPLACEMENT,
  withdrawalBy,
} from '@ongi/rules/bookings/states';
import {
  canMessageDesk,
  nextVisitOf,
  overlapsOf,
} from '@ongi/rules/bookings/visit';

const date = '2027-03-16';
const at = time => `${date}T${time}+09:00`;

const request = {
  status: 'request',
  options: [{date, slots: ['10:00', '15:00']}],
  durationMin: 90,
  suggestedTimes: [],
};
const changed = (booking, {fields}) => ({...booking, ...fields});
const after = (booking, action, input = {}, now = at('06:00')) =>
  changed(booking, planChange(booking, action, input, now));

const confirmed = after(request, 'confirm', {date, slot: '10:00'});
const canceled = after(request, 'travelerCancel');
const completed = after(confirmed, 'complete', {}, at('10:00'));

test('each action leads from its own statuses, and from no other', () => {
  const outcomes = {
    confirm: {request: 'confirmed'},
    decline: {request: 'canceled'},
    complete: {confirmed: 'completed'},
    providerCancel: {confirmed: 'canceled'},
    curatorCancel: {request: 'canceled', confirmed: 'canceled'},
    travelerCancel: {request: 'canceled', confirmed: 'canceled'},
  };
  const input = {date, slot: '15:00', reason: 'Snow'};
  for (const [action, outcome] of Object.entries(outcomes)) {
    for (const booking of [request, confirmed, canceled, completed]) {
      const act = () => after(booking, action, input, at('11:00'));
      if (outcome[booking.status]) {
        assert.equal(act().status, outcome[booking.status]);
      } else {
        assert.throws(act, {
          status: 409,
          message: 'This request was already updated',
        });
      }
    }
  }
});

test('a visit is completed or missed only from its start', () => {
  const noShow = {reason: 'No-show'};
  assert.throws(() => after(confirmed, 'complete', {}, at('09:59:59')), {
    code: 'not_started',
  });
  assert.throws(
    () => after(confirmed, 'providerCancel', noShow, at('09:59:59')),
    {status: 400},
  );
  assert.equal(
    after(confirmed, 'providerCancel', noShow, at('10:00')).status,
    'canceled',
  );
});

test('a request lapses as its last slot starts, and nothing completes itself', () => {
  assert.equal(bookingAt(request, at('14:59:59')), request);
  const {status, cancelReason, canceledBy} = bookingAt(request, at('15:00'));
  assert.deepEqual(
    [status, cancelReason, canceledBy],
    ['canceled', 'No response', null],
  );
  assert.equal(bookingAt(confirmed, '2028-01-01'), confirmed);
});

test('each way of ending is told apart, whatever reason was typed', () => {
  const declinedWith = slot =>
    after(request, 'decline', {
      reason: 'Fully booked',
      suggestedTimes: [{date, slot}],
    });
  const stages = {
    waiting: request,
    ahead: confirmed,
    completed,
    suggested: declinedWith('13:00'),
    declined: declinedWith('12:30'),
    lapsed: bookingAt(request, at('15:00')),
    replaced: {
      ...changed(confirmed, REPLACEMENT),
      change: {status: 'confirmed'},
    },
    withdrawn: {...changed(request, withdrawalBy('provider')), replacesId: 'a'},
    travelerCanceled: after(confirmed, 'travelerCancel', {
      reason: 'Time changed',
    }),
    providerCanceled: after(confirmed, 'providerCancel', {
      reason: 'No response',
    }),
  };
  for (const [stage, booking] of Object.entries(stages)) {
    assert.equal(stageOf(booking, at('10:00')), stage);
  }
  assert.equal(stageOf(confirmed, at('11:30')), 'over');
});

test('a cancellation ends the track where the booking had got to', () => {
  const track = booking =>
    trackOf(booking).map(({status, state}) => `${status} ${state}`);
  assert.deepEqual(track(confirmed), [
    'request done',
    'confirmed current',
    'completed ahead',
  ]);
  assert.deepEqual(track(canceled), ['request done', 'canceled current']);
  assert.deepEqual(track(changed(confirmed, REPLACEMENT)), [
    'request done',
    'confirmed done',
    'canceled current',
  ]);
});

test('the desk takes messages from midnight, or three hours before, until the visit ends', () => {
  const night = {...confirmed, confirmedStart: at('00:30')};
  assert.equal(canMessageDesk(confirmed, '2027-03-15T23:59+09:00'), false);
  assert.equal(canMessageDesk(confirmed, at('00:00')), true);
  assert.equal(canMessageDesk(confirmed, at('11:29')), true);
  assert.equal(canMessageDesk(confirmed, at('11:30')), false);
  assert.equal(canMessageDesk(night, '2027-03-15T21:30+09:00'), true);
  assert.equal(canMessageDesk(request, at('09:00')), false);
});

test('the next visit is the soonest that has not ended', () => {
  const evening = {...confirmed, confirmedStart: at('19:00')};
  const bookings = [evening, request, completed, confirmed];
  assert.equal(nextVisitOf(bookings, at('10:30')), confirmed);
  assert.equal(nextVisitOf(bookings, at('12:00')), evening);
});

test('only live bookings overlap, and back-to-back visits do not', () => {
  const overlapping = slot =>
    overlapsOf([request, confirmed, canceled, completed], {durationMin: 60}, [
      {date, slots: [slot]},
    ]).map(({booking}) => booking.status);
  assert.deepEqual(overlapping('09:00'), []);
  assert.deepEqual(overlapping('09:30'), ['request', 'confirmed']);
  assert.deepEqual(overlapping('11:30'), []);
  assert.deepEqual(overlapping('16:00'), ['request']);
});
