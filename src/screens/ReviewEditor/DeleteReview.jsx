import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useDeleteReviewMutation} from '../../store/reviews.js';

export function DeleteReview({review, onDeleted}) {
  const {t} = useTranslation();
  const [deleteReview] = useDeleteReviewMutation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('reviews.editor.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('reviews.editor.deleteTitle')}
          message={t('reviews.editor.deleteMessage')}
          confirmLabel={t('reviews.editor.deleteConfirm')}
          dismissLabel={t('reviews.editor.keep')}
          onConfirm={() => deleteReview(review.id).unwrap().then(onDeleted)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
