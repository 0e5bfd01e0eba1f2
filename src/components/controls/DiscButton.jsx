import {StyleSheet, View} from 'react-native';
import {palette} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {Tappable} from './Tappable.jsx';

const DISC = 30;

/** An icon button on a white disc, which shows over any photo. */
export function DiscButton({icon, label, color, style, ...props}) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.centered, style]}>
      <View style={[styles.centered, styles.disc]}>
        <Icon name={icon} size={18} color={color} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    backgroundColor: palette.page,
  },
});
