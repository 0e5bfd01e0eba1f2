import {daily, policies} from './terms.js';

export default {
  ref: 'slow-steps',
  name: 'Slow Steps Foot Bath',
  nameKo: '느린걸음 족욕',
  category: 'bodycare',
  area: 'Ikseon-dong, Seoul',
  concept:
    'Eight brass basins on a sunny wooden deck, hidden behind the busiest lanes of Ikseon-dong. It exists for the day your phone says 25,000 steps.',
  vibe: 'Chatty and easy, like a tea house where everyone has rolled up their trousers.',
  signatureCare:
    'A hot soak with chrysanthemum and citrus peel, then a knee-to-toe massage with a wooden stick.',
  highlights: [
    'No need to undress',
    'Seats four side by side',
    'Children are welcome',
    'A pot of tea with every soak',
  ],
  scenes: ['footBath', 'tea', 'hanokCourtyard'],
  address: '999-4 Supyo-ro 28-gil, Jongno-gu, Seoul',
  addressKo: '서울 종로구 수표로28길 999-4',
  phone: '02-000-0004',
  nearestStation: 'Jongno 3-ga Station (Lines 1, 3, 5), Exit 4',
  lat: 37.5738,
  lng: 126.9898,
  directions:
    'Cross the street from Exit 4 and enter the narrow lane ahead. Take the second right; we are behind the green door at its end.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'ask',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.easy,
  hours: daily('11:00', '21:30'),
  closedHolidays: ['seollal', 'chuseok'],
  desk: {staff: ['doyun'], answerMinutes: 9},
  programs: [
    {
      ref: 'soak',
      title: 'Flower Soak and Tea',
      titleKo: '꽃 족욕과 차',
      description:
        'Pick your flowers and salts from the jars, and we keep the water hot while you do nothing.',
      includes: ['Herbal foot bath', 'Salt scrub', 'Pot of tea'],
      durationMin: 30,
      priceKrw: 18_000,
      concerns: ['relaxation', 'fatigue'],
    },
    {
      ref: 'steps',
      title: '25,000 Steps',
      titleKo: '이만오천 보 발 관리',
      description:
        'A soak, then forty minutes on soles, ankles and calves. Most people walk out looking for one more palace.',
      includes: [
        'Herbal foot bath',
        'Foot and calf massage',
        'Cool mint gel',
        'New cotton socks',
      ],
      durationMin: 60,
      priceKrw: 52_000,
      concerns: ['swelling care', 'fatigue', 'recovery'],
    },
    {
      ref: 'legs',
      title: 'Light Legs',
      titleKo: '가벼운 다리 케어',
      description:
        'Long upward strokes and a cool wrap, for legs that feel heavy after a flight. Shorts are provided.',
      includes: [
        'Warm and cool foot baths',
        'Full leg massage',
        'Green tea wrap',
        'Pumpkin tea',
      ],
      durationMin: 80,
      priceKrw: 74_000,
      concerns: ['swelling care', 'jet lag care'],
    },
  ],
  reviews: [
    {
      guest: 'mateo',
      program: 'steps',
      rating: 5,
      text: 'All four of us sat in a row, kids included. Best value of the trip.',
    },
    {
      guest: 'wei',
      program: 'soak',
      rating: 4,
      text: 'Pretty and relaxing. It gets lively at the weekend, so do not expect silence.',
    },
    {
      guest: 'amara',
      program: 'legs',
      rating: 5,
      text: 'My shoes fitted again afterwards. They even give you socks to go home in.',
    },
    {
      guest: 'noah',
      program: 'steps',
      rating: 4,
      text: 'The wooden stick finds every sore spot. The green door took us two tries to find.',
    },
  ],
};
