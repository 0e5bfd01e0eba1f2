import {StyleSheet, useWindowDimensions} from 'react-native';
import {Band} from '../../../components/layout/Band.jsx';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Photo} from '../../../components/photos/Photo.jsx';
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
        <Inline wrap grow>
          <Stack gap="xs" style={styles.name}>
            <Text variant="section" heading={2} numberOfLines={isShort ? 1 : 2}>
              {title}
            </Text>
            {status}
          </Stack>
          {action}
        </Inline>
      </Inline>
    </Band>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.gutter, paddingVertical: space.md},
  // With less room than this, as large text leaves it, the action goes below.
  name: {flexBasis: 140, flexGrow: 1},
  photo: {width: 52, height: 52},
});
