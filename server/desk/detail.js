import {endOf, offerRefusal, timesOf} from '@ongi/rules/bookings/slots';
import {AROUND_MS, visitsAround} from '@ongi/rules/desk/visits';
import {scheduleOf} from '@ongi/rules/places/views';
import {DAY_MS} from '@ongi/rules/time';
import {withHistory} from '../bookings/history.js';
import {hasStatus, presentBooking} from '../bookings/records.js';
import {join, sql} from '../database/sql.js';
import {findDeskBooking} from './records.js';

async function confirmedAround(db, request) {
  const times = timesOf(request.options);
  // No program lasts longer than a day.
  const windows = times.map(
    ({
      start,
    }) => sql`b.confirmed_start between ${new Date(start - DAY_MS - AROUND_MS)}
      and ${new Date(endOf(request, start) + AROUND_MS)}`,
  );
  const visits = await db.many(sql`
    select b.id, b.confirmed_start, b.duration_min, b.party_size from bookings b
    where b.place_id = ${request.placeId} and ${hasStatus('confirmed')} and (${join(windows, ' or ')})
    order by b.confirmed_start, b.seq`);
  return visits.filter(visit =>
    times.some(time => visitsAround(request, time, [visit]).length > 0),
  );
}

/** What other times are picked from, or null while none could be requested. */
async function offerOf(catalog, {placeId, programId}) {
  const place = await catalog.place(placeId);
  const program = place.programs.find(({id}) => id === programId);
  return offerRefusal({place, program})
    ? null
    : {place: scheduleOf(place), program: {durationMin: program.durationMin}};
}

export async function deskBookingDetail(app, user, id) {
  const booking = await presentBooking(
    app,
    await findDeskBooking(app.db, id, user),
  );
  const isRequest = booking.status === 'request';
  const [detail, nearbyVisits, offer] = await Promise.all([
    withHistory(app, booking, {namesActors: true}),
    isRequest ? confirmedAround(app.db, booking) : [],
    isRequest ? offerOf(app.catalog, booking) : null,
  ]);
  return {...detail, nearbyVisits, offer};
}
