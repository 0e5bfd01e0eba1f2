import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {useUser} from '../../store/session.js';
import {Author, useAuthorName} from './Author.jsx';
import {ReportSheet} from './ReportSheet.jsx';
import {ReviewBody} from './ReviewBody.jsx';

/** A review as the public sees it. */
export const ReviewCard = memo(function PublicReview({review}) {
  const {t} = useTranslation();
  const name = useAuthorName(review.author);
  const isOwn = useUser()?.id === review.author.id;
  const [isReporting, setReporting] = useState(false);
  return (
    <Stack padded gap="sm" role="article">
      <Author author={review.author}>
        {!isOwn && (
          <IconButton
            icon="flag-outline"
            size={20}
            color="caption"
            label={t('reviews.report.open', {name})}
            onPress={() => setReporting(true)}
          />
        )}
      </Author>
      <ReviewBody review={review} />
      {isReporting && !isOwn && (
        <ReportSheet review={review} onClose={() => setReporting(false)} />
      )}
    </Stack>
  );
});
