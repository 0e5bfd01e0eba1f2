import {LRUCache} from 'lru-cache';
import {loadPlace} from './records.js';

const MAX_CACHED_PLACES = 5000;

/**
 * What this server remembers of places. Triggers announce every change to a
 * place, its programs or its reviews, and all that was made from it is dropped.
 */
export function createCatalog({db, bus, clock}) {
  const perPlaceCaches = [];
  const catalogWideCaches = [];

  const remembering = caches => (max, load) => {
    const cache = new LRUCache({max});
    caches.push(cache);
    // Keeping the promise lets a change drop a load that is still under way.
    return (key, ...rest) => {
      let value = cache.get(key);
      if (!value) {
        value = load(key, ...rest);
        if (bus.listening) {
          cache.set(key, value);
          value.catch(() => cache.delete(key));
        }
      }
      return value;
    };
  };

  function forget(placeId) {
    perPlaceCaches.forEach(cache =>
      placeId ? cache.delete(placeId) : cache.clear(),
    );
    catalogWideCaches.forEach(cache => cache.size > 0 && cache.clear());
  }
  bus.on('place_changed', forget);
  bus.on('lost', forget);

  const rememberPerPlace = remembering(perPlaceCaches);
  return {
    /** `(max, async placeId => value)`: kept until that place changes. */
    rememberPerPlace,
    /** `(max, async (key, ...rest) => value)`: kept until any place changes. */
    rememberCatalogWide: remembering(catalogWideCaches),
    place: rememberPerPlace(MAX_CACHED_PLACES, id =>
      loadPlace({db, clock}, id),
    ),
    /**
     * Drops one place, or all. A route calls it after its write commits, since
     * the writer's next read can arrive before the announcement does.
     */
    forget,
  };
}
