// Records as cells, in words that the readers take back unchanged.
import isEqual from 'fast-deep-equal';
import {FACTS, WEEKS_OF_MONTH} from '../places/vocabulary.js';
import {WEEKDAYS} from '../time.js';
import {readList} from './cells.js';
import {tidy} from './cellText.js';
import {closedWeekdays, orderedClosings, sharedTimes} from './schedule.js';

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', 'last'];
const HOLIDAYS = {
  seollal: 'Seollal',
  chuseok: 'Chuseok',
  public: 'public holidays',
};

const dayName = day => day[0].toUpperCase() + day.slice(1);

function writeTimes([open, close]) {
  const end = close === '00:00' ? '24:00' : close;
  return `${open}-${end}${end < open ? ' next day' : ''}`;
}

/** Like "Mon-Fri 10:00-21:00; Sat 10:00-18:00". */
export function writeWeek(hours) {
  const runs = [];
  for (const day of WEEKDAYS) {
    const times = hours[day] ? writeTimes(hours[day]) : null;
    if (runs.length > 0 && runs.at(-1).times === times) {
      runs.at(-1).days[1] = day;
    } else {
      runs.push({days: [day], times});
    }
  }
  return runs
    .filter(({times}) => times)
    .map(({days, times}) => `${days.map(dayName).join('-')} ${times}`)
    .join('; ');
}

function writeHours(hours) {
  const times = sharedTimes(hours);
  return times ? writeTimes(times) : writeWeek(hours);
}

const writeClosings = ({hours, closedWeeks, closedHolidays}) =>
  [
    closedWeekdays(hours).map(dayName).join(', '),
    ...orderedClosings.closedWeeks(closedWeeks).map(({weekday, weeks}) => {
      const ordinals = weeks.map(
        week => ORDINALS[WEEKS_OF_MONTH.indexOf(week)],
      );
      return `${ordinals.join(' and ')} ${dayName(weekday)}`;
    }),
    ...closedHolidays.map(group => HOLIDAYS[group]),
  ]
    .filter(Boolean)
    .join('; ');

function writeList(untidy) {
  const items = untidy.map(tidy).filter(Boolean);
  return (
    [items.join('; '), items.join('\n')].find(text =>
      isEqual(readList(text), items),
    ) ?? JSON.stringify(items)
  );
}

const WRITERS = {
  ongiId: ({id}) => id,
  hours: ({hours}) => (hours ? writeHours(hours) : ''),
  closed: writeClosings,
  closedDates: ({closedDates}) =>
    orderedClosings.closedDates(closedDates).join(', '),
  highlights: ({highlights}) => writeList(highlights),
  includes: ({includes}) => writeList(includes),
  concerns: ({concerns}) => concerns.join(', '),
};

/** What a record has in `column`, as text or a number. */
export function writeCell(record, column) {
  const holder = column in FACTS ? record.facts : record;
  const value = WRITERS[column]?.(record) ?? holder[column] ?? '';
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return value;
}
