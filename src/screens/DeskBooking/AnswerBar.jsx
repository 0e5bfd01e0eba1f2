import {deskGroupOf, hasStarted} from '@ongi/rules/bookings/states';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button.jsx';
import {Inline} from '../../components/Layout.jsx';
import {ProblemNotice} from '../../components/Notice.jsx';
import {ActionBar} from '../../components/Screen.jsx';
import {useAttempt} from '../../components/useAttempt.js';
import {useAnswer} from './useAnswer.js';
import {useDeskWords} from './useDeskWords.js';

/** The yellow answer, which needs no sheet, beside the `other` one. */
function Answers({booking, verb, input, onSettled, other, ...button}) {
  const {attempt, pending, problem} = useAttempt(
    useAnswer(booking, verb, onSettled),
  );
  return (
    <ActionBar>
      <ProblemNotice problem={problem} />
      <Inline style={styles.buttons}>
        <Button kind="outline" {...other} />
        <Button
          {...button}
          grow
          pending={pending}
          onPress={() => attempt(input)}
        />
      </Inline>
    </ActionBar>
  );
}

export function AnswerBar({
  booking,
  now,
  time,
  canAnswer,
  onOpenSheet,
  onSettled,
}) {
  const {t, timeText} = useDeskWords();
  const openCancel = () => onOpenSheet('cancel');
  if (deskGroupOf(booking) === 'past') {
    return null;
  }
  if (!canAnswer) {
    return (
      <ActionBar>
        <Button
          kind="danger"
          label={t('desk.cancel.withReason')}
          onPress={openCancel}
        />
      </ActionBar>
    );
  }
  return booking.status === 'request' ? (
    <Answers
      key="confirm"
      verb="confirm"
      booking={booking}
      input={{date: time?.date, slot: time?.slot}}
      label={time && t('desk.confirm.at', {time: timeText(time)})}
      missing={!time && t('desk.confirm.pickTime')}
      other={{
        label: t('desk.decline.open'),
        onPress: () => onOpenSheet('decline'),
      }}
      onSettled={onSettled}
    />
  ) : (
    <Answers
      key="complete"
      verb="complete"
      booking={booking}
      label={t('desk.complete.action')}
      missing={!hasStarted(booking, now) && t('desk.complete.notYet')}
      other={{label: t('desk.cancel.open'), onPress: openCancel}}
      onSettled={onSettled}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {alignItems: 'stretch'},
});
