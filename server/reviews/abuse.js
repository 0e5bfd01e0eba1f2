import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

// An honest account of a bathhouse, a treatment or misconduct may need these.
const PLAIN_TERMS = [
  'anus',
  'penis',
  'prick',
  'rape',
  'sex',
  'spastic',
  'vagina',
];

// Words and names that only contain an abusive one.
const INNOCENT = [
  'bitchae',
  'chink of',
  'cumin',
  'cumming',
  'fagus',
  'fukuoka',
  'fukui',
  'fukushima',
  'fukuda',
  'retardant',
  'shiitake',
];

const {blacklistedTerms, whitelistedTerms} = new DataSet()
  .addAll(englishDataset)
  .removePhrasesIf(({metadata}) => PLAIN_TERMS.includes(metadata.originalWord))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
});

function wholeWordAt(text, {startIndex, endIndex}) {
  const [before] = /\p{L}*$/u.exec(text.slice(0, startIndex));
  const [after] = /^\p{L}*/u.exec(text.slice(endIndex + 1));
  return before + text.slice(startIndex, endIndex + 1) + after;
}

/** The first abusive word of `text` as it was typed, if there is one. */
export function findAbusiveWord(text) {
  // The matcher reads digits as letters, and would take "room 455" for abuse.
  const withoutNumbers = text.replace(/\d{3,}/g, digits =>
    ' '.repeat(digits.length),
  );
  const [match] = matcher.getAllMatches(withoutNumbers, true);
  return match && wholeWordAt(text, match);
}
