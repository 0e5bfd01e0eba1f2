import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {useIsWide} from '../layout/SplitView.jsx';
import {Text} from '../Text.jsx';
import {Tappable} from './Tappable.jsx';

/**
 * `role` is "checkbox", "radio" or "button". A selected checkbox shows a close
 * icon unless it is `plain`, which keeps a grid of chips from shifting.
 */
export function Chip({
  label,
  selected = false,
  role = 'checkbox',
  icon,
  plain,
  ...props
}) {
  const color = selected ? 'brand' : 'heading';
  return (
    <Tappable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {selected && role === 'checkbox' && !plain && (
          <Icon name="close" size={14} color={color} />
        )}
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({label, role = 'group', style, children}) {
  return (
    <View role={role} aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

/** Chips in one row that scrolls from edge to edge. A mouse cannot swipe, so wide windows wrap it. */
export function ChipRow(props) {
  if (useIsWide()) {
    return <ChipGroup {...props} style={styles.inset} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}>
      <ChipGroup {...props} style={[styles.inset, styles.oneLine]} />
    </ScrollView>
  );
}

/** A list with `value` taken out if it was there, and added if not. */
export const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 1,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  selected: {borderColor: palette.brand, backgroundColor: palette.brandTint},
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  inset: {paddingHorizontal: space.gutter},
  oneLine: {flexWrap: 'nowrap'},
  row: {flexGrow: 0, flexShrink: 0},
});
