import {
  across,
  at,
  between,
  bush,
  camera,
  cells,
  crock,
  curve,
  disc,
  down,
  fir,
  floweringBranch,
  glow,
  grass,
  lantern,
  lathe,
  line,
  mix,
  oval,
  path,
  polygon,
  rect,
  ridge,
  rounded,
  shade,
  shadow,
  shafts,
  sheer,
  sheet,
  soft,
  speckles,
  spread,
  times,
  tone,
  vessel,
  vignette,
} from '../kit/index.js';

const view = camera({eye: 1.5, horizon: 520});
const TIMBER = '#7a4526';

const door = x => [
  rect(x, 418, 74, 196, '#6b3c20'),
  cells(
    sheet(x + 5, 423, 64, 150),
    [5, 9],
    () => tone('#ffd88e', between(0, 0.45)),
    {gap: [0.1, 0.07]},
  ),
  rect(x + 6, 580, 62, 28, '#9a5f33'),
];

function roof() {
  const eave = s => [150 + s * 900, 372 - Math.abs(s * 2 - 1) ** 2.6 * 62];
  const crest = s => [300 + s * 600, 232 - (s * 2 - 1) ** 2 * 26];
  const edge = (along, drop = 0) =>
    times(41, (index, s) => [along(s)[0], along(s)[1] + drop]);
  const slope = s =>
    `M${crest(s)}Q${crest(s)[0] * 0.7 + eave(s)[0] * 0.3},${eave(s)[1] - 36} ${eave(s)}`;
  return [
    polygon([...edge(eave), [930, 412], [270, 412]], '#3a2218'),
    times(37, (index, share) => {
      const [x, y] = eave(0.03 + share * 0.94);
      return [
        curve(
          `M${x},${y + 17}L${280 + share * 640},404`,
          tone(TIMBER, index % 2 ? 0.08 : -0.22),
          7,
        ),
        disc(x, y + 17, 5, '#e6b980'),
      ];
    }),
    path(
      `${slope(0)}L${edge(eave).join(' ')}Q945,274 ${crest(1)}L${edge(crest).reverse().join(' ')}Z`,
      down('#222c38', '#35414d'),
    ),
    times(45, (index, s) => [
      curve(slope(s), mix('#77808a', '#465362', s), 9),
      at(-2, -1, 1, curve(slope(s), sheer('#ffdcae', 0.5 - s * 0.36), 2)),
      disc(...eave(s), 7, '#2e3843'),
      disc(...eave(s), 4.4, '#cfc8bc'),
    ]),
    line(edge(crest), '#d9d0c0', 12),
    line(edge(crest, -10), '#333e4b', 15),
  ];
}

export const hanokCourtyard = () => [
  rect(0, 0, 1200, 640, down('#8dbcc4', '#e9dcc0', '#fbc98e', '#f6b57c')),
  glow(170, 290, 460, 360, '#fff3cf', 0.95),
  ridge(300, 130, '#9fadb4', '#f3d3a8'),
  ridge(410, 90, '#748f8c', '#dcc49c'),
  times(26, (index, s) =>
    fir(s * 1200, 580, between(130, 220), tone('#4f7064', spread(0.1))),
  ),
  rect(0, 530, 1200, 140, '#d8c0a0'),
  cells(
    sheet(-30, 548, 1260, 120),
    [30, 5],
    () => tone('#a8937e', spread(0.2)),
    {stagger: 0.5, gap: [0.05, 0.1]},
  ),
  times(80, index =>
    rect(index * 15, 520, 14, 26, across('#77808a', '#2e3843'), 5),
  ),
  rect(0, 664, 1200, 236, down('#c9a478', '#e9c898', '#d2a878')),
  speckles(sheet(0, 664, 1200, 236), 2600),
  rect(270, 396, 660, 236, '#efdcbc'),
  [308, 384, 525, 601, 742, 818].map(door),
  rect(270, 396, 660, 20, TIMBER),
  [262, 480, 698, 916].map(x =>
    rect(x, 396, 22, 240, across('#b9783f', TIMBER, '#4a2816')),
  ),
  rect(262, 396, 676, 90, down(shade(0.6), shade(0))),
  glow(600, 530, 380, 140, '#ffcf80', 0.45),
  roof(),
  soft(8, path('M210,700H990L1200,770V800H420Z', shade(0.24))),
  view.block([-3.5, 3.5], [0, 0.36], [7.8, 9.4], '#b9a992'),
  cells(
    view.facing([-3.5, 3.5], [0, 0.35], 7.8),
    [10, 2],
    () => tone('#c4b49c', spread(0.12)),
    {gap: [0.015, 0.05]},
  ),
  view.block([-3.2, 3.2], [0.44, 0.56], [8.4, 9.2], '#96592e'),
  [7.1, 6.1, 5.2, 4.4, 3.65].map((z, index) =>
    view.stand(
      Math.sin(index * 1.3) * 0.16,
      0,
      z,
      shadow(70, 10, 560, 560 / z, 0.4),
      oval(0, 0, 420, 430 / z, '#7d7268'),
      oval(0, -36, 420, 430 / z, rounded('#f0e2c8', '#b0a493')),
    ),
  ),
  [-1.02, 1.02].map(x => view.stand(x, 2.15, 8.4, lantern(200, 480))),
  view.stand(2.65, 0, 6, at(0, 0, 1.35, crock())),
  view.stand(1.85, 0, 5.6, crock()),
  view.stand(2.25, 0, 5, at(0, 0, 0.75, crock())),
  shadow(300, 800, 230, 30, 0.35),
  at(200, 790, 1, bush(230, '#4e7350', {stems: 15, fan: 100, size: 44})),
  [
    [178, 812, 1],
    [104, 826, 0.6],
  ].map(([x, y, scale]) =>
    at(
      x,
      y,
      scale,
      shadow(14, 2, 90, 18),
      lathe('52,0 62,18 44,44 2,54', '#948c82', {tilt: 0.16, gloss: 0}),
    ),
  ),
  view.stand(
    -1.4,
    0,
    4.5,
    vessel('220,0 330,110 340,240', '#948c82', {gloss: 0, liquid: '#8fc0c0'}),
  ),
  grass(1130, 910, 150, '#7c8248'),
  floweringBranch([1220, 60], 166, 520, ['#e9879a', '#fbd3d6', '#fff0ea']),
  floweringBranch([-20, 110], -12, 330, ['#e9879a', '#fbd3d6', '#fff0ea']),
  shafts([-60, 200], 240, [560, 620], 0.2),
  vignette(),
];
