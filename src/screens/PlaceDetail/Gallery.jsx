import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DiscButton} from '../../components/controls/DiscButton.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {useIsWide} from '../../components/layout/SplitView.jsx';
import {PhotoPager} from '../../components/photos/PhotoPager.jsx';
import {PhotoViewer} from '../../components/photos/PhotoViewer.jsx';
import {palette, radius, space} from '../../theme.js';

export const useCoverShape = () => ({
  aspectRatio: useIsWide() ? 16 / 9 : 4 / 3,
});

export function Gallery({photos}) {
  const {t} = useTranslation();
  const shape = useCoverShape();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        onPress={() => setViewing(true)}
        style={[styles.gallery, shape]}>
        {photos.length > 1 && (
          <Inline gap="xs" aria-hidden style={styles.dots}>
            {photos.map((photo, at) => (
              <View
                key={photo}
                style={[styles.dot, at === index && styles.currentDot]}
              />
            ))}
          </Inline>
        )}
        <DiscButton
          icon="arrow-expand"
          label={t('discover.photos.enlarge')}
          onPress={() => setViewing(true)}
          style={styles.enlarge}
        />
      </PhotoPager>
      {viewing && (
        <PhotoViewer
          photos={photos}
          startAt={index}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: {backgroundColor: palette.brandTint},
  dots: {
    position: 'absolute',
    bottom: space.gutter,
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.shade,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  currentDot: {width: 20},
  enlarge: {position: 'absolute', right: space.xs, bottom: space.xs},
});
