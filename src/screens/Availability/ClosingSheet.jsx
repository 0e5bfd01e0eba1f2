import {formatDate} from '@ongi/rules/format';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Stack} from '../../components/layout/Layout.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Bone, Skeleton} from '../../components/skeleton/Skeleton.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {useClosingQuery, useSetClosedMutation} from '../../store/desk.js';
import {size} from '../../theme.js';
import {useDeskWords} from '../DeskBooking/useDeskWords.js';
import {BookingRow} from '../Inbox/BookingRow.jsx';

function AffectedBookings({bookings, date, now}) {
  const {t} = useDeskWords();
  const navigation = useNavigation();
  if (bookings.length === 0) {
    return <Notice tone="good" message={t('desk.closings.noneAffected')} />;
  }
  return (
    <>
      <Notice
        tone="waiting"
        message={t('desk.closings.affected', {count: bookings.length})}
      />
      <Stack gap="none">
        <Text variant="caption">{t('common.koreaTime')}</Text>
        {bookings.map(booking => (
          <BookingRow
            key={booking.id}
            stored={booking}
            leadDate={date}
            now={now}
            style={styles.row}
            onOpen={bookingId =>
              navigation.navigate('DeskBooking', {bookingId})
            }
          />
        ))}
      </Stack>
    </>
  );
}

/** Closes or reopens a date, after showing the bookings that a closing leaves standing. */
export function ClosingSheet({date, isClosed, now, onClose}) {
  const {t, language} = useDeskWords();
  const toast = useToast();
  const closing = useClosingQuery(date);
  const [setClosed] = useSetClosedMutation();
  const say = key =>
    t(`desk.closings.${isClosed ? 'reopen' : 'close'}.${key}`, {
      date: formatDate(date, language),
    });

  async function save() {
    await setClosed({date, closed: !isClosed}).unwrap();
    toast(say('done'));
    onClose();
  }

  const skeleton = (
    <Skeleton>
      <Bone height={size.target} />
    </Skeleton>
  );
  return (
    <ConfirmSheet
      kind="main"
      title={say('title')}
      message={say('help')}
      confirmLabel={say('action')}
      missing={!isClosed && !closing.currentData && t('desk.closings.checking')}
      onConfirm={save}
      onClose={onClose}>
      <Loaded query={closing} skeleton={skeleton}>
        {({bookings}) => (
          <AffectedBookings bookings={bookings} date={date} now={now} />
        )}
      </Loaded>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
