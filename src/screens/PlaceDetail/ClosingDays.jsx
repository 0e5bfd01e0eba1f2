import {formatDate} from '@ongi/rules/format';
import {upcomingClosures} from '@ongi/rules/places/schedule';
import {WEEKS_OF_MONTH} from '@ongi/rules/places/vocabulary';
import {WEEKDAYS} from '@ongi/rules/time';
import {useTranslation} from 'react-i18next';
import {Fact} from '../../components/layout/Row.jsx';

const MAX_DATES_SHOWN = 8;

const unbroken = text => text.replace(/ /g, '\u00a0');

const listed = (t, words) =>
  words.length > 1
    ? t('discover.hours.and', {
        others: words.slice(0, -1).join(', '),
        last: words.at(-1),
      })
    : words[0];

function regularClosings(t, {hours, closedWeeks, closedHolidays}) {
  const nameOf = weekday => t(`common.weekdays.${weekday}`);
  const weekdays = listed(t, WEEKDAYS.filter(day => !hours[day]).map(nameOf));
  const monthly = closedWeeks.map(({weekday, weeks}) => {
    const ordinals = WEEKS_OF_MONTH.filter(week => weeks.includes(week)).map(
      week => t(`catalog.weeks.${week}`),
    );
    return (
      ordinals.length > 0 &&
      t('discover.hours.monthly', {
        weeks: listed(t, ordinals),
        weekday: nameOf(weekday),
      })
    );
  });
  return [
    weekdays && t('discover.hours.weekly', {weekdays}),
    ...monthly,
    ...closedHolidays.map(group => t(`catalog.holidays.${group}`)),
  ].filter(Boolean);
}

export function ClosingDays({place, now}) {
  const {t} = useTranslation();
  const regular = regularClosings(t, place);
  const dates = upcomingClosures(place, now).map(date => formatDate(date));
  const amount = dates.length - MAX_DATES_SHOWN;
  return (
    <>
      {regular.length > 0 && (
        <Fact icon="door-closed" label={t('discover.hours.closingDays')}>
          {regular.join('\n')}
        </Fact>
      )}
      {dates.length > 0 && (
        <Fact
          icon="calendar-remove-outline"
          label={t('discover.hours.upcoming')}>
          {dates.slice(0, MAX_DATES_SHOWN).map(unbroken).join(', ')}
          {amount > 0 &&
            ` ${unbroken(t('discover.hours.moreDates', {amount}))}`}
        </Fact>
      )}
    </>
  );
}
