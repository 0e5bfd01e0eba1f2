import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openingsAround} from '@ongi/rules/places/hours';
import {openState, upcomingClosures} from '@ongi/rules/places/schedule';
import {daily} from '../support/fixtures.js';

// 10 March 2027 is a Wednesday.
const at = (day, time) => `2027-03-${day}T${time}:00+09:00`;
const openUntil = until => ({open: true, until});
const opens = (day, slot) => ({
  open: false,
  next: {date: `2027-03-${day}`, slot},
});

test('a place is open from its opening minute until its closing minute', () => {
  const place = {hours: {...daily('10:00', '21:00'), thu: null}};
  assert.deepEqual(openState(place, at(10, '09:59')), opens(10, '10:00'));
  assert.deepEqual(openState(place, at(10, '10:00')), openUntil('21:00'));
  assert.deepEqual(openState(place, at(10, '21:00')), opens(12, '10:00'));
});

test('overnight hours run into the next day unless that is closed', () => {
  const place = {hours: daily('22:00', '06:00'), closedDates: ['2027-03-12']};
  assert.deepEqual(openState(place, at(11, '01:00')), openUntil('06:00'));
  assert.deepEqual(openState(place, at(11, '23:00')), openUntil('00:00'));
  assert.deepEqual(openState(place, at(12, '01:00')), opens(13, '22:00'));
});

test("a short opening inside the night before's does not end it", () => {
  const place = {hours: {tue: ['20:00', '06:00'], wed: ['04:15', '05:00']}};
  assert.deepEqual(
    openingsAround(place, '2027-03-10').map(opening => opening.openUntil),
    [360, 360],
  );
});

test('a place that never closes has no closing time, and one with no hours no opening', () => {
  assert.deepEqual(
    openState({hours: daily('00:00', '24:00')}, at(10, '23:59')),
    openUntil(null),
  );
  assert.deepEqual(openState({hours: null}, at(10, '12:00')), {
    open: false,
    next: null,
  });
});

test('upcoming closures are the bookable dates that the weekly hours do not already close', () => {
  const place = {
    hours: {...daily('10:00', '21:00'), mon: null},
    closedDates: ['2027-03-09', '2027-03-10', '2027-03-15', '2027-06-09'],
    closedWeeks: [{weekday: 'tue', weeks: [-1]}],
    holidayDates: ['2027-05-05'],
  };
  assert.deepEqual(upcomingClosures(place, at(10, '00:30')), [
    '2027-03-10',
    '2027-03-30',
    '2027-04-27',
    '2027-05-05',
    '2027-05-25',
  ]);
});
