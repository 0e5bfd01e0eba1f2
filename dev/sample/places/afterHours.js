import {daily, policies} from './terms.js';

export default {
  ref: 'after-hours',
  name: 'After Hours Namsan',
  nameKo: '남산 심야 스파',
  category: 'spa',
  area: 'Myeongdong, Seoul',
  concept:
    'A 21st-floor spa that opens as the shops wind down and stays up until four. If your body thinks it is lunchtime at 2 a.m., this is where to take it.',
  vibe: 'Low lamps, deep loungers and the tower glowing in the window.',
  signatureCare:
    'A slow, rocking oil massage in near darkness, with a lounger kept for you afterwards.',
  highlights: [
    'Open until 04:00',
    'Views of Namsan from every room',
    'Rooms for two',
    'Taxi called to the door',
  ],
  scenes: ['skylineLounge', 'warmStones', 'robes'],
  address: '21F, 999-7 Toegye-ro, Jung-gu, Seoul',
  addressKo: '서울 중구 퇴계로 999-7, 21층',
  phone: '02-000-0007',
  nearestStation: 'Myeongdong Station (Line 4), Exit 9',
  lat: 37.5617,
  lng: 126.9878,
  directions:
    'The glass tower is one minute from Exit 9. After midnight, use the side door by the car park and press 21 on the intercom.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'partial',
    pregnancy: 'ask',
    english: 'fluent',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: daily('18:00', '04:00'),
  desk: {staff: ['taeyang'], answerMinutes: 28},
  programs: [
    {
      ref: 'awake',
      title: 'Wide Awake at Two',
      titleKo: '심야 릴랙스 테라피',
      description:
        'Long, even strokes, a weighted blanket and no conversation. The lights come up only when you ask.',
      includes: [
        'Warm shower',
        '70-minute oil massage',
        'Weighted blanket rest',
        'Caffeine-free tea',
      ],
      durationMin: 90,
      priceKrw: 155_000,
      concerns: ['jet lag care', 'relaxation', 'stress'],
    },
    {
      ref: 'stones',
      title: 'Skyline Warm Stones',
      titleKo: '야경 온석 테라피',
      description:
        'Smooth heated stones do the deep work, on a bed that faces the window.',
      includes: ['Foot cleanse', 'Warm stone massage', 'Time in the lounge'],
      durationMin: 75,
      priceKrw: 140_000,
      concerns: ['muscle tension', 'tension relief'],
    },
    {
      ref: 'flight',
      title: 'Before the Early Flight',
      titleKo: '출국 전 휴식',
      description:
        'For the night that is too short for a hotel: a massage, two hours in a nap room and a wake-up in time for the first airport bus.',
      includes: [
        '50-minute massage',
        'Private nap room',
        'Shower',
        'Luggage storage',
      ],
      durationMin: 180,
      priceKrw: 190_000,
      concerns: ['fatigue', 'jet lag care'],
    },
  ],
  reviews: [
    {
      guest: 'noah',
      program: 'awake',
      rating: 5,
      text: 'Requested 1 a.m. half as a joke and it was confirmed. First decent sleep of the trip followed.',
      scenes: ['skylineLounge'],
    },
    {
      guest: 'sofia',
      program: 'stones',
      rating: 5,
      text: 'That view! We stayed in the lounge for another hour and nobody minded.',
    },
    {
      guest: 'lukas',
      program: 'flight',
      rating: 4,
      text: 'A clever idea and well run. You can hear the lift from the nap room.',
    },
    {
      guest: 'brad',
      program: 'stones',
      rating: 1,
      text: 'Skip this and message me for cheap tours and massage coupons, best rates in Seoul, ask for Brad.',
      reportedAs: 'spam',
      hidden: true,
    },
    {
      guest: 'priya',
      program: 'awake',
      rating: 4,
      text: 'Felt completely safe going alone late at night. They walked me to the taxi.',
    },
  ],
};
