import {timeAt} from '@ongi/rules/bookings/slots';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useDeskWords} from './useDeskWords.js';

const iconOfKind = {
  requested: 'send-outline',
  confirmed: 'check-circle-outline',
  declined: 'close-circle-outline',
  canceled: 'close-circle-outline',
  completed: 'flag-checkered',
  lapsed: 'timer-off-outline',
  replaced: 'swap-horizontal',
  withdrawn: 'undo',
  message: 'message-text-outline',
};

export function History({booking}) {
  const {t, guestName, timeText} = useDeskWords();
  const actorOf = ({side, actorName}) =>
    ({
      traveler: guestName(booking),
      provider: actorName ?? t('desk.history.formerStaff'),
    })[side] ?? t('common.appName');

  return (
    <Section title={t('desk.history.title')} hint={t('common.koreaTime')}>
      {booking.history.map((event, index) => (
        <Fact
          key={index}
          icon={iconOfKind[event.kind]}
          color="secondary"
          label={t(`desk.history.events.${event.kind}`, {
            message: event.message && t(`terms.visitMessages.${event.message}`),
          })}>
          {`${actorOf(event)} · ${timeText(timeAt(event.at))}`}
        </Fact>
      ))}
    </Section>
  );
}
