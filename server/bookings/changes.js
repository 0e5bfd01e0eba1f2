import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {
  LAPSE,
  lapsesAt,
  planChange,
  REPLACEMENT,
  withdrawalBy,
} from '@ongi/rules/bookings/states';
import {Refusal} from '@ongi/rules/refusals';
import {assignments, jsonb, sql} from '../database/sql.js';
import {writeWithEvents} from './history.js';
import {bookingColumns, hasStatus, isOverdue} from './records.js';

const LAPSES_PER_BATCH = 200;
const ANSWERS = ['confirmed', 'declined'];

/** The one place where a status changes. `condition` makes the first change win. */
async function applyChange(
  db,
  condition,
  {kind, side, fields},
  {at, actorId, retries},
) {
  const changes = assignments({
    ...fields,
    suggestedTimes: fields.suggestedTimes && jsonb(fields.suggestedTimes),
    answeredAt: ANSWERS.includes(kind) ? at : undefined,
    unseen: side !== 'traveler',
    updatedAt: at,
  });
  const [changed] = await writeWithEvents(
    db,
    sql`update bookings b set ${changes} where ${condition} returning ${bookingColumns}`,
    {kind, side, at, retries, actorId: side === 'provider' ? actorId : null},
  );
  return changed;
}

/** Carries out one of the rules' actions on a booking as it was just read. */
export function changeBooking(
  {db, clock},
  booking,
  {action, input, actorId, retry},
) {
  const at = clock.now();
  const change = planChange(booking, action, input, at);
  const {id, status, replacesId} = booking;

  return db.transaction(async tx => {
    if (replacesId) {
      // The original is always locked before its change, so the two never deadlock.
      await tx.many(
        sql`select 1 from bookings where id = ${replacesId} for no key update`,
      );
    }
    const changed = await applyChange(
      tx,
      sql`b.id = ${id} and b.status = ${status}`,
      change,
      {at, actorId, retries: {[id]: retry}},
    );
    if (!changed) {
      throw new Refusal(bookingRefusals.alreadyUpdated);
    }
    if (replacesId && changed.status === 'confirmed') {
      await applyChange(
        tx,
        sql`b.id = ${replacesId} and ${hasStatus('confirmed')}`,
        REPLACEMENT,
        {at},
      );
    }
    if (status === 'confirmed') {
      await applyChange(
        tx,
        sql`b.replaces_id = ${id} and ${hasStatus('request', at)}`,
        withdrawalBy(change.side),
        {at, actorId},
      );
    }
    return changed;
  });
}

/** Stores the lapse of requests that nobody answered in time. */
export async function lapseOverdue({db, clock}, scope = sql`true`) {
  let overdue;
  do {
    overdue = await db.many(sql`
      select b.id, b.options from bookings b
      where ${isOverdue(clock.now())} and ${scope} limit ${LAPSES_PER_BATCH}`);
    for (const booking of overdue) {
      const at = new Date(lapsesAt(booking));
      await applyChange(
        db,
        sql`b.id = ${booking.id} and b.status = 'request'`,
        LAPSE,
        {at},
      );
    }
  } while (overdue.length === LAPSES_PER_BATCH);
}
