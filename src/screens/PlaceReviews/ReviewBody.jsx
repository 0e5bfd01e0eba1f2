import {koreaDate} from '@ongi/rules/time';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Stars} from '../../components/marks/Stars.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {PhotoStrip} from './PhotoStrip.jsx';

const EXCERPT_LINES = 4;

const isLong = text =>
  text.length > 450 || text.split('\n').length > 2 * EXCERPT_LINES;

/** What a review says. A long text starts folded unless `whole` is set. */
export function ReviewBody({review, whole = false}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(whole);
  const isFolded = !isOpen && isLong(review.text);
  const date = moment
    .utc(koreaDate(review.createdAt))
    .format(t('reviews.dateFormat'));
  return (
    <Stack gap="sm">
      <Inline wrap>
        <Stars rating={review.rating} size={18} />
        <Text variant="caption">
          {review.editedAt ? `${date} · ${t('reviews.edited')}` : date}
        </Text>
      </Inline>
      <Text numberOfLines={isFolded ? EXCERPT_LINES : undefined}>
        {review.text}
      </Text>
      {isFolded && (
        <Button
          kind="link"
          label={t('reviews.readMore')}
          onPress={() => setOpen(true)}
          style={styles.more}
        />
      )}
      {review.photos.length > 0 && (
        <PhotoStrip photos={review.photos} edge={80} />
      )}
      <Tag icon="check-decagram-outline" label={review.programTitle} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  more: {alignSelf: 'flex-start', marginVertical: -space.sm},
});
