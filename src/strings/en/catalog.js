// The words for the fixed lists in rules/places/vocabulary.js.
export default {
  categories: {
    spa: 'Spa',
    aesthetic: 'Aesthetic',
    bodycare: 'Body care',
    holistic: 'Holistic',
  },
  concerns: {
    recovery: 'Recovery',
    relaxation: 'Relaxation',
    'swelling care': 'Swelling care',
    'tension relief': 'Tension relief',
    'skin firming': 'Skin firming',
    'jet lag care': 'Jet lag care',
    'muscle tension': 'Muscle tension',
    fatigue: 'Fatigue',
    puffiness: 'Puffiness',
    stress: 'Stress',
  },
  holidays: {
    seollal: 'Seollal (Lunar New Year)',
    chuseok: 'Chuseok (harvest holiday)',
    public: 'All public holidays',
  },
  weeks: {1: '1st', 2: '2nd', 3: '3rd', 4: '4th', 5: '5th', '-1': 'last'},
  facts: {
    admits: {
      label: 'Who is admitted',
      everyone: 'Everyone is welcome',
      adults: 'Adults only',
      women: 'Women only',
      men: 'Men only',
    },
    tattoos: {
      label: 'Tattoos',
      welcome: 'Tattoos are fine',
      covered: 'Tattoos must be covered',
      refused: 'No tattoos',
    },
    nudity: {
      label: 'Nudity',
      none: 'You stay clothed',
      partial: 'Partly undressed, under a towel',
      required: 'Bathing is nude',
    },
    pregnancy: {
      label: 'Pregnancy',
      welcome: 'Pregnant guests are welcome',
      ask: 'If pregnant, say so in your request',
      unsuitable: 'Not for pregnant guests',
    },
    english: {
      label: 'English',
      fluent: 'English is spoken',
      basic: 'Some English is spoken',
      none: 'Staff speak Korean only',
    },
    foreignCards: {
      label: 'Foreign cards',
      accepted: 'Foreign cards are accepted',
      refused: 'Cash or Korean cards only',
    },
  },
};
