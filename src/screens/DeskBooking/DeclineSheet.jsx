import {declineSchema} from '@ongi/rules/bookings/schemas';
import {REASON_CHOICES} from '@ongi/rules/bookings/vocabulary';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {ReasonSheet} from './ReasonSheet.jsx';
import {useAnswer} from './useAnswer.js';
import {useDeskWords} from './useDeskWords.js';
import {useOtherTimes} from './useOtherTimes.jsx';

export function DeclineSheet({booking, now, onSettled, onClose}) {
  const {t, guestName} = useDeskWords();
  const form = useSchemaForm({
    schema: declineSchema,
    defaultValues: {reason: '', suggestedTimes: []},
    onSubmit: useAnswer(booking, 'decline', onSettled),
  });
  const {picker, summary} = useOtherTimes(form, booking, now);
  return (
    <ReasonSheet
      form={form}
      choices={REASON_CHOICES.decline}
      title={t('desk.decline.title')}
      message={t('desk.reason.told', {name: guestName(booking)})}
      submitLabel={t('desk.decline.submit')}
      summary={summary}
      onClose={onClose}>
      {picker}
    </ReasonSheet>
  );
}
