import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {useIsWide} from '../../components/layout/SplitView.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';
import {Author} from '../PlaceReviews/Author.jsx';
import {ReviewBody} from '../PlaceReviews/ReviewBody.jsx';
import {Decision} from './Decision.jsx';

export const QueuedReview = memo(function ReviewToJudge({review}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  return (
    <Stack
      padded
      role="article"
      gap={isWide ? 'lg' : 'md'}
      style={isWide && styles.sideBySide}>
      <Stack gap="sm" grow={isWide}>
        <Inline>
          <Text variant="eyebrow" grow>
            {review.place.name}
          </Text>
          {review.reported && (
            <Tag
              tone="bad"
              icon="flag"
              label={t('reviews.queue.filters.reported')}
            />
          )}
          {review.hidden && (
            <Tag
              tone="waiting"
              icon="eye-off-outline"
              label={t('reviews.queue.filters.hidden')}
            />
          )}
        </Inline>
        <Author author={review.author} />
        <ReviewBody review={review} whole={review.reported} />
      </Stack>
      <Decision review={review} style={isWide && styles.decision} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row'},
  decision: {
    width: 300,
    paddingLeft: space.lg,
    borderLeftWidth: 1,
    borderColor: palette.divider,
  },
});
