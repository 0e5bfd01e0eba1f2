import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import {instantOf} from '@ongi/rules/time';
import fc from 'fast-check';
import {lapseOverdue} from '../../../../server/bookings/changes.js';
import {sql} from '../../../../server/database/sql.js';
import {on} from '../../../support/bookings.js';
import {dayAhead} from '../../../support/stage.js';
import {drainJobs} from '../waiting.js';

const SEED = 2027;

// Milliseconds of delay. The timer needs no HTTP, so it may start later.
const raceSetup = fc.record({
  firstStaff: fc.nat(3),
  secondStaff: fc.nat(3),
  traveler: fc.nat(3),
  timer: fc.nat(16),
  secondDeclines: fc.boolean(),
});

export async function raceForRequests(deployment, {races}) {
  const {db, standIns, startServer} = deployment;
  const [one, other] = await Promise.all([startServer(), startServer()]);
  const scene = await deployment.addScene();
  const people = [
    scene.staff,
    await deployment.addStaff(scene.place),
    scene.traveler,
  ];
  const [first, second, guest] = await Promise.all(
    people.map(deployment.signIn),
  );
  const date = dayAhead(deployment, 7);
  const startOf = slot => new Date(instantOf(date, slot));

  const posting =
    (server, {accessToken}, path, body) =>
    () =>
      server.call('POST', path, {token: accessToken, body});
  const confirming = (server, session, id, slot) => ({
    act: posting(server, session, `/staff/bookings/${id}/confirm`, {
      date,
      slot,
    }),
    leaves: {
      status: 'confirmed',
      confirmedStart: startOf(slot).toISOString(),
      events: ['confirmed'],
    },
  });
  const ending = (kind, act) => ({
    act,
    leaves: {status: 'canceled', confirmedStart: null, events: [kind]},
  });

  const racersFor = (id, {secondDeclines}) => ({
    firstStaff: confirming(one, first, id, '10:00'),
    secondStaff: secondDeclines
      ? ending(
          'declined',
          posting(other, second, `/staff/bookings/${id}/decline`, {
            reason: 'Fully booked',
          }),
        )
      : confirming(other, second, id, '15:00'),
    traveler: ending(
      'canceled',
      posting(one, guest, `/bookings/${id}/cancel`, {
        expectedStatus: 'request',
      }),
    ),
    // The sweep of a third server, by whose clock the last slot has just started.
    timer: ending('lapsed', () =>
      lapseOverdue(
        {db, clock: {now: () => startOf('15:00')}},
        sql`b.id = ${id}`,
      ),
    ),
  });

  async function race(setup) {
    const {id} = await deployment.addBooking(scene, on(date, '10:00', '15:00'));
    const racers = racersFor(id, setup);
    const names = Object.keys(racers);
    const replies = await Promise.all(
      names.map(name => setTimeout(setup[name]).then(racers[name].act)),
    );

    const told = status =>
      names.filter((_, index) => replies[index]?.status === status);
    const [winner = 'timer'] = told(200);
    assert.deepEqual(
      told(409),
      names.filter(name => ![winner, 'timer'].includes(name)),
    );
    const left = await db.one(sql`
      select status, confirmed_start,
        array(select kind from booking_events where booking_id = b.id and kind <> 'requested') as events
      from bookings b where id = ${id}`);
    assert.deepEqual(left, racers[winner].leaves);
    return winner;
  }

  const setups = fc.sample(fc.noBias(raceSetup), {seed: SEED, numRuns: races});
  const wins = {firstStaff: 0, secondStaff: 0, traveler: 0, timer: 0};
  for (const setup of setups) {
    wins[await race(setup)]++;
  }

  await drainJobs(deployment);
  const letters = standIns.mail.sentTo(scene.traveler.email);
  assert.equal(letters.length, races - wins.traveler);
  return {races, wins};
}
