import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkTimes} from '@ongi/rules/bookings/request';
import {timesOf} from '@ongi/rules/bookings/slots';
import {DAY_MS, instantOf} from '@ongi/rules/time';
import fc from 'fast-check';
import {SAMPLE_PLACES} from '../../../dev/sample/places/index.js';
import {STORIES} from '../../../dev/sample/stories.js';
import {timingOf} from '../../../dev/sample/timing.js';
import {withHolidayDates} from '../../../server/places/records.js';

const anyMoment = fc.noBias(
  fc.integer({min: instantOf('2027-01-01'), max: instantOf('2028-03-31')}),
);

function checkStory(story, turn, now) {
  const sample = SAMPLE_PLACES.find(({ref}) => ref === story.place);
  const place = withHolidayDates(
    {slotMinutes: 30, closedHolidays: [], ...sample},
    now - 365 * DAY_MS,
  );
  const program = place.programs.find(({ref}) => ref === story.program);
  const {options, laterOptions, requestedAt, answeredAt, lapsesAt} = timingOf(
    story,
    {place, program, now},
    turn,
  );

  checkTimes({place, program, now: requestedAt}, timesOf(options), 'options');
  if (story.day > 0) {
    checkTimes({place, program, now}, timesOf(laterOptions), 'laterOptions');
    assert.ok(lapsesAt > now);
  }
  assert.ok(Math.max(requestedAt, answeredAt) < now);
}

test('every sample booking fits its place’s hours, whenever it is loaded', () => {
  fc.assert(
    fc.property(anyMoment, now =>
      STORIES.forEach((story, turn) => checkStory(story, turn, now)),
    ),
    {seed: 1, numRuns: 20},
  );
});
