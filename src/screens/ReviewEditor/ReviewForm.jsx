import {MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH} from '@ongi/rules/reviews/limits';
import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {FormField} from '../../components/forms/FormField.jsx';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {PhotoTray} from '../../components/forms/PhotoTray.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {ActionBar, ScrollBody} from '../../components/screen/Screen.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {DeleteReview} from './DeleteReview.jsx';
import {RatingInput} from './RatingInput.jsx';
import {useReviewForm} from './useReviewForm.js';
import {VisitedPlace} from './VisitedPlace.jsx';

function HiddenNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="waiting"
      icon="eye-off-outline"
      message={t('reviews.editor.hiddenNotice')}>
      <Button
        kind="outline"
        label={t('reviews.editor.appeal')}
        onPress={() => navigation.navigate('Support')}
      />
    </Notice>
  );
}

export function ReviewForm({booking, review, onDone}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {form, uploads, isChanged} = useReviewForm({
    bookingId: booking.id,
    review,
    onSaved: () => finish(t('reviews.editor.saved')),
  });
  const {field: rating} = useController({
    control: form.control,
    name: 'rating',
  });
  const {question, allowLeaving} = useLeaveGuard(isChanged);

  function finish(news) {
    allowLeaving();
    toast(news);
    onDone();
  }

  const missing =
    (!rating.value && t('reviews.editor.needsRating')) ||
    (uploads.busy && t('reviews.editor.needsUploads')) ||
    (uploads.failed && t('reviews.editor.needsRetry'));
  return (
    <>
      <ScrollBody>
        <Band>
          <Stack padded gap="lg">
            <VisitedPlace place={booking.place} detail={booking.programTitle} />
            <RatingInput value={rating.value} onChange={rating.onChange} />
          </Stack>
        </Band>
        <Stack padded gap="gutter">
          {review?.hidden && <HiddenNotice />}
          <FormField
            form={form}
            name="text"
            multiline
            rows={6}
            autoCapitalize="sentences"
            autoComplete="off"
            label={t('reviews.editor.text')}
            placeholder={t('reviews.editor.placeholder')}
            hint={t('reviews.editor.textHint', {min: MIN_REVIEW_LENGTH})}
            limit={MAX_REVIEW_LENGTH}
          />
          {!review?.hidden && (
            <Notice icon="earth" message={t('reviews.editor.publicWarning')} />
          )}
          <PhotoTray
            optional
            uploads={uploads}
            hint={t('reviews.editor.photosHint')}
            problem={form.formState.errors.photos?.message}
          />
          {review && (
            <DeleteReview
              review={review}
              onDeleted={() => finish(t('reviews.editor.deleted'))}
            />
          )}
        </Stack>
      </ScrollBody>
      <ActionBar>
        <ProblemNotice problem={form.problem} />
        <Button
          label={t('reviews.editor.save')}
          missing={missing}
          pending={form.pending}
          onPress={form.submit}
        />
      </ActionBar>
      {question}
    </>
  );
}
