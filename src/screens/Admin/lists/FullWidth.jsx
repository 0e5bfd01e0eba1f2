import {StyleSheet, View} from 'react-native';
import {space} from '../../../theme.js';

/** Lets rows, which bring their own gutters, run edge to edge inside a padded page. */
export function FullWidth({children}) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({rows: {marginHorizontal: -space.gutter}});
