import assert from 'node:assert/strict';
import {test} from 'node:test';
import {changesOf, mergeEdits, theirChanges} from '@ongi/rules/admin/edits';
import {placeForm, programForm} from '@ongi/rules/admin/forms';
import {readTypedTime} from '@ongi/rules/admin/typedTime';
import {parseInput} from '@ongi/rules/fields';
import {readCoordinates} from '@ongi/rules/places/coordinates';
import {timeOf, WEEKDAYS} from '@ongi/rules/time';
import fc from 'fast-check';

const read = ({schema, toInput, blank}, record, input) =>
  parseInput(schema, {...toInput({...blank, ...record}), ...input});

const readPlace = input =>
  read(placeForm, {name: 'Pine', category: 'spa'}, input);

const readProgram = input =>
  read(programForm, {title: 'Tea', place: {id: 'pine'}}, input);

const refusesWith = (attempt, field, message) =>
  assert.throws(attempt, ({details}) => message.test(details.fields[field]));

test('times are read as people type them', () => {
  const readings = {
    '09:00': ['9', '09', '900', '9am', '9 A.M.', '9시', '9h'],
    '09:30': ['930', '0930', '9:30', '9.30', '9시 30분', '9:30a'],
    '10:00': ['10', '1000'],
    '01:00': ['1', '100'],
    '21:00': ['21', '9pm', '9 p', '21:00'],
    '12:00': ['12', '12pm', 'noon'],
    '00:30': ['12:30am', '030'],
    '00:00': ['0', '24', '12am', 'Midnight'],
  };
  for (const [time, texts] of Object.entries(readings)) {
    texts.forEach(text =>
      assert.equal(readTypedTime(text, 'opens'), time, text),
    );
  }
  assert.equal(readTypedTime('midnight', 'closes'), '24:00');
  for (const text of ['', '25', '24:01', '9:5', '9:60', '13pm', '0am', 'ten']) {
    assert.equal(readTypedTime(text, 'opens'), null, text);
  }
});

test('pasted coordinates are read, and a swapped or foreign pair is caught', () => {
  for (const text of [
    '37.5, 127',
    ' (37.5,127) ',
    '37.5\t127',
    '37.5° N, 127° E',
  ]) {
    assert.deepEqual(readCoordinates(text), {lat: 37.5, lng: 127});
  }
  const paste = coordinates => () => readPlace({coordinates});
  refusesWith(paste('127, 37.5'), 'coordinates', /swapped.*37\.5, 127/);
  refusesWith(paste('35.68, 139.69'), 'coordinates', /outside Korea/);
  refusesWith(paste('37,5, 127,0'), 'coordinates', /like 37\.5826/);
  assert.equal(paste(' ')().lat, null);
});

test('a price takes thousands commas and no other marks', () => {
  assert.equal(readProgram({priceKrw: '1,200,000'}).priceKrw, 1_200_000);
  assert.equal(readProgram({priceKrw: '0'}).priceKrw, 0);
  assert.equal(readProgram({priceKrw: ' '}).priceKrw, null);
  for (const priceKrw of ['120.000', '12,5', '1e5', '-1', '9'.repeat(400)]) {
    refusesWith(() => readProgram({priceKrw}), 'priceKrw', /whole number/);
  }
});

test('a place that is opened and saved untouched changes nothing', () => {
  const time = fc.integer({min: 1, max: 1439}).map(timeOf);
  const open = fc.uniqueArray(time, {minLength: 2, maxLength: 2});
  const days = fc.tuple(open, ...WEEKDAYS.slice(1).map(() => fc.option(open)));
  fc.assert(
    fc.property(
      days,
      fc.double({min: 33, max: 38, noNaN: true}),
      (week, lat) => {
        const place = {
          ...readPlace({highlights: 'Tea\n\n Pine bath'}),
          hours: Object.fromEntries(WEEKDAYS.map((day, at) => [day, week[at]])),
          closedWeeks: [{weekday: 'tue', weeks: [2, 4]}],
          lat,
          lng: 127,
        };
        assert.deepEqual(changesOf(place, read(placeForm, place)), {});
      },
    ),
    {seed: 6, numRuns: 100},
  );
});

test('a merge keeps both sides, and only a field changed two ways clashes', () => {
  const edits = {
    base: {name: 'A', area: 'A', vibe: 'A', photos: ['a']},
    mine: {name: 'Mine', area: 'Mine', vibe: 'A', photos: ['b']},
    theirs: {name: 'Theirs', area: 'A', vibe: 'Theirs', photos: ['b']},
  };
  assert.deepEqual(theirChanges(edits), [
    {field: 'name', clashes: true},
    {field: 'vibe', clashes: false},
    {field: 'photos', clashes: false},
  ]);
  const merged = {name: 'Mine', area: 'Mine', vibe: 'Theirs', photos: ['b']};
  assert.deepEqual(mergeEdits(edits, []), merged);
  assert.deepEqual(mergeEdits(edits, ['name']), {...merged, name: 'Theirs'});
});

test('dates that two editors close or reopen all hold after a merge', () => {
  const closing = (...days) => ({
    closedDates: days.map(day => `2027-03-${day}`),
  });
  const edits = {
    base: closing(11, 12, 13),
    mine: closing(12, 13, 21),
    theirs: closing(11, 13, 20),
  };
  assert.deepEqual(theirChanges(edits), [
    {field: 'closedDates', clashes: false},
  ]);
  assert.deepEqual(mergeEdits(edits, []), closing(13, 20, 21));
});
