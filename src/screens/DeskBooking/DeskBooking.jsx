import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen.jsx';
import {BookingPanel} from './BookingPanel.jsx';

export default function DeskBooking({route}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('desk.booking.title')}>
      <BookingPanel bookingId={route.params.bookingId} />
    </Screen>
  );
}
