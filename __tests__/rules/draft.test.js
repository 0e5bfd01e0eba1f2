import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  needsConsent,
  requestForSuggestion,
  toggleDate,
  togglePreference,
  toggleSlot,
  withoutTimes,
} from '@ongi/rules/bookings/draft';
import {requestSchema} from '@ongi/rules/bookings/schemas';
import {PREFERENCES} from '@ongi/rules/bookings/vocabulary';
import * as fc from 'fast-check';

const time = fc.record({
  date: fc.constantFrom('2027-03-18', '2027-03-16', '2027-03-17'),
  slot: fc.constantFrom('13:00', '10:00', '12:00', '11:00'),
});

function tapTime(options, tapped) {
  const isPicked = options.some(({date}) => date === tapped.date);
  return (
    isPicked ? toggleSlot(options, tapped) : toggleDate(options, tapped.date)
  ).options;
}

test('no run of taps makes a request of a shape that the server refuses', () => {
  const taps = item => fc.array(item, {size: 'medium'});
  fc.assert(
    fc.property(
      taps(time),
      taps(fc.constantFrom(...PREFERENCES)),
      (times, wishes) => {
        const options = withoutTimes(times.reduce(tapTime, []), []);
        const preferences = wishes.reduce(togglePreference, []);
        fc.pre(options.length > 0);
        assert.deepEqual(requestSchema.shape.options.parse(options), options);
        assert.deepEqual(
          requestSchema.shape.preferences.parse(preferences),
          preferences,
        );
      },
    ),
    {seed: 2027},
  );
});

test('dropping refused times keeps the others', () => {
  const options = [
    {date: '2027-03-16', slots: ['10:00']},
    {date: '2027-03-17', slots: ['10:00', '11:00']},
  ];
  const refused = [
    {date: '2027-03-16', slot: '10:00'},
    {date: '2027-03-17', slot: '11:00'},
  ];
  assert.deepEqual(withoutTimes(options, refused), [
    {date: '2027-03-17', slots: ['10:00']},
  ]);
});

test('a note or a preference needs consent, and blank space does not', () => {
  assert.equal(needsConsent({note: ' \n', preferences: []}), false);
  assert.equal(needsConsent({note: 'Asthma', preferences: []}), true);
  assert.equal(needsConsent({note: '', preferences: ['pregnant']}), true);
});

test('a suggested time replaces the original only while that can still change', () => {
  const confirmedStart = '2027-03-16T10:00+09:00';
  const replacesId = (status, now) =>
    requestForSuggestion(
      {original: {id: 'first', status, confirmedStart}},
      {date: '2027-03-18', slot: '12:00'},
      now,
    ).replacesId;
  assert.equal(replacesId('confirmed', '2027-03-15'), 'first');
  assert.equal(replacesId('canceled', '2027-03-15'), null);
  assert.equal(replacesId('confirmed', confirmedStart), null);
});
