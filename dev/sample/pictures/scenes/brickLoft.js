import {
  arch,
  at,
  between,
  boards,
  camera,
  cells,
  cushion,
  disc,
  down,
  foldedTowels,
  glow,
  inside,
  lantern,
  leaf,
  oneOf,
  patch,
  pottedPlant,
  rect,
  rolledTowel,
  rounded,
  shade,
  shadow,
  shafts,
  sheet,
  soft,
  spread,
  times,
  tone,
  turned,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.4, horizon: 370});

const factoryWindow = x => [
  times(17, (index, s) =>
    at(
      x,
      200,
      1,
      turned(
        s * 180 - 90,
        rect(-10, -142, 20, 38, tone('#b9623e', spread(0.16)), 1),
      ),
    ),
  ),
  arch(x, 94, 106, 510, '#2c2a2c'),
  inside(
    arch(x, 101, 99, 504, '#000'),
    rect(x - 100, 100, 200, 410, down('#cfe8ec', '#fffbe4', '#fdf0c4')),
    times(170, () =>
      leaf(
        x + spread(110),
        510 - between(0, 1) ** 2 * 190,
        30,
        spread(180),
        oneOf(['#f0cc54', '#d9c860', '#b4c47c']),
        40,
      ),
    ),
    [-34, 32].map(offset => rect(x + offset, 100, 4, 410, '#2c2a2c')),
    [200, 300, 400].map(y => rect(x - 100, y, 200, 4, '#2c2a2c')),
  ),
  rect(x - 120, 506, 240, 14, down('#f4e6cc', '#a8947c')),
  glow(x, 300, 220, 320, '#fff0c4', 0.34),
];

const mat = (x, colour) => [
  patch(view.level([x - 0.4, x + 0.43], 0, [2.56, 4.1]), shade(0.2)),
  view.block([x - 0.39, x + 0.39], [0, 0.035], [2.6, 4.1], colour),
  view.stand(x, 0.03, 3.85, cushion(310, 200, '#efe2cc')),
];

export const brickLoft = () => [
  wash('#a98a74'),
  cells(
    sheet(-50, 0, 1300, 620),
    [24, 32],
    () => tone(oneOf(['#a4502f', '#b45e3a', '#8f452e']), spread(0.1)),
    {stagger: 0.5, gap: [0.025, 0.08]},
  ),
  wash(down(shade(0.4), shade(0.05), shade(0.35), shade(0))),
  [310, 600, 890].map(factoryWindow),
  boards(view.level([-3.6, 3.6], 0, [2.3, 5.1]), 34, '#b98c5c'),
  rect(0, 604, 1200, 14, '#3a2c28'),
  rect(0, 618, 1200, 80, down(shade(0.4), shade(0))),
  mat(-0.52, '#1c6664'),
  mat(0.52, '#2c4468'),
  soft(
    4,
    [-1.6, 0, 1.6].map(x =>
      cells(
        view.level([x - 0.5, x + 0.5], 0, [3.7, 2.4], 0.35),
        [3, 3],
        () => '#ffe9b058',
      ),
    ),
  ),
  view.stand(0.62, 0.04, 2.85, at(0, 0, 1.2, rolledTowel('#f7f0e2'))),
  view.stand(-0.55, 0.04, 2.9, foldedTowels(['#f7f0e2', '#e0a850'])),
  view.stand(
    -1.75,
    0,
    4,
    pottedPlant(1350, '#3a7048', '#e4d8c4', {plump: 38, size: 270, stems: 5}),
  ),
  view.stand(
    1.65,
    0,
    4,
    shadow(60, 0, 420, 80),
    disc(0, -310, 320, rounded('#fbf0dc', '#c9bca8', '#6c6058')),
  ),
  [-0.62, 0.62].map(x => view.stand(x, 2.35, 3.85, lantern(110))),
  shafts([240, 180], 620, [90, 640], 0.17),
  vignette(0.4),
];
