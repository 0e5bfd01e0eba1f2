import {StyleSheet, View} from 'react-native';
import {palette, radius} from '../../theme.js';
import {Text} from '../Text.jsx';

/** A person's initial on a disc. */
export function Avatar({name, large}) {
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Text
        variant={large ? 'title' : 'subtitle'}
        color={large ? 'page' : 'brand'}
        allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brandTint,
  },
  large: {width: 64, height: 64, backgroundColor: palette.brand},
});
