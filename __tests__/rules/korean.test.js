import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@ongi/rules/accounts/limits';
import {
  accountProblems,
  accountRefusals,
  providerRefusals,
} from '@ongi/rules/accounts/refusals';
import {MAX_REASON_LENGTH} from '@ongi/rules/bookings/limits';
import {bookingProblems, bookingRefusals} from '@ongi/rules/bookings/refusals';
import {PREFERENCES, VISIT_MESSAGES} from '@ongi/rules/bookings/vocabulary';
import {closingProblems} from '@ongi/rules/desk/refusals';
import {MAX_FEEDBACK_LENGTH} from '@ongi/rules/feedback';
import {fieldProblems, refusals} from '@ongi/rules/refusals';
import {english, korean, koreanProblems} from '../../src/strings/languages.js';

const HANGUL = /[가-힣]/;
const PLACEHOLDER = /{{.*?}}/g;
const NAMES = /Ongi|Apple|English/gi;
const DESK_SCREENS = ['Inbox', 'DeskBooking', 'Today', 'Availability'];

// Whatever is added to the booking rules needs Korean until it is listed here.
const FOR_TRAVELERS_ONLY = [
  'notOffered',
  'noHours',
  'paused',
  'tooManyOpen',
  'duplicate',
  'notChangeable',
  'changePending',
  'notVisitDay',
  'noDate',
  'noSlot',
  'tooManyDates',
  'tooManySlots',
  'repeatedDate',
  'repeatedSlot',
  'clashingPreferences',
  'noReason',
];

const leavesOf = (words, path) =>
  typeof words === 'string'
    ? [[path, words]]
    : Object.entries(words).flatMap(([key, inner]) =>
        leavesOf(inner, `${path}.${key}`),
      );

// Korean has one form for any count, so a singular is never shown in it.
const staffStringsIn = language =>
  new Map(
    Object.keys(korean)
      .flatMap(area => leavesOf(language[area], area))
      .filter(([key]) => !key.endsWith('_one')),
  );

const inEnglish = staffStringsIn(english);
const inKorean = staffStringsIn(korean);

test('every string that staff see is in Korean too', () => {
  const hasWords = text =>
    /[a-z]/.test(text.replace(PLACEHOLDER, '').replace(NAMES, ''));
  const lacking = [...inEnglish].filter(
    ([key, text]) =>
      !inKorean.has(key) || (hasWords(text) && !HANGUL.test(inKorean.get(key))),
  );
  assert.deepEqual(lacking, []);
  assert.deepEqual(
    [...inKorean.keys()].filter(key => !inEnglish.has(key)),
    [],
  );
});

test('a Korean string fills in the same values as its English one', () => {
  const valuesOf = (text = '') => [...new Set(text.match(PLACEHOLDER))].sort();
  for (const [key, text] of inEnglish) {
    assert.deepEqual(valuesOf(inKorean.get(key)), valuesOf(text), key);
  }
});

test("the desk's screens, and a guest's choices, use only strings that have Korean", () => {
  const quotedKey = new RegExp(
    `(?<=')(${Object.keys(english).join('|')})\\.[\\w.]+(?=')`,
    'g',
  );
  const keys = DESK_SCREENS.flatMap(screen => {
    const folder = new URL(`../../src/screens/${screen}/`, import.meta.url);
    return readdirSync(folder).flatMap(
      file =>
        readFileSync(new URL(file, folder), 'utf8').match(quotedKey) ?? [],
    );
  }).concat(
    PREFERENCES.map(key => `terms.preferences.${key}`),
    VISIT_MESSAGES.map(key => `terms.visitMessages.${key}`),
  );
  // A key may also name plural forms, or a group of strings.
  const known = new Set(
    [...inKorean.keys()].flatMap(key => [key, key.replace(/[_.][^_.]+$/, '')]),
  );
  assert.ok(keys.includes('desk.booking.title'));
  assert.deepEqual(
    keys.filter(key => !known.has(key)),
    [],
  );
});

test('every refusal and field problem that staff can meet has Korean', () => {
  const fixedMessages = [
    refusals,
    fieldProblems,
    accountRefusals,
    accountProblems,
    bookingRefusals,
    bookingProblems,
    closingProblems,
  ]
    .flatMap(Object.entries)
    .filter(
      ([name, problem]) =>
        typeof problem !== 'function' && !FOR_TRAVELERS_ONLY.includes(name),
    )
    .map(([, problem]) => problem.message ?? problem);
  const providerMessages = ['Kakao', 'Naver', 'Apple'].flatMap(name =>
    Object.values(providerRefusals).map(refusalBy => refusalBy(name).message),
  );
  const messages = [
    ...fixedMessages,
    ...providerMessages,
    ...[
      MAX_REASON_LENGTH,
      MAX_NAME_LENGTH,
      MAX_PASSWORD_LENGTH,
      MAX_FEEDBACK_LENGTH,
    ].map(max => fieldProblems.tooLong(max)),
    fieldProblems.tooShort(MIN_PASSWORD_LENGTH),
  ];
  assert.deepEqual(
    messages.filter(message => !HANGUL.test(koreanProblems.get(message))),
    [],
  );
});
