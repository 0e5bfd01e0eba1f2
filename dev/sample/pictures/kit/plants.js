import {between, oneOf, spread, times} from './chance.js';
import {mix, tone} from './colour.js';
import {
  across,
  at,
  curve,
  disc,
  down,
  line,
  oval,
  path,
  polygon,
  turned,
} from './svg.js';

/** Points to the right before it is turned. */
export const leaf = (x, y, length, degrees, colour, plump = 24) =>
  at(
    x,
    y,
    length / 100,
    turned(
      degrees,
      path(
        `M0,0C20,${-plump} 62,${-plump} 100,0C62,${plump} 20,${plump} 0,0`,
        colour,
      ),
      path(
        `M0,0C20,${-plump} 62,${-plump} 100,0Q50,-3 0,0`,
        tone(colour, 0.14),
      ),
    ),
  );

export const blossom = (x, y, radius, colour, petals = 5) =>
  at(
    x,
    y,
    radius / 10,
    turned(
      spread(90),
      times(petals, index =>
        turned(
          (index * 360) / petals,
          oval(
            5.4,
            0,
            4.8,
            21 / petals,
            across(
              mix(colour, '#a8443c', 0.4),
              colour,
              tone(colour, between(0.1, 0.4)),
            ),
          ),
        ),
      ),
      disc(0, 0, 1.6, '#d99a32'),
      times(8, index => turned(index * 45, disc(2.8, 0, 0.5, '#f8d878'))),
    ),
  );

/** A bending stem. `grow(x, y, degrees, progress)` draws what sprouts at each node. */
export function stem(
  [x, y],
  degrees,
  length,
  {colour, width = 4, bend = 30, nodes = 10, crook = 0, grow},
) {
  let from = [x, y];
  const parts = times(nodes, (index, progress) => {
    const heading = degrees + bend * progress + spread(crook);
    const angle = (heading * Math.PI) / 180;
    const to = [
      from[0] + (Math.cos(angle) * length) / nodes,
      from[1] + (Math.sin(angle) * length) / nodes,
    ];
    const wood = line([from, to], colour, width * (1 - progress * 0.72));
    from = to;
    const outwards =
      progress === 1 ? 0 : (index % 2 ? 1 : -1) * between(32, 58);
    return {
      wood,
      growth: index > 0 && grow(...to, heading + outwards, progress),
    };
  });
  return [parts.map(({wood}) => wood), parts.map(({growth}) => growth)];
}

export const sprig = (
  from,
  degrees,
  length,
  colour,
  {size = length / 4, plump, bend, nodes} = {},
) =>
  stem(from, degrees, length, {
    colour: tone(colour, -0.3),
    width: length / 70,
    bend,
    nodes,
    grow: (x, y, heading, progress) =>
      leaf(
        x,
        y,
        size * (1.1 - progress * 0.35),
        heading,
        tone(colour, spread(0.16)),
        plump,
      ),
  });

export const floweringBranch = (from, degrees, length, colours, size = 13) => {
  const wood = {colour: '#3d2a26', crook: 24};
  const flower = (x, y) => [
    blossom(
      x + spread(8),
      y + spread(8),
      size * between(0.6, 1.15),
      oneOf(colours),
    ),
    disc(x + spread(size), y + spread(size), size / 5, colours[0]),
  ];
  return stem(from, degrees, length, {
    ...wood,
    width: length / 38,
    bend: 12,
    nodes: 8,
    grow: (x, y, heading, progress) =>
      stem([x, y], heading, length * (0.36 - progress * 0.16), {
        ...wood,
        width: length / 100,
        bend: 0,
        nodes: 5,
        grow: flower,
      }),
  });
};

/** Sprigs that fan out from the origin. */
export const bush = (height, colour, {stems = 7, fan = 70, ...leaves} = {}) =>
  times(stems, (index, share) =>
    sprig(
      [0, 0],
      -90 + (share - 0.5) * fan,
      height * between(0.7, 1),
      tone(colour, spread(0.15)),
      {bend: (share - 0.5) * fan, ...leaves},
    ),
  );

export const grass = (x, y, height, colour) =>
  times(26, () => {
    const [lean, rise] = [spread(height * 0.7), height * between(0.5, 1)];
    return curve(
      `M${x + lean / 5},${y}q${lean / 5},${-rise * 0.8} ${lean},${-rise}`,
      tone(colour, spread(0.22)),
      height / 40,
    );
  });

export const fir = (x, y, height, colour) => {
  const edge = sign =>
    times(26, (index, share) => [
      x + sign * height * share * (index % 2 ? between(0.16, 0.24) : 0.1),
      y - height * (1 - share) + (index % 2) * height * 0.04,
    ]);
  return polygon([...edge(1), ...edge(-1).reverse()], colour);
};

/** A range of hills whose foot is lost in `mist`. */
export function ridge(y, height, colour, mist) {
  const phase = spread(9);
  const crest = times(121, index => [
    index * 10,
    y -
      height *
        [1, 2.3, 5.1, 11].reduce(
          (sum, pitch) =>
            sum + Math.sin(phase * pitch + (index * pitch) / 13) / pitch / 2,
          0.5,
        ),
  ]);
  return polygon([...crest, [1200, y + 170], [0, y + 170]], down(colour, mist));
}
