import {
  across,
  at,
  between,
  camera,
  curve,
  disc,
  down,
  glow,
  grass,
  lathe,
  mix,
  oneOf,
  oval,
  patch,
  path,
  rect,
  rounded,
  shade,
  shadow,
  shafts,
  soft,
  spread,
  sprig,
  times,
  tone,
  turned,
  vignette,
  wash,
} from '../kit/index.js';

const view = camera({eye: 1.5, horizon: 480});
const MIST = '#e9f2c8';

function culm(x, z) {
  const haze = (z - 3) / 17;
  const green = mix(oneOf(['#2f6e44', '#4a8a48', '#276048']), MIST, haze);
  const joint = between(480, 620);
  const skin = across(tone(green, 0.35), green, tone(green, -0.4 * (1 - haze)));
  return view.stand(
    x,
    0,
    z,
    turned(
      spread(2.5) - Math.sign(x) * 1.5,
      rect(-55, -z * 600 - 1600, 110, z * 600 + 1600, skin, 20),
      times(Math.round(z + 3), index => [
        curve(
          `M-56,${-joint * (index + 0.6)}q56,18 112,0`,
          tone(green, -0.3 * (1 - haze)),
          14,
        ),
        curve(
          `M-56,${-joint * (index + 0.6) - 14}q56,18 112,0`,
          tone(green, 0.5),
          8,
        ),
      ]),
    ),
  );
}

const grove = (far, near, count) =>
  times(count, (index, share) => {
    const z = far + (near - far) * share;
    return culm((index % 2 ? 1 : -1) * between(1.25, z * 0.7), z);
  });

const canopy = (count, colour, size) =>
  times(count, () =>
    sprig(
      [between(0, 1200), between(-40, 190)],
      90 + spread(80),
      size * 2.2,
      colour,
      {size, plump: 11, nodes: 7},
    ),
  );

const stoneLantern = () => [
  shadow(60, 0, 380, 80),
  lathe('220,0 200,70 90,130 80,480 190,580 190,620', '#9a9c8a', {
    tilt: 0.16,
    gloss: 0,
  }),
  rect(-140, -880, 280, 260, across('#b4b4a0', '#6c7064'), 14),
  rect(-75, -840, 150, 180, down('#ffcf70', '#fff8d8'), 14),
  path(
    'M-320,-910Q-120,-950 0,-1090Q120,-950 320,-910Q280,-860 180,-862H-180Q-280,-860 -320,-910',
    across('#a9ae94', '#545c50'),
  ),
  disc(0, -1110, 46, rounded('#b4b4a0', '#545c50')),
  glow(0, -750, 480, 480, '#ffd47c', 0.6),
];

export const bambooPath = () => [
  wash(across('#7fb088', MIST, '#6ca380')),
  rect(0, 520, 1200, 380, down('#c2d8a000', '#7fa45c', '#46743e', '#24482e')),
  grove(19, 10, 80),
  canopy(36, '#a4c888', 44),
  glow(600, 430, 330, 420, '#fffde4', 1),
  patch(
    view.level([-0.85, 0.85], 0, [3, 30]),
    down('#f6f2cc', '#8c8c64', '#4c543c'),
  ),
  times(24, (index, share) => {
    const z = 3.1 + (23 - index) * 0.6;
    const shift = spread(0.05);
    return view.block(
      [shift - 0.66, shift + 0.66],
      [0, 0.05],
      [z, z + 0.47],
      mix('#f1eec8', '#a29a80', share ** 2),
    );
  }),
  soft(
    4,
    times(40, () =>
      oval(
        600 + spread(330),
        between(660, 890),
        between(20, 70),
        between(3, 8),
        oneOf([shade(0.2), '#fff8c860']),
      ),
    ),
  ),
  glow(600, 520, 170, 130, '#fbfadc', 1),
  grove(10, 5, 26),
  times(44, (index, share) =>
    view.stand(
      (index % 2 ? 1 : -1) * between(1, 3),
      0,
      9 - share * 5.8,
      grass(0, 0, 380, mix('#9cbc6c', '#3c7040', share)),
    ),
  ),
  canopy(18, '#5c9a54', 66),
  shafts([250, 0], 380, [260, 800], 0.42),
  view.stand(1.12, 0, 4.4, at(0, 0, 1.15, stoneLantern())),
  culm(-1.32, 3.1),
  culm(-1.85, 3.1),
  culm(1.9, 3.2),
  canopy(9, '#2a623e', 96),
  vignette(0.36),
];
