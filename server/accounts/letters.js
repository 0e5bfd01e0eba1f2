import {words} from './words.js';

export const codeLetter = (language, purpose, code) => ({
  ...words[language].codes[purpose],
  language,
  code,
  footnote: words[language].codeFootnote,
});

export const addressChangedLetter = (language, {PUBLIC_URL}) => ({
  ...words[language].addressChanged,
  language,
  action: {label: words[language].getSupport, url: `${PUBLIC_URL}/app/support`},
});

export function addressTakenLetter(language, {PUBLIC_URL}, email) {
  const query = new URLSearchParams({email, lang: language});
  return {
    ...words[language].addressTaken,
    language,
    action: {
      label: words[language].setPassword,
      url: `${PUBLIC_URL}/app/reset-password?${query}`,
    },
  };
}
