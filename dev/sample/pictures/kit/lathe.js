// Round things are stacks of thin discs, each shaded by the way it faces.
import {times} from './chance.js';
import {shade, tone} from './colour.js';
import {shadow} from './light.js';
import {across, down, inside, oval, ring} from './svg.js';

const MIN_SLICES = 30;
const TO_LIGHT = [-0.62, 0.58, 0.53];
const TO_GLEAM = [-0.45, 0.3, 0.84];

const dot = (a, b) => a.reduce((sum, value, axis) => sum + value * b[axis], 0);

function splinePoint(points, progress) {
  const last = points.length - 1;
  const index = Math.min(Math.floor(progress * last), last - 1);
  const t = progress * last - index;
  return [0, 1].map(axis => {
    const [a, b, c, d] = [-1, 0, 1, 2].map(
      step => points[Math.min(Math.max(index + step, 0), last)][axis],
    );
    return (
      b +
      (t *
        (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) /
        2
    );
  });
}

function sliceFill(colour, slope, gloss) {
  return across(
    ...times(15, (index, share) => {
      const sideways = share * 2 - 1;
      const normal = [
        sideways * Math.cos(slope),
        Math.sin(slope),
        Math.sqrt(1 - sideways ** 2) * Math.cos(slope),
      ];
      const bounce = Math.max(normal[0] - 0.55, 0) * 0.5;
      const gleam = gloss * Math.max(dot(normal, TO_GLEAM), 0) ** 26;
      return tone(
        tone(colour, (dot(normal, TO_LIGHT) - 0.6) * 0.42 + bounce),
        gleam,
      );
    }),
  );
}

const pointsOf = profile =>
  profile.split(' ').map(pair => pair.split(',').map(Number));

/** `profile` lists "radius,height" from the foot up. `tilt` is how far we look down. */
export function lathe(profile, colour, {tilt = 0.24, gloss = 0.4} = {}) {
  const points = pointsOf(profile);
  const slices = MIN_SLICES + Math.round(points.at(-1)[1] / 2);
  return times(slices, (index, progress) => {
    const [radius, height] = splinePoint(points, progress);
    const [nextRadius, nextHeight] = splinePoint(points, progress + 0.002);
    const slope = Math.atan2(radius - nextRadius, nextHeight - height);
    return oval(
      0,
      -height,
      radius,
      radius * tilt,
      sliceFill(colour, slope, gloss),
    );
  });
}

/** An open pot with its shadow, filled with `liquid` or empty. */
export function vessel(profile, colour, {tilt = 0.24, gloss, liquid} = {}) {
  const points = pointsOf(profile);
  const [foot] = points[0];
  const [lip, height] = points.at(-1);
  const widest = Math.max(...points.map(([radius]) => radius));
  const mouth = fill => oval(0, -height, lip * 0.94, lip * tilt * 0.92, fill);
  return [
    shadow(widest * 0.5, 0, widest * 1.45, widest * tilt * 1.15, 0.34),
    shadow(foot * 0.08, foot * 0.04, foot * 1.35, foot * tilt * 1.5, 0.7),
    lathe(profile, colour, {tilt, gloss}),
    oval(0, -height, lip, lip * tilt, tone(colour, 0.3)),
    mouth(
      across(
        tone(colour, -0.55),
        tone(colour, -0.25),
        tone(colour, 0.25),
        tone(colour, -0.1),
      ),
    ),
    mouth(down(shade(0), shade(0.3))),
    liquid &&
      inside(
        mouth('#000'),
        oval(
          0,
          lip * tilt * 0.24 - height,
          lip * 0.9,
          lip * tilt * 0.86,
          across(tone(liquid, -0.25), liquid, tone(liquid, 0.3)),
        ),
      ),
    ring(
      0,
      -height,
      lip * 0.98,
      lip * tilt * 0.98,
      tone(colour, 0.5),
      lip / 60,
    ),
  ];
}
