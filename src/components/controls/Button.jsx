import {Animated, StyleSheet} from 'react-native';
import {palette, radius, size, space} from '../../theme.js';
import {useProgress} from '../hooks/useProgress.js';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {Tappable} from './Tappable.jsx';

const FILL_MS = 2500;

const inkOfKind = {
  main: 'heading',
  outline: 'heading',
  danger: 'danger',
  link: 'brand',
};

function PendingFill() {
  const scaleX = useProgress(FILL_MS);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, {transform: [{scaleX}]}]}
    />
  );
}

/**
 * `kind` is "main" (yellow, once per screen), "outline", "danger" or "link".
 * `missing` disables it and takes the label's place, to say what it waits for.
 */
export function Button({
  label,
  kind = 'main',
  icon,
  pending = false,
  missing,
  grow,
  onPress,
  style,
  ...props
}) {
  const ink = missing ? 'caption' : inkOfKind[kind];
  return (
    <Tappable
      {...props}
      aria-busy={pending}
      disabled={Boolean(missing)}
      onPress={() => pending || onPress()}
      pressedStyle={kind === 'main' ? styles.mainPressed : undefined}
      style={[
        styles.button,
        styles[kind],
        missing && styles.waiting,
        grow && styles.grow,
        style,
      ]}>
      {pending && <PendingFill />}
      {icon && <Icon name={icon} color={ink} />}
      <Text
        variant={kind === 'link' ? 'prose' : 'large'}
        weight={kind === 'main' ? 'bold' : 'medium'}
        color={ink}
        center
        style={styles.label}>
        {missing || label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  main: {backgroundColor: palette.action},
  mainPressed: {backgroundColor: palette.actionPressed},
  outline: {
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.page,
  },
  danger: {
    borderWidth: 1,
    borderColor: palette.danger,
    backgroundColor: palette.page,
  },
  link: {minHeight: size.target, paddingHorizontal: 0, gap: space.xs},
  waiting: {backgroundColor: palette.divider, borderColor: palette.divider},
  grow: {flex: 1},
  label: {flexShrink: 1},
  fill: {backgroundColor: palette.shade, transformOrigin: 'left'},
});
