// Cuts hours and closing days, in English or Korean, into tokens of these kinds:
//
//   T times       D weekday      S several weekdays   A all days
//   N nth week    E "every"      H holidays           Y date
//   C "closed"    L "closed:"    Z never closed       / a break
import moment from 'moment';
import {LAST_WEEK} from '../places/vocabulary.js';
import {fieldProblems} from '../refusals.js';
import {WEEKDAYS} from '../time.js';
import {cellProblems, unclear} from './refusals.js';
import {readTimeSpan, TIME_SPAN} from './timeSpan.js';

const QUOTED_LENGTH = 24;

const KOREAN_DAYS = '월화수목금토일';
// 금일 is "today", 일일 "daily", and 월 before a number "monthly".
const DAY =
  '(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?(?![a-z])|' +
  `(?!금일|일일|월 ?(?:[1-5][,·주째번회]|[첫둘셋넷]))[${KOREAN_DAYS}](?:요일)?)`;

const dayIndex = word =>
  Math.max(KOREAN_DAYS.indexOf(word[0]), WEEKDAYS.indexOf(word.slice(0, 3)));

function daysBetween([, first, last]) {
  const start = dayIndex(first);
  const length = ((dayIndex(last) - start + 7) % 7) + 1;
  return [...WEEKDAYS, ...WEEKDAYS].slice(start, start + length);
}

const WEEK = '(?: ?(?:번째|째) ?주?| ?주[째차]?)';
const nth = (week, english, korean) => [
  'N',
  // The 2 of "2,4주" counts weeks too.
  `(?:${english})\\b|(?:${korean}|${week})${WEEK}|${week}(?=(?: ?[,·/&.] ?[1-5])+${WEEK})`,
  () => week,
];

const OPEN_LABEL = '(?:영업|운영|이용) ?시간';
const CLOSED_LABEL = '(?:정기 ?)?휴 ?무(?: ?일)? ?:|(?:정기 ?)?휴일 ?:';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DAY_OF_MONTH = '(\\d\\d?)(?:st|nd|rd|th)?';

const spelledDate = (year, month, day) =>
  moment
    .utc(`${year} ${month.slice(0, 3)} ${day}`, 'YYYY MMM D', 'en')
    .format('YYYY-MM-DD');

