import {
  across,
  at,
  between,
  boards,
  camera,
  cells,
  curve,
  down,
  inside,
  lantern,
  leaf,
  line,
  oneOf,
  patch,
  rect,
  ridge,
  shadow,
  shafts,
  sheet,
  sideTable,
  soft,
  spread,
  teapot,
  times,
  tone,
  treatmentBed,
  turned,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.35, horizon: 370});

const paperDoor = plane => [
  patch(plane, '#5c3820'),
  cells(
    (s, t) => plane(0.06 + s * 0.88, 0.16 + t * 0.81),
    [5, 11],
    () => tone('#f8d898', between(0, 0.3)),
    {gap: [0.07, 0.04]},
  ),
];

const garden = () => [
  wash(down('#fdf0cc', '#f6dca4', '#c9c888')),
  ridge(370, 90, '#b9c0a4', '#f6e8bc'),
  rect(380, 440, 440, 220, '#e4cca4'),
  cells(
    sheet(370, 450, 440, 200),
    [11, 8],
    () => tone('#c4ac8c', spread(0.14)),
    {stagger: 0.5, gap: [0.05, 0.1]},
  ),
  times(32, index =>
    rect(380 + index * 14, 424, 13, 22, across('#8c949c', '#4a545c'), 5),
  ),
  curve(
    'M800,430Q770,300 660,240M764,334Q760,240 790,170M700,268Q600,270 520,220',
    '#4a3024',
    8,
  ),
  times(420, () => {
    const x = between(440, 820);
    return at(
      x,
      between(130, 190 + (x - 400) * 0.36),
      1,
      turned(
        spread(180),
        times(5, index =>
          leaf(0, 0, 15, index * 42, oneOf(['#dc5a2c', '#ec8434', '#c43c28'])),
        ),
      ),
    );
  }),
];

export const treatmentRoom = () => [
  wash('#c9a878'),
  boards(view.level([-3, 3], 0, [2.2, 4.5]), 18, '#96622f'),
  inside(patch(view.facing([-1, 1], [0, 2.5], 4.5), '#000'), garden()),
  [-2.3, -1.65, 1, 1.65].map(x =>
    paperDoor(view.facing([x, x + 0.65], [0, 2.5], 4.5)),
  ),
  [-2.3, 2.3].map(x => [
    [3.1, 3.8].map(z => paperDoor(view.side(x, [0, 2.5], [z, z + 0.7]))),
    patch(view.side(x, [0, 2.5], [3, 4.5]), '#5c280c48'),
  ]),
  times(15, (index, s) =>
    line(
      [view.point(s * 5 - 2.5, 2.7, 4.5), view.point(s * 5 - 2.5, 2.8, 3)],
      '#6a4024',
      24,
    ),
  ),
  view.block([-3.2, 3.2], [2.46, 2.68], [4.35, 4.5], '#5c3820'),
  [-2.36, 2.22].map(x =>
    view.block([x, x + 0.14], [0, 2.46], [4.36, 4.5], '#5c3820'),
  ),
  soft(
    8,
    patch(
      view.level([-1, 1], 0, [4.5, 2.3], 0.3),
      down('#ffe6a8b0', '#ffe6a820'),
    ),
  ),
  view.stand(-1.5, 0.27, 3.5, shadow(0, 270, 340, 70), lantern(280, 0)),
  view.stand(1.5, 0, 3.4, sideTable(at(0, 0, 1.3, teapot('#93bfa9')))),
  view.stand(0, 0, 2.7, treatmentBed('#f8eedc', '#2a7c74')),
  shafts([420, 140], 300, [120, 560], 0.2),
  vignette(0.5),
];
