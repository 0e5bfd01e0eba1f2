import {VectorTile, VectorTileFeature} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {MAP_HEIGHT, MAP_WIDTH} from './frame.js';

// A wide road just outside the frame still reaches into it.
const BLEED = 20;

function featuresOf(layer, {left, top, size}) {
  const scale = size / layer.extent;
  const onMap = (x, y) => [left + x * scale, top + y * scale];
  function isInFrame(feature) {
    const [west, north, east, south] = feature.bbox();
    const [x0, y0] = onMap(west, north);
    const [x1, y1] = onMap(east, south);
    return (
      x1 > -BLEED &&
      y1 > -BLEED &&
      x0 < MAP_WIDTH + BLEED &&
      y0 < MAP_HEIGHT + BLEED
    );
  }
  return Array.from({length: layer.length}, (_, index) => layer.feature(index))
    .filter(isInFrame)
    .map(feature => ({
      properties: feature.properties,
      isArea: VectorTileFeature.types[feature.type] === 'Polygon',
      lines: feature
        .loadGeometry()
        .map(line => line.map(({x, y}) => onMap(x, y))),
    }));
}

/**
 * Gives a function that finds what shows of a layer, or of some of its classes.
 * A feature's `lines` hold `[x, y]` points in the map's pixels.
 */
export function readFeatures(tiles) {
  const decoded = tiles.map(tile => ({
    ...tile,
    layers: new VectorTile(new PbfReader(tile.data)).layers,
  }));
  const featuresByLayer = {};
  return (name, classes) => {
    featuresByLayer[name] ??= decoded
      .filter(({layers}) => layers[name])
      .flatMap(tile => featuresOf(tile.layers[name], tile));
    return featuresByLayer[name].filter(
      ({properties}) => !classes || classes.includes(properties.class),
    );
  };
}
