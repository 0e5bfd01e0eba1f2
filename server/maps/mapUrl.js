import {hash} from 'node:crypto';
import {tileFileOf} from './tileFile.js';

// Maps are cached for good, so raise this when their look changes.
const STYLE_EDITION = 1;

/** Names all that a place's map is drawn from. Null when it has no map. */
export async function mapKeyOf(app, {lat, lng}) {
  const tileFile = tileFileOf(app);
  const isPinned = Number.isFinite(lat) && Number.isFinite(lng);
  if (!tileFile || !isPinned || !(await tileFile.covers({lat, lng}))) {
    return null;
  }
  const sources = [STYLE_EDITION, tileFile.edition, lat, lng];
  return hash('sha256', sources.join()).slice(0, 32);
}

/** The path of a place's street map, twice as wide as high, or null. */
export async function mapUrlOf(app, place) {
  const key = await mapKeyOf(app, place);
  return key && `/maps/${place.id}/${key}.webp`;
}
