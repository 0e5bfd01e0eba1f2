import {
  at,
  between,
  curve,
  disc,
  down,
  glints,
  glow,
  grass,
  leaf,
  line,
  oval,
  pail,
  path,
  polygon,
  rect,
  ridge,
  ripples,
  rounded,
  shade,
  shadow,
  shafts,
  sheet,
  soft,
  spread,
  steam,
  stem,
  times,
  tone,
  vignette,
} from '../kit/index.js';

const tangerine = (x, y, radius) => [
  oval(x, y, radius, radius * 0.9, rounded('#ffd070', '#f7921e', '#c4520e')),
  disc(x + 1, y - radius * 0.68, radius / 9, '#4c6a2c'),
];

function basalt(x, y, radius) {
  const corners = times(8, index => [
    x + Math.cos(index * 0.785) * radius * between(0.8, 1.05),
    y + Math.sin(index * 0.785) * radius * between(0.52, 0.72),
  ]);
  const colour = tone('#484a50', spread(0.1));
  return [
    shadow(x + 5, y + radius * 0.5, radius * 1.35, radius * 0.5, 0.5),
    line(
      [...corners, corners[0]],
      down(tone(colour, 0.3), tone(colour, -0.15), tone(colour, -0.5)),
      radius / 4,
    ),
    polygon(
      corners,
      down(tone(colour, 0.28), tone(colour, -0.08), tone(colour, -0.5)),
    ),
    times(26, () =>
      oval(
        x + spread(radius * 0.72),
        y + spread(radius * 0.46),
        between(1, radius / 15),
        between(0.8, radius / 22),
        shade(0.42),
      ),
    ),
  ];
}

const orchardTree = (x, y) => [
  oval(x, y, 84, 58, rounded('#6c9c54', '#2c5a3c')),
  times(110, () => {
    const [angle, reach] = [spread(Math.PI), between(0.3, 1)];
    return leaf(
      x + Math.cos(angle) * reach * 84,
      y + Math.sin(angle) * reach * 58,
      20,
      spread(180),
      tone('#4c8446', -Math.sin(angle) * reach * 0.3),
    );
  }),
  times(13, () => tangerine(x + spread(68), y + spread(42), 6.5)),
];

const poolEdge = (from, to, count) =>
  times(count, (index, share) => {
    const angle = from + (to - from) * share;
    return basalt(
      600 + Math.cos(angle) * 385,
      716 + Math.sin(angle) * 118,
      46 + Math.sin(angle) * 12,
    );
  });

const bough = (from, degrees, length, bend) =>
  stem(from, degrees, length, {
    colour: '#4a3a26',
    width: 10,
    bend,
    nodes: 9,
    grow: (x, y, heading, progress) => [
      times(3, () =>
        leaf(
          x,
          y,
          between(70, 108),
          heading + spread(70),
          tone('#2f6c40', spread(0.22)),
        ),
      ),
      (progress * 8) % 2 === 0 && [
        curve(`M${x},${y}v36`, '#4c6a2c', 3),
        tangerine(x, y + 60, between(31, 39)),
      ],
    ],
  });

export const tangerineGarden = () => [
  rect(0, 0, 1200, 560, down('#86c4dc', '#d4ebe4', '#fdf0c8')),
  glow(260, 200, 420, 320, '#fffbe0', 0.9),
  path(
    'M0,400C200,380 360,318 490,296Q540,288 556,262l26,-6l30,8l28,-4Q664,286 720,298C860,326 1000,378 1200,394V560H0Z',
    down('#6f9cac', '#a9c9b8', '#e4ecc4'),
  ),
  path(
    'M640,260Q664,286 720,298C860,326 1000,378 1200,394V500H800Q690,380 660,320l-32,-24Z',
    down('#3f6c8850', '#3f6c8800'),
  ),
  soft(
    8,
    times(7, () =>
      oval(
        between(300, 900),
        between(356, 384),
        between(70, 140),
        11,
        '#ffffff90',
      ),
    ),
  ),
  ridge(450, 40, '#8fb684', '#cfdc98'),
  times(9, (index, s) => orchardTree(s * 1200, 470 + spread(14))),
  rect(0, 590, 1200, 310, down('#6f8a48', '#a9b45e', '#6c8844')),
  times(50, () => grass(between(0, 1200), between(640, 900), 34, '#7c9a48')),
  rect(0, 530, 1200, 70, '#26262c'),
  times(3, row =>
    times(20, column =>
      basalt(
        column * 64 + (row % 2) * 30,
        596 - row * 36 + spread(4),
        between(30, 36),
      ),
    ),
  ),
  oval(600, 716, 385, 118, down('#2c7c84', '#7fd0cc', '#c8f0e0')),
  poolEdge(Math.PI, Math.PI * 2, 16),
  glints(sheet(300, 660, 600, 140), 80, '#ffffff', 40),
  [
    [520, 722],
    [640, 748],
    [700, 700],
  ].map(([x, y]) => [
    ripples(x, y + 12, 74, 0.24),
    oval(x, y + 20, 19, 8, '#f7921e60'),
    tangerine(x, y, 21),
  ]),
  steam(600, 730, {width: 460, height: 320, wisps: 6, body: 26, strength: 0.4}),
  poolEdge(0, Math.PI / 2 - 0.13, 6),
  poolEdge(Math.PI, Math.PI / 2 + 0.13, 6),
  at(
    930,
    868,
    0.72,
    pail(),
    [-70, 0, 70, -36, 38, 0].map((x, index) =>
      tangerine(x, -150 - Math.floor(index / 2.5) * 38, 42),
    ),
  ),
  shafts([60, 60], 300, [380, 740], 0.24),
  [20, 130, 1170].map(x => grass(x, 915, 130, '#4c7440')),
  bough([-30, 30], 2, 480, 26),
  bough([1230, 10], 176, 470, -30),
  vignette(0.22),
];
