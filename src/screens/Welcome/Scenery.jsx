import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {palette, size} from '../../theme.js';

const HEIGHT = 128;

function Pavilion() {
  return (
    <G transform="translate(414 0)">
      <Rect x={-46} y={66} width={92} height={36} fill={palette.waitingTint} />
      <Path
        d="M-46 78h92M-46 90h92M-35 66v36M-25 66v36M-5 66v36M5 66v36M25 66v36M35 66v36"
        stroke={palette.eyebrow}
        strokeOpacity={0.4}
      />
      <Path
        d="M-45 66v36M-15 66v36M15 66v36M45 66v36"
        stroke={palette.waiting}
        strokeWidth={3.5}
      />
      <Path
        d="M-74 53q24 3 35-15h78q11 18 35 15-6 13-24 16h-100q-18-3-24-16z"
        fill={palette.brand}
      />
      <Path
        d="M-32 45q-5 13-16 19M-21 45q-3 12-11 20M-10 46q-1 11-6 19M0 46v19M10 46q1 11 6 19M21 45q3 12 11 20M32 45q5 13 16 19"
        fill="none"
        stroke={palette.band}
        strokeOpacity={0.35}
      />
      <Path
        d="M-43 33q8 5 43 5t43-5"
        fill="none"
        stroke={palette.brand}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M-54 101h108v5h6v5h-120v-5h6z" fill={palette.brand} />
    </G>
  );
}

function Pine() {
  return (
    <G transform="translate(250 0)">
      <Path
        d="M0 112q9-18 1-33t7-32M3 86q10-3 17-12M0 72q-9-1-15-8"
        fill="none"
        stroke={palette.waiting}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d="M-14 50q1-9 11-9 4-8 13-7t11 8q9 1 9 8zM-36 67q1-7 9-8 4-6 12-5t9 6q6 2 6 7zM7 76q1-6 7-7 4-5 10-4t8 5q6 1 6 6z"
        fill={palette.brand}
      />
    </G>
  );
}

function HotSpring() {
  return (
    <G transform="translate(310 0)">
      <Ellipse cy={114} rx={50} ry={9} fill={palette.ornament} opacity={0.55} />
      <Path
        d="M-58 117a9 8 0 0 1 18 0zM-43 123a8 6 0 0 1 16 0zM34 121a10 8 0 0 1 20 0z"
        fill={palette.brand}
      />
      <Path
        d="M-15 107c-6-8 6-11 0-19M1 108c-9-12 9-18 0-31M17 107c-6-8 6-11 0-19"
        fill="none"
        stroke={palette.ornament}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M-20 115h18M6 118h14"
        stroke={palette.page}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A hanok by a hot spring. A narrow screen shows the middle of it. */
export function Scenery() {
  const mist = useId();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${size.column} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={mist} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.ornament} stopOpacity={0.45} />
            <Stop offset="1" stopColor={palette.ornament} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={320} cy={34} r={18} fill={palette.page} />
        <G fill={`url(#${mist})`}>
          <Path d="M0 70q40-6 70-34 14-12 30 2 34 28 66 4 20-18 40 0 44 40 104 26 40-10 70-36 16-12 34 0 30 16 62-12 16-13 32 2 40 42 86 28 30-20 52-8 36 24 74 24v62H0z" />
          <Path d="M0 88q50-28 100-6 40 14 80-4 30-10 70 14 90 26 220-4 36-30 70-14 50 26 100 8 40-14 80 6v40H0z" />
        </G>
        <Pine />
        <Pavilion />
        <HotSpring />
      </Svg>
    </View>
  );
}
