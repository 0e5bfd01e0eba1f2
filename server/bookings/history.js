import {LAPSE} from '@ongi/rules/bookings/states';
import {sql, when} from '../database/sql.js';

/** The job that tells people of an event. Its payload is `{eventId}`. */
export const ANNOUNCE_EVENT = 'announce_booking_event';

/**
 * Runs `write`, an insert into or update of `bookings as b`, in one statement
 * with its history row, its notification job, its live update and the caller's
 * retry key, so that all of them happen or none does.
 * Gives the booking, or undefined when the write's condition did not hold.
 */
export function writeWithEvent(
  db,
  write,
  {kind, side, actorId = null, message = null, at, retry},
) {
  const keepRetryKey =
    retry &&
    sql`, retry_key as (
      insert into retry_keys (user_id, key, fingerprint, booking_id)
      select ${retry.userId}, ${retry.key}, ${retry.fingerprint}, id from written
    )`;
  return db.one(sql`
    with written as (${write}),
    event as (
      insert into booking_events (booking_id, kind, side, actor_id, message, at)
      select id, ${kind}, ${side}, ${actorId}, ${message}, ${at} from written
      returning id
    )${when(retry, keepRetryKey)}
    select written.* from written, event,
      graphile_worker.add_job(${ANNOUNCE_EVENT}, json_build_object('eventId', event.id)),
      pg_notify('booking_changed', json_build_object(
        'id', written.id, 'travelerId', written.traveler_id, 'placeId', written.place_id
      )::text)`);
}

async function historyOf(db, booking, {namesActors}) {
  const history = await db.many(sql`
    select e.kind, e.side, e.message, e.at ${when(namesActors, sql`, u.display_name as actor_name`)}
    from booking_events e left join users u on u.id = e.actor_id
    where e.booking_id = ${booking.id} order by e.id`);
  const hasLapsed = booking.status === 'canceled' && !booking.canceledBy;
  if (hasLapsed && !history.some(({kind}) => kind === LAPSE.kind)) {
    history.push({
      kind: LAPSE.kind,
      side: null,
      message: null,
      at: booking.updatedAt,
    });
  }
  return history;
}

/** Adds `history`, and `change`: the change of time that waits or was confirmed. */
export async function withHistory(
  {db, clock},
  booking,
  {namesActors = false} = {},
) {
  const [history, change = null] = await Promise.all([
    historyOf(db, booking, {namesActors}),
    db.one(sql`
      select id, status from bookings
      where replaces_id = ${booking.id}
        and (confirmed_start is not null or (status = 'request' and last_start > ${clock.now()}))`),
  ]);
  return {...booking, history, change};
}
