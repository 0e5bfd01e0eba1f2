import korean from 'i18n-iso-countries/langs/ko.json';

// The list has a formal name for the first, a former one for the second, and lacks the rest.
export const koreanCountryNames = {
  ...korean.countries,
  TW: '대만',
  TR: '튀르키예',
  AC: '어센션섬',
  TA: '트리스탄다쿠냐',
};
