import {StyleSheet} from 'react-native';
import {palette} from '../theme.js';
import {Icon} from './Icon.jsx';
import {Tappable} from './Tappable.jsx';

const DISC = 30;

/** An icon button on a white disc, which shows over any photo. */
export function DiscButton({icon, label, color, style, ...props}) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={18} color={color} style={styles.disc} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: DISC,
    lineHeight: DISC,
    borderRadius: DISC / 2,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: palette.page,
  },
});
