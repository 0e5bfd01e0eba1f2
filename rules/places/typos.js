import Fuse from 'fuse.js/basic';

const ONE_TYPO_FROM = 4;
const TWO_TYPOS_FROM = 8;

// Fuse counts two swapped letters as two typos, which short words cannot afford.
const withTwoLettersSwapped = word =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

// Fuse would also find a word inside a longer one, such as "nail" in "snail".
const couldBeMeant = (typed, word, typos) =>
  Math.abs(word.length - typed.length) <= typos &&
  (word[0] === typed[0] ||
    (typed.length > ONE_TYPO_FROM && word.endsWith(typed.slice(-3))));

/** The words of the set `known` that are closest to a mistyped one, if any is close. */
export function wordsMeantBy(typed, known) {
  if (typed.length < ONE_TYPO_FROM || /\d/.test(typed)) {
    return [];
  }
  const swapped = withTwoLettersSwapped(typed).filter(word => known.has(word));
  if (swapped.length > 0) {
    return swapped;
  }
  const typos = typed.length < TWO_TYPOS_FROM ? 1 : 2;
  const candidates = [...known].filter(word =>
    couldBeMeant(typed, word, typos),
  );
  const near = new Fuse(candidates, {
    threshold: typos / typed.length,
    ignoreLocation: true,
    includeScore: true,
  }).search(typed);
  return near
    .filter(({score}) => score === near[0].score)
    .map(({item}) => item);
}
