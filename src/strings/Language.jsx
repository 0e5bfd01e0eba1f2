import {createInstance} from 'i18next';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {english, korean, koreanProblems} from './languages.js';

function translatorFor(lng) {
  const i18n = createInstance();
  i18n.init({
    lng,
    fallbackLng: 'en',
    resources: {en: {translation: english}, ko: {translation: korean}},
    nsSeparator: false,
    // A translator keeps its language, so no component need listen for a change.
    react: {bindI18n: ''},
    // Text components never read their content as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}

const translators = {en: translatorFor('en'), ko: translatorFor('ko')};

/** Sets the language of one part of the app. */
export function Language({code, children}) {
  return <I18nextProvider i18n={translators[code]}>{children}</I18nextProvider>;
}

/** "en" or "ko", to pass to the formatters in `rules/format`. */
export const useLanguage = () => useTranslation().i18n.language;

/** A message from the rules or the server, in the reader's language. */
export function useProblemText(message) {
  return (useLanguage() === 'ko' && koreanProblems.get(message)) || message;
}
