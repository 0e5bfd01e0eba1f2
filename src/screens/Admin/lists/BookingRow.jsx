import {timesOf} from '@ongi/rules/bookings/slots';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {StatusTag, Tag} from '../../../components/marks/Tag.jsx';
import {RecordRow} from './RecordRow.jsx';

/** Of a request's times it shows the first, unless `allTimes` is set. */
export function BookingRow({item: booking, allTimes, ...props}) {
  const {t} = useTranslation();
  const starts = booking.confirmedStart
    ? [booking.confirmedStart]
    : timesOf(booking.options).map(({start}) => start);
  const shown = allTimes ? starts : starts.slice(0, 1);
  const count = starts.length - shown.length;
  return (
    <RecordRow
      {...props}
      photo={booking.place.photo}
      title={booking.traveler?.displayName ?? t('admin.bookings.noTraveler')}
      lines={[
        [booking.place.name],
        [booking.programTitle],
        ...shown.map(start => [formatInstant(start)]),
      ]}
      tags={
        <>
          <StatusTag status={booking.status} />
          {count > 0 && <Tag label={t('admin.bookings.otherTimes', {count})} />}
          <Tag label={booking.code} />
        </>
      }
    />
  );
}
