import {
  arch,
  at,
  between,
  camera,
  cells,
  crock,
  curve,
  disc,
  down,
  fir,
  glow,
  lantern,
  lathe,
  line,
  mix,
  oneOf,
  pail,
  patch,
  path,
  polygon,
  rect,
  ridge,
  ring,
  rounded,
  shadow,
  soft,
  speckles,
  spread,
  steam,
  times,
  tone,
  turned,
  vignette,
} from '../kit/index.js';

const COURSES = 13;

/** A point on the dome: `turn` runs from -1 to 1, and `rise` from 0 to 1. */
function onDome(turn, rise) {
  const angle = (Math.min(Math.max(turn, -1), 1) * Math.PI) / 2;
  const radius = 335 * (1 - (rise * 0.985) ** 2.1) ** 0.56;
  return [
    600 + Math.sin(angle) * radius,
    690 - rise * 470 + Math.cos(angle) * radius * 0.12 * (1 - rise * 1.5),
  ];
}

const dome = () =>
  times(COURSES, row =>
    times(15, column => {
      const turn = (column - (row % 2) / 2) / 7 - 1;
      const face = (s, t) => onDome(turn + s / 7, (row + t) / COURSES);
      const colour = mix(
        tone(oneOf(['#c08a5c', '#b07a56', '#c99c70', '#9c7660']), spread(0.08)),
        '#2c2c48',
        0.26 + turn * 0.42,
      );
      const corners = [
        face(0.15, 0.22),
        face(0.85, 0.22),
        face(0.85, 0.8),
        face(0.15, 0.8),
      ].map(([x, y]) => [x + spread(2), y + spread(2)]);
      return (
        turn < 1 && [
          patch(face, tone(colour, -0.55)),
          line([...corners, corners[0]], colour, 11),
          polygon(corners, colour),
          at(0, -4, 1, line(corners.slice(2), tone(colour, 0.22), 2.5)),
          speckles(face, 12),
        ]
      );
    }),
  );

const firewood = () =>
  times(4, row =>
    times(5 - row, column =>
      at(
        column * 42 + row * 21,
        -row * 36,
        between(0.92, 1.05),
        curve('M0,0l34,-22', '#38241e', 41),
        disc(0, 0, 21, '#4a2e20'),
        disc(0, 0, 18, rounded('#f0c088', '#b87844')),
        [5, 11].map(radius => ring(0, 0, radius, radius, '#8a542e90', 1.2)),
      ),
    ),
  );

export const kilnSauna = () => [
  rect(0, 0, 1200, 680, down('#232c54', '#55507c', '#c67f78', '#f8b878')),
  times(70, () =>
    disc(between(0, 1200), between(0, 260), between(0.6, 1.6), '#fff6e0b0'),
  ),
  glow(270, 150, 150, 150, '#ffeccc', 0.4),
  disc(270, 150, 32, '#fff3d8'),
  ridge(470, 110, '#62567c', '#d8927c'),
  rect(0, 560, 1200, 100, down('#45435f00', '#45435f', '#34324a')),
  times(22, (index, s) => fir(s * 1200, 660, between(160, 270), '#45435f')),
  [40, 140, 1040, 1150].map(x => fir(x, 680, between(400, 500), '#232a3c')),
  rect(0, 650, 1200, 250, down('#40343e', '#2a2028')),
  cells(
    camera({eye: 1.5, horizon: 500}).level([-7, 7], 0, [3.2, 8.8]),
    [18, 9],
    () => tone('#54444a', spread(0.09)),
    {stagger: 0.5, gap: [0.025, 0.05]},
  ),
  shadow(660, 715, 500, 70, 0.7),
  steam(600, 220, {width: 40, height: 230, body: 26, strength: 0.4}),
  dome(),
  at(
    600,
    226,
    1,
    lathe('58,0 54,14 66,22 62,32', '#7c6258', {tilt: 0.08, gloss: 0}),
  ),
  glow(600, 630, 290, 260, '#ff9440', 0.6),
  arch(600, 484, 116, 734, '#4a2a20'),
  times(9, (index, s) =>
    at(
      600,
      600,
      1,
      turned(
        s * 160 - 80,
        rect(-17, -118, 34, 42, down('#b9835a', '#f5b878'), 5),
      ),
    ),
  ),
  [484, 678].map(x =>
    times(3, row =>
      rect(x, 602 + row * 44, 38, 41, tone('#dfa068', spread(0.1)), 5),
    ),
  ),
  arch(600, 524, 76, 734, down('#9c2f16', '#e8661e', '#ffab40')),
  arch(606, 548, 58, 720, down('#f07c24', '#ffc252', '#fff4c0')),
  glow(604, 690, 130, 130, '#fff0b0', 0.8),
  soft(9, path('M524,734H676L860,900H340Z', down('#ffc266e0', '#ff8a3c20'))),
  times(26, () =>
    disc(600 + spread(90), between(470, 700), between(0.8, 2.2), '#ffe9a8'),
  ),
  shadow(290, 796, 170, 26, 0.7),
  at(195, 775, 1, firewood()),
  at(900, 790, 0.24, crock()),
  at(810, 812, 0.36, pail(0.2)),
  curve('M1010,790V500h-56', '#241a1c', 9),
  at(958, 560, 1, lantern(30, 60)),
  vignette(0.4),
];
