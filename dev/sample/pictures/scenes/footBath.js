import {
  across,
  at,
  between,
  blossom,
  boards,
  camera,
  disc,
  down,
  faint,
  glow,
  hazy,
  inside,
  leaf,
  oneOf,
  oval,
  path,
  ripples,
  rolledTowel,
  shade,
  shadow,
  spread,
  sprig,
  steam,
  stretched,
  times,
  tone,
  turned,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.5, horizon: -900});

const citrusSlice = (x, y, radius) =>
  at(
    x,
    y,
    radius / 50,
    disc(6, 14, 52, shade(0.16)),
    disc(0, 0, 50, '#f2b722'),
    disc(0, 0, 45, '#fff6d0'),
    times(9, index =>
      turned(
        index * 40,
        path('M5,0L38,-12Q44,0 38,12Z', across('#fde792', '#f8cb3e')),
      ),
    ),
  );

const floating = () => [
  glow(90, -70, 200, 150, '#f4ffe8', 0.55),
  ripples(-10, 10, 240, 1),
  times(13, index =>
    leaf(
      Math.cos(index * 2.4) * between(90, 190),
      Math.sin(index * 2.4) * between(90, 170),
      74,
      spread(180),
      tone('#3f7c4c', spread(0.2)),
    ),
  ),
  citrusSlice(-130, -50, 56),
  citrusSlice(120, 80, 60),
  citrusSlice(40, -140, 46),
  times(12, index => {
    const reach = 40 + index * 16;
    const [x, y] = [
      Math.cos(index * 2.4 + 1) * reach,
      Math.sin(index * 2.4 + 1) * reach * 0.86,
    ];
    return [
      shadow(x + 5, y + 14, 40, 40, 0.2),
      blossom(
        x,
        y,
        between(26, 42),
        ['#fffaf0', '#ef8f98', '#fff1d0'][index % 3],
        index % 3 === 1 ? 6 : 13,
      ),
    ];
  }),
];

export const footBath = () => [
  boards(view.level([-1.1, 1.1], 0, [0.74, 1.52]), 15, '#d2a672'),
  wash(down(shade(0.22), shade(0), shade(0))),
  glow(420, 380, 700, 520, '#ffedbc', 0.6),
  faint(
    0.2,
    hazy(
      7,
      [5, 35, 62].map(degrees =>
        sprig([-40, 300 + degrees * 5], degrees - 40, 620, '#241a20', {
          size: 130,
        }),
      ),
      sprig([1240, 560], 150, 480, '#241a20'),
    ),
  ),
  at(850, 236, 1.2, rolledTowel('#f7f0e2')),
  at(985, 300, 1.2, rolledTowel('#6ea398')),
  at(
    400,
    210,
    0.95,
    vessel('50,0 86,30 100,70', '#ece2d0', {tilt: 0.55, liquid: '#f3c4bc'}),
    times(170, () =>
      disc(
        spread(62),
        spread(26) - 62,
        between(2, 4),
        oneOf(['#fff4ee', '#eaa9a4', '#f8d8d0']),
      ),
    ),
  ),
  at(
    600,
    620,
    1,
    vessel('225,0 290,55 318,125 336,150', '#cf9c48', {
      tilt: 0.62,
      gloss: 0.8,
      liquid: '#6dbcae',
    }),
    glow(-150, 70, 110, 50, '#fff4c8', 0.7),
    inside(
      oval(0, -150, 314, 190, '#000'),
      at(0, -118, 1, stretched(1.08, 0.68, floating())),
    ),
  ),
  at(
    985,
    800,
    1.5,
    vessel('22,0 38,18 46,46', '#93bfa9', {tilt: 0.62, liquid: '#c98a2c'}),
  ),
  blossom(240, 790, 32, '#fffaf0', 13),
  blossom(305, 836, 22, '#ef8f98', 6),
  steam(600, 470, {
    width: 380,
    height: 420,
    wisps: 5,
    body: 26,
    strength: 0.36,
  }),
  hazy(
    3,
    sprig([-30, -20], 30, 330, '#39603c', {size: 120}),
    sprig([-40, 120], 20, 220, '#4c7846', {size: 100, nodes: 6}),
  ),
  vignette(0.4),
];
