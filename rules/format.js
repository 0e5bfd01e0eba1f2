// Screens, pushes and e-mails share these, so a time reads alike in all three.
import moment from 'moment';
import {addDays, koreaDate, koreaTime} from './time.js';

// Until this time, people still think of it as the night before.
const NIGHT_ENDS = '05:00';

// Moment's own parsing of a string takes several times as long.
const dayOf = date => moment.utc(Date.parse(date));

const koreanWeekday = day => '일월화수목금토'[day.day()];

const wordings = {
  en: {
    date: day => day.format('ddd D MMM'),
    night: day => `${day.format('dddd')} night`,
    zoned: text => `${text} Korea time`,
    won: amount => `₩${amount}`,
    free: 'Free',
    minutes: count => `${count} min`,
  },
  ko: {
    date: day => `${day.format('M월 D일')} (${koreanWeekday(day)})`,
    night: day => `${koreanWeekday(day)}요일 밤`,
    zoned: text => `${text} 한국 시간`,
    won: amount => `${amount}원`,
    free: '무료',
    minutes: count => `${count}분`,
  },
};

export const isAfterMidnight = time => time < NIGHT_ENDS;

/** "Tue 16 Mar" */
export const formatDate = (date, language = 'en') =>
  wordings[language].date(dayOf(date));

/** "Friday night", for a Saturday. */
export const formatNightBefore = (date, language = 'en') =>
  wordings[language].night(dayOf(addDays(date, -1)));

/** "10:00", or "01:00 (Friday night)" */
export const formatTime = ({date, slot}, language = 'en') =>
  isAfterMidnight(slot)
    ? `${slot} (${formatNightBefore(date, language)})`
    : slot;

/** "Tue 16 Mar, 10:00", for use under a "Korea time" label. */
export const formatSlot = ({date, slot}, language = 'en') =>
  `${formatDate(date, language)}, ${formatTime({date, slot}, language)}`;

/** "Tue 16 Mar, 10:00 Korea time" */
export const formatInstant = (instant, language = 'en') =>
  wordings[language].zoned(
    formatSlot({date: koreaDate(instant), slot: koreaTime(instant)}, language),
  );

const numberFormat = new Intl.NumberFormat('en-US');

/** "120,000" */
export const formatNumber = number => numberFormat.format(number);

/** Null when there is no price to show. */
export function formatPrice(priceKrw, language = 'en') {
  if (typeof priceKrw !== 'number') {
    return null;
  }
  const {free, won} = wordings[language];
  return priceKrw === 0 ? free : won(formatNumber(priceKrw));
}

/** Null when there is no duration to show. */
export const formatDuration = (durationMin, language = 'en') =>
  durationMin ? wordings[language].minutes(durationMin) : null;
