import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cardOf} from '@ongi/rules/places/cards';
import {kilometersTo} from '@ongi/rules/places/distance';
import {findPlaces, SORTS} from '@ongi/rules/places/filter';
import {isClosedOn} from '@ongi/rules/places/hours';
import {concernsMeantBy} from '@ongi/rules/places/search';
import {
  CATEGORIES,
  CONCERNS,
  WEEKS_OF_MONTH,
} from '@ongi/rules/places/vocabulary';
import {addDays, WEEKDAYS} from '@ongi/rules/time';
import * as fc from 'fast-check';

const TODAY = '2027-03-10';
const SEEDED = {seed: 2027, numRuns: 200};
const CITY_HALL = {lat: 37.5663, lng: 126.9779};

const placeWith = fields => ({
  id: fields.name,
  nameKo: null,
  category: 'spa',
  area: null,
  lat: null,
  lng: null,
  photos: [],
  ratingAvg: 0,
  ratingCount: 0,
  closedDates: [],
  holidayDates: [],
  programs: [],
  ...fields,
});
const cardsOf = places =>
  places.map(placeWith).map(place => cardOf(place, place.programs, TODAY));
const program = (title, priceKrw, ...concerns) => ({title, priceKrw, concerns});

const catalog = cardsOf([
  {
    id: 'pine',
    name: 'Pine Courtyard',
    nameKo: '솔마당',
    area: 'Bukchon, Seoul',
    nearestStation: 'Anguk, exit 2',
    lat: 37.5826,
    lng: 126.9836,
    ratingAvg: 4.8,
    ratingCount: 40,
    programs: [program('Hot Stone Ritual', 120_000, 'jet lag care', 'fatigue')],
  },
  {
    id: 'creme',
    name: 'Crème Atelier',
    category: 'aesthetic',
    area: 'Gangnam, Seoul',
    lat: 37.4979,
    lng: 127.0276,
    ratingAvg: 5,
    ratingCount: 1,
    programs: [
      program('Snail Facial', 90_000, 'puffiness'),
      program('Pine Mask', 40_000),
    ],
  },
  {
    id: 'kim',
    name: "Kim's Hands",
    category: 'bodycare',
    area: 'Myeongdong, Seoul',
    programs: [program('Deep Tissue', null, 'muscle tension')],
  },
  {
    id: 'shore',
    name: 'The Shore',
    category: 'holistic',
    area: 'Haeundae, Busan',
    lat: 35.1587,
    lng: 129.1604,
    ratingAvg: 3.5,
    ratingCount: 8,
    programs: [program('Sound Bath', 0, 'stress')],
  },
]);
const found = criteria =>
  findPlaces(catalog, criteria)
    .map(({id}) => id)
    .join(' ');

function assertSearches(expected) {
  const actual = Object.keys(expected).map(search => [search, found({search})]);
  assert.deepEqual(Object.fromEntries(actual), expected);
}

test('search reads names, areas, stations, programs and concerns, whatever the case, accents or spacing', () =>
  assertSearches({
    '  COURTYARD ': 'pine',
    creme: 'creme',
    Hǎeundae: 'shore',
    kims: 'kim',
    'Kim’s': 'kim',
    anguk: 'pine',
    'deep tis': 'kim',
    'jet lag care': 'pine',
    'body care': 'kim',
    facials: 'creme',
    hotstone: 'pine',
    'Myeong-dong': 'kim',
    마당: 'pine',
    the: 'shore',
  }));

test("search knows a traveler's words", () =>
  assertSearches({
    jetlag: 'pine',
    'jet-lagged': 'pine',
    "I can't sleep": 'pine',
    'tired legs': 'pine',
    'sore shoulders': 'kim',
    'sore shoul': 'kim',
    'lower back pain': 'kim',
    'massage in Seoul': 'kim',
    'puffy face': 'creme',
    'stressed out': 'shore',
  }));

test('search forgives typos', () =>
  assertSearches({
    cortyard: 'pine',
    kangnam: 'creme',
    pusan: 'shore',
    bsuan: 'shore',
    masage: 'kim',
    massgae: 'kim',
    myungdong: 'kim',
    'sore sholders': 'kim',
    pufiness: 'creme',
    jetlga: 'pine',
  }));

test('search lets no near miss in', () =>
  assertSearches({
    nail: '',
    wine: '',
    dentist: '',
    sauna: '',
    'puffy busan': '',
    '%': '',
    '.*': '',
    sore: 'kim',
    shore: 'shore',
  }));

test('a match in the name comes first', () => {
  const cards = cardsOf([
    {
      name: 'Loved',
      ratingAvg: 5,
      ratingCount: 90,
      programs: [program('Pine Bath', null)],
    },
    {name: 'Pine House'},
  ]);
  assert.deepEqual(
    findPlaces(cards, {search: 'pine'}).map(({name}) => name),
    ['Pine House', 'Loved'],
  );
});

