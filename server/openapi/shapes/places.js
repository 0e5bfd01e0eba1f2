import {z} from '@ongi/rules/fields';
import {
  CATEGORIES,
  CONCERNS,
  FACTS,
  HOLIDAY_GROUPS,
  SLOT_MINUTES,
  WEEKS_OF_MONTH,
} from '@ongi/rules/places/vocabulary';
import {WEEKDAYS} from '@ongi/rules/time';
import {
  count,
  date,
  flag,
  id,
  named,
  only,
  optionalText,
  shape,
  text,
  texts,
  time,
} from './common.js';
import {placeLabel, rating, review} from './reviews.js';

const weekday = z.enum(WEEKDAYS);
const concerns = z.array(z.enum(CONCERNS));
const curatorFields = {ref: optionalText, version: count};

const hours = named(
  'Hours',
  z.partialRecord(weekday, z.array(time).length(2).nullable()),
  'Opening and closing time by weekday. An earlier closing is on the next day',
);

const facts = named(
  'Facts',
  shape(
    Object.fromEntries(
      Object.entries(FACTS).map(([fact, answers]) => [
        fact,
        z.enum(answers).nullish(),
      ]),
    ),
  ),
);

const closedWeek = named(
  'ClosedWeek',
  shape({weekday, weeks: z.array(z.literal(WEEKS_OF_MONTH))}),
);

export const schedule = shape({
  hours: hours.nullable(),
  slotMinutes: z.literal(SLOT_MINUTES),
  closedDates: z.array(date),
  closedWeeks: z.array(closedWeek),
  holidayDates: z.array(date),
});

export const place = shape({
  id,
  name: text,
  nameKo: optionalText,
  category: z.enum(CATEGORIES),
  area: optionalText,
  concept: optionalText,
  vibe: optionalText,
  signatureCare: optionalText,
  highlights: texts,
  photos: texts,
  address: optionalText,
  addressKo: optionalText,
  phone: optionalText,
  nearestStation: optionalText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  directions: optionalText,
  refundPolicy: optionalText,
  facts,
  ...schedule.shape,
  closedHolidays: z.array(z.enum(HOLIDAY_GROUPS)),
  requestsPaused: flag,
  published: flag,
  ratingAvg: z.number(),
  ratingCount: count,
});

export const program = named(
  'Program',
  shape({
    id,
    placeId: id,
    title: text,
    titleKo: optionalText,
    description: optionalText,
    includes: texts,
    durationMin: count.nullable(),
    priceKrw: count.nullable(),
    concerns,
    active: flag,
  }),
);

export const placeCard = named(
  'PlaceCard',
  shape({
    ...only(place, 'id', 'name', 'nameKo', 'category', 'photos').shape,
    ...only(place, 'area', 'nearestStation', 'lat', 'lng').shape,
    ...only(place, 'ratingAvg', 'ratingCount').shape,
    ...only(place, 'closedWeeks', 'closedDates').shape,
    closedWeekdays: z.array(weekday),
    concerns,
    programTitles: texts,
    fromPriceKrw: count.nullable(),
  }),
);

export const placeDetail = named(
  'PlaceDetail',
  place.extend({
    programs: z.array(program),
    reviews: z.array(review).describe('The ten newest'),
    ratingBars: z.array(shape({rating, count})),
    reviewPhotos: z.array(shape({url: text, authorId: id})),
    mapUrl: optionalText,
  }),
);

export const placeSummary = named(
  'PlaceSummary',
  shape({
    ...only(place, 'id', 'name', 'nameKo', 'area', 'phone').shape,
    ...only(place, 'address', 'addressKo', 'nearestStation').shape,
    ...only(place, 'lat', 'lng').shape,
    photo: optionalText,
  }),
);

export const curatedPlace = named(
  'CuratedPlace',
  place.extend({
    ...curatorFields,
    programs: z.array(program.extend(curatorFields)),
    activeProgramCount: count,
    staffCount: count,
  }),
);

export const curatedProgram = named(
  'CuratedProgram',
  program.extend({...curatorFields, place: placeLabel}),
);
