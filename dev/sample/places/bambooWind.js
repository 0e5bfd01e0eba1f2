import {daily, policies} from './terms.js';

export default {
  ref: 'bamboo-wind',
  name: 'Bamboo Wind Retreat',
  nameKo: '대바람 쉼터',
  category: 'holistic',
  area: 'Dalmaji Hill, Busan',
  concept:
    'A garden pavilion in its own bamboo grove, on the hill where Busan goes to look at the moon. Every visit begins with the walk in.',
  vibe: 'Green light and rustling leaves, with the sea somewhere below.',
  signatureCare: 'Warm lengths of bamboo rolled along the back and legs.',
  highlights: [
    'Private bamboo grove',
    'Open-air pavilion in summer',
    'Bamboo leaf tea from the garden',
  ],
  scenes: ['bambooPath', 'treatmentRoom', 'tea'],
  address: '999-14 Dalmaji-gil, Haeundae-gu, Busan',
  addressKo: '부산 해운대구 달맞이길 999-14',
  phone: '051-000-0014',
  nearestStation: 'Jung-dong Station (Line 2), Exit 7',
  lat: 35.1612,
  lng: 129.1765,
  directions:
    'It is a steep 15 minutes on foot, or five by taxi. Go through the gate by the stone lantern and follow the path.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'partial',
    pregnancy: 'ask',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: {...daily('09:00', '18:00'), tue: null},
  desk: {staff: [], answerMinutes: 95},
  programs: [
    {
      ref: 'bamboo',
      title: 'Warm Bamboo Massage',
      titleKo: '온죽 테라피',
      description:
        'Broad, even pressure from heated canes, for people who find thumbs too sharp.',
      includes: ['Grove walk', 'Bamboo salt foot soak', 'Full-body massage'],
      durationMin: 80,
      priceKrw: 125_000,
      concerns: ['muscle tension', 'tension relief', 'swelling care'],
    },
    {
      ref: 'walk',
      title: 'Silent Grove Walk',
      titleKo: '대숲 걷기 명상',
      description: 'A very slow walk with a guide, and your phone in a basket.',
      includes: ['Guided walk', 'Seated rest', 'Bamboo leaf tea'],
      durationMin: 50,
      priceKrw: 25_000,
      concerns: ['stress'],
    },
    {
      ref: 'half',
      title: 'Half a Day Away',
      titleKo: '반나절 쉼',
      description:
        'The walk, the massage, a temple-style lunch and a nap, in that order.',
      includes: [
        'Guided walk',
        'Warm bamboo massage',
        'Vegan lunch',
        'Rest in the pavilion',
      ],
      durationMin: 240,
      priceKrw: 230_000,
      concerns: ['stress', 'fatigue', 'relaxation'],
    },
  ],
  reviews: [],
};
