import {COUNTRIES} from '@ongi/rules/accounts/world';
import {timeAt} from '@ongi/rules/bookings/slots';
import {formatPrice} from '@ongi/rules/format';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useWorldName} from '../../components/account/useWorldName.js';
import {Band} from '../../components/layout/Band.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {StatusTag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';
import {palette, radius, space} from '../../theme.js';
import {useDeskWords} from './useDeskWords.js';

function VisitTime({booking}) {
  const {t, timeText} = useDeskWords();
  const isCanceled = booking.status === 'canceled';
  return (
    <Stack gap="none" style={styles.time}>
      <Text variant="caption">{t('common.koreaTime')}</Text>
      <Text
        variant="section"
        color={isCanceled ? 'caption' : 'brand'}
        style={isCanceled && styles.struck}>
        {timeText(timeAt(booking.confirmedStart))}
      </Text>
    </Stack>
  );
}

export const BookingHeader = memo(function HeadOfBooking({booking}) {
  const {t, language, guestName, partyText, placeName, programText} =
    useDeskWords();
  const isCurator = useUser()?.role === 'curator';
  const country = useWorldName(COUNTRIES, booking.traveler?.country);
  const price = formatPrice(booking.priceKrw, language);
  return (
    <Band>
      <Stack padded>
        <Inline spread wrap>
          <StatusTag status={booking.status} />
          <Text weight="medium" color="secondary" selectable>
            {t('desk.booking.code', {code: booking.code})}
          </Text>
        </Inline>
        <Stack gap="none">
          {isCurator && (
            <Text variant="eyebrow">{placeName(booking.place)}</Text>
          )}
          <Text variant="title" heading={2} selectable>
            {guestName(booking)}
          </Text>
        </Stack>
        {booking.confirmedStart && <VisitTime booking={booking} />}
        <Stack gap="sm">
          <Fact icon="spa-outline">{programText(booking)}</Fact>
          <Fact icon="account-multiple-outline">
            {[partyText(booking), country].filter(Boolean).join(' · ')}
          </Fact>
          {price && (
            <Fact icon="cash">
              {booking.priceKrw > 0 ? t('desk.booking.price', {price}) : price}
            </Fact>
          )}
        </Stack>
      </Stack>
    </Band>
  );
});

const styles = StyleSheet.create({
  time: {
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  struck: {textDecorationLine: 'line-through'},
});
