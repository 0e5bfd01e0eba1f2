import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, size} from '../theme.js';

export const useIsWide = () => useWindowDimensions().width >= size.splitFrom;

/**
 * A list with its detail beside it in a wide window, and the list alone otherwise.
 * With `keepsDetail`, a window that narrows shows the detail instead, input and all.
 */
export function SplitView({list, detail, keepsDetail = false}) {
  const isWide = useIsWide();
  const narrowList = keepsDetail ? styles.hidden : styles.pane;
  return (
    <View style={styles.split}>
      <View style={isWide ? styles.list : narrowList}>{list}</View>
      {(isWide || keepsDetail) && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row'},
  list: {width: '36%', borderRightWidth: 1, borderColor: palette.divider},
  pane: {flex: 1},
  hidden: {display: 'none'},
});
