import {accountRefusals} from '@ongi/rules/accounts/refusals';
import {REASONS} from '@ongi/rules/bookings/vocabulary';
import {Refusal} from '@ongi/rules/refusals';
import {changeBooking} from '../bookings/changes.js';
import {bookingColumns, hasStatus, ownedBy} from '../bookings/records.js';
import {lockName} from '../database/locks.js';
import {sql} from '../database/sql.js';
import {eraseReviewsOf} from '../reviews/erasure.js';
import {removeMethod} from './methods.js';
import {lockUser} from './users.js';

const isLive = now =>
  sql`(${hasStatus('request', now)} or ${hasStatus('confirmed', now)})`;

export const previewDeletion = ({db, clock}, user) =>
  db.one(sql`
    select
      (select count(*)::int from bookings b where ${ownedBy(user)} and ${isLive(clock.now())})
        as live_bookings,
      (select count(*)::int from reviews where traveler_id = ${user.id}) as reviews`);

/** Waits for what is being written in the person's name, and lets no more in. */
async function lockEverythingOf(tx, person) {
  const lockBookings = sql`
    select 1 from bookings b where ${ownedBy(person)} order by b.seq for no key update`;
  // Other writes lock a booking before they refer to its traveler. The same
  // order here avoids a deadlock; the second round takes what came in between.
  await tx.many(lockBookings);
  await tx.many(sql`select 1 from users where id = ${person.id} for update`);
  await tx.many(lockBookings);
  return lockUser(tx, person.id);
}

async function checkAnotherCuratorStays(tx, curator) {
  await lockName(tx, 'a curator leaves');
  const other = await tx.one(sql`
    select id from users where role = 'curator' and id <> ${curator.id} limit 1`);
  if (!other) {
    throw new Refusal(accountRefusals.lastCurator);
  }
}

async function cancelLiveBookings(tx, user, now) {
  // Newest first, so a change of time goes before the booking that would withdraw it.
  const live = await tx.many(sql`
    select ${bookingColumns} from bookings b
    where ${ownedBy(user)} and ${isLive(now)} order by b.seq desc`);
  for (const booking of live) {
    await changeBooking({db: tx, clock: {now: () => now}}, booking, {
      action: 'travelerCancel',
      input: {reason: REASONS.accountDeleted},
    });
  }
}

// A typed reason goes whoever wrote it, as the desk's may name the guest.
const keptIfListed = reason =>
  sql`case when ${reason} = any(${Object.values(REASONS)}) then ${reason} end`;

const anonymizeBookings = (tx, user) =>
  tx.many(sql`
    update bookings b set
      traveler_id = null, note = null, preferences = '[]',
      cancel_reason = ${keptIfListed(sql`cancel_reason`)},
      decline_reason = ${keptIfListed(sql`decline_reason`)}
    where ${ownedBy(user)}`);

/** Gives the ids of the places whose reviews changed. */
export const deleteAccount = ({db, clock}, person) =>
  db.transaction(async tx => {
    const user = await lockEverythingOf(tx, person);
    if (user.role === 'curator') {
      await checkAnotherCuratorStays(tx, user);
    }
    await cancelLiveBookings(tx, user, clock.now());
    const placeIds = await eraseReviewsOf(tx, user.id);
    await anonymizeBookings(tx, user);
    for (const method of user.methods) {
      await removeMethod(tx, user.id, method);
    }
    // Sessions, devices, feedback and retry records go with this row.
    await tx.many(sql`delete from users where id = ${user.id}`);
    return placeIds;
  });
