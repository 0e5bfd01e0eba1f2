import {timeAt} from '@ongi/rules/bookings/slots';
import {formatSlot} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useUser} from '../../store/session.js';
import {palette, radius, space} from '../../theme.js';

/** The desk reads the Korean, and the traveler the English under it. */
function Line({name, korean, english, grow}) {
  const {t} = useTranslation();
  return (
    <Stack gap="none" grow={grow}>
      <Text variant="caption">{t(`bookings.pass.${name}`)}</Text>
      <Text variant="section" lang={korean ? 'ko' : undefined}>
        {korean ?? english}
      </Text>
      {korean ? <Text color="secondary">{english}</Text> : null}
    </Stack>
  );
}

export function Ticket({booking}) {
  const {t} = useTranslation();
  const user = useUser();
  const {code, confirmedStart, partySize: count, place} = booking;
  const time = timeAt(confirmedStart);
  return (
    <View style={styles.ticket}>
      <Stack gap="xs" padded style={styles.stub}>
        <Inline spread wrap>
          <Text variant="caption" color="page">
            {t('bookings.pass.code')}
          </Text>
          <Tag
            tone="good"
            icon="check-circle"
            label={t('bookings.pass.confirmed')}
          />
        </Inline>
        <Text variant="display" color="page" selectable style={styles.code}>
          {code}
        </Text>
      </Stack>
      <Stack gap="gutter" padded>
        <Inline top gap="gutter">
          <Line name="name" english={user?.displayName} grow />
          <Line
            name="party"
            korean={t('bookings.pass.partyKo', {amount: count})}
            english={t('terms.guests', {count})}
          />
        </Inline>
        <Line
          name="time"
          korean={formatSlot(time, 'ko')}
          english={formatSlot(time)}
        />
        <Line
          name="program"
          korean={booking.programTitleKo}
          english={booking.programTitle}
        />
        <Line name="place" korean={place.nameKo} english={place.name} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: radius.sheet,
    backgroundColor: palette.page,
  },
  stub: {backgroundColor: palette.brand},
  code: {letterSpacing: space.xs},
});
