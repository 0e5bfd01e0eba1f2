import {StyleSheet} from 'react-native';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {Scenery} from './Scenery.jsx';

export function Greeting({title, message}) {
  return (
    <Band>
      <Scenery />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" heading={2} center>
          {title}
        </Text>
        <Text color="secondary" center>
          {message}
        </Text>
      </Stack>
    </Band>
  );
}

const styles = StyleSheet.create({
  words: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
