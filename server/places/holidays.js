import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

// A group's days are those whose Korean name holds its word, make-up days included.
const NAME_OF_GROUP = {seollal: '설날', chuseok: '추석', public: ''};

const holidays = Object.values(holidaysByYear).flatMap(Object.entries);

/** The government announces a year's holidays in the year before. */
export const knowsHolidaysOf = year => `y${year}` in holidaysByYear;

/** The known dates of some holiday groups, from `since` on. */
export const holidayDates = (groups, since) =>
  holidays
    .filter(
      ([date, names]) =>
        date >= since &&
        groups.some(group => names.join().includes(NAME_OF_GROUP[group])),
    )
    .map(([date]) => date);
