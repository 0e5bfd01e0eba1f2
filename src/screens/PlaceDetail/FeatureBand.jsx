import {StyleSheet} from 'react-native';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';

export function FeatureBand({title, children}) {
  return (
    <Band style={styles.band}>
      <Text variant="section" color="brand" heading={2}>
        {title}
      </Text>
      {children}
    </Band>
  );
}

/** Short points in a white box on the band. */
export function FeatureList({title, icon, points}) {
  return (
    <Stack padded style={styles.list}>
      {title && (
        <Text variant="subtitle" heading={3}>
          {title}
        </Text>
      )}
      {points.map((point, index) => (
        <Fact key={index} icon={icon} color="ornament">
          {point}
        </Fact>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  band: {gap: space.gutter, padding: space.gutter, paddingTop: space.lg},
  list: {
    borderWidth: 1,
    borderColor: palette.ornament,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
});
