import {
  across,
  arch,
  at,
  between,
  blossom,
  boards,
  bush,
  crosswise,
  curve,
  down,
  glow,
  oneOf,
  oval,
  path,
  rect,
  ring,
  rounded,
  shade,
  shadow,
  shafts,
  sheet,
  spread,
  sprig,
  steam,
  stem,
  teapot,
  times,
  tone,
  turned,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const drawer = (x, y) => {
  const wood = tone(oneOf(['#7c4526', '#8a502a', '#6e3c24']), spread(0.06));
  return at(
    x,
    y,
    1,
    boards(crosswise(sheet(0, 0, 110, 90)), 1, wood),
    curve('M0,90V0H110', tone(wood, 0.25), 2),
    rect(12, 14, 20, 46, '#e4cfa2', 1),
    times(3, row =>
      curve(
        `M17,${22 + row * 12}h10m${-between(3, 7)},-3l${spread(4)},9m-3,-2h7`,
        '#4a3020',
        1.3,
      ),
    ),
    blossom(62, 42, 11, '#b98c3c', 6),
    ring(64, 57, 11, 11, shade(0.4), 3),
    ring(62, 53, 11, 11, '#e2b95e', 2.6),
  );
};

const herbPacket = (x, y) =>
  at(
    x,
    y,
    1,
    curve('M0,0V-300', '#c9a878', 2),
    shadow(26, 76, 74, 74, 0.4),
    turned(
      spread(6),
      path('M0,0L-20,-26L2,-18L22,-28Z', '#e8d6b0'),
      path(
        'M0,0Q-44,26 -48,92Q0,108 48,92Q44,26 0,0',
        across('#fff3d6', '#ecd8ae', '#b99e74'),
      ),
      curve('M0,0Q-8,50 0,100M-42,56Q0,68 42,56M-8,0h16', '#9c3a26', 2.4),
    ),
  );

const heap = (colours, radius) =>
  times(60, (index, share) => {
    const colour = oneOf(colours);
    return at(
      spread(radius * (1 - share * 0.75)),
      spread(9) - share * 30,
      1,
      turned(
        spread(60),
        oval(
          0,
          0,
          14,
          9,
          rounded(tone(colour, 0.3), colour, tone(colour, -0.5)),
        ),
      ),
    );
  });

const ginseng = () => [
  shadow(70, 14, 130, 14, 0.35),
  [-12, 4, 18].map(degrees =>
    stem([70, 0], degrees, 130, {
      colour: '#dcb87c',
      width: 13,
      bend: -8,
      crook: 18,
      nodes: 7,
      grow: (x, y) =>
        curve(`M${x},${y}q14,${spread(14)} 34,${spread(18)}`, '#c9a468', 1.4),
    }),
  ),
  path(
    'M-20,-4Q-10,-24 30,-18T90,-6V8Q30,22 -4,16Z',
    down('#f8e4b4', '#c99c5c'),
  ),
  times(7, index => curve(`M${index * 12},-13q5,12 0,24`, '#9c744060', 1.4)),
];

export const apothecary = () => [
  wash('#2e1a14'),
  times(7, row =>
    times(10, column => drawer(column * 120 + 5, row * 100 - 40)),
  ),
  wash(across(shade(0.05), shade(0.25), shade(0.6))),
  glow(480, 400, 520, 400, '#ffb866', 0.36),
  herbPacket(250, 130),
  herbPacket(365, 70),
  herbPacket(850, 90),
  [
    [965, 100],
    [130, 60],
  ].map(([x, y]) =>
    at(
      x,
      y,
      1,
      curve('M0,0V-120', '#c9a878', 2),
      turned(180, bush(230, '#8a9a5a', {fan: 26, size: 44})),
      rect(-8, 0, 16, 14, '#c9a878'),
    ),
  ),
  rect(0, 520, 1200, 110, down(shade(0), shade(0.6))),
  boards(crosswise(sheet(0, 620, 1200, 280)), 3, '#c08c54'),
  rect(0, 620, 1200, 280, across(shade(0), shade(0.05), shade(0.4))),
  glow(480, 720, 520, 130, '#ffe6ae', 0.55),
  at(
    600,
    730,
    1,
    vessel('104,0 134,50 142,120', '#d9c7a8', {gloss: 0.1, liquid: '#ff8a30'}),
    arch(0, -58, 34, 8, down('#7c2410', '#ff8a2c', '#ffe08a')),
    glow(0, -8, 90, 70, '#ffa040', 0.6),
    at(0, -112, 1.6, teapot('#4f423e').slice(1)),
  ),
  steam(368, 416, {width: 14, height: 300, wisps: 3, body: 17}),
  at(
    300,
    750,
    1,
    vessel('48,0 86,26 104,66', '#eee4d0'),
    at(0, -64, 1, heap(['#a82c20', '#c2402a'], 78)),
  ),
  at(
    900,
    730,
    1,
    vessel('48,0 82,26 98,66', '#8fb8a4'),
    at(0, -64, 1, heap(['#e6b450', '#d9962e'], 72)),
  ),
  path('M610,812L850,776L960,846L690,892Z', shade(0.2)),
  path('M600,804L842,768L950,838L680,884Z', across('#fbf0d6', '#dcc8a0')),
  at(690, 826, 1, turned(-6, ginseng())),
  sprig([520, 850], 186, 230, '#5c7c44', {bend: -14}),
  shafts([40, 0], 300, [300, 560], 0.2),
  vignette(0.45),
];
