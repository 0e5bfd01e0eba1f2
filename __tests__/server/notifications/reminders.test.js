import assert from 'node:assert/strict';
import {test} from 'node:test';
import {retryNow} from '../../support/jobs.js';
import {serverForThisFile} from '../../support/testServer.js';
import {addSceneWithPhones, addSecondServer} from './helpers.js';

const server = await serverForThisFile();
const addScene = fields => addSceneWithPhones(server, fields);

/** Gives `remindersAt(time)`, which sweeps on two servers and counts the pushes so far. */
async function watchReminders(t, phone, title) {
  const other = await addSecondServer(server, t);
  await other.jobs.start();
  return async dayAndTime => {
    server.clock.set(`2027-03-${dayAndTime}+09:00`);
    await Promise.all([server.app.sweeps.runAll(), other.sweeps.runAll()]);
    await server.finishJobs();
    const mails = phone
      .mails()
      .filter(({subject}) => subject.startsWith(title));
    const pushes = phone.titles().filter(each => each === title);
    assert.equal(mails.length, pushes.length);
    return pushes.length;
  };
}

test('a traveler is reminded once on the day before, and not of a canceled visit', async t => {
  const {guest, book, cancel} = await addScene();
  await book();
  await cancel(await book(), {reason: 'My plans changed'});
  const remindersAt = await watchReminders(t, guest, 'Your visit is tomorrow');

  assert.equal(await remindersAt('14T12:00'), 0);
  assert.equal(await remindersAt('15T09:59'), 0);
  assert.equal(await remindersAt('15T10:00'), 1);
  await book();
  assert.equal(await remindersAt('15T18:00'), 1);
});

test('a desk is reminded once of an unanswered request, while it is open', async t => {
  const {desk, request, cancel} = await addScene({
    place: {closedDates: ['2027-03-11']},
  });
  server.clock.set('2027-03-10T20:30+09:00');
  await cancel(await request());
  await request();
  const remindersAt = await watchReminders(
    t,
    desk,
    'A request is still waiting',
  );

  assert.equal(await remindersAt('10T20:59'), 0);
  assert.equal(await remindersAt('10T23:00'), 0);
  assert.equal(await remindersAt('11T12:00'), 0);
  assert.equal(await remindersAt('12T10:00'), 1);
  assert.equal(await remindersAt('13T10:00'), 1);
});

test('a desk is reminded once of a visit that nobody completed', async t => {
  const {desk, book} = await addScene({program: {durationMin: 90}});
  await book();
  const remindersAt = await watchReminders(
    t,
    desk,
    'Did this visit take place?',
  );

  assert.equal(await remindersAt('16T12:29'), 0);
  assert.equal(await remindersAt('16T12:30'), 1);
  assert.equal(await remindersAt('17T12:30'), 1);
});

test('a reminder held up by an outage is dropped when the booking is canceled', async () => {
  const {guest, book, cancel} = await addScene();
  const {apns} = server.standIns.push;
  const booking = await book();
  apns.failure = {status: 503};
  server.clock.set('2027-03-15T10:00+09:00');
  await server.sweep();
  assert.match(guest.mails()[1].subject, /^Your visit is tomorrow/);

  await cancel(booking, {reason: 'My plans changed'});
  apns.failure = null;
  await retryNow(server);
  assert.deepEqual(guest.titles(), ['Booking confirmed']);
});
