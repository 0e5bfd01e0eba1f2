import {LAST_WEEK} from '@ongi/rules/places/vocabulary';
import {daily, policies} from './terms.js';

export default {
  ref: 'camellia-press',
  name: 'Camellia Press',
  nameKo: '동백 기름방',
  category: 'aesthetic',
  area: 'Old Town, Jeju',
  concept:
    'An old oil mill near Dongmun Market that still presses camellia seeds gathered by village women, and now has three facial beds in the loft.',
  vibe: 'Soft green and faintly nutty, 15 minutes from the airport.',
  signatureCare: 'A long face massage with camellia oil pressed that week.',
  highlights: [
    'Oil pressed on site',
    'Short ingredient lists',
    'Close to Jeju Airport',
    'A small bottle to take home',
  ],
  scenes: ['serums', 'facialRoom', 'tea'],
  address: '2F, 999-16 Gwandeok-ro, Jeju-si, Jeju',
  addressKo: '제주 제주시 관덕로 999-16, 2층',
  phone: '064-000-0016',
  nearestStation: 'Dongmun Market bus stop (315, 365)',
  lat: 33.5128,
  lng: 126.5255,
  directions:
    'From the market’s main gate, walk two minutes west. Go through the oil shop and up the stairs at the back.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'welcome',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.easy,
  hours: daily('09:00', '19:00'),
  closedWeeks: [{weekday: 'sun', weeks: [LAST_WEEK]}],
  desk: {staff: ['sora'], answerMinutes: 40},
  programs: [
    {
      ref: 'oil',
      title: 'First-Press Facial',
      titleKo: '생동백 오일 페이셜',
      description: 'Warm oil, hot towels and half an hour of lifting strokes.',
      includes: [
        'Oil cleanse',
        'Face and neck massage',
        'Green tea mask',
        '10 ml of oil to keep',
      ],
      durationMin: 70,
      priceKrw: 98_000,
      concerns: ['skin firming', 'relaxation'],
    },
    {
      ref: 'wind',
      title: 'After Sun and Wind',
      titleKo: '햇볕·바람 진정 케어',
      description:
        'Cool aloe and chilled green tea for a face that has spent all day on the coast.',
      includes: ['Gentle cleanse', 'Cold tea compress', 'Aloe mask'],
      durationMin: 50,
      priceKrw: 72_000,
      concerns: ['recovery', 'puffiness'],
    },
    {
      ref: 'hair',
      title: 'Haenyeo Hair Oiling',
      titleKo: '해녀 동백 헤어 케어',
      description:
        'Camellia oil combed through from root to tip, as the island’s divers have long done after the sea.',
      includes: ['Scalp massage', 'Warm oil wrap', 'Wash and dry'],
      durationMin: 40,
      priceKrw: 50_000,
      concerns: ['stress', 'tension relief'],
    },
  ],
  reviews: [
    {
      guest: 'aiko',
      program: 'oil',
      rating: 5,
      text: 'Simple and very well done. I went back downstairs and bought two more bottles.',
    },
    {
      guest: 'chloe',
      program: 'wind',
      rating: 4,
      text: 'Just right after a day cycling on Udo. You can hear the mill in the morning.',
    },
  ],
};
