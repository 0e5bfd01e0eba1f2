import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {palette} from '../../theme.js';

const Ground = memo(function FadingGround() {
  const fade = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.band} />
            <Stop offset="1" stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fade})`} />
      </Svg>
    </View>
  );
});

/** The pale aqua ground of a feature section, fading down to white. */
export function Band({style, children}) {
  return (
    <View>
      <Ground />
      <View style={style}>{children}</View>
    </View>
  );
}
