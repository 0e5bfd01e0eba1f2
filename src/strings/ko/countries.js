import korean from 'i18n-iso-countries/langs/ko.json';

// The list has a formal name for the first, and a former one for the second.
export const koreanCountryNames = {
  ...korean.countries,
  TW: '대만',
  TR: '튀르키예',
};
