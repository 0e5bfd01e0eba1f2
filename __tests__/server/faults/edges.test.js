import assert from 'node:assert/strict';
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {SMTPServer} from 'smtp-server';
import {Bus} from '../../../server/database/bus.js';
import {sql} from '../../../server/database/sql.js';
import {createMailer} from '../../../server/mail/mailer.js';
import {recalculateRating} from '../../../server/reviews/ratings.js';
import {eventually} from '../../support/eventually.js';
import {reviewFixtures} from '../../support/reviews.js';
import {createStage} from '../../support/stage.js';
import {serverForThisFile} from '../../support/testServer.js';
import {withRelay} from './relay.js';
import {untilBlocking} from './waiting.js';

const server = await serverForThisFile();
const {db} = server;

test('a connection that is cut just as it starts to listen does not count as listening', t =>
  withRelay(server.environment.DATABASE_URL, async relay => {
    const bus = new Bus(`${relay.url}&application_name=doomed`);
    t.after(() => bus.close());
    // The reply to LISTEN and the word of the cut arrive in one packet.
    relay.onRequest = async (text, {client, database}) => {
      if (text.includes('listen')) {
        relay.onRequest = () => {};
        const replies = buffer(
          database.removeAllListeners('data').removeAllListeners('close'),
        );
        await eventually(async () =>
          assert.ok(
            await db.one(sql`
            select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and application_name = 'doomed'
              and state = 'idle' and query like 'listen%'`),
            'It is not listening yet',
          ),
        );
        client.end(await replies);
      }
    };

    await Promise.all([once(bus, 'lost'), bus.open()]);
    await setImmediate();
    assert.equal(bus.listening, false);
    await once(bus, 'restored');
  }));

test('mail is given up when its address is refused, but not when Ongi is', async t => {
  let reply;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (address, session, done) => done(reply),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = createMailer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'hello@ongi.test',
  });
  t.after(() => [mailer, smtp].forEach(each => each.close()));
  function sendInto(responseCode, message) {
    reply = {responseCode, message};
    return mailer.send('maya@ongi.test', {subject: 'Confirmed'});
  }

  await sendInto(550, '5.1.1 <maya@privaterelay.test> No such user');
  await assert.rejects(sendInto(554, '5.7.1 Access denied'));
  await assert.rejects(sendInto(550, 'relay not permitted'));
  await assert.rejects(sendInto(530, 'Authentication required'));
});

test('deleting an account waits its turn behind a change to a review that it reported', async () => {
  const {get} = createStage(server);
  const [traveler, review] = [await get('traveler'), await get('guestReview')];
  await get('review');
  await reviewFixtures(server).report(traveler, review);

  let deleting;
  await db.transaction(async tx => {
    await tx.many(sql`delete from reviews where id = ${review.id}`);
    deleting = server.call('DELETE', '/me', {as: traveler});
    await untilBlocking(tx, 1);
    await recalculateRating(tx, review.placeId);
  });
  assert.equal((await deleting).status, 200);
});
