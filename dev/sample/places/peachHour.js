import {daily, policies} from './terms.js';

export default {
  ref: 'peach-hour',
  name: 'Peach Hour Skin Studio',
  nameKo: '복숭아빛 스킨 스튜디오',
  category: 'aesthetic',
  area: 'Cheongdam, Seoul',
  concept:
    'A two-bed studio run by a facialist who spent twelve years getting actors ready for early calls. Everything is done by hand, with no needles and no machines.',
  vibe: 'Blush plaster, afternoon sun and a very good blanket.',
  signatureCare:
    'Golgi, the firm Korean contour massage that works from the collarbones up to the hairline.',
  highlights: [
    'Consultation in English',
    'Hands-only techniques',
    'Fragrance-free products on request',
    'Powder room for going out afterwards',
  ],
  scenes: ['facialRoom', 'serums', 'robes', 'tea'],
  address: '3F, 999-5 Dosan-daero, Gangnam-gu, Seoul',
  addressKo: '서울 강남구 도산대로 999-5, 3층',
  phone: '02-000-0005',
  nearestStation: 'Apgujeong Rodeo Station (Suin-Bundang Line), Exit 4',
  lat: 37.5252,
  lng: 127.0415,
  directions:
    'Walk south from Exit 4 for four minutes and turn left at the florist. Take the lift in the cream building to the third floor.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'welcome',
    english: 'fluent',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: {...daily('10:00', '20:00'), sat: ['10:00', '17:00'], sun: null},
  closedHolidays: ['public'],
  desk: {staff: ['haeun'], answerMinutes: 22},
  programs: [
    {
      ref: 'contour',
      title: 'Golgi Contour Facial',
      titleKo: '골기 윤곽 관리',
      description:
        'Knuckles and palms work along the jaw, cheekbones and temples. It is firmer than any facial you have had, and you set the limit.',
      includes: [
        'Double cleanse',
        'Neck and collarbone massage',
        'Contour massage',
        'Cooling rubber mask',
      ],
      durationMin: 80,
      priceKrw: 180_000,
      concerns: ['skin firming', 'puffiness', 'tension relief'],
    },
    {
      ref: 'glass',
      title: 'Glass Skin Facial',
      titleKo: '물광 페이셜',
      description:
        'Seven thin layers of moisture, each patted in by hand. Good on the day before photographs.',
      includes: [
        'Enzyme cleanse',
        'Seven-layer hydration',
        'Sheet mask',
        'Sunscreen finish',
      ],
      durationMin: 70,
      priceKrw: 150_000,
      concerns: ['skin firming', 'relaxation'],
    },
    {
      ref: 'morning',
      title: 'Early Call',
      titleKo: '아침 부기 케어',
      description:
        'The studio’s quick fix for a short night: chilled jade, light strokes and black coffee.',
      includes: ['Chilled jade massage', 'Eye mask', 'Coffee or pumpkin tea'],
      durationMin: 40,
      priceKrw: 85_000,
      concerns: ['puffiness', 'jet lag care'],
    },
    {
      ref: 'talk',
      title: 'Skin Talk',
      titleKo: '피부 상담',
      description:
        'Sit down with a facialist before you go shopping. You leave with a short list of what to look for, and nothing to buy from us.',
      includes: [
        'One-to-one consultation',
        'Written routine in English and Korean',
      ],
      durationMin: 20,
      priceKrw: 0,
      concerns: ['skin firming'],
    },
  ],
  reviews: [
    {
      guest: 'amara',
      program: 'contour',
      rating: 5,
      text: 'Intense for the first five minutes, then wonderful. I had no idea how much I clench my jaw.',
      scenes: ['facialRoom', 'serums'],
    },
    {
      guest: 'sofia',
      program: 'glass',
      rating: 5,
      text: 'Had this the day before our hanbok photos and skipped foundation altogether.',
    },
    {
      guest: 'hannah',
      program: 'talk',
      rating: 5,
      text: 'Really free and really no sales pitch. The list saved me a fortune in Myeongdong.',
    },
    {
      guest: 'wei',
      program: 'morning',
      rating: 4,
      text: 'Quick and effective, though pricey for forty minutes.',
    },
  ],
};
