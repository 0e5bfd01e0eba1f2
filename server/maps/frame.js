export const MAP_WIDTH = 1200;
export const MAP_HEIGHT = 600;

// About a kilometre across in Korea: the walk from a station.
const WORLD_PIXELS = 2 ** 14 * 2200;

function worldPixelOf({lat, lng}) {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lng / 360 + 0.5) * WORLD_PIXELS,
    y: (0.5 - mercator / (2 * Math.PI)) * WORLD_PIXELS,
  };
}

/** The tiles under the map of `point`, each with its place on it in pixels. */
export function tilesInFrame(point, zoom) {
  const centre = worldPixelOf(point);
  const size = WORLD_PIXELS / 2 ** zoom;
  const indexAt = pixel => Math.floor(pixel / size);

  function span(middle, length) {
    const start = middle - length / 2;
    const first = Math.max(indexAt(start), 0);
    const last = Math.min(indexAt(start + length), 2 ** zoom - 1);
    return Array.from({length: last - first + 1}, (_, step) => ({
      index: first + step,
      offset: (first + step) * size - start,
      holdsPin: first + step === indexAt(middle),
    }));
  }

  return span(centre.x, MAP_WIDTH).flatMap(column =>
    span(centre.y, MAP_HEIGHT).map(row => ({
      x: column.index,
      y: row.index,
      left: column.offset,
      top: row.offset,
      size,
      holdsPin: column.holdsPin && row.holdsPin,
    })),
  );
}
