import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {sql} from '../../../server/database/sql.js';
import {on} from '../../support/bookings.js';
import {eventually} from '../../support/eventually.js';
import {inParallel, numbersBelow} from '../../support/inParallel.js';
import {dayAhead} from '../../support/stage.js';
import {drainJobs} from './waiting.js';

const TRAVELERS = 8;

async function withPhone(deployment, user, platform) {
  const {accessToken: token} = await deployment.signIn(user);
  const pushToken = randomBytes(32).toString('hex');
  const body = {token: pushToken, platform};
  await deployment.succeed('PUT', '/me/push-token', {token, body});
  return {...user, token, pushToken};
}

/** Travelers who request visits and a desk that confirms them, retrying as the app's users do. */
export async function createBookingLoad(deployment) {
  const {db, standIns} = deployment;
  const {program, staff} = await deployment.addScene();
  const desk = await withPhone(deployment, staff, 'android');
  const idle = await inParallel(numbersBelow(TRAVELERS), 1, async () =>
    withPhone(deployment, await deployment.addUser(), 'ios'),
  );
  const date = dayAhead(deployment, 7);
  const acknowledged = [];
  let calls = 0;
  let retries = 0;

  /** Each try goes to the next server, with the same idempotency key. */
  function write({token}, path, body) {
    const options = {token, body, headers: {'idempotency-key': randomUUID()}};
    return eventually(async () => {
      const servers = deployment.running();
      const server = servers[calls++ % servers.length];
      const reply = await server.call('POST', path, options).catch(() => null);
      if (!reply || reply.status === 503) {
        retries++;
        assert.fail(`${path} is still not answered`);
      }
      return reply;
    });
  }

  async function bookOne() {
    const traveler = idle.pop();
    const note = `Note ${randomUUID()}`;
    const request = {
      programId: program.id,
      partySize: 1,
      note,
      ...on(date, '10:00'),
    };
    const {status, body} = await write(traveler, '/bookings', request);
    assert.equal(status, 201, body.message);
    const path = `/staff/bookings/${body.id}/confirm`;
    const confirmed = await write(desk, path, {date, slot: '10:00'});
    assert.equal(confirmed.status, 200, confirmed.body.message);
    acknowledged.push({id: body.id, note, traveler});
    idle.push(traveler);
  }

  const timesTold = ({email, pushToken}, id) => [
    standIns.mail.sentTo(email).filter(({text}) => text.includes(id)).length,
    standIns.push.sentTo(pushToken).filter(({data}) => data.bookingId === id)
      .length,
  ];

  return {
    /** Makes `count` bookings, and calls `disturb` in the thick of them. */
    run: (count, disturb) =>
      inParallel(numbersBelow(count), TRAVELERS, index =>
        Promise.all([
          index === Math.floor(count / 2) && disturb?.(),
          bookOne(),
        ]),
      ),

    /** Each acknowledged booking is stored once, and both sides got an e-mail and a push. */
    async verify() {
      const stored = await db.many(sql`
        select id, note, status,
          array(select kind from booking_events where booking_id = b.id order by id) as history
        from bookings b where program_id = ${program.id} order by id`);
      const history = ['requested', 'confirmed'];
      assert.deepEqual(
        stored,
        acknowledged
          .map(({id, note}) => ({id, note, status: 'confirmed', history}))
          .sort((a, b) => (a.id < b.id ? -1 : 1)),
      );

      await drainJobs(deployment);
      const told = acknowledged.flatMap(({id, traveler}) => [
        ...timesTold(desk, id),
        ...timesTold(traveler, id),
      ]);
      assert.equal(
        told.filter(times => times === 0).length,
        0,
        'Some were never told',
      );
      return {
        bookings: stored.length,
        retriedCalls: retries,
        notifications: told.length,
        sentMoreThanOnce: told.filter(times => times > 1).length,
      };
    },
  };
}
