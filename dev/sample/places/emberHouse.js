import {daily, policies} from './terms.js';

export default {
  ref: 'ember-house',
  name: 'Ember House',
  nameKo: '잉걸 온석 테라피',
  category: 'bodycare',
  area: 'Seomyeon, Busan',
  concept:
    'A candlelit basement under Busan’s busiest crossroads that does one thing, warm stones, with pebbles worn smooth by the East Sea.',
  vibe: 'Clay walls and low flames. You will forget what time it is.',
  signatureCare:
    'Forty stones, swapped as they cool, so that the warmth never breaks.',
  highlights: [
    'Warm stone specialists',
    'Heated beds',
    'Two minutes from the subway',
  ],
  scenes: ['warmStones', 'treatmentRoom', 'robes'],
  address: 'B1, 999-17 Seojeon-ro, Busanjin-gu, Busan',
  addressKo: '부산 부산진구 서전로 999-17, 지하 1층',
  phone: '051-000-0017',
  nearestStation: 'Seomyeon Station (Lines 1, 2), Exit 6',
  lat: 35.1572,
  lng: 129.0612,
  directions:
    'Walk straight from Exit 6 and take the stairs down beside the bakery.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'partial',
    pregnancy: 'unsuitable',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: daily('12:00', '23:00'),
  published: false,
  desk: {staff: [], answerMinutes: 60},
  programs: [
    {
      ref: 'forty',
      title: 'Forty Stones',
      titleKo: '마흔 돌 전신 테라피',
      description: 'The whole body, down to a small pebble between each toe.',
      includes: ['Foot cleanse', 'Full-body stone massage', 'Ginger tea'],
      durationMin: 90,
      priceKrw: 130_000,
      concerns: ['muscle tension', 'relaxation'],
    },
    {
      ref: 'back',
      title: 'Warm Back',
      titleKo: '등 온석 케어',
      description:
        'Stones and hands in turn, from the waist to the base of the skull.',
      includes: ['Back and neck massage', 'Hot towel'],
      durationMin: 45,
      priceKrw: 68_000,
      concerns: ['tension relief'],
    },
    {
      ref: 'contrast',
      title: 'Ember and Frost',
      titleKo: '냉온 스톤 페이셜',
      description:
        'Warm basalt for the shoulders and cold marble for the face.',
      includes: ['Shoulder massage', 'Cold stone facial'],
      durationMin: 50,
      priceKrw: 78_000,
      concerns: ['puffiness'],
    },
  ],
  reviews: [],
};
