import {hasHours, isExtraClosing} from '@ongi/rules/places/hours';
import {koreaDate, weekdayOf, WEEKDAYS} from '@ongi/rules/time';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../../components/layout/Layout.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {useServerNow} from '../../store/clock.js';
import {palette, radius, space} from '../../theme.js';
import {ClosingDays} from './ClosingDays.jsx';

function hoursText(t, hours) {
  if (!hours) {
    return t('discover.hours.closed');
  }
  const [open, close] = hours;
  if (open === '00:00' && close === '24:00') {
    return t('discover.hours.allDay');
  }
  const wording = close < open && close !== '00:00' ? 'overnight' : 'span';
  return t(`discover.hours.${wording}`, {open, close});
}

function Day({place, weekday, today}) {
  const {t} = useTranslation();
  const name = t(`common.weekdays.${weekday}`);
  const isToday = weekday === weekdayOf(today);
  const look = isToday ? {weight: 'bold', color: 'brand'} : {};
  return (
    <Inline spread wrap style={[styles.day, isToday && styles.today]}>
      <Text {...look}>
        {isToday ? t('discover.hours.today', {weekday: name}) : name}
      </Text>
      <Text {...look} style={styles.times}>
        {isToday && isExtraClosing(place, today)
          ? t('discover.hours.closedToday')
          : hoursText(t, place.hours[weekday])}
      </Text>
    </Inline>
  );
}

export function Hours({place}) {
  const {t} = useTranslation();
  const now = useServerNow();
  if (!hasHours(place)) {
    return (
      <Section title={t('discover.hours.title')}>
        <Fact icon="clock-alert-outline">{t('discover.hours.missing')}</Fact>
      </Section>
    );
  }
  const today = koreaDate(now);
  return (
    <Section title={t('discover.hours.title')} hint={t('common.koreaTime')}>
      <View>
        {WEEKDAYS.map(weekday => (
          <Day key={weekday} place={place} weekday={weekday} today={today} />
        ))}
      </View>
      <ClosingDays place={place} now={now} />
    </Section>
  );
}

const styles = StyleSheet.create({
  day: {
    rowGap: 0,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
  today: {backgroundColor: palette.brandTint},
  times: {fontVariant: ['tabular-nums']},
});
