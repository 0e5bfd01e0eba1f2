import {
  across,
  at,
  between,
  boards,
  camera,
  cells,
  cup,
  curve,
  disc,
  down,
  glow,
  lantern,
  lounger,
  oneOf,
  path,
  rect,
  ridge,
  rounded,
  sheet,
  sideTable,
  spread,
  stretched,
  times,
  tone,
  vignette,
} from '../kit/index.js';

const view = camera({eye: 1.3, horizon: 400});

const towers = (base, tallest, colour, count) =>
  times(count, (index, share) => {
    const [width, height] = [
      between(36, 66),
      between(0.35, 1) * tallest * (0.55 + Math.abs(share - 0.5) * 1.5),
    ];
    const [x, y] = [share * 1200 - 30, base - height];
    return [
      rect(
        x,
        y,
        width,
        height + 80,
        across(tone(colour, 0.07), colour, tone(colour, -0.2)),
      ),
      cells(
        sheet(x + 4, y + 6, width - 8, height),
        [5, Math.ceil(height / 11)],
        () =>
          oneOf([
            '#ffd98ce0',
            '#ffe9c080',
            '#ffffff10',
            '#ffffff10',
            '#9fd0f020',
          ]),
        {gap: [0.24, 0.3]},
      ),
    ];
  });

const namsan = () => [
  path(
    'M130,540C330,500 450,368 600,362S860,480 1090,540Z',
    down('#232c58', '#4a4478'),
  ),
  times(26, (index, s) =>
    disc(600 + Math.sin(s * 8) * s * 130, 372 + s * 110, 1.7, '#ffdc98'),
  ),
  glow(600, 240, 120, 190, '#8fe4e0', 0.4),
  path('M590,366L594,240h12L610,366Z', across('#f4fffa', '#7cc4d0')),
  curve('M600,206V160', '#f0e4e0', 5),
  curve('M600,160V112', '#f0a090', 2.4),
  path(
    'M588,248L576,232V214l10,-10h28l10,10v18L612,248Z',
    across('#d8fbf4', '#4a9cb8'),
  ),
  curve('M578,218h44M578,228h44', '#fff0b8', 3),
  glow(600, 112, 12, 12, '#ff7060', 1),
];

export const skylineLounge = () => [
  rect(0, 0, 1200, 640, down('#101a40', '#28356c', '#755c94', '#f0a088')),
  times(80, () =>
    disc(between(0, 1200), between(0, 280), between(0.5, 1.4), '#ffffffa0'),
  ),
  glow(790, 150, 130, 130, '#dfe4ff', 0.4),
  disc(790, 150, 28, rounded('#fffdf0', '#f1e2c0')),
  ridge(460, 80, '#585088', '#b9809a'),
  namsan(),
  towers(570, 170, '#474677', 34),
  glow(600, 610, 800, 120, '#ffb080', 0.6),
  towers(650, 210, '#20264c', 24),
  boards(view.level([-3.4, 3.4], 0, [2.2, 4.9]), 30, '#553630'),
  glow(600, 660, 560, 80, '#b88cc0', 0.4),
  [-30, 300, 888, 1218].map(x =>
    rect(x, 0, 12, 640, across('#4a3c48', '#14121e')),
  ),
  rect(0, 628, 1200, 16, down('#5c4650', '#1a141c')),
  [0, 1090].map(x =>
    times(5, index =>
      rect(
        x + index * 22,
        0,
        26,
        670 + spread(5),
        across('#3a2c3c', '#94706c', '#4a3642'),
        10,
      ),
    ),
  ),
  glow(600, 790, 520, 130, '#ffb468', 0.6),
  view.stand(-1.02, 0, 2.95, at(0, 0, 0.86, lounger('#e9cfae'))),
  view.stand(1.02, 0, 2.95, stretched(-0.86, 0.86, lounger('#e9cfae'))),
  view.stand(
    0,
    0,
    2.7,
    sideTable(
      at(0, -140, 1, lantern(145, 0)),
      at(-160, 14, 0.9, cup('#93bfa9', '#c98a2c')),
      at(160, 14, 0.9, cup('#93bfa9', '#c98a2c')),
    ),
  ),
  vignette(0.4),
];
