import {hasWaitingChange} from '@ongi/rules/bookings/request';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {useBookingLinks} from './useBookingLinks.js';

/** Leads from a booking to its waiting change of time, and from a change back. */
export function ChangeLinks({booking}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'bookings.detail.links'});
  const {openBooking} = useBookingLinks(booking);
  const {change, original} = booking;
  const holds = original?.status === 'confirmed';
  return (
    <>
      {hasWaitingChange(booking) && (
        <Notice icon="calendar-sync-outline" message={t('changeWaiting')}>
          <Button
            kind="link"
            label={t('viewChange')}
            onPress={() => openBooking(change)}
          />
        </Notice>
      )}
      {original && (
        <Notice
          tone={holds ? 'good' : 'neutral'}
          message={t(holds ? 'originalHolds' : 'originalWas', {
            time: formatInstant(original.confirmedStart),
          })}>
          <Button
            kind="link"
            label={t('viewOriginal')}
            onPress={() => openBooking(original)}
          />
        </Notice>
      )}
    </>
  );
}
