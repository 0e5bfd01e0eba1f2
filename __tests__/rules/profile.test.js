import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatPhone, readPhone} from '@ongi/rules/accounts/phone';
import {COUNTRIES, LANGUAGES, searchList} from '@ongi/rules/accounts/world';
import {Refusal} from '@ongi/rules/refusals';
import fc from 'fast-check';

test('a phone number is read however it is usually typed', () => {
  for (const [typed, country, number] of [
    ['(415) 555-0132', 'US', '+14155550132'],
    ['1.415.555.0132', 'US', '+14155550132'],
    ['14155550132', null, '+14155550132'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
    ['0044 20 7946 0958', null, '+442079460958'],
    ['(+65) 9123 4567', null, '+6591234567'],
    ['０９０－１２３４－５６７８', 'JP', '+819012345678'],
    ['010-2345-6789', 'US', '+821023456789'],
    ['010 2345 6789', 'AQ', '+821023456789'],
    ['+82 010-2345-6789', 'FR', '+821023456789'],
  ]) {
    assert.equal(readPhone(typed, country), number, typed);
  }
});

test('what is not a phone number is refused', () => {
  for (const typed of [
    '12',
    'call me',
    '+999 1234 5678',
    '+1 415',
    '555-0132',
  ]) {
    assert.throws(() => readPhone(typed, 'US'), Refusal, typed);
  }
});

test('a number that is shown and saved again stays the same', () => {
  const saved = fc
    .stringMatching(/^(\+|00|0)?[1-9]\d{7,11}$/)
    .map(typed => {
      try {
        return readPhone(typed, 'DE');
      } catch {
        return null;
      }
    })
    .filter(Boolean);
  fc.assert(
    fc.property(
      saved,
      number => readPhone(formatPhone(number), 'JP') === number,
    ),
    {seed: 1},
  );
});

test('a country or language is found first by the name that people use', () => {
  const first = (list, search) => searchList(list, search)[0]?.code;
  assert.deepEqual(
    ['uk', 'USA', 'deutsch', '日本', 'cote', ' india ', '대한', 'zzz'].map(
      search => first(COUNTRIES, search),
    ),
    ['GB', 'US', 'DE', 'JP', 'CI', 'IN', 'KR', undefined],
  );
  assert.equal(first(LANGUAGES, 'espanol'), 'es');
});
