import {timesOf} from '@ongi/rules/bookings/slots';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {StatusTag, Tag} from '../../../components/Tag.jsx';
import {RecordRow} from './RecordRow.jsx';

export function BookingRow({item: booking, ...props}) {
  const {t} = useTranslation();
  const [first, ...others] = booking.confirmedStart
    ? [booking.confirmedStart]
    : timesOf(booking.options).map(({start}) => start);
  return (
    <RecordRow
      {...props}
      photo={booking.place.photo}
      title={booking.traveler?.displayName ?? t('admin.bookings.noTraveler')}
      lines={[
        [booking.place.name, booking.programTitle],
        [
          formatInstant(first),
          others.length &&
            t('admin.bookings.otherTimes', {count: others.length}),
        ],
      ]}
      tags={
        <>
          <StatusTag status={booking.status} />
          <Tag label={booking.code} />
        </>
      }
    />
  );
}
