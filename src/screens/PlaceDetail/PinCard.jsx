import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius} from '../../theme.js';

/** Stands where the street map would, and shows only what is known. */
export function PinCard({place}) {
  return (
    <Inline gap="gutter" padded style={styles.card}>
      <View style={styles.halo}>
        <Icon name="map-marker" size={36} color="brand" />
      </View>
      <Stack gap="xs" grow>
        <Text variant="subtitle">{place.area || place.name}</Text>
        {place.nearestStation ? (
          <Inline gap="xs" top>
            <Icon name="subway-variant" color="brand" />
            <Text grow>{place.nearestStation}</Text>
          </Inline>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
  },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 12,
    borderColor: palette.band,
    borderRadius: radius.round,
  },
});
