// A drawing is SVG text, or a list of drawings from back to front.
import {reseed} from './chance.js';

export const WIDTH = 1200;
const HEIGHT = 900;

const definitions = new Map();

const flat = drawing => [drawing].flat(Infinity).filter(Boolean).join('');

function tag(name, attributes, content) {
  const written = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${value}"`,
  );
  return `<${name}${written.join('')}>${flat(content)}</${name}>`;
}

function define(name, attributes, content) {
  const key = tag(name, attributes, content);
  if (!definitions.has(key)) {
    const id = `d${definitions.size}`;
    definitions.set(key, {id, markup: tag(name, {id, ...attributes}, content)});
  }
  return `url(#${definitions.get(key).id})`;
}

const stops = colours =>
  colours.map((colour, index) =>
    tag('stop', {offset: index / (colours.length - 1), 'stop-color': colour}),
  );

export const down = (...colours) =>
  define('linearGradient', {x2: 0, y2: 1}, stops(colours));
export const across = (...colours) =>
  define('linearGradient', {}, stops(colours));
export const outward = (...colours) =>
  define('radialGradient', {}, stops(colours));
/** For something round that is lit from the upper left. */
export const rounded = (...colours) =>
  define('radialGradient', {cx: 0.36, cy: 0.26, r: 0.85}, stops(colours));

export const rect = (x, y, width, height, fill, rx = 0) =>
  tag('rect', {x, y, width, height, fill, rx});
export const wash = fill => rect(0, 0, WIDTH, HEIGHT, fill);
export const oval = (cx, cy, rx, ry, fill) =>
  tag('ellipse', {cx, cy, rx, ry, fill});
export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);
export const path = (d, fill) => tag('path', {d, fill});
export const polygon = (points, fill) => path(`M${points.join(' ')}Z`, fill);

export const arch = (x, top, radius, bottom, fill) =>
  path(
    `M${x - radius},${bottom}V${top + radius}a${radius},${radius} 0 0 1 ${2 * radius},0V${bottom}Z`,
    fill,
  );

const pen = (stroke, width) => ({
  fill: 'none',
  stroke,
  'stroke-width': width,
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
});

export const curve = (d, colour, width) =>
  tag('path', {d, ...pen(colour, width)});
export const line = (points, colour, width) =>
  curve(`M${points.join(' ')}`, colour, width);
export const ring = (cx, cy, rx, ry, colour, width) =>
  tag('ellipse', {cx, cy, rx, ry, ...pen(colour, width)});

export const faint = (opacity, ...drawing) => tag('g', {opacity}, drawing);
export const at = (x, y, scale, ...drawing) =>
  tag('g', {transform: `translate(${x} ${y}) scale(${scale})`}, drawing);
export const turned = (degrees, ...drawing) =>
  tag('g', {transform: `rotate(${degrees})`}, drawing);
export const stretched = (x, y, ...drawing) =>
  tag('g', {transform: `scale(${x} ${y})`}, drawing);
export const inside = (shape, ...drawing) =>
  tag('g', {'clip-path': define('clipPath', {}, shape)}, drawing);

const blurring =
  margin =>
  (stdDeviation, ...drawing) => {
    const size = 1 + 2 * margin;
    const region = {x: -margin, y: -margin, width: size, height: size};
    const filter = define(
      'filter',
      {...region, 'color-interpolation-filters': 'sRGB'},
      tag('feGaussianBlur', {stdDeviation}),
    );
    return tag('g', {filter}, drawing);
  };

export const soft = blurring(0.25);
/** For large things, where a wide margin would be most of the drawing time. */
export const hazy = blurring(0.03);

export function svgOf(scene) {
  definitions.clear();
  reseed();
  const drawing = scene();
  const defined = [...definitions.values()].map(({markup}) => markup);
  return tag(
    'svg',
    {xmlns: 'http://www.w3.org/2000/svg', width: WIDTH, height: HEIGHT},
    [tag('defs', {}, defined), drawing],
  );
}
