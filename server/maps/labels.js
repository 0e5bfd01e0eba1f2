// Finds room for names. Each takes up a row of discs that no other may touch.
import {MAP_HEIGHT, MAP_WIDTH} from './frame.js';
import {latinNameOf} from './names.js';
import {ROADS, STATIONS, textSizes} from './style.js';

const MAX_STATIONS = 3;
const LETTER_WIDTH = textSizes.name * 0.5;
const CLEARANCE = 44;
const STEP = 20;
const MAX_DRIFT_FROM_ROAD = 12;
const MARGIN = 24;
const CREDIT_MARGIN = 56;
export const STATION_RADIUS = 18;

const CENTRE = [MAP_WIDTH / 2, MAP_HEIGHT / 2];
const PIN_DISCS = [
  [0, 0],
  [-20, -40],
  [20, -40],
  [-20, -80],
  [20, -80],
].map(([x, y]) => [CENTRE[0] + x, CENTRE[1] + y]);

const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

const moved = ([x, y], angle, by) => [
  x + Math.cos(angle) * by,
  y + Math.sin(angle) * by,
];

const nearestFirst = (a, b) =>
  distance(a.point, CENTRE) - distance(b.point, CENTRE);

const isOnMap = ([x, y]) =>
  x > MARGIN &&
  x < MAP_WIDTH - MARGIN &&
  y > MARGIN &&
  y < MAP_HEIGHT - (x > CENTRE[0] ? CREDIT_MARGIN : MARGIN);

function discsOf({name, point, angle}) {
  const width = name.length * LETTER_WIDTH;
  const gaps = Math.ceil(width / STEP);
  return Array.from({length: gaps + 1}, (_, index) =>
    moved(point, angle, (index / gaps - 0.5) * width),
  );
}

/** Close-set points of a line, each with the angle at which text stands upright. */
const spotsAlong = line =>
  line.slice(1).flatMap((end, index) => {
    const [from, to] = [line[index], end].sort((a, b) => a[0] - b[0]);
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const count = Math.ceil(distance(from, to) / MAX_DRIFT_FROM_ROAD);
    return Array.from({length: count}, (_, step) => ({
      point: moved(from, angle, step * MAX_DRIFT_FROM_ROAD),
      angle,
    }));
  });

/** A road comes in many short pieces, which its name joins. */
function spotsByName(roads) {
  const spots = new Map();
  for (const {properties, lines} of roads) {
    const name = latinNameOf(properties);
    if (name) {
      const shown = lines
        .flatMap(spotsAlong)
        .filter(({point}) => isOnMap(point));
      spots.set(name, shown.concat(spots.get(name) ?? []));
    }
  }
  return spots;
}

/** Gives `stations` and `roadNames`, each `{name, point, angle}`. */
export function placeLabels(find) {
  const taken = [...PIN_DISCS];
  const isFree = disc =>
    isOnMap(disc) && taken.every(other => distance(disc, other) > CLEARANCE);

  const stations = [];
  const stops = find('poi', STATIONS)
    .map(({properties, lines}) => ({
      name: latinNameOf(properties),
      point: lines[0][0],
      angle: 0,
    }))
    .sort(nearestFirst);
  for (const stop of stops.filter(({name}) => name)) {
    const label = [1, -1]
      .map(way => ({
        ...stop,
        point: moved(stop.point, Math.PI / 2, way * (STATION_RADIUS + 23)),
      }))
      .find(each => discsOf(each).every(isFree));
    const isNew = stations.every(({name}) => name !== stop.name);
    if (
      label &&
      isNew &&
      isFree(stop.point) &&
      stations.length < MAX_STATIONS
    ) {
      stations.push({...label, mark: stop.point});
      taken.push(stop.point, ...discsOf(label));
    }
  }

  const roadNames = [];
  for (const {classes, namedUpTo} of ROADS.toReversed()) {
    for (const [name, spots] of spotsByName(
      find('transportation_name', classes),
    )) {
      const isOnRoad = disc =>
        spots.some(({point}) => distance(point, disc) < MAX_DRIFT_FROM_ROAD);
      const label =
        roadNames.length < namedUpTo &&
        spots
          .map(spot => ({...spot, name}))
          .sort(nearestFirst)
          .find(each =>
            discsOf(each).every(disc => isFree(disc) && isOnRoad(disc)),
          );
      if (label) {
        roadNames.push(label);
        taken.push(...discsOf(label));
      }
    }
  }
  return {stations, roadNames};
}
