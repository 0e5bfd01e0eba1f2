import {nextVisitOf} from '@ongi/rules/bookings/visit';
import {formatInstant} from '@ongi/rules/format';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {useKnownBookings} from '../../store/bookings.js';
import {useServerNow} from '../../store/clock.js';
import {space} from '../../theme.js';

function NextVisit() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visit = nextVisitOf(useKnownBookings(), useServerNow());
  return visit ? (
    <Band>
      <Stack padded>
        <Stack gap="xs">
          <Text variant="eyebrow" heading={2}>
            {t('bookings.list.nextVisit')}
          </Text>
          <Text variant="section">{formatInstant(visit.confirmedStart)}</Text>
          <Text color="secondary" numberOfLines={2}>
            {`${visit.programTitle} · ${visit.place.name}`}
          </Text>
        </Stack>
        <Button
          icon="ticket-confirmation-outline"
          label={t('bookings.openPass')}
          onPress={() =>
            navigation.navigate('VisitPass', {bookingId: visit.id})
          }
        />
      </Stack>
    </Band>
  ) : null;
}

export function ListHeader({showsNextVisit}) {
  const {t} = useTranslation();
  return (
    <Stack gap="none" style={styles.header}>
      {showsNextVisit && <NextVisit />}
      <Text variant="caption" style={styles.note}>
        {t('bookings.list.timesNote')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: space.sm},
  note: {paddingHorizontal: space.gutter, paddingTop: space.xs},
});
