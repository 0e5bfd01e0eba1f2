import {between, spread, times} from './chance.js';
import {shade, sheer} from './colour.js';
import {down, hazy, outward, oval, polygon, ring, soft} from './svg.js';

export const glow = (x, y, rx, ry, colour, strength = 0.7) =>
  oval(
    x,
    y,
    rx,
    ry,
    outward(
      ...[1, 0.62, 0.28, 0.08, 0].map(share => sheer(colour, strength * share)),
    ),
  );

export const shadow = (x, y, rx, ry, strength = 0.5) =>
  oval(
    x,
    y,
    rx,
    ry,
    outward(...[1, 0.92, 0.7, 0.25, 0].map(share => shade(strength * share))),
  );

export const vignette = (strength = 0.3) =>
  oval(
    600,
    430,
    860,
    700,
    outward(
      ...[0, 0, 0.08, 0.7].map(share => sheer('#2a1408', strength * share)),
    ),
  );

/** Rays that start along `width` from a point and travel by `[dx, dy]`. */
export const shafts = ([x, y], width, [dx, dy], strength = 0.35) =>
  hazy(
    7,
    times(6, (index, share) => {
      const left = x + share * width;
      const breadth = (between(0.3, 0.9) * width) / 6;
      const end = left + dx + share * width * 0.35;
      const top = [
        [left, y],
        [left + breadth, y],
      ];
      return polygon(
        [...top, [end + breadth * 1.8, y + dy], [end, y + dy]],
        down(
          ...[0.5, 1, 0.55, 0].map(part => sheer('#fff4d2', strength * part)),
        ),
      );
    }),
  );

export const steam = (
  x,
  y,
  {width, height, wisps = 4, body = 16, strength = 0.5},
) =>
  soft(
    body / 2.6,
    times(wisps, (index, share) => {
      const [phase, rise] = [spread(3), height * between(0.7, 1)];
      const edge = sign =>
        times(24, (step, t) => [
          x +
            (share - 0.5) * width +
            Math.sin(phase + t * 8) * body * 2.4 * t ** 0.7 +
            t * t * body * 2 +
            sign * body * (0.2 + t) * (0.65 + 0.4 * Math.cos(phase + t * 11)),
          y - t * rise,
        ]);
      return polygon(
        [...edge(1), ...edge(-1).reverse()],
        down(
          ...[0, 0.5, 0.9, 1, 0.1].map(part =>
            sheer('#fffaf0', strength * part),
          ),
        ),
      );
    }),
  );

export const glints = (plane, count, colour, length = 30) =>
  times(count, () =>
    oval(
      ...plane(between(0.04, 0.96), between(0.02, 0.98)),
      length * between(0.3, 1),
      between(0.7, 1.9),
      sheer(colour, between(0.15, 0.6)),
    ),
  );

export const ripples = (x, y, radius, tilt) =>
  times(5, (index, share) => {
    const reach = radius * (0.15 + 0.85 * share);
    return ring(
      x,
      y,
      reach,
      reach * tilt,
      sheer('#ffffff', 0.6 - share * 0.48),
      2,
    );
  });
