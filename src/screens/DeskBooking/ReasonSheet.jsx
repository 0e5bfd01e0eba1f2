import {reasonKeyOf} from '@ongi/rules/bookings/vocabulary';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {ReasonField} from '../../components/forms/ReasonField.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';

/** Asks why a booking ends. `children` are the form's other fields, and `summary` stays above the button. */
export function ReasonSheet({
  form,
  choices,
  title,
  message,
  submitLabel,
  summary,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const reason = useWatch({control: form.control, name: 'reason'}).trim();
  const {question, confirmLeaving} = useLeaveGuard(
    reason !== '' && !reasonKeyOf(reason),
  );
  const footer = (
    <>
      {summary}
      <ProblemNotice problem={form.problem} />
      <Button
        kind="danger"
        label={submitLabel}
        missing={!reason && t('desk.reason.missing')}
        pending={form.pending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={() => confirmLeaving(onClose)}>
      <Text>{message}</Text>
      <ReasonField
        form={form}
        choices={choices}
        words={t('desk.reason', {returnObjects: true})}
      />
      {children}
      {question}
    </Sheet>
  );
}
