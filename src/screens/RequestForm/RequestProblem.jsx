import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';

/** Why a request was refused, with the way to the booking that the refusal names. */
export function RequestProblem({problem}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const bookingId = problem?.bookingId;
  return (
    <ProblemNotice problem={problem}>
      {bookingId ? (
        <Button
          kind="link"
          label={t('bookings.viewBooking')}
          onPress={() => navigation.push('BookingDetail', {bookingId})}
        />
      ) : null}
    </ProblemNotice>
  );
}
