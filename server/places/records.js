import {addDays, koreaDate} from '@ongi/rules/time';
import {insertion, jsonb, sql} from '../database/sql.js';
import {holidayDates} from './holidays.js';

const JSON_FIELDS = ['facts', 'hours', 'closedWeeks'];

export const programColumns = sql`
  id, place_id, ref, title, title_ko, description, includes,
  duration_min, price_krw, concerns, active, version`;

/** A place's fields, ready for `insertion` or `assignments`. */
export const storedPlaceFields = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      JSON_FIELDS.includes(name) && value !== undefined ? jsonb(value) : value,
    ]),
  );

export const insertPlace = (db, fields) =>
  db.one(
    sql`insert into places ${insertion(storedPlaceFields(fields))} returning *`,
  );

export const insertProgram = (db, fields) =>
  db.one(
    sql`insert into programs ${insertion(fields)} returning ${programColumns}`,
  );

/** Spells out holiday closings as dates, so that the app needs no holiday list. */
export const withHolidayDates = (place, now) => ({
  ...place,
  // Yesterday's closing still takes away this morning's overnight hours.
  holidayDates: holidayDates(place.closedHolidays, addDays(koreaDate(now), -1)),
});

/** A place with all its programs, published and active or not. */
export async function loadPlace({db, clock}, id) {
  const [place, programs] = await Promise.all([
    db.one(sql`select * from places where id = ${id}`),
    db.many(
      sql`select ${programColumns} from programs where place_id = ${id} order by seq`,
    ),
  ]);
  return place && {...withHolidayDates(place, clock.now()), programs};
}
