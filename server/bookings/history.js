import {historyWithLapse} from '@ongi/rules/bookings/states';
import {jsonb, sql, when} from '../database/sql.js';
import {hasStatus} from './records.js';

/** The job that tells people of events. Its payload is `{eventIds}`. */
export const ANNOUNCE_EVENT = 'announce_booking_event';
// Last in the queue, so that other lanes need not read past a backlog of these.
const ANNOUNCE_PRIORITY = 2;

/**
 * Runs `write`, an insert into or update of `bookings as b`, in one statement
 * with its history rows, its notification job, its live updates and the callers'
 * retry keys (`retries`, by booking id), so that all of them happen or none does.
 * Gives the bookings for which the write's condition held.
 */
export function writeWithEvents(
  db,
  write,
  {kind, side, actorId = null, message = null, at, retries = {}},
) {
  return db.many(sql`
    with written as (${write}),
    events as (
      insert into booking_events (booking_id, kind, side, actor_id, message, at)
      select id, ${kind}, ${side}, ${actorId}, ${message}, ${at} from written
      returning id
    ),
    keys as (
      insert into retry_keys (user_id, key, fingerprint, booking_id)
      select (retry ->> 'userId')::uuid, retry ->> 'key', retry ->> 'fingerprint', id
      from written, jsonb_extract_path(${jsonb(retries)}, id::text) retry
      where retry is not null
    ),
    job as (
      select graphile_worker.add_job(
        ${ANNOUNCE_EVENT}, json_build_object('eventIds', json_agg(id)), priority => ${ANNOUNCE_PRIORITY})
      from events having count(*) > 0
    )
    select written.* from written, job,
      pg_notify('booking_changed', json_build_object(
        'id', written.id, 'travelerId', written.traveler_id, 'placeId', written.place_id
      )::text)`);
}

const rowsOf = (rows, id) =>
  rows.filter(row => row.ownerId === id).map(({ownerId, ...row}) => row);

/**
 * Adds to each booking its `history`, its `change` (the change of time that waits
 * or was confirmed) and its `original` (the booking that it would replace).
 */
export async function withHistories(
  {db, clock},
  bookings,
  {namesActors = false} = {},
) {
  const ids = bookings.map(({id}) => id);
  const replacedIds = bookings.map(each => each.replacesId).filter(Boolean);
  const [events, changes, originals] = await Promise.all([
    db.many(sql`
      select e.booking_id as owner_id, e.kind, e.side, e.message, e.at
        ${when(namesActors, sql`, u.display_name as actor_name`)}
      from booking_events e left join users u on u.id = e.actor_id
      where e.booking_id = any(${ids}) order by e.id`),
    db.many(sql`
      select b.replaces_id as owner_id, b.id, b.status from bookings b
      where b.replaces_id = any(${ids})
        and (b.confirmed_start is not null or ${hasStatus('request', clock.now())})`),
    replacedIds.length === 0
      ? []
      : db.many(
          sql`select id, status, confirmed_start from bookings where id = any(${replacedIds})`,
        ),
  ]);
  return bookings.map(booking => ({
    ...booking,
    history: historyWithLapse(rowsOf(events, booking.id), booking),
    change: rowsOf(changes, booking.id)[0] ?? null,
    original: originals.find(({id}) => id === booking.replacesId) ?? null,
  }));
}

export const withHistory = async (app, booking, options) =>
  (await withHistories(app, [booking], options))[0];
