import {formatInstant} from '@ongi/rules/format';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {useReasonText} from '../../components/hooks/useReasonText.js';
import {Stack} from '../../components/layout/Layout.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';
import {useDeskWords} from './useDeskWords.js';

function ChangeLink({change}) {
  const {t} = useDeskWords();
  const navigation = useNavigation();
  const isWaiting = change.status === 'request';
  return (
    <Button
      kind="link"
      label={t(
        isWaiting ? 'desk.change.openRequest' : 'desk.change.openBooking',
      )}
      onPress={() => navigation.push('DeskBooking', {bookingId: change.id})}
    />
  );
}

function Cancellation({booking}) {
  const {t, timeText} = useDeskWords();
  const reason = useReasonText(booking);
  return (
    <Notice icon="close-circle-outline" message={t('desk.reason.label')}>
      <Text variant="subtitle" selectable style={styles.fullWidth}>
        {reason ?? t('desk.reason.none')}
      </Text>
      {booking.suggestedTimes.length > 0 && (
        <Text color="secondary">
          {[
            t('desk.booking.suggested'),
            ...booking.suggestedTimes.map(timeText),
          ].join('\n')}
        </Text>
      )}
      {booking.change && <ChangeLink change={booking.change} />}
    </Notice>
  );
}

/** What a desk must know before it acts on a booking. */
export function BookingNotices({booking, canAnswer}) {
  const {t, language} = useDeskWords();
  const {status, lastMessage, replacesStart, change} = booking;
  return (
    <Stack gap="sm" style={styles.notices}>
      {status === 'canceled' && <Cancellation booking={booking} />}
      {status === 'confirmed' && lastMessage && (
        <Notice
          tone="waiting"
          icon="message-text-outline"
          message={t('desk.booking.guestSays', {
            message: t(`terms.visitMessages.${lastMessage}`),
          })}
        />
      )}
      {status === 'confirmed' && change && (
        <Notice icon="swap-horizontal" message={t('desk.change.waiting')}>
          <ChangeLink change={change} />
        </Notice>
      )}
      {status === 'request' && replacesStart && (
        <Notice
          tone="waiting"
          icon="swap-horizontal"
          message={t('desk.change.from', {
            time: formatInstant(replacesStart, language),
          })}>
          <Text variant="caption" color="waiting">
            {t('desk.change.effect')}
          </Text>
        </Notice>
      )}
      {status === 'request' && !canAnswer && (
        <Notice message={t('desk.booking.staffAnswer')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: {paddingHorizontal: space.gutter},
  fullWidth: {alignSelf: 'stretch'},
});
