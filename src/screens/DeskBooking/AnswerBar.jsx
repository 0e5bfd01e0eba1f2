import {deskGroupOf, hasStarted} from '@ongi/rules/bookings/states';
import {visitsAround} from '@ongi/rules/desk/visits';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Inline} from '../../components/layout/Layout.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {useAnswer} from './useAnswer.js';
import {useDeskWords} from './useDeskWords.js';

/** The yellow answer, which needs no sheet, beside the `other` one. */
function Answers({
  booking,
  verb,
  input,
  onSettled,
  other,
  children,
  ...button
}) {
  const {attempt, pending, problem} = useAttempt(
    useAnswer(booking, verb, onSettled),
  );
  return (
    <ActionBar>
      <ProblemNotice problem={problem} />
      {children}
      <Inline style={styles.buttons}>
        <Button kind="outline" {...other} style={styles.other} />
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

/** The picked time's row may be out of view, so a clash is repeated by the button. */
function TimeCaption({booking, time}) {
  const {t} = useDeskWords();
  const count = visitsAround(booking, time, booking.nearbyVisits).filter(
    visit => visit.overlaps,
  ).length;
  return (
    <Inline>
      <Text variant="caption" weight="medium" color="danger" grow>
        {count > 0 && t('desk.confirm.overlaps', {count})}
      </Text>
      <Text variant="caption">{t('common.koreaTime')}</Text>
    </Inline>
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
      onSettled={onSettled}>
      {time && <TimeCaption booking={booking} time={time} />}
    </Answers>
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
  other: {minWidth: '22%'},
  buttons: {alignItems: 'stretch'},
});