const TOKENS = [
  [
    'Y',
    `${DAY_OF_MONTH}[ -](${MONTH}),?[ -](20\\d\\d)`,
    ([, day, month, year]) => spelledDate(year, month, day),
  ],
  [
    'Y',
    `(${MONTH}) ${DAY_OF_MONTH},? (20\\d\\d)`,
    ([, month, day, year]) => spelledDate(year, month, day),
  ],
  [
    'Y',
    '\\d\\d?([-./])\\d\\d?\\1(?:20)?\\d\\d\\b',
    () => unclear(fieldProblems.notADate),
  ],
  [
    'Y',
    '(20\\d\\d) ?[-./년] ?(\\d\\d?) ?[-./월] ?(\\d\\d?)(?!\\d)일?',
    ([, ...parts]) => parts.map(part => part.padStart(2, '0')).join('-'),
  ],
  ['T', '(?:하루 )?24 ?(?:시간|hours?|hrs?|h\\b|/7)', () => ['00:00', '24:00']],
  ['T', TIME_SPAN, readTimeSpan],
  [
    'Z',
    '(?:연중 ?)?무휴|(?:(?:정기 ?)?(?:휴무일?|휴일) ?)?없음|무|(?:none|never(?: closed)?|no(?: closing days)?|all year)\\b',
  ],
  ['L', `${CLOSED_LABEL}|(?:closed|closing days?) ?:`],
  ['C', '정기 ?휴일|(?:정기 ?)?휴무(?:일(?!요))?|휴관|closed\\b'],
  [
    'H',
    '(?:법정 ?)?공휴일|(?:all )?(?:public |national )?holidays?\\b',
    () => ['public'],
  ],
  [
    'H',
    '(?:설날?|구정)(?: ?(?:명절|연휴))?|(?:seollal|lunar new year)(?: holidays?)?',
    () => ['seollal'],
  ],
  ['H', '추석(?: ?(?:명절|연휴))?|chuseok(?: holidays?)?', () => ['chuseok']],
  ['H', '명절(?: ?연휴)?', () => ['seollal', 'chuseok']],
  ['A', '매일|daily|every ?day'],
  [null, `${OPEN_LABEL}|영업|운영|매월|매달|of (?:the|each|every) month`],
  // "Every second Tuesday" can mean every other one.
  ['E', '매주|every(?! (?:2nd|second) (?!and)[a-z]+\\b(?! of))'],
  ['S', '평일|주중|weekdays?', () => WEEKDAYS.slice(0, 5)],
  ['S', '주말|weekends?', () => WEEKDAYS.slice(5)],
  [
    'S',
    `(${DAY})\\.? ?(?:-|to|through|부터) ?(${DAY})(?:까지)?(?! ?- ?${DAY})`,
    daysBetween,
  ],
  ['D', `${DAY}(?! ?- ?${DAY})`, ([word]) => [WEEKDAYS[dayIndex(word)]]],
  nth(1, '1st|first', '첫'),
  nth(2, '2nd|second', '둘|두'),
  nth(3, '3rd|third', '셋|세'),
  nth(4, '4th|fourth', '넷|네'),
  nth(5, '5th|fifth', '다섯'),
  ['N', 'last\\b|마지막(?: ?주)?', () => LAST_WEEK],
  ['/', '[;|\\n()]'],
  // A dash that does not lead to times or to "closed" may be a range, so it stays unknown.
  [null, `- ?(?=closed|휴무|(?!20\\d\\d[-./])${TIME_SPAN})`],
  [
    null,
    '[ ,.:·&/*○•※]|및|[과와]|(?:and|on|the|from|open|(?:opening |business )?hours)\\b',
  ],
].map(([kind, pattern, valueOf]) => ({
  kind,
  pattern: new RegExp(`^(?:${pattern})`),
  valueOf,
}));

// Shop listings put the hours among other labelled notes: seats, parking, cards.
const OTHER_LABEL =
  '(?:좌석수|배달|예약|홈페이지 주소|전자우편주소|취급 ?품목|기타) ?:|주차|카드|제로페이';
const NOTE_START = new RegExp(
  `(${OPEN_LABEL}|${CLOSED_LABEL}|${OTHER_LABEL})`,
  'g',
);
const OTHER_NOTE = new RegExp(`^(?:${OTHER_LABEL})`);
const EMPTY_NOTE = new RegExp(`^(?:${CLOSED_LABEL})\\s*$`);
const ABOUT_TIME = new RegExp(
  `\\d ?[시:-]|[a-z]{3}|요일|휴|쉽|쉼|주말|평일|명절|설날|추석|영업|오전|오후|마감|(?:^|[^가-힣])[${KOREAN_DAYS}](?![가-힣])`,
);

const withoutOtherNotes = text =>
  text
    .replace(NOTE_START, '\t$1')
    .split('\t')
    .map(note =>
      EMPTY_NOTE.test(note) || (OTHER_NOTE.test(note) && !ABOUT_TIME.test(note))
        ? ';'
        : note,
    )
    .join('');

const normalized = text =>
  text
    .replace(/[ㆍ・‧∙]/g, '·')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[~∼〜‐‑–—−]/g, '-')
    .replace(/[^\S\n]+/g, ' ');

/** Every word must be known, so that nothing that matters is passed over. */
export function scheduleTokens(text) {
  const tokens = [];
  let rest = withoutOtherNotes(normalized(text));
  while (rest) {
    const {kind, pattern, valueOf} =
      TOKENS.find(token => token.pattern.test(rest)) ??
      unclear(
        cellProblems.unknownWords(
          [...rest.split(/[;\n()]/)[0]].slice(0, QUOTED_LENGTH).join('').trim(),
        ),
      );
    const match = pattern.exec(rest);
    if (kind && !(kind === '/' && tokens.at(-1)?.kind === '/')) {
      tokens.push({kind, value: valueOf?.(match)});
    }
    rest = rest.slice(match[0].length);
  }
  return tokens;
}
