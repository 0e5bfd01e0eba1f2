import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, size, space} from '../../theme.js';
import {DiscButton} from '../controls/DiscButton.jsx';
import {lazyPart} from '../states/lazyPart.jsx';
import {Photo} from './Photo.jsx';

const Slides = lazyPart(async () => (await import('./Slides.jsx')).Slides);

/** Photos to swipe or step through, sized by `style`. Its children lie over them. */
export function PhotoPager({contentFit, style, children, ...props}) {
  const {t} = useTranslation();
  const {photos, index, onIndexChange} = props;
  const total = photos.length;
  // The carousel keeps its slides where they were, so a new width gets a new one.
  const {width} = useWindowDimensions();
  // A still photo stands in until the slides have it too, so nothing flickers.
  const [slidesReady, setSlidesReady] = useState(false);
  const showSlides = () => setSlidesReady(true);
  const step = by => onIndexChange((index + by + total) % total);
  const renderPhoto = (at, onLoadEnd) => (
    <Photo
      full
      url={photos[at]}
      contentFit={contentFit}
      onLoadEnd={onLoadEnd}
      style={styles.photo}
    />
  );
  return (
    <View style={style}>
      <View
        accessible
        role="img"
        aria-label={t('discover.photos.photo', {number: index + 1, total})}
        style={StyleSheet.absoluteFill}>
        {!slidesReady && renderPhoto(index)}
        <View style={[StyleSheet.absoluteFill, !slidesReady && styles.unseen]}>
          <Slides
            key={width}
            {...props}
            renderPhoto={at =>
              renderPhoto(at, at === index ? showSlides : undefined)
            }
          />
        </View>
      </View>
      {total > 1 && (
        <>
          <DiscButton
            icon="chevron-left"
            label={t('discover.photos.previous')}
            onPress={() => step(-1)}
            style={[styles.arrow, styles.previous]}
          />
          <DiscButton
            icon="chevron-right"
            label={t('discover.photos.next')}
            onPress={() => step(1)}
            style={[styles.arrow, styles.next]}
          />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, borderRadius: 0, backgroundColor: palette.clear},
  unseen: {opacity: 0},
  arrow: {position: 'absolute', top: '50%', marginTop: -size.target / 2},
  previous: {left: space.xs},
  next: {right: space.xs},
});
