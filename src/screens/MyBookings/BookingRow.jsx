import {formatOptions} from '@ongi/rules/bookings/formatOptions';
import {timeAt} from '@ongi/rules/bookings/slots';
import {formatSlot} from '@ongi/rules/format';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {StatusTag, Tag} from '../../components/marks/Tag.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';

const timesText = ({confirmedStart, options}) =>
  confirmedStart ? formatSlot(timeAt(confirmedStart)) : formatOptions(options);

export const BookingRow = memo(function ListedBooking({booking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, place, status, replacesId, unseen} = booking;
  return (
    <Row
      style={styles.row}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}>
      <Photo url={place.photo} style={styles.photo} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="eyebrow" numberOfLines={1}>
            {place.name}
          </Text>
          <Text variant="subtitle" numberOfLines={2}>
            {booking.programTitle}
          </Text>
        </Stack>
        <Text color="secondary">{timesText(booking)}</Text>
        <Inline wrap style={styles.tags}>
          <StatusTag status={status} />
          {replacesId && status === 'request' ? (
            <Tag label={t('bookings.list.change')} />
          ) : null}
          {unseen && (
            <Inline gap="xs">
              <View style={styles.dot} />
              <Text variant="caption" weight="bold" color="danger">
                {t('bookings.list.unseen')}
              </Text>
            </Inline>
          )}
        </Inline>
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: space.gutter},
  photo: {width: 80, height: 80},
  tags: {marginTop: space.xs},
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.danger,
  },
});
