import {readFileSync} from 'node:fs';
import Mustache from 'mustache';
import {readFeatures} from './features.js';
import {MAP_HEIGHT, MAP_WIDTH} from './frame.js';
import {placeLabels, STATION_RADIUS} from './labels.js';
import {AREAS, colours, CREDIT, ROADS, STREAMS, textSizes} from './style.js';

const template = readFileSync(
  new URL('map.svg.mustache', import.meta.url),
  'utf8',
);

const outlineOf = features =>
  features
    .flatMap(({lines}) => lines)
    .map(line => `M${line.flat().map(pixel => pixel.toFixed(1))}`)
    .join('');

const areasOf = find =>
  AREAS.map(({layer, classes, fill}) => ({
    fill,
    outline: outlineOf(find(layer, classes).filter(({isArea}) => isArea)),
  }));

function strokesOf(find) {
  const aboveGround = (layer, classes) =>
    outlineOf(
      find(layer, classes).filter(
        ({isArea, properties}) => !isArea && properties.brunnel !== 'tunnel',
      ),
    );
  const rails = aboveGround('transportation', ['rail', 'transit']);
  const roads = ROADS.map(road => ({
    ...road,
    outline: aboveGround('transportation', road.classes),
  }));
  return [
    {
      outline: aboveGround('waterway', STREAMS.classes),
      colour: colours.water,
      width: STREAMS.width,
    },
    // All edges go under all fills, so that roads flow into each other.
    ...roads.map(({outline, edge, width}) => ({
      outline,
      colour: edge,
      width: width + 3,
    })),
    ...roads.map(({outline, fill, width}) => ({outline, colour: fill, width})),
    {outline: rails, colour: colours.rail, width: 5},
    {outline: rails, colour: colours.paper, width: 2, dashed: true},
  ];
}

/** The map of the tiles that `tilesAround` gave. */
export function mapSvg(tiles) {
  const find = readFeatures(tiles);
  const {stations, roadNames} = placeLabels(find);
  const written = colour => label => ({
    ...label,
    colour,
    degrees: (label.angle * 180) / Math.PI,
  });
  return Mustache.render(template, {
    mapWidth: MAP_WIDTH,
    mapHeight: MAP_HEIGHT,
    colours,
    textSizes,
    areas: areasOf(find),
    strokes: strokesOf(find),
    stations,
    stationRadius: STATION_RADIUS,
    labels: [
      ...roadNames.map(written(colours.roadName)),
      ...stations.map(written(colours.stationName)),
    ],
    pin: [MAP_WIDTH / 2, MAP_HEIGHT / 2],
    credit: CREDIT,
  });
}
