/** The languages that a desk can work in, each under its own name. */
export const DESK_LANGUAGES = {en: 'English', ko: '한국어'};
