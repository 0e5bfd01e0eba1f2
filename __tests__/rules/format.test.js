import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatOptions} from '@ongi/rules/bookings/formatOptions';
import {
  formatDuration,
  formatInstant,
  formatPrice,
  formatSlot,
} from '@ongi/rules/format';

process.env.TZ = 'America/Los_Angeles';

test('an instant reads in Korea time and says so, in any zone', () => {
  assert.equal(
    formatInstant('2027-03-16T01:00Z'),
    'Tue 16 Mar, 10:00 Korea time',
  );
  assert.equal(
    formatInstant('2027-03-16T01:00Z', 'ko'),
    '3월 16일 (화), 10:00 한국 시간',
  );
});

test('a slot after midnight names the night that it belongs to', () => {
  assert.equal(
    formatSlot({date: '2027-03-13', slot: '01:00'}),
    'Sat 13 Mar, 01:00 (Friday night)',
  );
  assert.equal(
    formatOptions([
      {date: '2027-03-13', slots: ['01:00', '04:30', '05:00']},
      {date: '2027-03-14', slots: ['22:00']},
    ]),
    'Sat 13 Mar, 01:00 · 04:30 (Friday night) · 05:00\nSun 14 Mar, 22:00',
  );
});

test('a missing price or duration is hidden, and a price of 0 is free', () => {
  assert.deepEqual(
    [120_000, 0, null].map(price => formatPrice(price)),
    ['₩120,000', 'Free', null],
  );
  assert.deepEqual(
    [90, null].map(minutes => formatDuration(minutes)),
    ['90 min', null],
  );
});
