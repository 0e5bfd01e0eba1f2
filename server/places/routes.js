import {choice, date, id, set, text, wholeNumber, z} from '@ongi/rules/fields';
import {compareRanks, rankPlaces, SORTS} from '@ongi/rules/places/filter';
import {MAX_PRICE_KRW, MAX_SEARCH_LENGTH} from '@ongi/rules/places/limits';
import {CATEGORIES, CONCERNS} from '@ongi/rules/places/vocabulary';
import {found} from '@ongi/rules/refusals';
import {idParams} from '../http/input.js';
import {pageOf, pageQuery} from '../http/paging.js';
import {placeDetail} from './detail.js';
import {bodyFor, bytesHeldBy, readyReply} from './readyReplies.js';

const MAX_LIST_BYTES = 16 * 1024 * 1024;
const MAX_DETAIL_BYTES = 32 * 1024 * 1024;
const MAX_REPEATS = 20;

const repeatable = item =>
  z
    .preprocess(value => [value].flat(), set(item, {max: MAX_REPEATS}))
    .optional();

const listQuery = pageQuery(z.number(), z.number(), id).extend({
  search: text({min: 0, max: MAX_SEARCH_LENGTH}).optional(),
  concern: repeatable(choice(CONCERNS)),
  category: repeatable(choice(CATEGORIES)),
  area: repeatable(text({max: 80})),
  maxPriceKrw: z
    .preprocess(Number, wholeNumber({min: 0, max: MAX_PRICE_KRW}))
    .optional(),
  openOn: date.optional(),
  // A traveler's position never leaves the phone.
  sort: choice(SORTS.filter(sort => sort !== 'distance')).optional(),
});

function listPage(cards, {limit, cursor, ...criteria}) {
  const ahead = rankPlaces(cards, criteria).filter(
    ({rank}) => !cursor || compareRanks(rank, cursor) > 0,
  );
  const page = pageOf(ahead, limit, ({rank}) => rank);
  return {...page, items: page.items.map(({card}) => card)};
}

export default async function placeRoutes(app) {
  const {catalog} = app;
  const readyList = catalog.rememberCatalogWide(
    MAX_LIST_BYTES,
    async (key, query) => readyReply(listPage(await catalog.cards(), query)),
    bytesHeldBy,
  );
  const readyDetail = catalog.rememberPerPlace(
    MAX_DETAIL_BYTES,
    async placeId => {
      const place = await catalog.place(placeId);
      return readyReply(
        await placeDetail(app, found(place?.published && place)),
      );
    },
    bytesHeldBy,
  );

  app.get('/places', {
    config: {access: 'anyone'},
    schema: {
      summary: 'The cards of the published places that match',
      querystring: listQuery,
    },
    async handler(request, reply) {
      const {query} = request;
      const ready = await readyList(JSON.stringify(query), query);
      return bodyFor(request, reply, ready);
    },
  });

  app.get('/places/:id', {
    config: {access: 'anyone'},
    schema: {
      summary: 'A published place with its programs and newest reviews',
      params: idParams,
    },
    handler: async (request, reply) =>
      bodyFor(request, reply, await readyDetail(request.params.id)),
  });
}
