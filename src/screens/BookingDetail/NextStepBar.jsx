import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {ReviewButton} from '../ReviewEditor/ReviewButton.jsx';
import {useBookingLinks} from './useBookingLinks.js';

function NextStep({booking}) {
  const {t} = useTranslation();
  const {openPass, openBooking, rebook} = useBookingLinks(booking);
  const rebooking = {label: t('bookings.detail.rebook'), onPress: rebook};
  if (booking.status === 'confirmed') {
    return (
      <Button
        icon="ticket-confirmation-outline"
        label={t('bookings.openPass')}
        onPress={openPass}
      />
    );
  }
  if (booking.status === 'completed') {
    return (
      <Inline>
        <Button kind="outline" {...rebooking} />
        <ReviewButton booking={booking} grow />
      </Inline>
    );
  }
  return booking.change ? (
    <Button
      label={t('bookings.detail.links.viewNew')}
      onPress={() => openBooking(booking.change)}
    />
  ) : (
    <Button
      kind={booking.suggestedTimes.length > 0 ? 'outline' : 'main'}
      {...rebooking}
    />
  );
}

/** A request has no bar, as the next step is the place's. */
export function NextStepBar({booking, problem}) {
  const isWaiting = booking.status === 'request';
  return isWaiting && !problem ? null : (
    <ActionBar>
      <ProblemNotice problem={problem} />
      {!isWaiting && <NextStep booking={booking} />}
    </ActionBar>
  );
}
