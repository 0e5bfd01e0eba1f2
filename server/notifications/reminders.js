import {DEFAULT_DURATION_MIN} from '@ongi/rules/bookings/limits';
import {openingAt} from '@ongi/rules/places/schedule';
import {DAY_MS, HOUR_MS, instantOf, koreaDate} from '@ongi/rules/time';
import {hasStatus} from '../bookings/records.js';
import {sql, when} from '../database/sql.js';
import {withHolidayDates} from '../places/records.js';
import {recipientsColumn, tell} from './fanOut.js';

const TRAVELERS_REMINDED_FROM = '10:00';
const DESK_GRACE_MS = HOUR_MS;
const UNCOMPLETED_FORGOTTEN_AFTER_MS = 14 * DAY_MS;
// What is left over waits for the next sweep, so a backlog never floods the queue.
const REMINDERS_PER_SWEEP = 200;
const PLACES_PER_BATCH = 200;

const isUnsent = topic =>
  sql`not exists (select from sent_reminders where booking_id = b.id and topic = ${topic})`;

/** Gives how many bookings were due. */
async function remind(app, {audience, topic, isDue}) {
  const due = await app.db.many(sql`
    select b.id as booking_id, ${recipientsColumn} from bookings b
    where ${isDue} and ${isUnsent(topic)} limit ${REMINDERS_PER_SWEEP}`);
  for (const {bookingId, recipients} of due) {
    await tell(app, {
      claim: sql`
        insert into sent_reminders (booking_id, topic) values (${bookingId}, ${topic})
        on conflict do nothing returning topic`,
      notices: [{bookingId, audience, topic}],
      recipients,
    });
  }
  return due.length;
}

async function remindOpenDesks(app, topic, isDue) {
  const now = app.clock.now();
  let places = [];
  let reminded = 0;
  do {
    const lastId = places.at(-1)?.id;
    places = await app.db.many(sql`
      select id, hours, closed_dates, closed_weeks, closed_holidays from places p
      where (select true from bookings b
          where b.place_id = p.id and ${isDue} and ${isUnsent(topic)} limit 1)
        ${when(lastId, sql`and id > ${lastId}`)}
      order by id limit ${PLACES_PER_BATCH}`);
    const openIds = places
      .filter(place => openingAt(withHolidayDates(place, now), now))
      .map(({id}) => id);
    reminded += await remind(app, {
      audience: 'desk',
      topic,
      isDue: sql`b.place_id = any(${openIds}) and ${isDue}`,
    });
  } while (
    places.length === PLACES_PER_BATCH &&
    reminded < REMINDERS_PER_SWEEP
  );
}

export async function remindOfTomorrow(app) {
  const now = app.clock.now();
  const today = koreaDate(now);
  const from = new Date(instantOf(today, TRAVELERS_REMINDED_FROM));
  const midnight = days => new Date(instantOf(today) + days * DAY_MS);
  if (now >= from) {
    // Whoever was confirmed later than `from` has only just been told.
    await remind(app, {
      audience: 'traveler',
      topic: 'visitTomorrow',
      isDue: sql`${hasStatus('confirmed')} and b.answered_at < ${from}
        and b.confirmed_start >= ${midnight(1)} and b.confirmed_start < ${midnight(2)}`,
    });
  }
}

export function remindOfUnanswered(app) {
  const now = app.clock.now();
  return remindOpenDesks(
    app,
    'unanswered',
    sql`${hasStatus('request', now)} and b.created_at <= ${new Date(now - DESK_GRACE_MS)}`,
  );
}

export function remindOfUncompleted(app) {
  const now = app.clock.now();
  const endedBy = new Date(now - DESK_GRACE_MS);
  const duration = sql`make_interval(mins => coalesce(b.duration_min, ${DEFAULT_DURATION_MIN}))`;
  return remindOpenDesks(
    app,
    'uncompleted',
    sql`${hasStatus('confirmed')}
      and b.confirmed_start between ${new Date(now - UNCOMPLETED_FORGOTTEN_AFTER_MS)} and ${endedBy}
      and b.confirmed_start + ${duration} <= ${endedBy}`,
  );
}
