import {StyleSheet, View} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {IconButton} from '../../src/components/controls/IconButton.jsx';
import {Tappable} from '../../src/components/controls/Tappable.jsx';
import {Text} from '../../src/components/Text.jsx';
import {palette, space} from '../../src/theme.js';

/** Stands in for a system notification. It lies below the app, so it covers nothing. */
export function PushStrip({title, body, onOpen, onDismiss}) {
  return (
    <View role="region" aria-label="Push notification" style={styles.strip}>
      <Tappable onPress={onOpen} style={styles.message}>
        <Text variant="eyebrow" color="band">
          Push · Ongi
        </Text>
        <Text variant="subtitle" color="page">
          {title}
        </Text>
        <Text color="page">{body}</Text>
      </Tappable>
      <IconButton
        icon="close"
        label="Dismiss push"
        color="page"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: palette.heading,
  },
  message: {flex: 1, paddingLeft: space.gutter, paddingVertical: space.md},
});
