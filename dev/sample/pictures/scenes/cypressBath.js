import {
  at,
  between,
  boards,
  camera,
  cells,
  crosswise,
  curve,
  down,
  fir,
  foldedTowels,
  glints,
  glow,
  inside,
  oval,
  pail,
  patch,
  path,
  pottedPlant,
  rect,
  ridge,
  ripples,
  rounded,
  shade,
  shadow,
  shafts,
  sheer,
  soft,
  spread,
  steam,
  times,
  tone,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.5, horizon: 300});
const CYPRESS = '#e2b072';
const opening = view.facing([-1.5, 1.5], [0.55, 2.55], 4.2);
const water = view.level([-0.8, 0.8], 0.56, [2.42, 3.56]);

const forest = () => [
  wash(down('#f7f3d8', '#cfe3cf', '#a8c8b8')),
  ridge(220, 80, '#b1cdc0', '#e3edd8'),
  ['#a9c9b4', '#7aa892', '#47806c'].map((green, row) => [
    times(13 - row * 3, (index, s) =>
      fir(
        270 + s * 660 + spread(26),
        440 + row * 70,
        between(190, 270) + row * 34,
        green,
      ),
    ),
    rect(
      260,
      300,
      680,
      240,
      down('#eaf2dc00', sheer('#eaf2dc', 0.7 - row * 0.2)),
    ),
  ]),
  glow(380, 110, 320, 260, '#fffbe0', 1),
];

const tub = () => [
  soft(16, patch(view.level([-1, 1.15], 0, [2.08, 3.6]), shade(0.6))),
  view.block([-0.9, 0.9], [0, 0.6], [2.3, 3.7], CYPRESS),
  boards(crosswise(view.facing([-0.9, 0.9], [0, 0.55], 2.3)), 4, '#cf975a'),
  patch(
    view.facing([-0.9, 0.9], [0, 0.55], 2.3),
    down(shade(0.3), shade(0.1), shade(0.2), shade(0.42)),
  ),
  [-0.9, 0.82].map(x =>
    cells(view.facing([x, x + 0.08], [0, 0.55], 2.3), [1, 4], () => '#8f5c32', {
      gap: [0, 0.25],
    }),
  ),
  inside(
    patch(view.level([-0.8, 0.8], 0.6, [2.4, 3.56]), '#000'),
    wash('#ad7642'),
    patch(water, down('#e4f0d8', '#8fc7b4', '#4b9c92')),
    glints(water, 70, '#ffffff', 44),
    ripples(668, 578, 130, 0.2),
  ),
  [
    [470, 606],
    [522, 620],
    [548, 584],
  ].map(([x, y]) => [
    ripples(x, y + 6, 44, 0.24),
    oval(x, y + 11, 17, 7, '#d9b53a70'),
    path(
      `M${x - 18},${y + 4}a19,19 0 1 1 36,0q-18,9 -36,0`,
      rounded('#fff08a', '#f4c22c', '#c4841a'),
    ),
  ]),
];

export const cypressBath = () => [
  wash('#3b3835'),
  cells(
    view.level([-2.4, 2.4], 0, [1.8, 4.2]),
    [8, 5],
    () => tone('#66665f', spread(0.08)),
    {gap: [0.012, 0.02]},
  ),
  boards(view.facing([-2.1, 2.1], [0, 3], 4.2), 26, '#a9713f'),
  [-2.1, 2.1].map(x =>
    boards(view.side(x, [0, 3], [2.6, 4.2]), 9, x < 0 ? '#7c4e2c' : '#c58c50'),
  ),
  inside(patch(opening, '#000'), forest()),
  [-1.54, -0.62, 0.58, 1.5].map(x =>
    view.block([x, x + 0.04], [0.55, 2.55], [4.1, 4.2], '#5c3a22'),
  ),
  view.block([-1.56, 1.56], [2.52, 2.6], [4.08, 4.2], '#5c3a22'),
  view.block([-1.65, 1.65], [0.48, 0.55], [3.95, 4.2], CYPRESS),
  view.stand(
    -1.55,
    0,
    3.2,
    pottedPlant(1050, '#3f6f4c', '#4a4a48', {plump: 13}),
  ),
  tub(),
  view.block([0.82, 0.92], [0.6, 1.02], [3.05, 3.17], CYPRESS),
  view.block([0.3, 0.98], [0.9, 0.97], [3.03, 3.19], CYPRESS),
  curve('M690,458q-20,6 -22,118', down('#ffffffe0', '#e6fbf590'), 9),
  glow(668, 574, 36, 14, '#ffffff', 1),
  view.stand(1.3, 0, 2.75, shadow(40, -20, 400, 120)),
  [1.52, 1.18].map(x =>
    view.block([x, x + 0.04], [0, 0.26], [2.72, 3.03], '#96602f'),
  ),
  view.block([1.12, 1.6], [0.26, 0.3], [2.7, 3.05], '#b98048'),
  view.stand(1.36, 0.3, 2.85, pail(0.36)),
  view.stand(
    -1.12,
    0.55,
    4,
    at(0, 0, 1.3, foldedTowels(['#f4eee0', '#f4eee0', '#7fa79a'])),
  ),
  shafts([290, 80], 300, [250, 620], 0.3),
  steam(590, 610, {
    width: 400,
    height: 380,
    wisps: 6,
    body: 26,
    strength: 0.42,
  }),
  vignette(0.45),
];
