import {oncePer} from '../oncePer.js';
import {TOP_CONCERNS} from './cards.js';
import {FILLER_WORDS, MEANINGS} from './travelerWords.js';
import {wordsMeantBy} from './typos.js';
import {CONCERNS} from './vocabulary.js';

const MAX_TERMS = 8;
const COMPLETES_FROM = 3;

// A word weighs the most in a name, and the least when only its meaning is there.
const WEIGHT = {name: 4, anywhere: 2, meaning: 1};
const SPECIALTY_BONUS = 0.5;

/** Without case, accents or punctuation. Hangul falls into letters, so half a syllable matches. */
const wordsOf = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

// With a space before each word, `includes` finds where words begin.
const searchable = texts => ` ${wordsOf(texts.join(' ')).join(' ')}`;

const textsOf = oncePer(card => {
  const name = searchable([card.name, card.nameKo]);
  const rest = searchable([
    card.area,
    card.nearestStation,
    card.category,
    ...card.programTitles,
    ...card.concerns,
  ]);
  const specialties = searchable(card.concerns.slice(0, TOP_CONCERNS));
  return {name, specialties, anywhere: name + rest};
});

const vocabularyOf = oncePer(cards => {
  const words = new Set(MEANINGS.keys());
  for (const card of cards) {
    textsOf(card)
      .anywhere.split(' ')
      .forEach(word => words.add(word));
  }
  return words;
});

const isTelling = word => !FILLER_WORDS.has(word);

const singular = word => word.replace(/(...)s$/, '$1');

const meaningsOf = word => MEANINGS.get(word) ?? MEANINGS.get(singular(word));

/** Gives `card => weight`, which is 0 for a card that does not match. */
function weigherOf(word) {
  // Korean joins words with no space between them.
  const start = /^[a-z0-9]/.test(word) ? ` ${singular(word)}` : word;
  const meanings = (meaningsOf(word) ?? []).map(meant => ` ${meant}`);
  const isMeantIn = text => meanings.some(meant => text.includes(meant));
  return card => {
    const {name, specialties, anywhere} = textsOf(card);
    const isThere = anywhere.includes(start);
    if (!isThere && !isMeantIn(anywhere)) {
      return 0;
    }
    const bonus =
      specialties.includes(start) || isMeantIn(specialties)
        ? SPECIALTY_BONUS
        : 0;
    const elsewhere = isThere ? WEIGHT.anywhere : WEIGHT.meaning;
    return bonus + (name.includes(start) ? WEIGHT.name : elsewhere);
  };
}

function weigherOfAny(words) {
  const weighers = words.map(weigherOf);
  return card => Math.max(0, ...weighers.map(weigh => weigh(card)));
}

/** "hotstone" for "Hot Stone". */
function weigherOfJoined(term) {
  const spaced = new RegExp(` ${Array.from(term).join(' ?')}`);
  return card => (spaced.test(textsOf(card).anywhere) ? WEIGHT.anywhere : 0);
}

const completionsOf = term =>
  term.length < COMPLETES_FROM
    ? []
    : [...MEANINGS.keys()].filter(word => word.startsWith(term));

/** A term is read more freely only while it finds nothing, which keeps near misses out. */
function readTerm(cards, term) {
  const asTyped = weigherOf(term);
  if (meaningsOf(term) || cards.some(asTyped)) {
    return asTyped;
  }
  return (
    [weigherOfJoined(term), weigherOfAny(completionsOf(term))].find(weigh =>
      cards.some(weigh),
    ) ?? weigherOfAny(wordsMeantBy(term, vocabularyOf(cards)))
  );
}

function matchAll(cards, terms) {
  const relevance = new Map();
  const weighers = terms.map(term => readTerm(cards, term));
  for (const card of cards) {
    if (weighers.every(weigh => weigh(card))) {
      relevance.set(
        card,
        weighers.reduce((sum, weigh) => sum + weigh(card), 0),
      );
    }
  }
  return relevance;
}

/** The cards that match every word of a search, each mapped to how well it does. */
export function searchCards(cards, search) {
  const words = wordsOf(search);
  if (words.length === 0) {
    return new Map();
  }
  const telling = words.filter(isTelling);
  const terms = (telling.length > 0 ? telling : words).slice(0, MAX_TERMS);
  const matches = matchAll(cards, terms);
  // "Myeong-dong" for "Myeongdong".
  return matches.size === 0 && terms.length > 1
    ? matchAll(cards, [terms.join('')])
    : matches;
}

const concernCards = CONCERNS.map(name => ({
  name,
  programTitles: [],
  concerns: [],
}));

/** The concerns that any word of a search points to. */
export const concernsMeantBy = search =>
  wordsOf(search)
    .filter(isTelling)
    .flatMap(word => [...matchAll(concernCards, [word]).keys()])
    .map(({name}) => name);
