import {
  across,
  arch,
  at,
  blossom,
  bottle,
  bush,
  curve,
  down,
  faint,
  hazy,
  inside,
  lathe,
  leaf,
  oval,
  rect,
  shade,
  shadow,
  shafts,
  sheet,
  soft,
  speckles,
  sprig,
  stretched,
  times,
  tone,
  vessel,
  vignette,
  wash,
} from '../kit/index.js';

const plinth = (x, y, radius, height, colour) =>
  at(
    x,
    y,
    1,
    shadow(radius * 0.7, 0, radius * 1.7, radius * 0.26, 0.3),
    lathe(`${radius},0 ${radius},${height / 2} ${radius},${height}`, colour, {
      tilt: 0.18,
      gloss: 0,
    }),
    times(24, (index, share) =>
      curve(
        `M${-Math.cos(share * Math.PI) * radius * 0.99},${Math.sin(share * Math.PI) * radius * 0.18}v${-height}`,
        shade(0.08),
        2,
      ),
    ),
    oval(
      0,
      -height,
      radius,
      radius * 0.18,
      across(tone(colour, 0.7), tone(colour, 0.2)),
    ),
  );

const camellia = (x, y, radius) => [
  shadow(x + 16, y + radius * 0.6, radius * 1.6, radius * 0.35, 0.35),
  leaf(x, y + 8, radius * 2.1, 176, '#2f6444', 32),
  leaf(x, y + 8, radius * 2, -12, '#3f7850', 32),
  at(
    x,
    y,
    1,
    stretched(
      1,
      0.8,
      blossom(0, 0, radius, '#b92c40', 6),
      blossom(0, -4, radius * 0.72, '#dc4858'),
    ),
  ),
];

export const serums = () => [
  wash(across('#d4e2c8', '#b4ccb4', '#8aac9c')),
  arch(606, 90, 300, 700, '#7c9c88'),
  inside(
    arch(606, 90, 300, 700, '#000'),
    arch(632, 104, 296, 700, down('#f8ecd4', '#efd4b0')),
  ),
  speckles(sheet(0, 0, 1200, 680), 2600),
  faint(
    0.2,
    hazy(
      6,
      [8, 32, 58].map(degrees =>
        sprig([-40, -20], degrees, 720, '#243c30', {
          plump: 9,
          nodes: 22,
          size: 170,
          bend: 18,
        }),
      ),
    ),
  ),
  rect(0, 670, 1200, 230, down('#d9c8ac', '#f6ead4')),
  speckles(sheet(0, 670, 1200, 230), 1200),
  soft(10, rect(660, 290, 130, 330, shade(0.15), 50)),
  plinth(600, 740, 160, 170, '#f1e4d0'),
  at(600, 576, 2, bottle(66, 128, '#d0801e')),
  plinth(370, 790, 120, 100, '#dc9c80'),
  at(370, 694, 1.6, bottle(58, 92, '#5c9c88')),
  plinth(835, 800, 130, 70, '#9fbca4'),
  at(
    835,
    728,
    1,
    vessel('66,0 74,30 72,66', '#fbf6ec', {tilt: 0.18}),
    at(
      0,
      -64,
      1,
      lathe('75,0 75,16 75,32', '#d2a24c', {tilt: 0.18, gloss: 1}),
      oval(0, -32, 75, 13.5, across('#fbe7ae', '#c79a4a')),
    ),
  ),
  camellia(590, 822, 50),
  shafts([60, 0], 320, [420, 760], 0.22),
  soft(4, at(1170, 960, 1, bush(480, '#3f7050', {stems: 4, fan: 40}))),
  vignette(0.2),
];
