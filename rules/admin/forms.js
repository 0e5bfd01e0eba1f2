// Admin's forms hold what people type. Each has a `toInput` that fills it from a
// record, and a `schema` that reads it back into the server's own fields.
import {z} from '../fields.js';
import {
  coordinateProblems,
  coordinatesProblem,
  readCoordinates,
} from '../places/coordinates.js';
import {hasHours} from '../places/hours.js';
import {dayHours, placeSchema, programSchema} from '../places/schemas.js';
import {WEEKS_OF_MONTH} from '../places/vocabulary.js';
import {WEEKDAYS} from '../time.js';
import {adminProblems} from './refusals.js';
import {invitationSchema, staffSchema} from './staffSchemas.js';
import {readTypedTime} from './typedTime.js';

const onePerLine = schema =>
  z.preprocess(text => text.split('\n').filter(line => line.trim()), schema);

// Anything but digits and thousands commas stays text, which the schema refuses.
const typedNumber = schema =>
  z.preprocess(text => {
    const digits = text.trim().replace(/,(?=\d{3}\b)/g, '');
    return /^\d+$/.test(digits) ? Number(digits) : digits || null;
  }, schema);

const typedCoordinates = z.string().transform((text, context) => {
  const point = text.trim() ? readCoordinates(text) : {lat: null, lng: null};
  const problem = point
    ? coordinatesProblem(point)
    : coordinateProblems.unreadable;
  if (problem) {
    context.addIssue(problem);
  }
  return point;
});

/** A day of the hours editor as `[open, close]`, with null for a time that is unreadable. */
export const timesOfDay = ({opens, closes}) => [
  readTypedTime(opens, 'opens'),
  readTypedTime(closes, 'closes'),
];

const typedDay = z
  .transform(day => (day.isOpen ? timesOfDay(day) : null))
  .refine(times => !times?.includes(null), adminProblems.unreadableTime)
  .pipe(dayHours.nullable());

export const byWeekday = valueOf =>
  Object.fromEntries(WEEKDAYS.map(weekday => [weekday, valueOf(weekday)]));

const typedHours = z
  .object(byWeekday(() => typedDay))
  .transform(hours => (hasHours({hours}) ? hours : null));

const pickedWeeks = z
  .transform(picked =>
    WEEKDAYS.filter(weekday => picked[weekday]).map(weekday => ({
      weekday,
      weeks: WEEKS_OF_MONTH.filter(week => picked[weekday].includes(week)),
    })),
  )
  .refine(
    closings => closings.every(({weeks}) => weeks.length > 0),
    adminProblems.noWeeks,
  );

function weeksClosedOn(weekday, closedWeeks) {
  const weeks = closedWeeks
    .filter(closing => closing.weekday === weekday)
    .flatMap(closing => closing.weeks);
  return weeks.length > 0 ? weeks : null;
}

/** A form holds the place that was picked, to show its name, and sends its id. */
const withPickedPlace = schema =>
  schema
    .omit({placeId: true})
    .extend({place: z.custom(Boolean, adminProblems.noPlace)})
    .transform(fields => ({...fields, placeId: fields.place.id}));

const textOf = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, `${record[field] ?? ''}`]));

export const placeForm = {
  blank: {
    category: null,
    highlights: [],
    photos: [],
    lat: null,
    facts: {},
    closedDates: [],
    closedWeeks: [],
    closedHolidays: [],
    slotMinutes: 30,
    requestsPaused: false,
    published: false,
  },
  toInput: place => ({
    ...textOf(place, [
      'name',
      'nameKo',
      'area',
      'concept',
      'vibe',
      'signatureCare',
      'ref',
      'address',
      'addressKo',
      'phone',
      'nearestStation',
      'directions',
      'refundPolicy',
    ]),
    category: place.category,
    highlights: place.highlights.join('\n'),
    photos: place.photos,
    coordinates: place.lat === null ? '' : `${place.lat}, ${place.lng}`,
    facts: place.facts,
    hours: byWeekday(weekday => {
      const [opens = '', closes = ''] = place.hours?.[weekday] ?? [];
      return {isOpen: opens !== '', opens, closes};
    }),
    closedDates: [...place.closedDates].sort(),
    closedWeeks: byWeekday(day => weeksClosedOn(day, place.closedWeeks)),
    closedHolidays: place.closedHolidays,
    slotMinutes: place.slotMinutes,
    requestsPaused: place.requestsPaused,
    published: place.published,
  }),
  schema: placeSchema
    .omit({lat: true, lng: true})
    .extend({
      highlights: onePerLine(placeSchema.shape.highlights),
      coordinates: typedCoordinates,
      hours: typedHours,
      closedWeeks: pickedWeeks,
    })
    .transform(({coordinates, ...fields}) => ({...fields, ...coordinates})),
};

export const programForm = {
  blank: {place: null, includes: [], concerns: [], active: true},
  toInput: program => ({
    ...textOf(program, [
      'title',
      'titleKo',
      'description',
      'durationMin',
      'ref',
    ]),
    place: program.place,
    priceKrw: program.priceKrw?.toLocaleString('en-US') ?? '',
    includes: program.includes.join('\n'),
    concerns: program.concerns,
    active: program.active,
  }),
  schema: withPickedPlace(
    programSchema.extend({
      includes: onePerLine(programSchema.shape.includes),
      durationMin: typedNumber(programSchema.shape.durationMin),
      priceKrw: typedNumber(programSchema.shape.priceKrw),
    }),
  ),
};

export const staffForm = {
  toInput: ({displayName, place, preferredLanguage}) => ({
    displayName,
    place,
    preferredLanguage: preferredLanguage === 'ko' ? 'ko' : 'en',
  }),
  schema: withPickedPlace(staffSchema),
};

export const invitationForm = {
  blank: {email: '', displayName: '', place: null, preferredLanguage: 'en'},
  schema: withPickedPlace(invitationSchema),
};
