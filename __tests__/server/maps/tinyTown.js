import GeoJSONVT from 'geojson-vt';
import {PbfWriter} from 'pbf';
import {Compression, TileType, zxyToTileId} from 'pmtiles';
import vtpbf from 'vt-pbf';

const ZOOM = 14;
const ROW = 6344;
const COLUMNS = [13970, 13971];

/** On the edge between the town's two tiles. */
export const TOWN = {lat: 37.5707, lng: (13971 / 2 ** ZOOM) * 360 - 180};

// Steps of 0.001°, which on the map are 100 pixels east or 126 north.
const spot = (east, north) => [TOWN.lng + east / 1000, TOWN.lat + north / 1000];

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: {type, coordinates},
  properties,
});

const square = (east, north, properties) =>
  feature(
    'Polygon',
    [
      [
        spot(east, north),
        spot(east + 1, north),
        spot(east + 1, north + 1),
        spot(east, north + 1),
        spot(east, north),
      ],
    ],
    properties,
  );

const way = (north, properties, [west, east] = [-7, 7]) =>
  feature('LineString', [spot(west, north), spot(east, north)], properties);

// No piece of the main road is as long as its name.
const mainRoad = [-3, -2, -1, 0, 1, 2].map(west =>
  way(-1, {class: 'primary', 'name:latin': '세종대로'}, [west, west + 1]),
);

const ways = [
  ...mainRoad,
  way(2, {
    class: 'secondary',
    name: '빵길',
    'name:en': 'Salt & "Pepper" Street',
  }),
  way(-1.6, {class: 'primary', brunnel: 'tunnel'}),
  way(0, {class: 'tertiary', name: 'Under the pin'}, [-1.2, 1.2]),
];

const layers = {
  water: [square(-4.5, 0.5, {class: 'lake'})],
  landcover: [square(3.5, 0.5, {class: 'wood'})],
  building: [square(1.5, 0.5, {})],
  transportation: ways,
  transportation_name: ways,
  poi: [
    feature('Point', spot(-3, 0), {class: 'railway', name: '안국'}),
    feature('Point', spot(3, 0), {class: 'station', name: '시청'}),
    feature('Point', spot(5, 0), {class: 'cafe', name: 'Beans'}),
  ],
};

const encodeTile = x =>
  vtpbf.fromGeojsonVt(
    Object.fromEntries(
      Object.entries(layers).map(([name, features]) => [
        name,
        new GeoJSONVT({type: 'FeatureCollection', features}).getTile(
          ZOOM,
          x,
          ROW,
        ) ?? {features: []},
      ]),
    ),
  );

function encodeDirectory(tiles) {
  const writer = new PbfWriter();
  [
    tiles.length,
    ...tiles.map(({id}, index) => id - (tiles[index - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map(({bytes}) => bytes.length),
    // An offset plus one, or zero for "right after the last".
    ...tiles.map((tile, index) => (index === 0 ? 1 : 0)),
  ].forEach(value => writer.writeVarint(value));
  return writer.finish();
}

/** The bytes of a version 3 PMTiles file. */
export function tinyTown({tileType = TileType.Mvt, metadata = {}} = {}) {
  const tiles = COLUMNS.map(x => ({
    id: zxyToTileId(ZOOM, x, ROW),
    bytes: encodeTile(x),
  })).sort((a, b) => a.id - b.id);
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    encodeDirectory(tiles),
    Buffer.from(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(tiles.map(({bytes}) => bytes)),
  ];

  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  sections.forEach(({length}, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(length, 16 + index * 16);
    offset += length;
  });
  header.set([Compression.None, Compression.None, tileType, ZOOM, ZOOM], 97);
  return Buffer.concat([header, ...sections]);
}
