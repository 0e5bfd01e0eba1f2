import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../theme.js';

/** Children one under another. `gap` is a name from the theme's `space`. */
export function Stack({gap = 'md', grow, padded, style, ...props}) {
  return (
    <View
      {...props}
      style={[gaps[gap], grow && styles.grow, padded && styles.padded, style]}
    />
  );
}

/** Children side by side, centred on each other unless `top` is set. */
export function Inline({gap = 'sm', wrap, top, spread, style, ...props}) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[
        styles.inline,
        wrap && styles.wrap,
        top && styles.top,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries({...space, none: 0}).map(([name, gap]) => [name, {gap}]),
  ),
);
const styles = StyleSheet.create({
  grow: {flex: 1},
  padded: {padding: space.gutter},
  inline: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  top: {alignItems: 'flex-start'},
  spread: {justifyContent: 'space-between'},
  divider: {height: 1, backgroundColor: palette.divider},
});
