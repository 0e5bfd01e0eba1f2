import {StyleSheet, View} from 'react-native';
import {palette, radius, space, TIGHT_TEXT_SCALE} from '../../theme.js';
import {Text} from '../Text.jsx';

const MAX_SHOWN = 99;

/** Hidden from screen readers: put the count in its owner's label. */
export function CountBadge({count, style}) {
  return count > 0 ? (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="eyebrow"
        color="page"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        center>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: space.gutter,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.danger,
  },
});
