import {
  choice,
  date,
  id,
  list,
  optionalText,
  set,
  text,
  time,
  wholeNumber,
  z,
} from '../fields.js';
import {fieldProblems} from '../refusals.js';
import {WEEKDAYS} from '../time.js';
import {coordinateProblems} from './coordinates.js';
import {MAX_PRICE_KRW} from './limits.js';
import {
  CATEGORIES,
  CONCERNS,
  FACTS,
  HOLIDAY_GROUPS,
  SLOT_MINUTES,
  WEEKS_OF_MONTH,
} from './vocabulary.js';

export const MAX_PLACE_PHOTOS = 12;

export const dayHours = z
  .tuple([time, z.union([time, z.literal('24:00')], fieldProblems.notATime)])
  .refine(
    ([open, close]) => open !== close,
    'Opening and closing times must differ. All day is 00:00–24:00',
  );

const hours = z.strictObject(
  Object.fromEntries(
    WEEKDAYS.map(day => [day, dayHours.nullable().default(null)]),
  ),
);

const facts = z.object(
  Object.fromEntries(
    Object.entries(FACTS).map(([fact, answers]) => [
      fact,
      choice(answers).nullish(),
    ]),
  ),
);

const closedWeek = z.object({
  weekday: choice(WEEKDAYS),
  weeks: set(z.literal(WEEKS_OF_MONTH), {max: WEEKS_OF_MONTH.length}),
});

// `coordinatesProblem` judges the pair, so a swapped one must get past this.
const degrees = z.number(coordinateProblems.unreadable).nullish();

const line = optionalText({max: 200});
const prose = optionalText({max: 2000});
const bullets = list(text({max: 200}), {max: 20});

export const placeSchema = z.object({
  ref: optionalText({max: 80}),
  name: text({max: 120}),
  nameKo: optionalText({max: 120}),
  category: choice(CATEGORIES),
  area: optionalText({max: 80}),
  concept: prose,
  vibe: prose,
  signatureCare: prose,
  highlights: bullets.optional(),
  photos: set(text({max: 300}), {max: MAX_PLACE_PHOTOS}).optional(),
  address: line,
  addressKo: line,
  phone: optionalText({max: 40}),
  nearestStation: line,
  lat: degrees,
  lng: degrees,
  directions: prose,
  refundPolicy: prose,
  facts: facts.optional(),
  hours: hours.nullish(),
  closedDates: set(date, {max: 400}).optional(),
  closedWeeks: list(closedWeek, {max: WEEKDAYS.length}).optional(),
  closedHolidays: set(choice(HOLIDAY_GROUPS), {
    max: HOLIDAY_GROUPS.length,
  }).optional(),
  slotMinutes: z.literal(SLOT_MINUTES, 'Use 30 or 60').optional(),
  requestsPaused: z.boolean().optional(),
  published: z.boolean().optional(),
});

export const programSchema = z.object({
  placeId: id,
  ref: optionalText({max: 80}),
  title: text({max: 120}),
  titleKo: optionalText({max: 120}),
  description: prose,
  includes: bullets.optional(),
  durationMin: wholeNumber({min: 5, max: 1440}).nullish(),
  priceKrw: wholeNumber({min: 0, max: MAX_PRICE_KRW}).nullish(),
  concerns: set(choice(CONCERNS), {max: CONCERNS.length}).optional(),
  active: z.boolean().optional(),
});
