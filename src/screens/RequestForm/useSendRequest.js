import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/overlays/Toast.jsx';
import {useRequestBookingMutation} from '../../store/bookings.js';
import {useAskForPush} from '../../store/push.js';
import {useRetrySafe} from '../../store/useRetrySafe.js';

/** `send` gives the new booking, and `showSent` puts it in the current screen's place. */
export function useSendRequest() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const askForPush = useAskForPush();
  const [requestBooking] = useRequestBookingMutation();
  return {
    send: useRetrySafe(requestBooking),
    showSent(booking) {
      navigation.replace('BookingDetail', {bookingId: booking.id});
      toast(t('bookings.form.sent'));
      askForPush();
    },
  };
}
