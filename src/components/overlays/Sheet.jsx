import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../device/context.js';
import {column, palette, radius, space} from '../../theme.js';
import {Button} from '../controls/Button.jsx';
import {useProgress} from '../hooks/useProgress.js';
import {Inline, Stack} from '../layout/Layout.jsx';
import {useIsCovered} from '../screen/covered.js';
import {Text} from '../Text.jsx';

const RISE_MS = 180;
const RISE = {inputRange: [0, 1], outputRange: [80, 0]};

function Panel({title, onClose, footer, list, children}) {
  const {t, i18n} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {ScrollView} = useDevice().keyboard;
  const [footerHeight, setFooterHeight] = useState(0);
  const translateY = useProgress(RISE_MS).interpolate(RISE);
  return (
    <Animated.View
      lang={i18n.language}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {
          marginTop: top + space.xl,
          paddingBottom: bottom,
          transform: [{translateY}],
        },
      ]}>
      <View style={styles.handle} />
      <Inline style={styles.header}>
        <Text variant="section" heading={2} grow>
          {title}
        </Text>
        <Button kind="link" label={t('common.close')} onPress={onClose} />
      </Inline>
      {list ?? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerHeight + bottom + space.gutter}>
          <Stack padded>{children}</Stack>
        </ScrollView>
      )}
      {footer && (
        <Stack
          gap="sm"
          onLayout={({nativeEvent}) =>
            setFooterHeight(nativeEvent.layout.height)
          }
          style={styles.footer}>
          {footer}
        </Stack>
      )}
    </Animated.View>
  );
}

/**
 * Open while it is mounted. `footer` stays in view under the scrolling children;
 * `list` takes their place for content that scrolls by itself.
 */
export function Sheet(props) {
  const {AvoidingView} = useDevice().keyboard;
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused && !isCovered}
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <AvoidingView behavior="padding" style={styles.scrim}>
        <Panel {...props} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={props.onClose}
          style={StyleSheet.absoluteFill}
        />
      </AvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim},
  panel: {
    ...column,
    zIndex: 1,
    flexShrink: 1,
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
  header: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
});
