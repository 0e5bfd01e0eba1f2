// Layers and classes are those of the OpenMapTiles schema. Sizes are pixels,
// of which a phone shows about three to the point.

export const CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

export const colours = {
  land: '#ECF0EE',
  water: '#B3E6EE',
  rail: '#B4BEBE',
  roadName: '#5F5F5F',
  stationName: '#313131',
  station: '#00909E',
  pin: '#00726C',
  paper: '#FFFFFF',
};

export const textSizes = {name: 33, credit: 25};

/** From the bottom up. */
export const AREAS = [
  {layer: 'landcover', classes: ['grass', 'farmland'], fill: '#DAEDDC'},
  {layer: 'landcover', classes: ['wood'], fill: '#CCE5D2'},
  {layer: 'landcover', classes: ['sand'], fill: '#F5EDD2'},
  {layer: 'landuse', classes: ['pitch', 'playground'], fill: '#DAEDDC'},
  {layer: 'water', fill: colours.water},
  {layer: 'building', fill: '#DFE4E2'},
];

export const STREAMS = {classes: ['river', 'canal', 'stream'], width: 8};

const side = {fill: '#FFFFFF', edge: '#D5DCD9', namedUpTo: 3};
const main = {fill: '#FFFFFF', edge: '#C6CFCD', namedUpTo: 6};
const through = {fill: '#FCF4D9', edge: '#E3D5A6', namedUpTo: 6};

/** From the least to the greatest. A road is named until the map has `namedUpTo` names. */
export const ROADS = [
  {classes: ['path', 'track', 'service'], width: 4, ...side, namedUpTo: 0},
  {classes: ['minor', 'pedestrian'], width: 7, ...side},
  {classes: ['tertiary'], width: 14, ...main},
  {classes: ['secondary'], width: 18, ...main},
  {classes: ['primary', 'trunk', 'motorway'], width: 22, ...through},
];

/** The schema's class, and the one that some tile files have in its place. */
export const STATIONS = ['railway', 'station'];
