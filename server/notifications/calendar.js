import {durationOf} from '@ongi/rules/bookings/slots';
import {formatInstant} from '@ongi/rules/format';
import {millisOf, MINUTE_MS} from '@ongi/rules/time';
import ical from 'ical-generator';
import {sql} from '../database/sql.js';
import {joined, linkTo} from './parts.js';
import {english} from './words/en.js';

export const CALENDAR_FILE_NAME = 'ongi-visit.ics';

/** A booking and those whose time it changed, the first of them first. */
const lineageOf = (db, id) =>
  db.many(sql`
    with recursive lineage as (
      select id, seq, replaces_id from bookings where id = ${id}
      union all
      select b.id, b.seq, b.replaces_id from bookings b join lineage on b.id = lineage.replaces_id
    )
    select id from lineage order by seq`);

/**
 * A visit as iCalendar text. It keeps one UID through its changes of time, with
 * a rising sequence, so a calendar moves or removes its entry and adds no second.
 * `method` is PUBLISH for a file, and REQUEST or CANCEL in an e-mail.
 */
export async function calendarOf(app, {booking, place, reader}, method) {
  const [first, ...changes] = await lineageOf(app.db, booking.id);
  const isCanceled = method === 'CANCEL';
  const start = millisOf(booking.confirmedStart);
  const url = linkTo(app.settings, 'traveler', booking.id);
  const {labels} = english;
  const attendee = {email: reader.email, status: 'ACCEPTED', rsvp: false};
  const event = {
    id: `${first.id}@ongi`,
    sequence: changes.length + Number(isCanceled),
    stamp: app.clock.now(),
    start: new Date(start),
    end: new Date(start + durationOf(booking) * MINUTE_MS),
    status: isCanceled ? 'CANCELLED' : 'CONFIRMED',
    summary: `${booking.programTitle} · ${place.name}`,
    location: place.addressKo ?? place.address,
    description: joined([
      formatInstant(start),
      `${labels.code}: ${booking.code}`,
      place.nameKo,
      place.address,
      place.nearestStation,
      place.phone,
      url,
    ]),
    url,
    organizer: {name: 'Ongi', email: app.mailer.senderAddress},
    attendees: method === 'PUBLISH' ? [] : [attendee],
  };
  return ical({
    prodId: '//Ongi//Bookings//EN',
    method,
    events: [event],
  }).toString();
}
