import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, size} from '../theme.js';

export const useIsWide = () => useWindowDimensions().width >= size.splitFrom;

/** A list with its detail beside it in a wide window, and the list alone otherwise. */
export function SplitView({list, detail}) {
  const isWide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={isWide ? styles.list : styles.pane}>{list}</View>
      {isWide && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row'},
  list: {width: '36%', borderRightWidth: 1, borderColor: palette.divider},
  pane: {flex: 1},
});
