import {StyleSheet} from 'react-native';
import {Icon} from '../Icon.jsx';
import {Tappable} from './Tappable.jsx';

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  disabled,
  style,
  ...props
}) {
  return (
    <Tappable
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}>
      <Icon name={icon} size={size} color={disabled ? 'border' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
