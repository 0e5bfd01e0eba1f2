import {COUNTRIES, entryOf} from '@ongi/rules/accounts/world';
import {koreanCountryNames} from '../../strings/ko/countries.js';
import {useLanguage} from '../../strings/Language.jsx';

/** Names a country or a language for the reader. In Korean, a language goes by its own name. */
export function useWorldName(list, code) {
  const entry = entryOf(list, code);
  if (useLanguage() !== 'ko') {
    return entry?.name;
  }
  return (list === COUNTRIES && koreanCountryNames[code]) || entry?.native;
}
