import {StyleSheet, View} from 'react-native';
import {palette, radius} from '../../theme.js';

/** A thin bar, filled to `share` (0 to 1). */
export function Meter({share, style, ...props}) {
  return (
    <View {...props} style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${share * 100}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: palette.skeleton,
  },
  fill: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: palette.ornament,
  },
});
