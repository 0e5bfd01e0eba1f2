import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../theme.js';
import {DiscButton} from '../controls/DiscButton.jsx';
import {Icon} from '../Icon.jsx';
import {Meter} from '../marks/Meter.jsx';
import {Tag} from '../marks/Tag.jsx';
import {Photo} from '../photos/Photo.jsx';

/** One square of a `PhotoTray`. */
export function TrayPhoto({photo, number, isCover, onRemove, onMoveEarlier}) {
  const {t} = useTranslation();
  const {url, picked, progress = 0, problem} = photo;
  const label = t('reviews.photos.photo', {number});
  return (
    <View style={styles.square}>
      {picked ? (
        <Image
          source={{uri: picked.uri}}
          accessibilityLabel={label}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Photo url={url} label={label} style={StyleSheet.absoluteFill} />
      )}
      {!url && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.veil,
            problem && styles.failed,
          ]}>
          {problem ? (
            <Icon name="alert-circle" size={28} color="page" />
          ) : (
            <Meter
              accessible
              role="progressbar"
              aria-label={t('reviews.photos.uploading', {number})}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={Math.round(progress * 100)}
              share={progress}
              style={styles.progress}
            />
          )}
        </View>
      )}
      {isCover && (
        <View style={styles.cover}>
          <Tag tone="good" label={t('reviews.photos.cover')} />
        </View>
      )}
      {url && number > 1 && (
        <DiscButton
          icon="arrow-left"
          label={t('reviews.photos.moveEarlier', {number})}
          onPress={onMoveEarlier}
          style={styles.move}
        />
      )}
      <DiscButton
        icon="close"
        label={t('reviews.photos.remove', {number})}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.brandTint,
  },
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: palette.scrim,
  },
  failed: {
    borderWidth: 3,
    borderColor: palette.danger,
    borderRadius: radius.control,
  },
  progress: {alignSelf: 'stretch'},
  cover: {position: 'absolute', left: space.sm, bottom: space.sm},
  move: {position: 'absolute', left: 0, bottom: 0},
  remove: {position: 'absolute', top: 0, right: 0},
});
