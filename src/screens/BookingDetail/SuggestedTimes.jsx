import {requestForSuggestion} from '@ongi/rules/bookings/draft';
import {isTooSoon} from '@ongi/rules/bookings/slots';
import {bookingFor} from '@ongi/rules/bookings/visit';
import {formatSlot} from '@ongi/rules/format';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Section} from '../../components/layout/Section.jsx';
import {useKnownBookings} from '../../store/bookings.js';
import {RequestProblem} from '../RequestForm/RequestProblem.jsx';
import {OverlapWarnings} from '../RequestForm/TimeWarnings.jsx';
import {useSendRequest} from '../RequestForm/useSendRequest.js';

function Suggestion({booking, suggested, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {send, showSent} = useSendRequest();
  const request = requestForSuggestion(booking, suggested, now);
  const {attempt, pending, problem} = useAttempt(async () =>
    showSent(await send(request)),
  );
  const taken = bookingFor(useKnownBookings(), booking.programId, suggested);
  const time = formatSlot(suggested);

  if (taken) {
    return (
      <Button
        kind="outline"
        icon="check"
        label={t('bookings.detail.suggestionTaken', {time})}
        onPress={() => navigation.push('BookingDetail', {bookingId: taken.id})}
      />
    );
  }
  if (isTooSoon(suggested, now)) {
    return <Button missing={t('bookings.detail.suggestionGone', {time})} />;
  }
  return (
    <>
      <Button
        kind="outline"
        icon="send-outline"
        label={t('bookings.detail.requestTime', {time})}
        pending={pending}
        onPress={attempt}
      />
      <OverlapWarnings program={booking} request={request} />
      <RequestProblem problem={problem} />
    </>
  );
}

/** The times that the desk named when it declined, each requested with one tap. */
export function SuggestedTimes({booking, now}) {
  const {t} = useTranslation();
  return (
    <Section
      title={t('bookings.detail.suggested')}
      hint={t('bookings.detail.suggestedHint')}>
      {booking.suggestedTimes.map(suggested => (
        <Suggestion
          key={suggested.date + suggested.slot}
          booking={booking}
          suggested={suggested}
          now={now}
        />
      ))}
    </Section>
  );
}
