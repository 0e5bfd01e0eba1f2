import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {useGoToTab} from '../../components/screen/navigation.js';
import {EmptyState} from '../../components/states/EmptyState.jsx';

/** Stands in for the form when no request can be sent. */
export function NoRequests({refusal, original}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goToTab = useGoToTab();
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={refusal.message}
      message={t(`bookings.form.blocked.${refusal.code}`)}>
      {original ? (
        <Button
          label={t('bookings.pass.viewBooking')}
          onPress={() =>
            navigation.popTo('BookingDetail', {bookingId: original.id})
          }
        />
      ) : (
        <Button
          label={t('bookings.findPlace')}
          onPress={() => goToTab('Discover')}
        />
      )}
    </EmptyState>
  );
}
