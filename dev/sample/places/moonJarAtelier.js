import {policies} from './terms.js';

export default {
  ref: 'moon-jar-atelier',
  name: 'Moon Jar Atelier',
  nameKo: '달항아리 아틀리에',
  category: 'aesthetic',
  area: 'Samcheong, Seoul',
  concept:
    'A potter and a facialist share this gallery house. One makes the white porcelain tools, and the other uses them.',
  vibe: 'Spare and blue-shadowed, with one guest at a time.',
  signatureCare:
    'A face massage with porcelain pebbles, first warm and then cold.',
  highlights: [
    'Tools thrown and fired in the house',
    'One guest at a time',
    'Tea in a cup that you choose',
  ],
  scenes: ['moonJar', 'serums', 'tea'],
  address: '999-11 Samcheong-ro, Jongno-gu, Seoul',
  addressKo: '서울 종로구 삼청로 999-11',
  phone: '02-000-0011',
  nearestStation: 'Anguk Station (Line 3), Exit 1',
  lat: 37.5845,
  lng: 126.9819,
  directions:
    'Follow the palace wall north for 15 minutes. A large white jar stands in the window.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'welcome',
  },
  refundPolicy: policies.twoDays,
  hours: null,
  desk: {staff: ['eunji'], answerMinutes: 60},
  programs: [
    {
      ref: 'porcelain',
      title: 'Porcelain Facial',
      titleKo: '백자 페이셜',
      description:
        'Warm and cold porcelain in turn, over a serum of rice and plum blossom.',
      includes: ['Cleanse', 'Porcelain massage', 'White clay mask'],
      durationMin: 70,
      priceKrw: 145_000,
      concerns: ['skin firming', 'puffiness'],
    },
    {
      ref: 'hands',
      title: 'Potter’s Hands',
      titleKo: '도예가의 손 관리',
      description:
        'What the potter has at the end of a firing week: a soak, a clay wrap and a slow forearm massage.',
      includes: ['Warm soak', 'Clay wrap', 'Hand and forearm massage'],
      durationMin: 35,
      priceKrw: 48_000,
      concerns: ['tension relief'],
    },
    {
      ref: 'afternoon',
      title: 'Gallery Afternoon',
      titleKo: '갤러리 프라이빗 케어',
      description:
        'A visit put together for you on the day, from the facial, the tea table and the studio.',
      includes: ['Studio tour', 'Care of your choice', 'Tea'],
      durationMin: null,
      priceKrw: null,
      concerns: ['relaxation', 'stress'],
    },
  ],
  reviews: [],
};
