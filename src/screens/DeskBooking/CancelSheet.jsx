import {providerCancelSchema} from '@ongi/rules/bookings/schemas';
import {hasStarted} from '@ongi/rules/bookings/states';
import {REASON_CHOICES} from '@ongi/rules/bookings/vocabulary';
import {useState} from 'react';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {ReasonSheet} from './ReasonSheet.jsx';
import {useAnswer} from './useAnswer.js';
import {useDeskWords} from './useDeskWords.js';

export function CancelSheet({booking, now, onSettled, onClose}) {
  const {t, guestName} = useDeskWords();
  // A live update behind the sheet must not change what is being canceled.
  const [expectedStatus] = useState(booking.status);
  const cancel = useAnswer(booking, 'cancel', onSettled);
  const form = useSchemaForm({
    schema: providerCancelSchema,
    defaultValues: {reason: ''},
    onSubmit: ({reason}) => cancel({reason, expectedStatus}),
  });
  return (
    <ReasonSheet
      form={form}
      choices={REASON_CHOICES.providerCancel.filter(
        key => key !== 'noShow' || hasStarted(booking, now),
      )}
      title={t('desk.cancel.title')}
      message={t('desk.reason.told', {name: guestName(booking)})}
      submitLabel={t('desk.cancel.submit')}
      onClose={onClose}
    />
  );
}
