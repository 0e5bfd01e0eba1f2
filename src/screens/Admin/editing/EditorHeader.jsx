import {StyleSheet, useWindowDimensions} from 'react-native';
import {Band} from '../../../components/Band.jsx';
import {Inline, Stack} from '../../../components/Layout.jsx';
import {Photo} from '../../../components/Photo.jsx';
import {Text} from '../../../components/Text.jsx';
import {space} from '../../../theme.js';

// The header stays in view, so in a short window it leaves its room to the fields.
const SHORT_WINDOW = 700;

/** Names the record that is being edited, over its `status`, with one `action`. */
export function EditorHeader({photo, title, status, action}) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Band>
      <Inline gap="md" style={styles.header}>
        {!isShort && <Photo url={photo} style={styles.photo} />}
        <Stack gap="xs" grow>
          <Text variant="section" heading={2} numberOfLines={isShort ? 1 : 2}>
            {title}
          </Text>
          {status}
        </Stack>
        {action}
      </Inline>
    </Band>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.gutter, paddingVertical: space.md},
  photo: {width: 52, height: 52},
});
