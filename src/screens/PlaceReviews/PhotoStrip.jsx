import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Tappable} from '../../components/controls/Tappable.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {useIsWide} from '../../components/layout/SplitView.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {PhotoViewer} from '../../components/photos/PhotoViewer.jsx';
import {space} from '../../theme.js';

/** Thumbnails that open full screen. They scroll through the gutters, or wrap in a wide window. */
export function PhotoStrip({photos, edge}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const [openAt, setOpenAt] = useState(null);
  const thumbnails = photos.map((url, index) => (
    <Tappable
      key={url}
      aria-label={t('reviews.openPhoto', {
        number: index + 1,
        total: photos.length,
      })}
      onPress={() => setOpenAt(index)}>
      <Photo url={url} style={{width: edge, height: edge}} />
    </Tappable>
  ));
  return (
    <>
      {isWide ? (
        <Inline wrap>{thumbnails}</Inline>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.thumbnails}>
          {thumbnails}
        </ScrollView>
      )}
      {openAt !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openAt}
          onClose={() => setOpenAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -space.gutter},
  thumbnails: {gap: space.sm, paddingHorizontal: space.gutter},
});
