// The patterns here run over the kinds of a cell's tokens: see scheduleTokens.js.
import {WEEKDAYS} from '../time.js';
import {cellProblems, unclear} from './refusals.js';
import {scheduleTokens} from './scheduleTokens.js';

const kindsOf = tokens => tokens.map(({kind}) => kind).join('');

const valuesOf = (tokens, kinds) =>
  tokens.filter(({kind}) => kinds.includes(kind)).flatMap(({value}) => value);

/** Cuts all of `tokens` into runs that fit `pattern`. */
function phrasesOf(tokens, pattern, problem) {
  const phrases = [...kindsOf(tokens).matchAll(pattern)].map(match =>
    tokens.slice(match.index, match.index + match[0].length),
  );
  return phrases.flat().length === tokens.length ? phrases : unclear(problem);
}

const CLOSING = '[LC]+/?(?:Z|[DSNEHY]+(?![DSNEHYT])C?)|[DSNEHY]+C|Z|/';
const statements = opening => new RegExp(`${opening}|${CLOSING}`, 'g');

const ONLY_CLOSINGS = new RegExp(CLOSING, 'g');
// "Mon-Fri 10-21", also with closings in between: "월-토(일 휴무) 10-21".
const DAYS_FIRST = statements('[DS]+(?:/[DS]+C)?/?T|A/?T|T(?!S[DS])');
// "10-21 Mon-Fri", which is certain only when all times are followed by days.
const TIMES_FIRST = statements('T/?(?:[DS]+|A)');
const ALL_TIMES_FIRST = /^(?:T\/?(?:[DS]+|A)\/?)+(?:$|[/LZ][^T]*$|C[DSNEHY]+$)/;

// In "2nd Tue, Sun", Sunday could be every one or the second.
const CLOSING_DAYS = /E?N+D(?![DS])|E(?=[DS])|[^NE]/g;

function closingsIn(tokens) {
  const phrases = phrasesOf(tokens, CLOSING_DAYS, cellProblems.whichWeeks);
  const isMonthly = phrase => phrase.length > 1;
  return {
    never: kindsOf(tokens).includes('Z'),
    weekdays: valuesOf(
      phrases.filter(phrase => !isMonthly(phrase)).flat(),
      'DS',
    ),
    closedWeeks: phrases.filter(isMonthly).map(phrase => ({
      weekday: valuesOf(phrase, 'D')[0],
      weeks: valuesOf(phrase, 'N'),
    })),
    closedHolidays: valuesOf(tokens, 'H'),
    closedDates: valuesOf(tokens, 'Y'),
  };
}

/** A cell of closing days, in which each part is closed without saying so. */
export function readClosings(text) {
  const tokens = text
    .split(/[;|\n]/)
    .map(part =>
      scheduleTokens(part.replace(/^open (daily|every day)$/i, 'never')),
    )
    .filter(part => part.length > 0)
    .flatMap(part => [{kind: 'L'}, ...part, {kind: '/'}]);
  return closingsIn(
    phrasesOf(tokens, ONLY_CLOSINGS, cellProblems.closings).flat(),
  );
}

/** The reader of a column that holds only `field` of the closings. */
export const closingsReader = field => text => {
  const {[field]: own, never, ...others} = readClosings(text);
  return Object.values(others).flat().length === 0
    ? own
    : unclear(cellProblems.wrongClosings);
};

function weekOf(openings) {
  const week = {};
  let usualTimes = null;
  openings.forEach((opening, index) => {
    const times = valuesOf(opening, 'T');
    const days = valuesOf(opening, 'DS');
    if (days.length === 0 ? index > 0 : days.some(day => week[day])) {
      unclear(cellProblems.twoOpenings);
    }
    usualTimes = days.length === 0 ? times : usualTimes;
    days.forEach(day => (week[day] = times));
  });
  return Object.fromEntries(
    WEEKDAYS.map(day => [day, week[day] ?? usualTimes]),
  );
}

/**
 * A cell of hours as `{week, namesDays, closings}`. `week` is null without any
 * times, and `closings` is null unless the cell speaks of them.
 */
export function readHours(text) {
  const tokens = scheduleTokens(text);
  const order = ALL_TIMES_FIRST.test(kindsOf(tokens))
    ? TIMES_FIRST
    : DAYS_FIRST;
  const openings = [];
  const closings = [];
  for (const phrase of phrasesOf(tokens, order, cellProblems.hours)) {
    const kinds = kindsOf(phrase);
    if (kinds.includes('T')) {
      const aside = /\/[DS]+C/.exec(kinds);
      closings.push(
        ...(aside ? phrase.splice(aside.index, aside[0].length) : []),
      );
      openings.push(phrase);
    } else if (kinds !== '/') {
      closings.push(...phrase, {kind: '/'});
    }
  }
  if (openings.length === 0 && closings.length > 0) {
    unclear(cellProblems.closedWithoutHours);
  }
  return {
    week: openings.length > 0 ? weekOf(openings) : null,
    namesDays: /[DSA]/.test(kindsOf(openings.flat())),
    closings: closings.length > 0 ? closingsIn(closings) : null,
  };
}
