import {hash} from 'node:crypto';
import {tileFileOf} from './tileFile.js';

// Maps are cached for good, so raise this when their look changes.
const STYLE_EDITION = 1;

/** A name made from all that the map is drawn from. Null for a place with no map. */
export async function mapFileNameOf(app, {lat, lng}) {
  const tileFile = tileFileOf(app);
  const isPinned = Number.isFinite(lat) && Number.isFinite(lng);
  if (!tileFile || !isPinned || !(await tileFile.covers({lat, lng}))) {
    return null;
  }
  const sources = [STYLE_EDITION, tileFile.edition, lat, lng];
  return `${hash('sha256', sources.join()).slice(0, 32)}.webp`;
}

/** The path of a saved place's street map, twice as wide as high, or null. */
export async function mapUrlOf(app, place) {
  const name = place.id ? await mapFileNameOf(app, place) : null;
  return name && `/maps/${place.id}/${name}`;
}
