import {useNavigation} from '@react-navigation/native';
import {startTransition, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../device/context.js';
import {column, palette, size, space} from '../../theme.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Inline, Stack} from '../layout/Layout.jsx';
import {Wordmark} from '../marks/Wordmark.jsx';
import {Text} from '../Text.jsx';
import {useIsCovered} from './covered.js';
import {unringed, useScreenFocus} from './focus.js';
import {useGoHome, useIsTab} from './navigation.js';

// Room for a pinned action between the keyboard and the field being typed in.
const ACTION_BAR_CLEARANCE = 112;

function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goHome = useGoHome();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => (navigation.canGoBack() ? navigation.goBack() : goHome())}
    />
  );
}

/**
 * The frame of every screen: safe areas, and a header with Back, the `title`
 * (or the wordmark) and one `action`. `wide` makes room for a `SplitView`.
 */
export function Screen({title, action, wide, children}) {
  const navigation = useNavigation();
  const isTab = useIsTab();
  const isCovered = useIsCovered();
  const screenFocus = useScreenFocus();
  const {top, bottom, left, right} = useSafeAreaInsets();
  useEffect(() => {
    if (!isCovered) {
      // This renders the navigator again, which can wait until the screen is painted.
      startTransition(() => navigation.setOptions({title}));
    }
  }, [navigation, title, isCovered]);

  const safeArea = {
    paddingTop: top,
    paddingBottom: isTab ? undefined : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View
      {...screenFocus}
      role="main"
      style={[styles.screen, wide && styles.wide, safeArea]}>
      <Inline gap="xs" style={styles.header}>
        <View style={styles.corner}>{!isTab && <BackButton />}</View>
        {title ? (
          <Text variant="subtitle" heading={1} numberOfLines={1} center grow>
            {title}
          </Text>
        ) : (
          <Wordmark heading={1} grow />
        )}
        <View style={styles.corner}>{action}</View>
      </Inline>
      {children}
    </View>
  );
}

/** A screen's scrolling content, kept clear of the keyboard. `padded` suits a form. */
export function ScrollBody({padded, ...props}) {
  const {ScrollView} = useDevice().keyboard;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      bottomOffset={ACTION_BAR_CLEARANCE}
      contentContainerStyle={[styles.body, padded && styles.padded]}
      {...props}
    />
  );
}

/** The white bar that pins a screen's actions, above the keyboard when that is open. */
export function ActionBar({children}) {
  const {StickyView} = useDevice().keyboard;
  const {bottom} = useSafeAreaInsets();
  return (
    <StickyView offset={{opened: bottom}}>
      <Stack gap="sm" style={styles.actionBar}>
        {children}
      </Stack>
    </StickyView>
  );
}

const styles = StyleSheet.create({
  screen: {...column, ...unringed, flex: 1, backgroundColor: palette.page},
  wide: {maxWidth: size.wide},
  header: {minHeight: size.header, paddingHorizontal: space.xs},
  corner: {minWidth: size.target},
  body: {flexGrow: 1, paddingBottom: space.gutter},
  padded: {padding: space.gutter, gap: space.gutter},
  actionBar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
});
