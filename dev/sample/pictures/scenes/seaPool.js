import {
  across,
  at,
  between,
  camera,
  cells,
  curve,
  disc,
  down,
  glints,
  glow,
  inside,
  line,
  oval,
  path,
  pottedPlant,
  quad,
  rect,
  ridge,
  ripples,
  shadow,
  sheer,
  sheet,
  soft,
  speckles,
  spread,
  times,
  tone,
  towelRolls,
  vignette,
} from '../kit/index.js';

const view = camera({eye: 1.6, horizon: 400});
const pool = view.level([-3.1, 3.1], 0, [3.7, 9]);

function bridge() {
  const cableAt = x => {
    const fromMiddle = Math.abs(x - 600);
    return fromMiddle < 170
      ? 366 - 92 * (fromMiddle / 170) ** 2
      : 372 - 98 * ((360 - fromMiddle) / 190) ** 1.6;
  };
  const cable = times(73, index => [
    240 + index * 10,
    cableAt(240 + index * 10),
  ]);
  return [
    cable.map(([x, y]) => curve(`M${x},${y}V374`, '#ffffffb0', 1)),
    line(cable, '#ffffff', 2.6),
    times(
      25,
      index =>
        Math.abs(index - 12) > 6 && rect(index * 50, 380, 5, 28, '#93aab8'),
    ),
    rect(0, 372, 1200, 4, '#ffffff'),
    rect(0, 376, 1200, 7, '#7f9bb0'),
    [430, 770].map(x => [
      curve(
        `M${x - 7},410L${x - 4},270h8L${x + 7},410M${x - 5},304h10M${x - 5},340h10`,
        '#fdfbf4',
        4,
      ),
      rect(x - 14, 406, 28, 7, '#7f9bb0'),
      rect(x - 7, 414, 14, 50, down('#ffffff60', '#ffffff00')),
    ]),
  ];
}

const caustics = () =>
  times(30, (row, t) => {
    const phase = spread(6);
    return line(
      times(70, (index, s) =>
        pool(
          s,
          t ** 1.5 +
            Math.sin(phase + index * 0.7) * 0.012 +
            Math.sin(index * 0.23 + row) * 0.014,
        ),
      ),
      sheer('#eafff8', between(0.1, 0.34)),
      2.4 - t * 1.6,
    );
  });

const ARCADE = 'M0,0H1200V800H1010V400A410,350 0 0 0 190,400V800H0Z';

export const seaPool = () => [
  rect(0, 0, 1200, 404, down('#58a9d0', '#9fd0de', '#f2d9c4', '#fcc9a0')),
  glow(600, 300, 420, 260, '#fff4d0', 0.9),
  disc(600, 292, 38, '#fffdf0'),
  soft(
    6,
    times(12, () =>
      oval(
        between(200, 1000),
        between(130, 260),
        between(50, 130),
        between(5, 11),
        '#fff6ec80',
      ),
    ),
  ),
  ridge(374, 26, '#9db4c8', '#b8c8d0'),
  rect(0, 400, 1200, 200, down('#7fb6c8', '#2b80a6', '#17628c')),
  glints(sheet(0, 404, 1200, 156), 240, '#cfeaf0', 20),
  glow(600, 450, 130, 110, '#ffe9b8', 0.7),
  glints(
    quad([570, 404], [630, 404], [700, 558], [500, 558]),
    150,
    '#fff8dc',
    18,
  ),
  bridge(),
  rect(0, 560, 1200, 240, down('#b8ece4', '#4cc4c6', '#1596a6')),
  caustics(),
  glow(600, 620, 170, 110, '#fff6d8', 0.6),
  rect(0, 558, 1200, 3, '#f0fffa'),
  curve(
    'M760,190q12,-12 22,0q12,-14 24,-4M826,226q8,-8 15,0q8,-10 17,-3',
    '#ffffff',
    3,
  ),
  at(36, 34, 0.94, path(ARCADE, across('#fff4e0', '#e2bfa0', '#fff0d8'))),
  path(ARCADE, down('#e3c6ac', '#f1dcc4', '#d9b99e')),
  inside(path(ARCADE, '#000'), speckles(sheet(0, 0, 1200, 800), 3000)),
  rect(0, 780, 1200, 120, '#c4a888'),
  cells(
    view.level([-3, 3], 0, [2.8, 3.8]),
    [10, 2],
    () => tone('#f1dfc4', spread(0.05)),
    {gap: [0.008, 0.02]},
  ),
  glow(600, 820, 460, 70, '#fff8e0', 0.6),
  [770, 836].map(x => [
    ripples(x - 22, 752, 46, 0.22),
    shadow(x + 16, 818, 22, 6),
    curve(
      `M${x + 12},816V690c0,-52 -34,-52 -34,-6V752`,
      across('#fbe7ae', '#a87c36'),
      8,
    ),
  ]),
  at(400, 846, 0.62, towelRolls('#fffaf0', '#f0b04c')),
  view.stand(
    -1.6,
    0,
    3.15,
    pottedPlant(1300, '#2f7058', '#c9764c', {plump: 9, nodes: 20, size: 270}),
  ),
  view.stand(
    1.7,
    0,
    3.15,
    pottedPlant(900, '#2f7058', '#c9764c', {plump: 9, nodes: 18, size: 230}),
  ),
  vignette(0.16),
];
