import {MAX_REVIEW_PHOTOS} from '@ongi/rules/reviews/limits';
import {reviewSchema} from '@ongi/rules/reviews/schemas';
import {useEffect, useEffectEvent} from 'react';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {useSaveReviewMutation} from '../../store/reviews.js';
import {usePhotoUploads} from '../../store/usePhotoUploads.js';

const BLANK = {rating: 0, text: '', photos: []};

/** The editor's input, for a booking's `review` or for its first one. */
export function useReviewForm({bookingId, review, onSaved}) {
  const [saveReview] = useSaveReviewMutation();
  const {rating, text, photos} = review ?? BLANK;
  const form = useSchemaForm({
    schema: reviewSchema,
    defaultValues: {rating, text, photos},
    onSubmit: content =>
      saveReview({id: review?.id, bookingId, ...content})
        .unwrap()
        .then(onSaved),
  });
  const uploads = usePhotoUploads({
    initialUrls: photos,
    limit: MAX_REVIEW_PHOTOS,
    onChange: urls =>
      form.setValue('photos', urls, {shouldDirty: true, shouldValidate: true}),
  });
  const isChanged = form.formState.isDirty || uploads.busy || uploads.failed;

  // The editor opens on the saved copy, and the server's may differ from it.
  const followServer = useEffectEvent(values => {
    if (!isChanged) {
      uploads.reset(values.photos);
      form.reset(values);
    }
  });
  useEffect(() => followServer({rating, text, photos}), [rating, text, photos]);

  return {form, uploads, isChanged};
}
