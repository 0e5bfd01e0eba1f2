import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useReviewOfBookingQuery} from '../../store/reviews.js';

/** The main action of a completed booking. */
export function ReviewButton({booking, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData} = useReviewOfBookingQuery(booking.id);
  return (
    <Button
      {...props}
      label={t(currentData?.review ? 'reviews.edit' : 'reviews.write')}
      onPress={() =>
        navigation.navigate('ReviewEditor', {bookingId: booking.id})
      }
    />
  );
}
