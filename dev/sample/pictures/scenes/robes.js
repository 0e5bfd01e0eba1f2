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
  hazy,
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
  stretched,
  times,
  tone,
  vignette,
  wash,
} from '../kit/index.js';

const BODY =
  'M-26,34Q-84,52 -96,96Q-90,190 -72,256Q-104,380 -108,496Q-60,516 -10,504T108,498Q104,380 72,256Q90,190 96,96Q84,52 26,34Z';
const SLEEVE =
  'M70,54Q112,70 122,150Q136,240 128,322Q104,334 76,324Q84,220 70,140Z';
const LAPEL = 'M24,30Q66,50 54,110Q34,190 -34,250H-52Q14,150 20,90Z';

function robe(x, cloth) {
  const towelling = across(tone(cloth, 0.4), cloth, tone(cloth, -0.2));
  const raised = shape => [
    at(3, 4, 1, path(shape, shade(0.14))),
    path(shape, towelling),
  ];
  const bothSides = drawing => [stretched(-1, 1, drawing), drawing];
  return at(
    x,
    130,
    1,
    soft(10, at(34, 16, 1, path(BODY, shade(0.34)), path(SLEEVE, shade(0.2)))),
    curve('M0,0L-7,40h14Z', tone(cloth, -0.1), 4),
    disc(0, 0, 11, rounded('#e9c088', '#6a4428')),
    path(BODY, towelling),
    soft(
      4,
      times(5, (index, s) =>
        path(
          `M${s * 100 - 50},270Q${s * 140 - 76},400 ${s * 160 - 92},496h${between(14, 24)}Z`,
          shade(0.13),
        ),
      ),
    ),
    curve('M-30,270Q-44,390 -38,506', shade(0.16), 3),
    raised('M14,330h54l3,54q-28,14 -55,0Z'),
    bothSides([
      raised(SLEEVE),
      raised('M76,292q28,8 56,-2l-1,34q-28,14 -57,2Z'),
    ]),
    path(
      'M-26,32Q0,24 26,32L0,160Z',
      down(cloth, tone(cloth, -0.4), tone(cloth, -0.45)),
    ),
    bothSides(raised(LAPEL)),
    raised('M-76,242q76,12 152,0v22q-76,12 -152,0Z'),
    raised(
      'M-8,258q-26,70 -20,140l20,3q-6,-70 12,-140q8,60 4,104l20,-1q2,-60 -14,-106Z',
    ),
    rect(-14, 244, 32, 30, rounded(tone(cloth, 0.4), tone(cloth, -0.22)), 11),
    speckles(sheet(-72, 70, 144, 420), 500),
  );
}

export const robes = () => {
  const view = camera({eye: 1.1, horizon: 480});
  return [
    boards(sheet(0, 0, 1200, 810), 22, '#cfa06a'),
    wash(across(shade(0.05), shade(0.05), shade(0.4))),
    hazy(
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
    robe(440, '#f6eedc'),
    robe(760, '#86ab9c'),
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
    at(90, 890, 0.4, pottedPlant(950, '#3f6f4c', '#e4d8c4', {plump: 13})),
    vignette(0.36),
  ];
};
