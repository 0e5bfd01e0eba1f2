import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOLIDAY_GROUPS, WEEKS_OF_MONTH} from '@ongi/rules/places/vocabulary';
import {readDuration, readPrice} from '@ongi/rules/sheets/cells';
import {cellOfText} from '@ongi/rules/sheets/cellText';
import {BLANKS, planRow} from '@ongi/rules/sheets/changes';
import {UnclearCell} from '@ongi/rules/sheets/refusals';
import {filledRow, readTable} from '@ongi/rules/sheets/table';
import {writeCell} from '@ongi/rules/sheets/writing';
import {timeOf, WEEKDAYS} from '@ongi/rules/time';
import fc from 'fast-check';

function planned(cells, stored) {
  const all = {name: 'Kiln House', category: 'spa', ...cells};
  const grid = [Object.keys(all), Object.values(all)].map(filledRow);
  const [row] = readTable('places', grid, {columns: {}, categories: []}).rows;
  planRow('places', row, {stored});
  return row;
}

function scheduleOf(cells) {
  const {record, problems} = planned(cells);
  assert.deepEqual(problems, []);
  return ['hours', 'closed'].map(column =>
    writeCell({...BLANKS.places, ...record}, column),
  );
}

test('hours are read in English and Korean', () => {
  for (const [hours, open, closed = ''] of [
    ['10:00-21:00', '10:00-21:00'],
    ['10am–9pm', '10:00-21:00'],
    ['9.30 a.m. to midnight', '09:30-24:00'],
    ['10-9pm', '10:00-21:00'],
    ['12pm - 12am', '12:00-24:00'],
    ['0900-1830', '09:00-18:30'],
    ['9시~20시30분', '09:00-20:30'],
    ['오전 9시~오후 8시', '09:00-20:00'],
    ['오전 9시 반부터 밤 11시까지', '09:30-23:00'],
    ['오전 11시~새벽 2시', '11:00-02:00 next day'],
    ['22:00~6:00', '22:00-06:00 next day'],
    ['10:00-02:00', '10:00-02:00 next day'],
    ['14:00 ~ 익일 3:00', '14:00-03:00 next day'],
    ['１０：００～２１：００', '10:00-21:00'],
    ['24시간', '00:00-24:00'],
    ['Open 24 hours', '00:00-24:00'],
    ['Tue-Sun 10am-8pm', '10:00-20:00', 'Mon'],
    ['10:00-20:00 (Mon-Sat)', '10:00-20:00', 'Sun'],
    ['10:00-20:00 daily, closed on Mondays', '10:00-20:00', 'Mon'],
    [
      'Mon: closed\nTue - 10:00-20:00\nWed-Sun 10:00-20:00',
      '10:00-20:00',
      'Mon',
    ],
    [
      'Mon-Fri 10-21, Sat 10-18, Sun closed',
      'Mon-Fri 10:00-21:00; Sat 10:00-18:00',
      'Sun',
    ],
    [
      '평일 10:00~21:00 / 주말 11:00~18:00',
      'Mon-Fri 10:00-21:00; Sat-Sun 11:00-18:00',
    ],
    [
      '매일 10:00-20:00, 일 11:00-17:00',
      'Mon-Sat 10:00-20:00; Sun 11:00-17:00',
    ],
    ['화-일(월 휴무) 11:00~19:00', '11:00-19:00', 'Mon'],
    [
      '영업시간: 11시~22시 주차: 2대 휴무일: 금요일 카드: 가능',
      '11:00-22:00',
      'Fri',
    ],
  ]) {
    assert.deepEqual(scheduleOf({hours}), [open, closed], hours);
  }
});

test('closing days are read in English and Korean', () => {
  for (const [closed, expected] of [
    ['Mon', 'Mon'],
    ['매주 월요일', 'Mon'],
    ['Closed on Sundays and public holidays', 'Sun; public holidays'],
    ['토·일 휴무', 'Sat, Sun'],
    ['Sat-Mon', 'Mon, Sat, Sun'],
    ['2nd and 4th Tuesday', '2nd and 4th Tue'],
    ['Every 2nd & 4th Tuesday of the month', '2nd and 4th Tue'],
    ['둘째·넷째 화요일', '2nd and 4th Tue'],
    ['1,3주 목요일, 매주 일요일', 'Sun; 1st and 3rd Thu'],
    ['매월 마지막 주 수요일', 'last Wed'],
    ['설날, 추석 연휴', 'Seollal; Chuseok'],
    ['명절', 'Seollal; Chuseok'],
    ['추석 명절', 'Chuseok'],
    ['일요일 및 공휴일', 'Sun; public holidays'],
    ['연중무휴', ''],
    ['None', ''],
  ]) {
    assert.equal(
      scheduleOf({hours: '10:00-21:00', closed})[1],
      expected,
      closed,
    );
  }
});

test('dates are read when the year comes first or the month is named', () => {
  const closedDates = '2027. 5. 1; 2027년 5월 2일; 3-May-2027; May 4th, 2027';
  assert.deepEqual(
    planned({closedDates}).record.closedDates,
    [1, 2, 3, 4].map(day => `2027-05-0${day}`),
  );
});

