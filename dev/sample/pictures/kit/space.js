// One-point perspective, in metres: x to the right, y up and z away.
// A plane turns two shares, each from 0 to 1, into a point of the picture.
import {between, spread, times} from './chance.js';
import {shade, sheer, tone} from './colour.js';
import {at, disc, down, line, polygon, WIDTH} from './svg.js';

const FOCAL_LENGTH = 900;

export const patch = (plane, fill, [s0, s1] = [0, 1], [t0, t1] = [0, 1]) =>
  polygon([plane(s0, t0), plane(s1, t0), plane(s1, t1), plane(s0, t1)], fill);

export const crosswise = plane => (s, t) => plane(t, s);

export const boards = (plane, count, colour) =>
  times(count, index => {
    const [from, to] = [index / count, (index + 1) / count];
    const grain = times(7, () => {
      const [s, start, phase] = [between(from, to), between(0, 0.5), spread(3)];
      const points = times(8, (step, t) =>
        plane(s + (Math.sin(phase + step) * 0.025) / count, start + t / 2),
      );
      return line(points, sheer(tone(colour, -0.5), between(0.05, 0.16)), 1.2);
    });
    return [
      patch(plane, tone(colour, spread(0.08)), [from, to]),
      grain,
      line([plane(from, 0), plane(from, 1)], tone(colour, -0.28), 1.4),
    ];
  });

/** Panes or tiles, each filled by `fillOf()`. `stagger` lays them as bricks. */
export const cells = (
  plane,
  [columns, rows],
  fillOf,
  {gap = [0.05, 0.05], stagger = 0} = {},
) =>
  times(rows, row =>
    times(columns, column => {
      const left = column + (row % 2) * stagger;
      return patch(
        plane,
        fillOf(),
        [(left + gap[0]) / columns, (left + 1 - gap[0]) / columns],
        [(row + gap[1]) / rows, (row + 1 - gap[1]) / rows],
      );
    }),
  );

export const speckles = (plane, count) =>
  times(count, index =>
    disc(
      ...plane(between(0, 1), between(0, 1)),
      between(0.6, 1.7),
      index % 2 ? shade(0.08) : '#ffffff1c',
    ),
  );

/** A plane that faces the viewer, given in pixels. */
export const sheet = (x, y, width, height) => (s, t) => [
  x + s * width,
  y + t * height,
];

/** The plane between four points of the picture. */
export const quad = (a, b, c, d) => (s, t) =>
  [0, 1].map(
    axis =>
      (a[axis] * (1 - s) + b[axis] * s) * (1 - t) +
      (d[axis] * (1 - s) + c[axis] * s) * t,
  );

const along = ([from, to], share) => from + (to - from) * share;

export function camera({eye, horizon, centre = WIDTH / 2}) {
  const point = (x, y, z) => [
    centre + (x * FOCAL_LENGTH) / z,
    horizon + ((eye - y) * FOCAL_LENGTH) / z,
  ];
  const level =
    (xs, y, zs, slant = 0) =>
    (s, t) =>
      point(along(xs, s) + slant * t, y, along(zs, t));
  const facing = (xs, ys, z) => (s, t) => point(along(xs, s), along(ys, t), z);
  const side = (x, ys, zs) => (s, t) => point(x, along(ys, t), along(zs, s));

  function block(xs, ys, zs, colour) {
    const front = facing(xs, ys, zs[0]);
    return [
      xs[0] > 0 && patch(side(xs[0], ys, zs), tone(colour, 0.1)),
      xs[1] < 0 && patch(side(xs[1], ys, zs), tone(colour, -0.3)),
      ys[1] < eye &&
        patch(
          level(xs, ys[1], zs),
          down(tone(colour, 0.38), tone(colour, 0.2)),
        ),
      ys[0] > eye && patch(level(xs, ys[0], zs), tone(colour, -0.35)),
      patch(front, down(colour, tone(colour, -0.2))),
      line([front(0, 1), front(1, 1)], tone(colour, 0.5), 1.5),
    ];
  }

  /** Stands a prop, which is drawn in millimetres, at a point. */
  const stand = (x, y, z, ...prop) =>
    at(...point(x, y, z), FOCAL_LENGTH / z / 1000, prop);

  return {point, level, facing, side, block, stand};
}
