import {Pressable, StyleSheet} from 'react-native';
import {size} from '../../theme.js';

/** The base of all that can be tapped: a role, a thumb-sized target, a pressed look. */
export function Tappable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  return (
    <Pressable
      role={role}
      {...props}
      style={({pressed}) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: size.target, minHeight: size.target},
  pressed: {opacity: 0.6},
});
