// The one filter of the catalog. The server runs it for `GET /places`, and the
// app on the cards that it has stored.
import {areasOf, opensOn} from './cards.js';
import {kilometersTo} from './distance.js';
import {searchCards} from './search.js';

export const NO_FILTERS = {
  search: '',
  concern: [],
  category: [],
  area: [],
  maxPriceKrw: null,
  openOn: null,
};

export const PRICE_CAPS_KRW = [50_000, 100_000, 150_000, 200_000];

// Every place starts with these, so that one glowing review does not lead the list.
const ASSUMED_REVIEWS = {count: 5, rating: 4};
const LAST = Number.MAX_SAFE_INTEGER;

const standingOf = ({ratingAvg, ratingCount}) =>
  (ratingAvg * ratingCount + ASSUMED_REVIEWS.rating * ASSUMED_REVIEWS.count) /
  (ratingCount + ASSUMED_REVIEWS.count);

const leadingKeys = {
  recommended: (card, {relevance}) => -(relevance?.get(card) ?? 0),
  rating: card => -card.ratingAvg,
  price: card => card.fromPriceKrw ?? LAST,
  distance: (card, {position}) => kilometersTo(card, position) ?? LAST,
};

export const SORTS = Object.keys(leadingKeys);

/** Orders two `[leading key, standing, id]` ranks. */
export const compareRanks = (a, b) =>
  a[0] - b[0] || b[1] - a[1] || Number(a[2] > b[2]) - Number(a[2] < b[2]);

const anyOf = (chosen, holds) => chosen.length === 0 || chosen.some(holds);

const passes = (card, {concern, category, area, maxPriceKrw, openOn}) =>
  anyOf(concern, each => card.concerns.includes(each)) &&
  anyOf(category, each => card.category === each) &&
  anyOf(area, each => areasOf(card).includes(each)) &&
  (maxPriceKrw === null || (card.fromPriceKrw ?? LAST) <= maxPriceKrw) &&
  (openOn === null || opensOn(card, openOn));

/**
 * The cards that meet `criteria`, in order, as `{card, rank}`. Criteria are any
 * of `NO_FILTERS`, one of `SORTS` as `sort`, and a `position` to measure from.
 */
export function rankPlaces(cards, criteria) {
  const {search, sort, position, ...filters} = {...NO_FILTERS, ...criteria};
  const relevance = search.trim() ? searchCards(cards, search) : null;
  const leadingKeyOf = leadingKeys[sort ?? SORTS[0]];
  return (relevance ? [...relevance.keys()] : cards)
    .filter(card => passes(card, filters))
    .map(card => ({
      card,
      rank: [
        leadingKeyOf(card, {relevance, position}),
        standingOf(card),
        card.id,
      ],
    }))
    .sort((a, b) => compareRanks(a.rank, b.rank));
}

export const findPlaces = (cards, criteria) =>
  rankPlaces(cards, criteria).map(({card}) => card);
