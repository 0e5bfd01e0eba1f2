import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Meter} from '../../components/marks/Meter.jsx';
import {Stars} from '../../components/marks/Stars.jsx';
import {Text} from '../../components/Text.jsx';
import {useIsBlocked} from '../../store/reviews.js';
import {PhotoStrip} from './PhotoStrip.jsx';

const DIGIT_WIDTH = 8;

function RatingBar({rating, count, total}) {
  const {t} = useTranslation();
  const label = t('reviews.bar', {
    stars: t('reviews.stars', {count: rating}),
    reviews: t('reviews.count', {count}),
  });
  return (
    <Inline accessible role="img" aria-label={label}>
      <Inline gap="none">
        <Text variant="caption" color="heading" style={styles.figure}>
          {rating}
        </Text>
        <Icon name="star" size={12} color="caption" />
      </Inline>
      <Meter share={Math.min(count / total, 1)} style={styles.bar} />
      <Text
        variant="caption"
        style={[styles.figure, {minWidth: String(total).length * DIGIT_WIDTH}]}>
        {count}
      </Text>
    </Inline>
  );
}

/** The average, a bar per star and the guests' photos, for a place that has reviews. */
export function RatingSummary({
  place: {ratingAvg, ratingCount, ratingBars = [], reviewPhotos = []},
}) {
  const {t} = useTranslation();
  const isBlocked = useIsBlocked();
  const photos = new Set(
    reviewPhotos
      .filter(({authorId}) => !isBlocked(authorId))
      .map(({url}) => url),
  );
  return (
    <Stack gap="gutter">
      <Inline gap="lg">
        <Stack gap="xs" style={styles.average}>
          <Inline gap="xs" style={styles.score}>
            <Text variant="display">{ratingAvg.toFixed(1)}</Text>
            <Text variant="caption">{t('reviews.outOfFive')}</Text>
          </Inline>
          <Stars rating={ratingAvg} size={22} />
          <Text color="secondary">
            {t('reviews.count', {count: ratingCount})}
          </Text>
        </Stack>
        <Stack gap="xs" grow>
          {ratingBars.map(bar => (
            <RatingBar key={bar.rating} {...bar} total={ratingCount} />
          ))}
        </Stack>
      </Inline>
      {photos.size > 0 && (
        <Stack gap="sm">
          <Text variant="subtitle" heading={3}>
            {t('reviews.guestPhotos')}
          </Text>
          <PhotoStrip photos={[...photos]} edge={104} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  average: {alignItems: 'center'},
  score: {alignItems: 'baseline'},
  bar: {flex: 1},
  figure: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
