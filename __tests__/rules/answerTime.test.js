import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  answerOutlook,
  typicalAnswerMinutes,
} from '@ongi/rules/bookings/answerTime';
import {daily} from '../support/fixtures.js';

const place = {hours: {...daily('10:00', '21:00'), mon: null}};
const march = dayAndTime => Date.parse(`2027-03-${dayAndTime}+09:00`);
const answer = (sent, answered) => ({
  createdAt: march(sent),
  answeredAt: march(answered),
});
const outlook = (typicalMinutes, sent, now = sent) =>
  answerOutlook(place, {typicalMinutes, sentAt: march(sent), now: march(now)});

test('closed hours do not count as waiting', () => {
  const overClosedMonday = Array(3).fill(answer('14T20:45', '16T10:25'));
  assert.equal(typicalAnswerMinutes(place, overClosedMonday), 40);
  const overMidnight = Array(3).fill(answer('12T15:00', '13T01:00'));
  assert.equal(
    typicalAnswerMinutes({hours: daily('22:00', '06:00')}, overMidnight),
    180,
  );
});

test('one slow answer in four does not count, and two answers are no record', () => {
  const answers = ['10:05', '20:00', '10:24', '10:10'].map(time =>
    answer('16T10:00', `16T${time}`),
  );
  assert.equal(typicalAnswerMinutes(place, answers), 30);
  assert.equal(typicalAnswerMinutes(place, answers.slice(2)), null);
});

test('an expected answer carries over to the next opening, and then runs late', () => {
  assert.deepEqual(outlook(30, '16T12:04'), {
    kind: 'by',
    at: march('16T12:40'),
  });
  assert.deepEqual(outlook(30, '14T20:50'), {
    kind: 'by',
    at: march('16T10:20'),
  });
  assert.deepEqual(outlook(30, '16T12:00', '16T12:30'), {kind: 'late'});
});

test('a place with no record is judged by its hours', () => {
  assert.deepEqual(outlook(null, '16T12:00'), {kind: 'open'});
  assert.deepEqual(outlook(null, '14T21:00'), {
    kind: 'opens',
    at: march('16T10:00'),
  });
  const now = march('16T12:00');
  assert.deepEqual(
    answerOutlook({hours: null}, {typicalMinutes: 30, sentAt: now, now}),
    {kind: 'closed'},
  );
});
