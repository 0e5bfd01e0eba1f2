import {
  across,
  at,
  blossom,
  boards,
  camera,
  crosswise,
  cup,
  down,
  faint,
  glow,
  hazy,
  lathe,
  oval,
  rect,
  ring,
  shade,
  shadow,
  shafts,
  spread,
  sprig,
  steam,
  stretched,
  teapot,
  times,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 0.5, horizon: 230});
const CELADON = '#93bfa9';

export const tea = () => [
  wash(across('#fbeecb', '#f1d9a8', '#d6b381')),
  glow(330, 170, 560, 420, '#fffdf0', 0.95),
  faint(
    0.24,
    hazy(
      5,
      [20, 48, 75].map(degrees =>
        sprig([560 + degrees * 3, -40], degrees + 50, 480, '#4f5a34', {
          plump: 11,
          size: 150,
        }),
      ),
    ),
  ),
  times(14, index =>
    rect(index * 92 - 4, 0, 8, 520, across('#c79a62', '#8a5d36')),
  ),
  [70, 110, 150, 370, 410].map(y =>
    rect(0, y, 1200, 7, down('#c79a62', '#8a5d36')),
  ),
  rect(0, 492, 1200, 50, down('#8a5a34', '#4d2f1c')),
  boards(crosswise(view.level([-1.2, 1.2], 0, [0.66, 1.5])), 5, '#734528'),
  glow(380, 600, 620, 130, '#ffd9a0', 0.5),
  shadow(650, 760, 560, 150, 0.6),
  at(
    600,
    730,
    1,
    lathe('410,0 432,12 440,28', '#b07a44', {tilt: 0.27, gloss: 0.2}),
  ),
  oval(600, 702, 440, 119, '#dcb078'),
  oval(600, 703, 426, 111, '#96622f'),
  oval(602, 708, 420, 105, across('#d9a868', '#c48f52', '#a8733e')),
  times(9, (index, s) =>
    ring(602 + spread(6), 708, 60 + s * 330, 14 + s * 82, shade(0.06), 1.5),
  ),
  at(660, 690, 1.85, teapot(CELADON)),
  at(345, 722, 1.6, cup(CELADON, '#d9a836')),
  at(505, 786, 1.6, cup(CELADON, '#d9a836')),
  at(
    830,
    770,
    1,
    vessel('50,0 80,8 104,22', '#f2ead8'),
    ['#e79aa4', '#a9bd72', '#f1cf6e'].map((colour, index) =>
      at(
        index * 52 - 52,
        (index % 2) * 12 - 24,
        1,
        shadow(6, 2, 36, 10),
        lathe('22,0 28,10 22,24 2,30', colour, {gloss: 0}),
        stretched(1, 0.4, blossom(0, -68, 13, '#fff8e6')),
      ),
    ),
  ),
  at(
    660,
    786,
    1,
    stretched(
      1,
      0.55,
      blossom(0, 0, 24, '#f7d452', 12),
      blossom(42, 14, 18, '#fff4d8', 12),
    ),
  ),
  steam(345, 640, {width: 40, height: 280, wisps: 3, body: 13, strength: 0.7}),
  steam(505, 702, {width: 36, height: 220, wisps: 2, body: 11, strength: 0.55}),
  shafts([60, 0], 340, [330, 760], 0.2),
  vignette(0.4),
];
