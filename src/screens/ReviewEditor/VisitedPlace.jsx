import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';

/** The place that a review is about. Its children stand at the right. */
export function VisitedPlace({place, detail, children}) {
  return (
    <Inline gap="md">
      <Photo url={place.photo} style={styles.photo} />
      <Stack gap="none" grow>
        <Text variant="subtitle" numberOfLines={2}>
          {place.name}
        </Text>
        {detail ? (
          <Text color="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  photo: {width: 56, height: 56},
});
