import {VISIT_MESSAGES} from '@ongi/rules/bookings/vocabulary';
import {koreaTime} from '@ongi/rules/time';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Stack} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Notice, ProblemNotice} from '../../components/states/Notice.jsx';
import {useSendVisitMessageMutation} from '../../store/bookings.js';
import {useRetrySafe} from '../../store/useRetrySafe.js';

export function DeskMessages({booking: {id, history}}) {
  const {t} = useTranslation();
  const [sendMessage, {originalArgs}] = useSendVisitMessageMutation();
  const send = useRetrySafe(sendMessage);
  const toast = useToast();
  const {attempt, pending, problem} = useAttempt(async message => {
    await send({id, message});
    toast(t('bookings.pass.sentToDesk'));
  });
  const lastSent = history.filter(({kind}) => kind === 'message').pop();
  return (
    <Section
      title={t('bookings.pass.messages')}
      hint={t('bookings.pass.messagesHint')}>
      <Stack gap="sm">
        {VISIT_MESSAGES.map(message => (
          <Button
            key={message}
            kind="outline"
            label={t(`terms.visitMessages.${message}`)}
            pending={pending && originalArgs?.message === message}
            onPress={() => pending || attempt(message)}
          />
        ))}
      </Stack>
      <ProblemNotice problem={problem} />
      {lastSent && (
        <Notice
          tone="good"
          message={t('bookings.pass.messageSent', {
            time: koreaTime(lastSent.at),
            message: t(`terms.visitMessages.${lastSent.message}`),
          })}
        />
      )}
    </Section>
  );
}
