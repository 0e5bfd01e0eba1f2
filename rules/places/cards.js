import {weekdayOf, WEEKDAYS} from '../time.js';
import {isExtraClosing} from './hours.js';

/** How many of a card's concerns count as what the place is known for. */
export const TOP_CONCERNS = 2;
const TOP_RATED = {ratingAvg: 4.7, ratingCount: 3};

/** The distinct values of a list, the most frequent first. */
export function byFrequency(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/**
 * All that a list needs to show, search and filter a place, given with its
 * active programs. Phones keep one for every place, so it holds nothing more.
 */
export function cardOf(place, programs, today) {
  const prices = programs
    .map(({priceKrw}) => priceKrw)
    .filter(price => price !== null);
  return {
    id: place.id,
    name: place.name,
    nameKo: place.nameKo,
    category: place.category,
    area: place.area,
    nearestStation: place.nearestStation,
    lat: place.lat,
    lng: place.lng,
    photos: place.photos.slice(0, 1),
    ratingAvg: place.ratingAvg,
    ratingCount: place.ratingCount,
    concerns: byFrequency(programs.flatMap(({concerns}) => concerns)),
    programTitles: programs.map(({title}) => title),
    fromPriceKrw: prices.length > 0 ? Math.min(...prices) : null,
    closedWeekdays: WEEKDAYS.filter(weekday => !place.hours?.[weekday]),
    closedWeeks: place.closedWeeks,
    closedDates: [...place.closedDates, ...place.holidayDates].filter(
      date => date >= today,
    ),
  };
}

export const opensOn = (card, date) =>
  !card.closedWeekdays.includes(weekdayOf(date)) && !isExtraClosing(card, date);

export const isTopRated = card =>
  card.ratingAvg >= TOP_RATED.ratingAvg &&
  card.ratingCount >= TOP_RATED.ratingCount;

/** "Bukchon, Seoul" lies in "Seoul" and in "Bukchon, Seoul". */
export const areasOf = ({area}) =>
  area ? [...new Set([area.split(',').at(-1).trim() || area, area])] : [];
