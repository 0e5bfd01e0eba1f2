// Props are drawn in millimetres and stand on the origin.
import {between, spread, times} from './chance.js';
import {shade, sheer, tone} from './colour.js';
import {lathe, vessel} from './lathe.js';
import {glow, shadow} from './light.js';
import {bush} from './plants.js';
import {
  across,
  at,
  curve,
  disc,
  down,
  line,
  outward,
  oval,
  path,
  rect,
  rounded,
  turned,
} from './svg.js';

export const cup = (colour, liquid) =>
  vessel('20,0 23,7 38,22 46,52', colour, {liquid});

export const crock = () =>
  vessel('170,0 270,220 300,430 200,600 215,640', '#6a3f2b', {tilt: 0.12});

export const pail = (tilt = 0.28) => [
  vessel('112,0 121,70 130,140', '#e0b57c', {tilt, gloss: 0.1}),
  [30, 95].map(height => {
    const radius = 112 + height * 0.13;
    return curve(
      `M${-radius},${-height}a${radius},${radius * tilt} 0 0 0 ${2 * radius},0`,
      '#8c5530',
      7,
    );
  }),
];

export const candle = height => [
  glow(0, -height - 20, 190, 190, '#ffbe69', 0.5),
  vessel(`36,0 36,${height / 2} 36,${height}`, '#f6dfb8', {
    gloss: 0,
    liquid: '#ffd98c',
  }),
  glow(0, 16 - height, 40, 40, '#ffc266', 0.8),
  at(
    0,
    -height,
    1,
    path(
      'M0,-3C-13,-10 -5,-28 1,-42C5,-27 13,-10 0,-3',
      down('#ffc35c', '#fffbe8', '#ffffff'),
    ),
    curve('M0,1v-9', '#4a2c1c', 1.6),
    glow(0, -20, 36, 46, '#fff0c0', 0.6),
  ),
];

export function rolledTowel(colour) {
  const spiral = times(70, (index, share) => [
    Math.cos(index / 3.6) * 53 * share,
    Math.sin(index / 3.6) * 47 * share - 54,
  ]);
  return [
    shadow(50, -8, 130, 30, 0.45),
    times(24, (index, share) =>
      oval(
        74 * (1 - share),
        -54 - 34 * (1 - share),
        54 + share * 6,
        49 + share * 5,
        down(tone(colour, 0.35), tone(colour, -0.14), tone(colour, -0.45)),
      ),
    ),
    oval(
      0,
      -54,
      60,
      54,
      rounded(tone(colour, 0.4), colour, tone(colour, -0.2)),
    ),
    at(1.5, 3, 1, line(spiral, tone(colour, -0.1), 7)),
    line(spiral, tone(colour, -0.36), 2.4),
    times(110, () => disc(spread(42), spread(38) - 54, 0.8, shade(0.08))),
  ];
}

export const towelRolls = (colour, top = colour) => [
  at(-60, 0, 1, rolledTowel(colour)),
  at(60, 0, 1, rolledTowel(colour)),
  at(0, -92, 1, rolledTowel(top)),
];

export const foldedTowels = colours => [
  shadow(30, 0, 220, 26),
  colours.map((colour, index) =>
    at(
      spread(7),
      -54 * (index + 1),
      1,
      rect(
        -150,
        0,
        300,
        56,
        down(
          tone(colour, 0.4),
          colour,
          tone(colour, -0.06),
          tone(colour, -0.36),
        ),
        27,
      ),
      curve('M-112,29q120,4 258,-1', tone(colour, -0.26), 2.4),
      times(120, () => disc(spread(135), between(6, 50), 0.9, shade(0.08))),
    ),
  ),
];

export function bottle(width, height, colour) {
  const glass = across(
    tone(colour, -0.25),
    tone(colour, 0.25),
    colour,
    tone(colour, -0.2),
    tone(colour, -0.5),
    tone(colour, -0.2),
  );
  const half = width / 2;
  return [
    shadow(half, -2, width * 1.3, 11, 0.4),
    glow(width, 0, half * 1.4, 8, colour, 0.8),
    rect(-8, -height - 52, 16, 40, across('#57504c', '#211d1d'), 8),
    rect(-half, -height, width, height - 8, glass, half * 0.6),
    rect(-half, -height / 2, width, height / 2, glass, 7),
    glow(half * 0.2, -12, half * 0.8, 12, '#fff0b8', 0.7),
    rect(
      -13,
      -height - 20,
      26,
      22,
      across('#a87c36', '#fbe7ae', '#c79a4a', '#7a5622'),
      2,
    ),
    rect(
      -half,
      -height * 0.66,
      width,
      height * 0.42,
      across('#e6dccb', '#fffaf0', '#f1e8d8', '#b5a999'),
    ),
    disc(0, -height * 0.54, half / 6, tone(colour, -0.1)),
    curve(
      `M${-half / 2},${-height * 0.41}h${half}m${-half * 0.2},6h${-half * 0.6}`,
      '#8d8072',
      1.4,
    ),
    rect(-half * 0.66, -height * 0.9, 4, height * 0.8, '#ffffff70', 2),
  ];
}

