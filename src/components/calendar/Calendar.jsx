import {formatDate} from '@ongi/rules/format';
import {WEEKDAYS} from '@ongi/rules/time';
import moment from 'moment';
import {createContext, memo, useContext, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MonthGrid from 'react-native-calendars/src/calendar';
import {useLanguage} from '../../strings/Language.jsx';
import {palette, radius, space, TIGHT_TEXT_SCALE} from '../../theme.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Tappable} from '../controls/Tappable.jsx';
import {useSteadyHandler} from '../hooks/useSteadyHandler.js';
import {Inline} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

const SUNDAY_FIRST = ['sun', ...WEEKDAYS.slice(0, 6)];

const DaysContext = createContext(null);

const DayButton = memo(function ButtonOfDay({
  dateString,
  day,
  language,
  checked,
  enabled,
  onPress,
}) {
  const restingColor = enabled ? 'heading' : 'fieldBorder';
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={formatDate(dateString, language)}
      disabled={!enabled}
      onPress={() => onPress(dateString)}
      style={styles.day}>
      {checked && <View style={styles.disc} />}
      <Text
        variant="large"
        weight={enabled ? 'medium' : 'regular'}
        color={checked ? 'page' : restingColor}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={!enabled && styles.struck}>
        {day}
      </Text>
    </Tappable>
  );
});

// The library's own day states follow the phone's "today", so only its grid is used.
function Day({date: {dateString, day}}) {
  const {selected, isEnabled, first, last, ...shared} = useContext(DaysContext);
  const checked = selected.includes(dateString);
  const isOffered = useMemo(
    () => dateString >= first && dateString <= last && isEnabled(dateString),
    [dateString, first, last, isEnabled],
  );
  return (
    <DayButton
      {...shared}
      dateString={dateString}
      day={day}
      checked={checked}
      enabled={checked || isOffered}
    />
  );
}

const anyDate = () => true;

const NoHeader = () => null;

const Grid = memo(function DaysOfMonth({month}) {
  return (
    <MonthGrid
      key={month}
      current={`${month}-15`}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={Day}
      theme={gridTheme}
    />
  );
});

/** Korean dates from `first` to `last`, a month at a time, starting with that of `opensOn`. */
export function Calendar({
  first,
  last,
  opensOn = first,
  selected,
  isEnabled = anyDate,
  onPress,
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const press = useSteadyHandler(onPress);
  const [month, setMonth] = useState(opensOn.slice(0, 7));
  const turn = months =>
    setMonth(moment.utc(month).add(months, 'month').format('YYYY-MM'));
  return (
    <View>
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t('common.calendar.previous')}
          disabled={month <= first.slice(0, 7)}
          onPress={() => turn(-1)}
        />
        <Text variant="subtitle" aria-live="polite" center grow>
          {moment.utc(month).format(t('common.calendar.monthFormat'))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.calendar.next')}
          disabled={month >= last.slice(0, 7)}
          onPress={() => turn(1)}
        />
      </Inline>
      <Inline gap="none" aria-hidden style={styles.weekdays}>
        {SUNDAY_FIRST.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            center
            grow>
            {t(`common.weekdaysShort.${weekday}`)}
          </Text>
        ))}
      </Inline>
      <DaysContext
        value={{selected, isEnabled, first, last, language, onPress: press}}>
        <Grid month={month} />
      </DaysContext>
    </View>
  );
}

const gridTheme = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: {flexDirection: 'row'},
  },
};

const styles = StyleSheet.create({
  weekdays: {paddingVertical: space.xs},
  day: {
    width: '100%',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
  struck: {textDecorationLine: 'line-through'},
});
