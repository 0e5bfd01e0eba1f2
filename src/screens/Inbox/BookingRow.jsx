import {bookedTimes} from '@ongi/rules/bookings/slots';
import {bookingAt, deskGroupOf, hasStarted} from '@ongi/rules/bookings/states';
import {timesAhead} from '@ongi/rules/desk/closings';
import {
  formatDate,
  formatNightBefore,
  isAfterMidnight,
} from '@ongi/rules/format';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useReasonText} from '../../components/hooks/useReasonText.js';
import {Icon} from '../../components/Icon.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {StatusTag, Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';
import {palette, radius, space} from '../../theme.js';
import {useDeskWords} from '../DeskBooking/useDeskWords.js';

const TILE_SIZE = 84;

function timesToShow(booking, now, leadDate) {
  const times =
    booking.status === 'request'
      ? timesAhead(booking, now)
      : bookedTimes(booking);
  const lead = times.find(({date}) => date === leadDate) ?? times[0];
  return [lead, ...times.filter(time => time !== lead)];
}

function TimeTile({times: [{date, slot}, ...others], isLive}) {
  const {t, language} = useDeskWords();
  return (
    <Stack gap="none" style={[styles.tile, isLive && styles.liveTile]}>
      <Text variant="caption" weight="medium" color="secondary" center>
        {formatDate(date, language)}
      </Text>
      <Text variant="section" color={isLive ? 'brand' : 'secondary'} center>
        {slot}
      </Text>
      {isAfterMidnight(slot) && (
        <Text variant="caption" center style={styles.night}>
          {formatNightBefore(date, language)}
        </Text>
      )}
      {others.length > 0 && (
        <Text variant="caption" center>
          {t('desk.row.otherTimes', {amount: others.length})}
        </Text>
      )}
    </Stack>
  );
}

function Flags({booking, now}) {
  const {t} = useDeskWords();
  const {status, replacesId, lastMessage} = booking;
  const isDue = status === 'confirmed' && hasStarted(booking, now);
  return (
    <Inline wrap gap="xs">
      {isDue ? (
        <Tag
          tone="waiting"
          icon="flag-outline"
          label={t('desk.row.toComplete')}
        />
      ) : (
        <StatusTag status={status} />
      )}
      {status === 'request' && replacesId && (
        <Tag icon="swap-horizontal" label={t('desk.row.change')} />
      )}
      {lastMessage && (
        <Tag
          tone="waiting"
          icon="message-text-outline"
          label={t(`terms.visitMessages.${lastMessage}`)}
        />
      )}
    </Inline>
  );
}

/** Of several requested times it shows the first, or the first on `leadDate`. */
export const BookingRow = memo(function RowOfBooking({
  stored,
  now,
  leadDate,
  onOpen,
  ...props
}) {
  const {guestName, partyText, placeName, programText} = useDeskWords();
  const booking = bookingAt(stored, now);
  const reason = useReasonText(booking);
  const isCurator = useUser()?.role === 'curator';
  return (
    <Row {...props} onPress={() => onOpen(stored.id)}>
      <TimeTile
        times={timesToShow(booking, now, leadDate)}
        isLive={deskGroupOf(booking) !== 'past'}
      />
      <Stack gap="xs" grow>
        <Stack gap="none">
          {isCurator && (
            <Text variant="eyebrow" numberOfLines={1}>
              {placeName(booking.place)}
            </Text>
          )}
          <Text variant="subtitle" numberOfLines={2}>
            {guestName(booking)}
          </Text>
          <Text numberOfLines={2}>{programText(booking)}</Text>
          <Text color="caption" numberOfLines={2}>
            {[
              partyText(booking),
              booking.confirmedStart && booking.code,
              reason,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <Flags booking={booking} now={now} />
      </Stack>
      <Icon name="chevron-right" color="fieldBorder" />
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.divider,
  },
  night: {maxWidth: TILE_SIZE - 2 * space.xs},
  liveTile: {backgroundColor: palette.band},
});
