import {stageOf} from '@ongi/rules/bookings/stages';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../components/hooks/useAnnouncement.js';
import {useReasonText} from '../../components/hooks/useReasonText.js';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {StatusTag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useBookingPlaceQuery} from '../../store/bookings.js';
import {useAnswerOutlook} from '../RequestForm/useAnswerOutlook.js';
import {ChangeLinks} from './ChangeLinks.jsx';
import {Track} from './Track.jsx';

function Outlook({place, sentAt}) {
  const {t} = useTranslation();
  return (
    <Fact icon="clock-outline" label={t('bookings.outlook.label')}>
      {useAnswerOutlook(place, sentAt).text}
    </Fact>
  );
}

function ExpectedAnswer({booking}) {
  const place = useBookingPlaceQuery(booking.id).currentData;
  return place ? <Outlook place={place} sentAt={booking.createdAt} /> : null;
}

/** Where a booking stands and what happens next. A change is read out. */
export function Progress({booking, now}) {
  const {t} = useTranslation();
  const {status, confirmedStart, place} = booking;
  const reason = useReasonText(booking);
  const stage = `bookings.detail.stages.${stageOf(booking, now)}`;
  const time = confirmedStart && formatInstant(confirmedStart);
  const title = t(`${stage}.title`, {time});
  useAnnouncement(`${t(`common.status.${status}`)}. ${title}`);
  return (
    <Band>
      <Stack gap="gutter" padded>
        <Stack gap="sm" role="status" aria-live="polite">
          <StatusTag status={status} />
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Text>{t(`${stage}.next`, {place: place.name})}</Text>
        </Stack>
        <Track booking={booking} />
        {reason ? (
          <Fact
            icon="information-outline"
            color="danger"
            label={t('bookings.detail.reason')}>
            {reason}
          </Fact>
        ) : null}
        {status === 'request' && <ExpectedAnswer booking={booking} />}
        <ChangeLinks booking={booking} />
      </Stack>
    </Band>
  );
}
