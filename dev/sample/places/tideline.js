import {daily, policies} from './terms.js';

export default {
  ref: 'tideline',
  name: 'Tideline Seawater Spa',
  nameKo: '물결 해수 스파',
  category: 'spa',
  area: 'Gwangalli, Busan',
  concept:
    'Warm seawater pools nine floors above Gwangalli Beach, lined up so that the edge of the water meets the bridge.',
  vibe: 'White arches and salt air by day, and the bridge lights after dark.',
  signatureCare:
    'A supported float in body-warm seawater, followed by a wrap of Gijang kelp.',
  highlights: [
    'Heated infinity pool, open all year',
    'Front-row view of Gwangan Bridge',
    'Swimwear is worn, and can be borrowed',
    'Couples bathe together',
  ],
  scenes: ['seaPool', 'robes', 'warmStones', 'serums'],
  address: '9F, 999-12 Gwanganhaebyeon-ro, Suyeong-gu, Busan',
  addressKo: '부산 수영구 광안해변로 999-12, 9층',
  phone: '051-000-0012',
  nearestStation: 'Gwangan Station (Line 2), Exit 5',
  lat: 35.1552,
  lng: 129.1178,
  directions:
    'Walk downhill from Exit 5 for eight minutes. We are in the white building one block before the sand; the spa has its own lift.',
  facts: {
    admits: 'everyone',
    tattoos: 'covered',
    nudity: 'none',
    pregnancy: 'ask',
    english: 'fluent',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: {
    ...daily('07:00', '23:00'),
    fri: ['07:00', '01:00'],
    sat: ['07:00', '01:00'],
  },
  desk: {staff: ['bora'], answerMinutes: 25},
  programs: [
    {
      ref: 'float',
      title: 'Float and Kelp Wrap',
      titleKo: '해수 플로팅·다시마 랩',
      description:
        'A therapist steers you slowly through a quiet pool, then wraps you in warm kelp from just up the coast.',
      includes: [
        'Guided float',
        'Kelp wrap',
        'Scalp massage',
        'Pool for the rest of the day',
      ],
      durationMin: 100,
      priceKrw: 175_000,
      concerns: ['relaxation', 'swelling care', 'skin firming'],
    },
    {
      ref: 'pool',
      title: 'Bridge View Bathing',
      titleKo: '오션뷰 해수풀',
      description:
        'Three pools at three temperatures, with numbers kept low. Ask for a time just before sunset.',
      includes: [
        'Seawater pools and steam room',
        'Reserved lounger',
        'Robe and towels',
      ],
      durationMin: 120,
      priceKrw: 48_000,
      concerns: ['relaxation', 'stress'],
    },
    {
      ref: 'salt',
      title: 'Sea Salt Back Massage',
      titleKo: '천일염 등 관리',
      description:
        'Hot salt pouches and firm forearm work, with the window open to the waves.',
      includes: [
        'Salt scrub',
        'Hot salt compress',
        'Back and shoulder massage',
      ],
      durationMin: 60,
      priceKrw: 110_000,
      concerns: ['muscle tension', 'recovery'],
    },
  ],
  reviews: [
    {
      guest: 'chloe',
      program: 'pool',
      rating: 5,
      text: 'We watched the bridge light up from the warm pool in the cold air. Unforgettable.',
      scenes: ['seaPool'],
    },
    {
      guest: 'daniel',
      program: 'float',
      rating: 5,
      text: 'Odd for two minutes, then the most relaxed I have ever been.',
    },
    {
      guest: 'nur',
      program: 'salt',
      rating: 4,
      text: 'Very good massage. Full-cover swimwear was no problem in the pools.',
    },
    {
      guest: 'wei',
      program: 'pool',
      rating: 5,
      text: 'Go at seven in the morning and you will have it to yourself.',
    },
    {
      guest: 'sofia',
      program: 'float',
      rating: 5,
      text: 'Worth the train ride from Seoul on its own.',
    },
  ],
};
