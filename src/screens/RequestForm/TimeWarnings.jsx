import {timesOf} from '@ongi/rules/bookings/slots';
import {overlapsOf} from '@ongi/rules/bookings/visit';
import {formatSlot} from '@ongi/rules/format';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Stack} from '../../components/layout/Layout.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {useKnownBookings} from '../../store/bookings.js';
import {space} from '../../theme.js';

/** Names the traveler's own bookings that a request for `program` would overlap. */
export function OverlapWarnings({program, request: {options, replacesId}}) {
  const {t} = useTranslation();
  const others = useKnownBookings().filter(({id}) => id !== replacesId);
  return overlapsOf(others, program, options).map(({booking, time}) => (
    <Notice
      key={booking.id}
      tone="waiting"
      message={t(`bookings.form.overlap.${booking.status}`, {
        time: formatSlot(time),
        program: booking.programTitle,
        place: booking.place.name,
      })}
    />
  ));
}

/** What is worth knowing about the picked times. None of it blocks the request. */
export function TimeWarnings({form, program, outlook}) {
  const {t} = useTranslation();
  const [options, replacesId] = useWatch({
    control: form.control,
    name: ['options', 'replacesId'],
  });
  const lastTime = timesOf(options).pop();
  return (
    <Stack gap="sm" style={styles.warnings}>
      <OverlapWarnings program={program} request={{options, replacesId}} />
      {outlook.at >= lastTime?.start && (
        <Notice tone="waiting" message={t('bookings.outlook.tooLate')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  warnings: {paddingHorizontal: space.gutter},
});
