import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, size, space} from '../../theme.js';
import {IconButton} from '../controls/IconButton.jsx';
import {useAnnouncement} from '../hooks/useAnnouncement.js';
import {Inline} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';
import {PhotoPager} from './PhotoPager.jsx';

const STEP_OF_KEY = {ArrowLeft: -1, ArrowRight: 1};

/** Photos on the whole screen, open while it is mounted. */
export function PhotoViewer({photos, startAt = 0, onClose}) {
  const {t} = useTranslation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  const position = {number: index + 1, total: photos.length};
  useAnnouncement(t('discover.photos.photo', position));

  function stepByKey({nativeEvent: {key}}) {
    const next = index + STEP_OF_KEY[key];
    if (photos[next]) {
      setIndex(next);
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      aria-label={t('discover.photos.title')}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        onKeyDown={stepByKey}
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {
            paddingTop: top,
            paddingBottom: bottom,
            paddingHorizontal: Math.max(left, right),
          },
        ]}>
        <Inline spread style={styles.header}>
          <Text variant="subtitle" color="page" aria-live="polite">
            {t('discover.photos.position', position)}
          </Text>
          <IconButton
            icon="close"
            color="page"
            label={t('common.close')}
            onPress={onClose}
          />
        </Inline>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          contentFit="contain"
          style={styles.pager}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: palette.heading},
  header: {
    minHeight: size.header,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  pager: {flex: 1, marginBottom: size.header},
});