/** A paper globe, centred on the origin. */
export const lantern = (radius, cord = 3000) => [
  glow(0, 0, radius * 3.4, radius * 3.4, '#ffc878', 0.55),
  curve(`M0,0v${-cord}`, '#3a2a22', radius / 30),
  rect(-radius / 4, -radius * 0.96, radius / 2, radius * 1.92, '#5a3c28', 4),
  oval(0, 0, radius, radius * 0.9, outward('#fffef4', '#fff1c9', '#f3bf78')),
  times(11, (index, share) => {
    const y = (share - 0.5) * 1.7;
    const reach = radius * Math.sqrt(1 - y * y);
    return curve(
      `M${-reach},${y * radius * 0.9}q${reach},${reach / 9} ${2 * reach},0`,
      sheer('#b9793a', 0.26),
      radius / 60,
    );
  }),
];

export const pottedPlant = (height, green, pot, leaves) => [
  vessel('120,0 175,170 165,360', pot, {tilt: 0.18, gloss: 0.1}),
  at(0, -345, 1, bush(height, green, {fan: 46, ...leaves})),
];

export const cushion = (half, height, colour) => [
  shadow(half / 6, 0, half * 1.3, height / 3, 0.35),
  rect(
    -half,
    -height,
    half * 2,
    height,
    rounded(tone(colour, 0.4), colour, tone(colour, -0.3)),
    height / 2.1,
  ),
];

/** A made-up treatment bed seen from its side, with the head at the left. */
export const treatmentBed = (linen, blanket) => [
  shadow(160, -30, 1400, 170, 0.45),
  [-700, 640].map(x => rect(x, -500, 55, 410, '#5d3f2b')),
  [-840, 770].map(x =>
    path(`M${x},-500h76l-12,520h-52Z`, across('#c99a66', '#845a38')),
  ),
  path(
    'M-960,-690H960L975,-330Q820,-300 650,-325T320,-320T0,-322T-330,-318T-660,-325T-975,-330Z',
    down(linen, tone(linen, -0.08), tone(linen, -0.2)),
  ),
  times(13, (index, share) =>
    path(
      `M${share * 1760 - 880 + spread(30)},-630q-6,170 -34,300h62q-24,-130 -28,-300`,
      down(shade(0), shade(between(0.06, 0.15))),
    ),
  ),
  path(
    'M-790,-850H790Q830,-850 850,-825L955,-710Q975,-660 920,-655H-920Q-975,-660 -955,-710L-850,-825Q-830,-850 -790,-850',
    down(tone(linen, 0.3), tone(linen, 0.8), linen),
  ),
  path('M250,-690H740L760,-330H270Z', shade(0.14)),
  path(
    'M190,-856H610L705,-690H230Z',
    down(tone(blanket, 0.14), tone(blanket, 0.3)),
  ),
  path(
    'M230,-692H705Q722,-480 716,-250Q480,-228 236,-250Q244,-480 230,-692',
    down(
      tone(blanket, 0.2),
      blanket,
      tone(blanket, -0.1),
      tone(blanket, -0.25),
    ),
  ),
  [-310, -335].map(y =>
    curve(`M242,${y}q240,20 470,0`, sheer('#fff8e6', 0.6), 7),
  ),
  times(26, (index, share) =>
    curve(
      `M${242 + share * 468},-246l${spread(6)},44`,
      tone(blanket, -0.15),
      6,
    ),
  ),
  at(-620, -730, 1, cushion(210, 150, linen)),
  at(-170, -730, 1.25, rolledTowel(blanket)),
];

/** A reclining chair seen from its side, with the head at the left. */
export const lounger = colour => {
  const seat =
    'M-760,-820C-600,-620 -500,-360 -250,-370S180,-520 360,-480S640,-340 760,-310';
  return [
    shadow(0, 0, 1000, 90, 0.5),
    curve('M-430,-350L-560,0M420,-380L560,0M-490,-170H490', '#6d472c', 42),
    at(-14, 62, 1, curve(seat, '#9a6a40', 52)),
    at(50, -56, 1, curve(seat, tone(colour, 0.4), 110)),
    curve(seat, down(tone(colour, 0.1), tone(colour, -0.16)), 104),
    at(-630, -690, 1, turned(54, cushion(150, 120, '#c9764c'))),
  ];
};

export const sideTable = (...things) => [
  shadow(30, 0, 300, 50),
  lathe('170,0 110,130 90,260 140,400 230,450 230,480', '#a9774a', {
    tilt: 0.18,
    gloss: 0.1,
  }),
  oval(0, -480, 230, 42, '#d8ad7a'),
  at(0, -480, 1, things),
];

export const teapot = colour => [
  shadow(50, 0, 160, 28, 0.4),
  curve('M70,-108C150,-140 160,-40 76,-38', tone(colour, -0.28), 13),
  curve('M74,-112C140,-138 152,-66 112,-48', tone(colour, 0.05), 4),
  path(
    'M-70,-28C-125,-36 -118,-92 -152,-120L-134,-126C-104,-108 -108,-84 -70,-86Z',
    down(tone(colour, 0.35), colour, tone(colour, -0.3)),
  ),
  vessel('48,0 78,26 90,66 76,106 46,128', colour, {gloss: 0.75}),
  at(0, -129, 1, lathe('44,0 32,10 9,18 12,29 2,37', colour, {gloss: 0.7})),
];
