import {Button} from '../controls/Button.jsx';
import {useAttempt} from '../hooks/useAttempt.js';
import {ProblemNotice} from '../states/Notice.jsx';
import {Text} from '../Text.jsx';
import {Sheet} from './Sheet.jsx';

/** Asks before an action. It stays open with the problem shown if `onConfirm` throws. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  kind = 'danger',
  missing,
  onConfirm,
  onClose,
  children,
}) {
  const {attempt, pending, problem} = useAttempt(onConfirm);
  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <Button
        kind={kind}
        label={confirmLabel}
        missing={missing}
        pending={pending}
        onPress={attempt}
      />
      {dismissLabel && (
        <Button kind="link" label={dismissLabel} onPress={onClose} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
