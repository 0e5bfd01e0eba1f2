import {
  across,
  at,
  between,
  boards,
  bottle,
  camera,
  candle,
  cells,
  curve,
  disc,
  down,
  foldedTowels,
  inside,
  pail,
  path,
  pottedPlant,
  quad,
  rect,
  rounded,
  shade,
  shadow,
  sheet,
  soft,
  speckles,
  times,
  tone,
  vignette,
  wash,
} from '../kit/index.js';

const ROBE =
  'M-28,40L-104,68Q-140,170 -156,290L-104,304L-86,210L-104,500Q0,520 104,500L86,210L104,304L156,290Q140,170 104,68L28,40Z';

const robe = (x, cloth, trim) =>
  at(
    x,
    130,
    1,
    soft(10, at(26, 16, 1, path(ROBE, shade(0.36)))),
    disc(0, 0, 11, rounded('#e9c088', '#6a4428')),
    curve('M0,0V44', '#a87c36', 4),
    path(ROBE, across(tone(cloth, 0.35), cloth, tone(cloth, -0.2))),
    inside(
      path(ROBE, '#000'),
      times(9, (index, s) =>
        path(
          `M${s * 130 - 65},270Q${s * 150 - 80},400 ${s * 190 - 106},520h${between(10, 22)}Z`,
          shade(between(0.05, 0.13)),
        ),
      ),
      speckles(sheet(-150, 40, 300, 480), 900),
    ),
    curve('M-86,210L-82,130M86,210L82,130M30,270L38,506', shade(0.18), 3),
    path('M-28,40H28L0,112Z', tone(cloth, -0.35)),
    curve('M-28,46Q-18,90 4,124', tone(trim, -0.15), 17),
    curve('M28,46Q10,140 -52,244', trim, 18),
    rect(-90, 244, 180, 22, down(tone(trim, 0.15), tone(trim, -0.2)), 5),
    curve(
      'M-30,256q-56,-34 -50,4q20,14 50,-4q-14,70 -8,130M-30,256q22,50 22,104',
      tone(trim, 0.08),
      12,
    ),
  );

export const robes = () => {
  const view = camera({eye: 1.1, horizon: 480});
  return [
    boards(sheet(0, 0, 1200, 810), 22, '#cfa06a'),
    wash(across(shade(0.05), shade(0.05), shade(0.4))),
    soft(
      6,
      cells(
        quad([130, 20], [720, 150], [720, 720], [130, 590]),
        [3, 2],
        () => '#fff0c460',
        {gap: [0.03, 0.02]},
      ),
    ),
    rect(200, 122, 820, 30, shade(0.2), 6),
    rect(190, 114, 820, 28, down('#8a5a34', '#5c3a22'), 6),
    robe(430, '#f6eedc', '#4c8c80'),
    robe(770, '#86ab9c', '#f6eedc'),
    rect(0, 800, 1200, 100, down('#4c4440', '#7c7268')),
    shadow(640, 864, 520, 34, 0.6),
    [-0.98, 0.9].map(x =>
      view.block([x, x + 0.08], [0, 0.3], [2.55, 2.85], '#6a4428'),
    ),
    view.block([-1.1, 1.1], [0.28, 0.34], [2.5, 2.9], '#96602f'),
    at(600, 742, 0.6, foldedTowels(['#f6eedc', '#d98c64', '#f6eedc'])),
    at(340, 740, 0.46, pail(0.2)),
    at(830, 742, 0.6, bottle(62, 110, '#b8681e')),
    at(890, 744, 0.6, candle(64)),
    at(90, 890, 0.4, pottedPlant(1200, '#3f6f4c', '#e4d8c4', {plump: 13})),
    vignette(0.36),
  ];
};
