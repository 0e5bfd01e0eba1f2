import {hash} from 'node:crypto';
import {open} from 'node:fs/promises';
import {SettingsError} from '../settings.js';
import {tilesInFrame} from './frame.js';

// The OpenMapTiles schema has its streets and buildings at this zoom.
const ZOOM = 14;
// A PMTiles file keeps its header and root directory within these first bytes.
const HEAD_BYTES = 16_384;

const tileFiles = new WeakMap();

/** Undefined on a server without MAP_TILES. */
export const tileFileOf = app => tileFiles.get(app.settings);

async function readTileFile(file, path) {
  const {PMTiles, TileType} = await import('pmtiles');
  async function getBytes(position, length) {
    const bytes = new Uint8Array(length);
    await file.read(bytes, 0, length, position);
    return {data: bytes.buffer};
  }
  const archive = new PMTiles({getBytes, getKey: () => path});
  const {tileType, minZoom, maxZoom, tileDataOffset, tileDataLength} =
    await archive.getHeader();
  if ((await file.stat()).size < tileDataOffset + tileDataLength) {
    throw new Error('it is cut off');
  }
  if (tileType !== TileType.Mvt || minZoom > ZOOM || maxZoom < ZOOM) {
    throw new Error(`it has no vector tiles at zoom ${ZOOM}`);
  }
  const head = await getBytes(0, HEAD_BYTES);
  const dataOf = async ({x, y}) => (await archive.getZxy(ZOOM, x, y))?.data;

  return {
    /** The same on every server that has the same file. */
    edition: hash('sha256', Buffer.from(head.data)),

    async covers(point) {
      const tile = tilesInFrame(point, ZOOM).find(({holdsPin}) => holdsPin);
      return Boolean(tile && (await dataOf(tile)));
    },

    async tilesAround(point) {
      const tiles = await Promise.all(
        tilesInFrame(point, ZOOM).map(async tile => ({
          ...tile,
          data: await dataOf(tile),
        })),
      );
      return tiles.filter(({data}) => data);
    },
  };
}

/** Opens MAP_TILES for as long as the server runs. */
export async function openTileFile(app) {
  const path = app.settings.MAP_TILES;
  let file;
  try {
    file = await open(path);
    tileFiles.set(app.settings, await readTileFile(file, path));
  } catch (error) {
    await file?.close();
    throw new SettingsError(
      `Set MAP_TILES to a PMTiles file of vector tiles, or leave it out. Cannot use ${path}: ${error.message}`,
    );
  }
  app.addHook('onClose', () => file.close());
}
