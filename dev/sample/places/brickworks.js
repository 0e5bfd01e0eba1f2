import {daily, policies} from './terms.js';

export default {
  ref: 'brickworks',
  name: 'Brickworks Body Studio',
  nameKo: '벽돌공장 바디 스튜디오',
  category: 'bodycare',
  area: 'Seongsu, Seoul',
  concept:
    'A former shoe factory where ex-dancers and trainers stretch and knead people who have overdone it, on Bukhansan or in the pop-up queues.',
  vibe: 'Bright, plain and friendly. More studio than spa.',
  signatureCare:
    'Assisted stretching on a wide mat: they do the lifting and you do the breathing.',
  highlights: [
    'Fully clothed, with kit provided',
    'Opens at 07:00 on weekdays',
    'Showers and lockers',
    'Step-free entrance',
  ],
  scenes: ['brickLoft', 'warmStones', 'robes'],
  address: '999-10 Yeonmujang-gil, Seongdong-gu, Seoul',
  addressKo: '서울 성동구 연무장길 999-10',
  phone: '02-000-0010',
  nearestStation: 'Seongsu Station (Line 2), Exit 4',
  lat: 37.5432,
  lng: 127.0535,
  directions:
    'Turn left out of Exit 4, then right into the café street. We are the red-brick building with three arched windows.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'ask',
    english: 'fluent',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.easy,
  hours: {
    ...daily('07:00', '22:00'),
    sat: ['09:00', '18:00'],
    sun: ['09:00', '18:00'],
  },
  desk: {staff: ['jihoon'], answerMinutes: 12},
  programs: [
    {
      ref: 'stretch',
      title: 'Assisted Stretch',
      titleKo: '1:1 스트레칭',
      description:
        'Hips, hamstrings and upper back, taken a little further than you would go alone.',
      includes: [
        'Movement check',
        'One-to-one stretching',
        'Three stretches for your hotel room',
      ],
      durationMin: 50,
      priceKrw: 70_000,
      concerns: ['muscle tension', 'recovery'],
    },
    {
      ref: 'mountain',
      title: 'After the Mountain',
      titleKo: '산행 후 스포츠 케어',
      description:
        'Deep, specific work on thighs, calves and feet, for the day after all those granite steps.',
      includes: ['Sports massage', 'Compression boots', 'Cold towel'],
      durationMin: 80,
      priceKrw: 115_000,
      concerns: ['recovery', 'muscle tension', 'swelling care'],
    },
    {
      ref: 'neck',
      title: 'Window Seat Neck',
      titleKo: '목·어깨 집중 케어',
      description: 'Half an hour on the side you slept on.',
      includes: [
        'Heat pack',
        'Neck and shoulder massage',
        'Chest-opening stretch',
      ],
      durationMin: 30,
      priceKrw: 45_000,
      concerns: ['tension relief', 'jet lag care'],
    },
  ],
  reviews: [
    {
      guest: 'lukas',
      program: 'mountain',
      rating: 5,
      text: 'Could barely manage the subway stairs after Baegundae. Walked out normally.',
    },
    {
      guest: 'omar',
      program: 'neck',
      rating: 4,
      text: 'No candles, no whale music, just someone who knows shoulders.',
    },
    {
      guest: 'hannah',
      program: 'stretch',
      rating: 4,
      text: 'Good coaching in fluent English. The room is open plan, so not very private.',
    },
  ],
};
