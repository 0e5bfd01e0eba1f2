import {canChangeTime, hasWaitingChange} from '@ongi/rules/bookings/request';
import {isLive} from '@ongi/rules/bookings/states';
import {isVisitAhead} from '@ongi/rules/bookings/visit';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useAttempt} from '../../components/hooks/useAttempt.js';
import {Divider, Stack} from '../../components/layout/Layout.jsx';
import {MenuRow} from '../../components/layout/Row.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {useDevice} from '../../device/context.js';
import {useCalendarFileMutation} from '../../store/notifications.js';
import {palette} from '../../theme.js';
import {useBookingLinks} from './useBookingLinks.js';

function AddToCalendar({booking}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const [fetchFile] = useCalendarFileMutation();
  const {attempt, pending, problem} = useAttempt(async () =>
    files.save(await fetchFile(booking.id).unwrap()),
  );
  return (
    <>
      <MenuRow
        icon="calendar-plus"
        title={t('bookings.detail.addToCalendar')}
        aria-busy={pending}
        trailing={
          pending ? (
            <ActivityIndicator aria-hidden color={palette.brand} />
          ) : null
        }
        onPress={() => pending || attempt()}
      />
      {problem && (
        <Stack padded>
          <ProblemNotice problem={problem} />
        </Stack>
      )}
    </>
  );
}

export function BookingMenu({booking, now, onCancel}) {
  const {t} = useTranslation();
  const links = useBookingLinks(booking);
  const linkRow = (name, icon) => (
    <MenuRow
      icon={icon}
      title={t(`bookings.detail.${name}`)}
      onPress={links[name]}
    />
  );
  return (
    <View>
      <Divider />
      {isVisitAhead(booking, now) && <AddToCalendar booking={booking} />}
      {canChangeTime(booking, now) &&
        !hasWaitingChange(booking) &&
        linkRow('changeTime', 'calendar-sync-outline')}
      {linkRow('viewProgram', 'spa-outline')}
      {linkRow('viewPlace', 'storefront-outline')}
      {isLive(booking) && (
        <>
          {linkRow('rebook', 'repeat')}
          <MenuRow
            icon="close-circle-outline"
            color="danger"
            title={t(`bookings.cancel.${booking.status}.action`)}
            onPress={onCancel}
          />
        </>
      )}
    </View>
  );
}
