import {COUNTRIES, entryOf} from '@ongi/rules/accounts/world';
import {koreanCountryNames} from '../../strings/ko/countries.js';
import {useLanguage} from '../../strings/Language.jsx';

// A search is matched letter by letter, so a half-typed syllable finds its country too.
const KOREAN_COUNTRIES = COUNTRIES.map(entry => {
  const name = koreanCountryNames[entry.code] ?? entry.name;
  return {...entry, name, words: `${name.normalize('NFKD')} ${entry.words}`};
}).sort((a, b) => (a.name < b.name ? -1 : 1));

/** The countries or the languages, as the reader names and orders them. */
export function useWorldList(list) {
  return useLanguage() === 'ko' && list === COUNTRIES ? KOREAN_COUNTRIES : list;
}

/** Names a country or a language for the reader. In Korean, a language goes by its own name. */
export function useWorldName(list, code) {
  const entry = entryOf(useWorldList(list), code);
  return useLanguage() === 'ko' && list !== COUNTRIES
    ? entry?.native
    : entry?.name;
}
