import {StyleSheet} from 'react-native';
import {palette, space} from '../../theme.js';
import {Tappable} from '../controls/Tappable.jsx';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {Inline, Stack} from './Layout.jsx';

/** A full-width line of a list. With `onPress` it can be tapped; `current` marks the open one. */
export function Row({onPress, current, style, ...props}) {
  const look = [styles.row, current && styles.current, style];
  return onPress ? (
    <Tappable
      {...props}
      aria-current={current || undefined}
      onPress={onPress}
      style={look}
      pressedStyle={styles.pressed}
    />
  ) : (
    <Inline {...props} style={look} />
  );
}

/** A row of a menu: icon, title, detail, then `trailing` or a chevron. */
export function MenuRow({icon, title, detail, color, trailing, ...props}) {
  return (
    <Row {...props}>
      {icon && <Icon name={icon} size={22} color={color ?? 'secondary'} />}
      <Stack gap="none" grow>
        <Text variant="large" color={color}>
          {title}
        </Text>
        {detail ? <Text color="caption">{detail}</Text> : null}
      </Stack>
      {trailing ??
        (props.onPress && <Icon name="chevron-right" color="fieldBorder" />)}
    </Row>
  );
}

/** An icon with a line or two of text, for facts. */
export function Fact({icon, label, color = 'brand', children}) {
  return (
    <Inline top gap="md">
      <Icon name={icon} color={color} />
      <Stack gap="none" grow>
        {label ? (
          <Text weight="bold" color="heading">
            {label}
          </Text>
        ) : null}
        <Text>{children}</Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  current: {backgroundColor: palette.brandTint},
  pressed: {backgroundColor: palette.divider},
});
