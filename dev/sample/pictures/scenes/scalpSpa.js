import {
  across,
  at,
  between,
  bottle,
  cells,
  curve,
  disc,
  down,
  glow,
  oneOf,
  oval,
  path,
  rect,
  ripples,
  shade,
  shadow,
  sheet,
  soft,
  spread,
  sprig,
  steam,
  times,
  tone,
  towelRolls,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const BRASS = ['#fbe7ae', '#d2a24c', '#8a6226'];
const HALO = 'M390,600V420a210,210 0 0 1 420,0V600';

const streams = () =>
  times(23, (index, share) => {
    const angle = Math.PI * (1.1 + share * 0.8);
    const [x, y] = [600 + Math.cos(angle) * 202, 420 + Math.sin(angle) * 202];
    const landing = 600 + (share - 0.5) * 230 + 0.5;
    return [
      curve(
        `M${x},${y}Q${landing},${y + 50} ${landing},${590 + spread(10)}`,
        down('#ffffffe0', '#c8f4ec70', '#ffffffc0'),
        2.4,
      ),
      times(4, () =>
        disc(
          landing + spread(18),
          between(540, 596),
          between(1, 2.6),
          '#ffffffc0',
        ),
      ),
    ];
  });

const comb = () => [
  shadow(10, 10, 110, 22, 0.35),
  times(22, index => curve(`M${index * 7 - 74},-10l-8,30`, '#b97c40', 3.6)),
  path('M-82,-4Q-60,-44 10,-44T82,-4Z', down('#e9b878', '#b0723a')),
];

export const scalpSpa = () => [
  wash('#0e2e2c'),
  cells(
    sheet(0, -40, 1200, 700),
    [30, 5],
    () => {
      const glaze = tone('#1f6a5e', spread(0.12));
      return across(tone(glaze, 0.14), glaze, tone(glaze, -0.25));
    },
    {gap: [0.04, 0.01]},
  ),
  wash(across(shade(0.2), shade(0), shade(0.45))),
  glow(600, 400, 430, 400, '#c8f4cc', 0.6),
  rect(0, 650, 1200, 250, down('#b9b09c', '#efe6d2', '#dcd0b8')),
  times(520, () =>
    oval(
      between(0, 1200),
      between(656, 900),
      between(1.5, 6),
      between(1, 2.6),
      oneOf(['#b9805850', '#4c7c6c50', '#ffffff90']),
    ),
  ),
  rect(0, 650, 1200, 50, down(shade(0.4), shade(0))),
  soft(8, at(28, 20, 1, curve(HALO, shade(0.45), 20))),
  [390, 810].map(x => rect(x - 15, 590, 30, 90, across(...BRASS), 6)),
  curve(HALO, across(...BRASS), 22),
  at(-4, -4, 1, curve(HALO, '#fff6d4b0', 4)),
  at(
    600,
    750,
    1,
    vessel('130,0 215,44 262,110 272,160', '#f6f1e6', {
      tilt: 0.2,
      gloss: 0.7,
      liquid: '#7fd0c2',
    }),
  ),
  ripples(600, 600, 200, 0.17),
  streams(),
  glow(600, 590, 170, 34, '#ffffff', 0.8),
  steam(600, 590, {
    width: 380,
    height: 420,
    wisps: 5,
    body: 28,
    strength: 0.24,
  }),
  at(225, 770, 1.15, bottle(66, 150, '#b8681e')),
  at(305, 812, 1.1, bottle(58, 96, '#c9a23c')),
  at(965, 780, 0.95, towelRolls('#f7f0e2', '#d9a85c')),
  at(790, 846, 1, comb()),
  [70, 150, 240, 980, 1060, 1140].map(x =>
    sprig([x, -30], 90 + spread(16), between(230, 430), '#6ca85c', {
      size: 68,
      plump: 40,
      bend: spread(30),
    }),
  ),
  vignette(0.42),
];
