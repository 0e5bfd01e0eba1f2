import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {Band} from '../layout/Band.jsx';
import {Text} from '../Text.jsx';

/** Opens a screen by saying, on the band, what it is for. */
export function Intro({icon, title, message}) {
  return (
    <Band style={styles.band}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} color="brand" />
      </View>
      <Text variant="title" heading={2}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  disc: {
    alignSelf: 'flex-start',
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
});