test('a place known for a need comes before one that also offers it', () => {
  const cards = cardsOf([
    {
      name: 'Loved',
      ratingAvg: 5,
      ratingCount: 90,
      programs: [program('Bath', null, 'stress', 'fatigue', 'muscle tension')],
    },
    {name: 'Expert', programs: [program('Bath', null, 'muscle tension')]},
  ]);
  assert.deepEqual(findPlaces(cards, {search: 'stiff'}), [cards[1], cards[0]]);
  assert.deepEqual(concernsMeantBy('jetlag care in Seoul'), ['jet lag care']);
});

test('each sort puts places without its value last', () => {
  assert.equal(found({}), 'pine creme kim shore');
  assert.equal(found({sort: 'rating'}), 'creme pine shore kim');
  assert.equal(found({sort: 'price'}), 'shore creme pine kim');
  assert.equal(
    found({sort: 'distance', position: CITY_HALL}),
    'pine creme shore kim',
  );
  assert.equal(Math.round(kilometersTo(catalog[3], CITY_HALL)), 331);
});

const someDate = fc.nat(40).map(days => addDays(TODAY, days));
const somePrice = fc.option(fc.constantFrom(0, 50_000, 50_001, 200_000));
const somePlaces = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    name: fc.stringMatching(/^[a-zA-Zé솔][a-zé솔0-9 '&-]{0,20}$/),
    category: fc.constantFrom(...CATEGORIES),
    area: fc.constantFrom(null, 'Jeju', 'Bukchon, Seoul', 'Gangnam, Seoul'),
    ratingAvg: fc.constantFrom(3, 4.5),
    ratingCount: fc.nat(2),
    hours: fc.option(
      fc
        .subarray(WEEKDAYS)
        .map(days =>
          Object.fromEntries(days.map(day => [day, ['10:00', '20:00']])),
        ),
    ),
    closedDates: fc.array(someDate),
    holidayDates: fc.array(someDate, {maxLength: 3}),
    closedWeeks: fc.array(
      fc.record({
        weekday: fc.constantFrom(...WEEKDAYS),
        weeks: fc.subarray(WEEKS_OF_MONTH),
      }),
      {maxLength: 2},
    ),
    programs: fc.array(
      fc.record({
        title: fc.constant('Bath'),
        priceKrw: somePrice,
        concerns: fc.subarray(CONCERNS),
      }),
      {maxLength: 3},
    ),
  }),
  {minLength: 1, selector: ({id}) => id},
);
const someCriteria = fc.record({
  concern: fc.subarray(CONCERNS, {maxLength: 2}),
  category: fc.subarray(CATEGORIES),
  area: fc.subarray(['Jeju', 'Seoul', 'Gangnam, Seoul']),
  maxPriceKrw: somePrice,
  openOn: fc.option(someDate, {freq: 2}),
  sort: fc.constantFrom(...SORTS),
});

test('filters match any within a group and all across groups, in an order that the input does not sway', () => {
  fc.assert(
    fc.property(somePlaces, someCriteria, (places, criteria) => {
      const {concern, category, area, maxPriceKrw, openOn} = criteria;
      const expected = places
        .filter(place => !category.length || category.includes(place.category))
        .filter(
          place =>
            !area.length || area.some(each => place.area?.endsWith(each)),
        )
        .filter(place => !openOn || !isClosedOn(place, openOn))
        .filter(
          ({programs}) =>
            !concern.length ||
            programs
              .flatMap(({concerns}) => concerns)
              .some(each => concern.includes(each)),
        )
        .filter(
          ({programs}) =>
            maxPriceKrw === null ||
            programs.some(
              ({priceKrw}) => priceKrw !== null && priceKrw <= maxPriceKrw,
            ),
        );
      const idsOf = list => list.map(({id}) => id);
      const actual = idsOf(findPlaces(cardsOf(places), criteria));
      assert.deepEqual(actual.toSorted(), idsOf(expected).sort());
      assert.deepEqual(
        idsOf(findPlaces(cardsOf(places).reverse(), criteria)),
        actual,
      );
    }),
    SEEDED,
  );
});

test('a place is found by its own name, and any text is safe to search for', () => {
  fc.assert(
    fc.property(somePlaces, fc.string({unit: 'binary'}), (places, text) => {
      const cards = cardsOf(places);
      assert.ok(
        findPlaces(cards, {search: cards[0].name.toUpperCase()}).includes(
          cards[0],
        ),
      );
      assert.ok(
        findPlaces(cards, {search: text}).every(card => cards.includes(card)),
      );
    }),
    SEEDED,
  );
});