test('a schedule that is ambiguous or partly understood is flagged and left out', () => {
  const unclearHours = [
    '9-6',
    '10:00-08:00',
    '10시~8시',
    '1-9pm',
    '오후 2:00~10:00',
    '오전 10시~오후 12시',
    '10:00-10:00',
    '10:00-25:00',
    '10:60-20:00',
    '10:00~',
    '10:00-13:00, 14:00-20:00',
    'Mon-Fri 10:00-13:00, 14:00-20:00',
    '10:00-21:00 (last entry 20:00)',
    '10:00-20:00 Mon-Fri, Sat closed',
    'Closed Mon, Tue-Fri 10:00-21:00',
    '월-수-금 10:00-20:00',
    '10:00-20:00 공휴일 10:00-15:00',
    '10:00-20:00 기타: 점심 12시~1시',
    '10:00-20:00 주차 가능 (화 쉼)',
    'Mon-Fri 10:00-20:00 연중무휴',
    'by appointment',
  ].map(hours => ({hours}));
  const unclearClosings = [
    '격주 화요일',
    'every second Tuesday',
    '2nd Tue, Sun',
    '월 2,4주 화요일',
    '매월 1일',
    '금일',
    '설날 당일',
    '연중무휴, 월요일',
    'Mon-Sun',
    '매주',
    '03/04/2027',
    '2027-02-30',
  ].map(closed => ({hours: '10:00-21:00', closed}));
  for (const cells of [...unclearHours, ...unclearClosings, {closed: 'Mon'}]) {
    const {action, problems, changes} = planned(cells);
    assert.deepEqual(
      [action, problems.length, Object.keys(changes)],
      ['create', 1, ['name', 'category']],
      JSON.stringify(cells),
    );
  }
});

test('prices and durations are read only when they are one amount', () => {
  for (const [read, amount, ...texts] of [
    [
      readPrice,
      120_000,
      '₩120,000',
      '\\120,000',
      'KRW 120 000',
      '120000.00',
      '12만원',
    ],
    [readPrice, 15_000, '15000원', '1만 5천원', '1.5만', '1만5,000원'],
    [readPrice, 0, '무료', 'Free', '0'],
    [
      readDuration,
      90,
      '90',
      '90분',
      '90 mins',
      '1h30',
      '1.5 hours',
      '1시간 30분',
      '1시간 반',
      '1:30',
    ],
  ]) {
    texts.forEach(text => assert.equal(read(text), amount, text));
  }
  for (const [read, ...texts] of [
    [
      readPrice,
      '120.000',
      '50,000~',
      '5~8만원',
      '$50',
      '12,00',
      '-5000',
      '문의',
      '원',
    ],
    [readDuration, '60/90', '60-90분', '1.5', '약 1시간', '1.30h'],
  ]) {
    texts.forEach(text => assert.throws(() => read(text), UnclearCell, text));
  }
});

test('any schedule and any text is written so that it reads back unchanged', () => {
  const time = fc.nat(287).map(step => timeOf(step * 5));
  const times = fc
    .tuple(time, fc.oneof(time, fc.constant('24:00')))
    .filter(([open, close]) => open !== close);
  const text = fc
    .array(
      fc.constantFrom(
        'a',
        '뷁',
        ' ',
        "'",
        '"',
        '=',
        '-',
        '@',
        ';',
        '|',
        '[',
        ']',
        '\r\n',
        'null',
        '#N/A',
      ),
      {maxLength: 4},
    )
    .map(parts => parts.join('').trim())
    .filter(Boolean);
  const places = fc.record({
    name: text,
    concept: fc.option(text),
    highlights: fc.array(text, {maxLength: 3}),
    hours: fc.option(
      fc.record(
        Object.fromEntries(
          WEEKDAYS.map(day => [day, fc.option(times, {freq: 3})]),
        ),
      ),
    ),
    closedWeeks: fc.array(
      fc.record({
        weekday: fc.constantFrom(...WEEKDAYS),
        weeks: fc.shuffledSubarray(WEEKS_OF_MONTH),
      }),
      {maxLength: 3},
    ),
    closedHolidays: fc.shuffledSubarray(HOLIDAY_GROUPS),
    closedDates: fc.shuffledSubarray([
      '2027-01-02',
      '2027-12-24',
      '2030-10-10',
    ]),
  });
  const columns = [
    'name',
    'concept',
    'highlights',
    'hours',
    'closed',
    'closedDates',
  ];
  fc.assert(
    fc.property(places, fc.constantFrom('csv', 'xlsx'), (fields, format) => {
      const stored = {
        ...BLANKS.places,
        category: 'spa',
        ...JSON.parse(JSON.stringify(fields)),
      };
      const cells = columns.map(column => [
        column,
        cellOfText(writeCell(stored, column), format),
      ]);
      const {problems, changes} = planned(Object.fromEntries(cells), stored);
      assert.deepEqual([problems, changes], [[], {}]);
    }),
    {seed: 6, numRuns: 400},
  );
});
