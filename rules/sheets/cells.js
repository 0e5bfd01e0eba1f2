// Readers of single cells. Each gets text that is not blank.
import {coordinateProblems, readCoordinates} from '../places/coordinates.js';
import {CONCERNS} from '../places/vocabulary.js';
import {cellProblems, unclear} from './refusals.js';
import {BOOLEAN_WORDS, CONCERN_WORDS, dictionary} from './words.js';

const plain = text => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

// Korean Windows shows a backslash as ₩, and saves ₩ as one.
const CURRENCY = /^(?:₩|\\|krw) ?| ?(?:원|won|krw|₩)$/g;
const WHOLE_WON = /^(\d+|\d{1,3}(?:[, ']\d{3})+)(?:\.00?)?$/;
const COUNTED_WON =
  /^(?=.)(?:(\d+(?:\.\d{1,2})?) ?만)? ?(?:(\d+) ?천|(\d,?\d{3}))?$/;

const digitsOf = text => Number(text.replace(/\D/g, ''));

export function readPrice(text) {
  const amount = plain(text).replace(CURRENCY, '');
  if (/^(free|무료)$/.test(amount)) {
    return 0;
  }
  const [, whole] = WHOLE_WON.exec(amount) ?? [];
  if (whole) {
    return digitsOf(whole);
  }
  const [, tenThousands = 0, thousands = 0, rest = ''] =
    COUNTED_WON.exec(amount) ?? unclear(cellProblems.price);
  return Math.round(tenThousands * 10_000) + thousands * 1000 + digitsOf(rest);
}

const MINUTES = '(?:m|mins?|minutes?|분)';
const DURATIONS = [
  `(?<minutes>\\d+)(?:\\.00?)? ?${MINUTES}?`,
  `(?<hours>\\d+(?:\\.(?:0|25|5|75))?) ?(?:h|hrs?|hours?|시간) ?(?:(?<half>반)|(?<minutes>[0-5]?\\d) ?${MINUTES}?)?`,
  '(?<hours>0?\\d):(?<minutes>[0-5]\\d)(?::00)?',
].map(form => new RegExp(`^${form}\\.?$`));

export function readDuration(text) {
  const {groups} =
    DURATIONS.map(form => form.exec(plain(text))).find(Boolean) ??
    unclear(cellProblems.duration);
  const {hours = 0, half, minutes = half ? 30 : 0} = groups;
  return Math.round(hours * 60) + Number(minutes);
}

export const readDegrees = text =>
  /^[+-]?\d{1,3}([.,]\d+)?°?$/.test(plain(text))
    ? parseFloat(plain(text).replace(',', '.'))
    : unclear(cellProblems.degrees);

export const readPoint = text =>
  readCoordinates(text) ?? unclear(coordinateProblems.unreadable);

export function choiceReader(values, synonyms, advised = values) {
  const meaningOf = dictionary(values, synonyms);
  return text => meaningOf(text) ?? unclear(cellProblems.oneOf(advised));
}

export const readBoolean = choiceReader([true, false], BOOLEAN_WORDS, [
  'yes',
  'no',
]);

function jsonList(text) {
  try {
    return text.startsWith('[') ? JSON.parse(text).map(String) : null;
  } catch {
    return null;
  }
}

/** One item to a line, or one line cut by `;` or `|`, or a JSON list. */
export const readList = text =>
  jsonList(text) ??
  text
    .split(text.includes('\n') ? '\n' : /[;|]/)
    .map(item => item.trim().replace(/^[-•*] +/, ''))
    .filter(Boolean);

const readConcern = choiceReader(CONCERNS, CONCERN_WORDS);

export const readConcerns = text =>
  readList(text)
    .flatMap(item => item.split(/[,;|/·]/))
    .filter(word => word.trim())
    .map(readConcern);
