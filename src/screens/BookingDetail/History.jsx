import {historyWithLapse} from '@ongi/rules/bookings/states';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';

export function History({booking}) {
  const {t} = useTranslation();
  const events = historyWithLapse(booking.history, booking);
  return (
    <Section title={t('bookings.detail.history')}>
      <Stack role="list">
        {events.map(({kind, side, message, at}, index) => (
          <Inline key={index} role="listitem" gap="md" top>
            <View style={styles.dot} />
            <Stack gap="none" grow>
              <Text color="heading">
                {t(`bookings.detail.events.${kind}`, {
                  context: side,
                  message: message && t(`terms.visitMessages.${message}`),
                })}
              </Text>
              <Text variant="caption">{formatInstant(at)}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: space.sm,
    height: space.sm,
    margin: 6,
    borderRadius: radius.round,
    backgroundColor: palette.ornament,
  },
});
