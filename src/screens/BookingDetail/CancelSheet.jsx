import {hasWaitingChange} from '@ongi/rules/bookings/request';
import {travelerCancelSchema} from '@ongi/rules/bookings/schemas';
import {REASON_CHOICES, reasonKeyOf} from '@ongi/rules/bookings/vocabulary';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {ReasonField} from '../../components/forms/ReasonField.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {Fact} from '../../components/layout/Row.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {useCancelMyBookingMutation} from '../../store/bookings.js';
import {useRetrySafe} from '../../store/useRetrySafe.js';

/** `onConflict` gets the refusal when somebody else changed the booking first. */
export function CancelSheet({booking, onConflict, onClose}) {
  const {t} = useTranslation();
  const {id, status, refundPolicy} = booking;
  const words = t(`bookings.cancel.${status}`, {returnObjects: true});
  const [cancelBooking] = useCancelMyBookingMutation();
  const cancel = useRetrySafe(cancelBooking);
  const form = useSchemaForm({
    schema: travelerCancelSchema,
    defaultValues: {reason: ''},
    async onSubmit({reason}) {
      await cancel({id, reason, expectedStatus: status}).catch(refusal => {
        if (refusal.status !== 409) {
          throw refusal;
        }
        onConflict(refusal);
      });
      onClose();
    },
  });
  const typed = useWatch({control: form.control, name: 'reason'}).trim();
  const guard = useLeaveGuard(typed !== '' && !reasonKeyOf(typed));
  const close = () => guard.confirmLeaving(onClose);

  const footer = (
    <>
      <ProblemNotice problem={form.problem} />
      <Button
        kind="danger"
        label={words.confirm}
        missing={
          status === 'confirmed' && !typed && t('bookings.cancel.giveReason')
        }
        pending={form.pending}
        onPress={form.submit}
      />
      <Button kind="link" label={words.dismiss} onPress={close} />
    </>
  );
  return (
    <Sheet title={words.title} onClose={close} footer={footer}>
      <Fact icon="file-document-outline" label={t('bookings.policy.title')}>
        {refundPolicy ?? t('bookings.policy.none')}
      </Fact>
      {hasWaitingChange(booking) && (
        <Notice message={t('bookings.cancel.withdrawsChange')} />
      )}
      {status === 'confirmed' && (
        <ReasonField
          form={form}
          choices={REASON_CHOICES.travelerCancel}
          words={t('bookings.cancel.reason', {returnObjects: true})}
        />
      )}
      {guard.question}
    </Sheet>
  );
}
