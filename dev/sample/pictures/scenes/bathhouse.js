import {
  at,
  camera,
  cells,
  curve,
  disc,
  down,
  foldedTowels,
  glints,
  inside,
  lantern,
  pail,
  patch,
  path,
  rect,
  ripples,
  shafts,
  soft,
  speckles,
  spread,
  steam,
  times,
  tone,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.5, horizon: 370});
const water = view.level([-2.6, 2.6], 0.3, [2.75, 6]);
const glazed = colour => () => tone(colour, spread(0.1));

const peak = (x, top, half) =>
  times(5, (index, share) => {
    const [reach, y] = [half * (1 - share * 0.72), top + share * 110];
    return path(
      `M${x - reach},520Q${x - reach * 0.7},${y + 90} ${x - reach * 0.3},${y + 36}Q${x},${y - 36} ${x + reach * 0.3},${y + 36}Q${x + reach * 0.7},${y + 90} ${x + reach},520Z`,
      down(index % 2 ? '#2f8c7c' : '#1c5c78', '#9fd4b8'),
    );
  });

// The sun, the moon and five peaks: the screen that stood behind Korea's throne.
const mural = () => [
  wash(down('#f3d9a0', '#fbf0d4')),
  disc(440, 200, 36, '#fffdf4'),
  disc(760, 200, 36, '#dc5438'),
  peak(340, 310, 130),
  peak(860, 310, 130),
  peak(460, 270, 140),
  peak(740, 270, 140),
  peak(600, 190, 180),
  times(3, row =>
    times(13, column =>
      [26, 18, 10].map((radius, index) =>
        disc(
          290 + column * 52 + (row % 2) * 26,
          492 + row * 17,
          radius,
          index % 2 ? '#e9f6ee' : '#3c8ca4',
        ),
      ),
    ),
  ),
  times(64, index => [
    rect(280 + index * 10, 60, 1, 480, '#ffffff48'),
    rect(280, 60 + index * 10, 640, 1, '#ffffff48'),
  ]),
];

const VAULT = 'M290,550V290a310,215 0 0 1 620,0V550Z';

export const bathhouse = () => [
  wash('#b4ccc4'),
  cells(view.facing([-2.6, 2.6], [0.3, 4.1], 6), [26, 19], glazed('#dcebe0')),
  [-2.6, 2.6].map(x => [
    cells(
      view.side(x, [1.4, 4.1], [3.6, 6]),
      [10, 14],
      glazed(x < 0 ? '#9fbfb8' : '#cfe2d6'),
    ),
    cells(view.side(x, [0.3, 1.4], [3.6, 6]), [10, 6], glazed('#1f7c80')),
  ]),
  cells(view.facing([-2.6, 2.6], [0.3, 1.4], 6), [26, 6], glazed('#2a8c8c')),
  curve(VAULT, '#17585e', 22),
  inside(path(VAULT, '#000'), mural()),
  patch(water, down('#7fd4cc', '#2ba4ac', '#13788c')),
  soft(9, path('M400,560H800Q700,640 600,730Q500,640 400,560', '#14607058')),
  glints(water, 300, '#eafff8', 40),
  ripples(600, 660, 200, 0.18),
  [-1.75, 1.75].map(x => view.stand(x, 2.5, 4.3, lantern(180))),
  steam(600, 680, {
    width: 860,
    height: 380,
    wisps: 8,
    body: 34,
    strength: 0.36,
  }),
  view.block([-2.6, 2.6], [0, 0.42], [2.15, 2.55], '#cdbfa6'),
  speckles(view.level([-1.6, 1.6], 0.42, [2.15, 2.55]), 1500),
  cells(
    view.facing([-1.5, 1.5], [0.15, 0.39], 2.15),
    [30, 3],
    glazed('#17666e'),
  ),
  view.stand(-0.62, 0.42, 2.32, at(0, 0, 1.3, pail(0.34))),
  view.stand(
    0.62,
    0.42,
    2.28,
    at(0, 0, 1.25, foldedTowels(['#fff6e4', '#f0b04c', '#e9846c'])),
  ),
  shafts([130, 0], 300, [330, 720], 0.26),
  vignette(0.36),
];
