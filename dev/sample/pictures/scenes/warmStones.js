import {
  across,
  at,
  between,
  blossom,
  boards,
  bush,
  camera,
  candle,
  crosswise,
  disc,
  down,
  faint,
  glow,
  hazy,
  lathe,
  rect,
  shade,
  shadow,
  sheet,
  speckles,
  spread,
  sprig,
  steam,
  stretched,
  times,
  tone,
  towelRolls,
  turned,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const STACK = [
  {x: 590, y: 730, radius: 205, lean: 0},
  {x: 598, y: 618, radius: 165, lean: -3},
  {x: 584, y: 524, radius: 128, lean: 4},
  {x: 596, y: 448, radius: 94, lean: -4},
  {x: 590, y: 390, radius: 60, lean: 5},
];

const stone = ({x, y, radius, lean}) =>
  at(
    x,
    y,
    radius / 100,
    shadow(8, 6, 96, 22, 0.75),
    turned(
      lean,
      lathe(
        '52,0 88,12 100,32 86,52 48,64 2,67',
        tone('#484c54', spread(0.08)),
        {tilt: 0.17, gloss: 0.42},
      ),
      times(130, () =>
        disc(spread(78), spread(22) - 30, between(0.2, 0.7), '#ffffff26'),
      ),
      glow(-68, -26, 30, 20, '#ffae5c', 0.3),
    ),
  );

export const warmStones = () => [
  wash(across('#a8502e', '#b9623a', '#6e2f22')),
  glow(520, 380, 560, 460, '#ffc98a', 0.85),
  speckles(sheet(0, 0, 1200, 600), 2600),
  faint(
    0.2,
    hazy(
      6,
      [110, 140, 165].map(degrees =>
        sprig([1130, -30], degrees, 600, '#3a1410', {
          plump: 15,
          nodes: 14,
          bend: -20,
        }),
      ),
    ),
  ),
  boards(
    crosswise(
      camera({eye: 0.5, horizon: 300}).level([-1.2, 1.2], 0, [0.74, 1.55]),
    ),
    4,
    '#5c3422',
  ),
  rect(0, 590, 1200, 70, down(shade(0.4), shade(0))),
  glow(330, 740, 480, 140, '#ffb060', 0.55),
  at(
    170,
    640,
    1,
    vessel('44,0 78,70 60,150 24,200 28,224', '#dcc3a0', {gloss: 0.1}),
    at(
      0,
      -222,
      1,
      bush(290, '#66784e', {stems: 4, fan: 44, size: 52, plump: 40}),
    ),
  ),
  at(900, 690, 1.3, towelRolls('#f2e4cf', '#dba26c')),
  shadow(700, 742, 360, 62, 0.55),
  STACK.map(stone),
  at(290, 720, 1.35, candle(120)),
  at(365, 800, 1.3, candle(58)),
  stone({x: 850, y: 822, radius: 74, lean: 0}),
  at(
    722,
    802,
    1,
    shadow(8, 18, 60, 16),
    stretched(
      1,
      0.72,
      blossom(0, 0, 48, '#fff0e0'),
      blossom(-82, 34, 30, '#fbd0c0'),
    ),
  ),
  steam(590, 370, {width: 150, height: 320, body: 20, strength: 0.36}),
  vignette(0.5),
];
