// The countries and languages that a profile can name.
import {countries, languages} from 'countries-list';

// What people type besides a country's English and native names.
const OTHER_NAMES = {
  AE: 'UAE',
  CZ: 'Czechia Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  KR: '한국',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

const folded = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const listOf = (records, otherNames = {}) =>
  Object.entries(records)
    .map(([code, {name, native}]) => ({
      code,
      name,
      native,
      words: folded(`${name} ${native} ${otherNames[code] ?? ''} ${code}`),
    }))
    .sort((a, b) => (a.words < b.words ? -1 : 1));

export const COUNTRIES = listOf(countries, OTHER_NAMES);

export const LANGUAGES = listOf(languages);

export const entryOf = (list, code) => list.find(entry => entry.code === code);

/** Whole words come first, then the starts of words, then any other match. */
export function searchList(list, search) {
  const wanted = folded(search);
  const matches = [` ${wanted} `, ` ${wanted}`, wanted].flatMap(part =>
    list.filter(({words}) => ` ${words} `.includes(part)),
  );
  return wanted ? [...new Set(matches)] : list;
}
