export * from './chance.js';
export * from './colour.js';
export * from './lathe.js';
export * from './light.js';
export * from './plants.js';
export * from './props.js';
export * from './space.js';
export * from './svg.js';
