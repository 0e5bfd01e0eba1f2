import {
  affectedByClosing,
  checkClosable,
  closableDates,
} from '@ongi/rules/desk/closings';
import {scheduleOf} from '@ongi/rules/places/views';
import {addDays, instantOf, koreaDate} from '@ongi/rules/time';
import {hasStatus, presentBooking} from '../bookings/records.js';
import {sql} from '../database/sql.js';
import {selectDeskBookings} from './records.js';

/** A closing reaches into the day before it and the day after. */
function liveAround({placeId, first, last, now}) {
  const from = new Date(instantOf(addDays(first, -1)));
  const until = new Date(instantOf(addDays(last, 2)));
  return sql`
    from bookings b
    where b.place_id = ${placeId} and (
      (${hasStatus('confirmed')} and b.confirmed_start between ${from} and ${until})
      or (${hasStatus('request', now)} and b.first_start <= ${until} and b.last_start >= ${from}))`;
}

async function closingsAhead(db, place, now) {
  const {first, last} = closableDates(now);
  const dates = place.closedDates
    .filter(date => date >= first && date <= last)
    .sort();
  if (dates.length === 0) {
    return [];
  }
  const bookings = await db.many(sql`
    select b.options, b.confirmed_start, b.duration_min
    ${liveAround({placeId: place.id, first: dates[0], last: dates.at(-1), now})}`);
  return dates.map(date => ({
    date,
    bookingCount: affectedByClosing({place, date, now}, bookings).length,
  }));
}

export async function availabilityOf({db, catalog, clock}, placeId) {
  const place = await catalog.place(placeId);
  const {name, nameKo, published, requestsPaused} = place;
  return {
    name,
    nameKo,
    published,
    requestsPaused,
    ...scheduleOf(place),
    closings: await closingsAhead(db, place, clock.now()),
  };
}

export async function closingOf(app, placeId, date) {
  const now = app.clock.now();
  const place = await app.catalog.place(placeId);
  const live = await app.db.many(sql`
    ${selectDeskBookings} ${liveAround({placeId, first: date, last: date, now})}
    order by coalesce(b.confirmed_start, b.first_start), b.seq`);
  const bookings = await Promise.all(
    affectedByClosing({place, date, now}, live).map(booking =>
      presentBooking(app, booking),
    ),
  );
  return {date, bookings};
}

// The new version keeps a curator's open form from undoing the change unseen.
async function changePlace(app, placeId, assignment) {
  await app.db.many(
    sql`update places set ${assignment}, version = version + 1 where id = ${placeId}`,
  );
  app.catalog.forget(placeId);
  return availabilityOf(app, placeId);
}

export const setPaused = (app, placeId, paused) =>
  changePlace(app, placeId, sql`requests_paused = ${paused}`);

/** Closings that no longer take any hours away are dropped on the way. */
export async function setClosed(app, placeId, date, closed) {
  const now = app.clock.now();
  checkClosable(date, now);
  return changePlace(
    app,
    placeId,
    sql`closed_dates = array(
      select distinct day from unnest(closed_dates || ${date}::date) day
      where day >= ${addDays(koreaDate(now), -1)} and (${closed} or day <> ${date})
      order by day)`,
  );
}
