import {formatDate} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Section} from '../../../components/layout/Section.jsx';
import {Text} from '../../../components/Text.jsx';
import {palette, radius} from '../../../theme.js';

export function DailyChart({daily}) {
  const {t} = useTranslation();
  const busiest = daily.reduce((most, day) =>
    day.requests >= most.requests ? day : most,
  );
  const summary =
    busiest.requests > 0
      ? t('admin.overview.busiest', {
          date: formatDate(busiest.date),
          count: busiest.requests,
        })
      : t('admin.overview.noRequests');
  const heightOf = day => `${(100 * day.requests) / (busiest.requests || 1)}%`;
  return (
    <Section title={t('admin.overview.daily')} hint={summary}>
      <Stack gap="xs" aria-hidden>
        <View style={styles.plot}>
          {daily.map(day => (
            <View key={day.date} style={styles.day}>
              <View
                style={[
                  styles.bar,
                  day === busiest && styles.busiest,
                  {height: heightOf(day)},
                ]}
              />
            </View>
          ))}
        </View>
        <Inline spread>
          <Text variant="caption">{formatDate(daily[0].date)}</Text>
          <Text variant="caption">{t('admin.overview.today')}</Text>
        </Inline>
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: 172,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  day: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {
    width: '70%',
    borderTopLeftRadius: radius.tag,
    borderTopRightRadius: radius.tag,
    backgroundColor: palette.ornament,
  },
  busiest: {backgroundColor: palette.brand},
});
