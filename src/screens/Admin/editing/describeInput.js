import {formatDate} from '@ongi/rules/format';
import {WEEKDAYS} from '@ongi/rules/time';

const listed = (items, wordFor) => items.map(wordFor).join(', ');

const describers = {
  category: (t, category) => t(`catalog.categories.${category}`),
  concerns: (t, concerns) =>
    listed(concerns, concern => t(`catalog.concerns.${concern}`)),
  place: (t, place) => place.name,
  photos: (t, photos) => t('admin.photoCount', {count: photos.length}),
  facts: (t, facts) =>
    Object.entries(facts)
      .filter(([, answer]) => answer)
      .map(([fact, answer]) => t(`catalog.facts.${fact}.${answer}`))
      .join('\n'),
  hours: (t, hours) =>
    WEEKDAYS.map(weekday => {
      const {isOpen, opens, closes} = hours[weekday];
      const times = isOpen ? `${opens}–${closes}` : t('admin.hours.closed');
      return `${t(`common.weekdaysShort.${weekday}`)} ${times}`;
    }).join('\n'),
  closedDates: (t, dates) => listed(dates, date => formatDate(date)),
  closedWeeks: (t, weeks) =>
    WEEKDAYS.filter(weekday => weeks[weekday])
      .map(weekday => {
        const ordinals = listed(weeks[weekday], week =>
          t(`catalog.weeks.${week}`),
        );
        return `${ordinals} ${t(`common.weekdays.${weekday}`)}`;
      })
      .join('\n'),
  closedHolidays: (t, groups) =>
    listed(groups, group => t(`catalog.holidays.${group}`)),
};

/** What a form's field holds, in words. */
export function describeInput(t, field, value) {
  if (typeof value === 'boolean') {
    return t(value ? 'admin.yes' : 'admin.no');
  }
  const words = field in describers ? describers[field](t, value) : `${value}`;
  return words || t('admin.blank');
}
