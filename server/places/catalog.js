import {LRUCache} from 'lru-cache';
import {createCardShelf} from './cards.js';
import {loadPlace} from './records.js';

const MAX_CACHED_PLACES = 5000;

/**
 * What this server remembers of places. Triggers announce every change to a
 * place, its programs or its reviews, and all that was made from it is dropped.
 */
export function createCatalog({db, bus, clock}) {
  const perPlaceCaches = [];
  const catalogWideCaches = [];
  const shelf = createCardShelf({db, bus, clock});

  const remembering = caches => (max, load, sizeOf) => {
    const cache = new LRUCache({maxSize: max});
    caches.push(cache);

    // Keeping the promise lets a change drop a load that is still under way.
    function keep(key, loading) {
      const takeOut = () => cache.peek(key) === loading && cache.delete(key);
      cache.set(key, loading, {size: 1});
      loading.then(value => {
        if (sizeOf && takeOut()) {
          cache.set(key, loading, {size: sizeOf(value)});
        }
      }, takeOut);
    }

    return (key, ...rest) => {
      let value = cache.get(key);
      if (!value) {
        value = load(key, ...rest);
        if (bus.listening) {
          keep(key, value);
        }
      }
      return value;
    };
  };

  function forget(placeId) {
    shelf.forget(placeId);
    perPlaceCaches.forEach(cache =>
      placeId ? cache.delete(placeId) : cache.clear(),
    );
    catalogWideCaches.forEach(cache => cache.size > 0 && cache.clear());
  }
  bus.on('place_changed', forget);
  bus.on('lost', forget);

  const rememberPerPlace = remembering(perPlaceCaches);
  return {
    /**
     * `(max, async placeId => value, sizeOf?)`: kept until that place changes.
     * `max` counts values, or else the units of `sizeOf(value)`.
     */
    rememberPerPlace,
    /** The same with `async (key, ...rest) => value`: kept until any place changes. */
    rememberCatalogWide: remembering(catalogWideCaches),
    place: rememberPerPlace(MAX_CACHED_PLACES, id =>
      loadPlace({db, clock}, id),
    ),
    /** The cards of all published places, in no order. */
    cards: shelf.cards,
    /**
     * Drops one place, or all. A route calls it after its write commits, since
     * the writer's next read can arrive before the announcement does.
     */
    forget,
  };
}
