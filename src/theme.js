import {Platform} from 'react-native';

export const palette = {
  page: '#FFFFFF',
  brand: '#00726C',
  brandTint: '#E6F1F1',
  // Too light for text.
  ornament: '#00AEBD',
  band: '#C5FAFF',
  // Marks the one main action of a screen, and nothing else.
  action: '#FACA0C',
  actionPressed: '#AF8F0F',
  eyebrow: '#B8431F',
  danger: '#A90A42',
  dangerTint: '#F8EBF0',
  waiting: '#4B2C20',
  waitingTint: '#EEDFAF',
  heading: '#1A1A1A',
  prose: '#313131',
  secondary: '#484848',
  caption: '#5F5F5F',
  fieldBorder: '#8C8C8C',
  border: '#D1D1D1',
  divider: '#F3F3F3',
  skeleton: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shade: 'rgba(0, 0, 0, 0.16)',
  clear: 'transparent',
  black: '#000000',
  // Set by the providers' rules for their sign-in buttons.
  kakao: '#FEE500',
  kakaoLabel: 'rgba(0, 0, 0, 0.85)',
  naver: '#03A94D',
};

/** The `palette` names of the text and the fill of tags and notices. */
export const tones = {
  neutral: {ink: 'secondary', fill: 'divider'},
  good: {ink: 'brand', fill: 'brandTint'},
  waiting: {ink: 'waiting', fill: 'waitingTint'},
  bad: {ink: 'danger', fill: 'dangerTint'},
};

export const space = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32};

export const radius = {tag: 4, control: 8, sheet: 16, round: 999};

export const size = {
  target: 44,
  button: 48,
  header: 50,
  column: 720,
  wide: 1200,
  splitFrom: 900,
};

// Phones find a weight by its file's name, and browsers by its number.
const face = (name, fontWeight) =>
  Platform.select({
    web: {fontFamily: 'OngiLatin, Pretendard, sans-serif', fontWeight},
    default: {fontFamily: `Pretendard-${name}`},
  });

export const weights = {
  regular: face('Regular', '400'),
  medium: face('Medium', '500'),
  bold: face('Bold', '700'),
};

export const textStyles = {
  display: {...weights.bold, fontSize: 32, lineHeight: 40},
  title: {...weights.bold, fontSize: 22, lineHeight: 28},
  section: {...weights.bold, fontSize: 19, lineHeight: 24},
  price: {...weights.medium, fontSize: 18, lineHeight: 24},
  subtitle: {...weights.bold, fontSize: 16, lineHeight: 22},
  large: {...weights.regular, fontSize: 16, lineHeight: 22},
  prose: {...weights.regular, fontSize: 14, lineHeight: 20},
  caption: {...weights.regular, fontSize: 12, lineHeight: 16},
  eyebrow: {
    ...weights.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};

/** How far text may grow where its room is fixed: tabs, badges, marks on a photo. */
export const TIGHT_TEXT_SCALE = 1.3;

/** Keeps a page's content readable in a wide window. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
};
