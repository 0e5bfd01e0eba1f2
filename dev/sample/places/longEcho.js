import {daily, policies} from './terms.js';

export default {
  ref: 'long-echo',
  name: 'Long Echo Sound House',
  nameKo: '긴울림 소리 명상',
  category: 'holistic',
  area: 'Hannam, Seoul',
  concept:
    'One round window, six mats and a set of bangjja bowls, hammered from bronze by a workshop that also makes temple gongs.',
  vibe: 'Still and unsolemn. Snoring is taken as a compliment.',
  signatureCare:
    'Bowls are set on and around the body and struck softly, so that you feel each note as much as hear it.',
  highlights: [
    'Hand-forged Korean bronze bowls',
    'Six guests at most',
    'Guided in English',
    'No experience needed',
  ],
  scenes: ['singingBowls', 'tea', 'moonJar'],
  address: '4F, 999-8 Itaewon-ro, Yongsan-gu, Seoul',
  addressKo: '서울 용산구 이태원로 999-8, 4층',
  phone: '02-000-0008',
  nearestStation: 'Hangangjin Station (Line 6), Exit 3',
  lat: 37.5369,
  lng: 127.0012,
  directions:
    'Walk five minutes towards Itaewon and take the steps down beside the bookshop. Please come ten minutes early, as the door is closed once a session starts.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'ask',
    english: 'fluent',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: {...daily('08:00', '21:00'), mon: null},
  slotMinutes: 60,
  desk: {staff: ['yuna'], answerMinutes: 48},
  programs: [
    {
      ref: 'bath',
      title: 'Sound Bath',
      titleKo: '싱잉볼 사운드 배스',
      description:
        'Lie under a quilt while the bowls overlap and fade. There is nothing to get right.',
      includes: ['Guided breathing', '45 minutes of sound', 'Lotus leaf tea'],
      durationMin: 60,
      priceKrw: 45_000,
      concerns: ['stress', 'relaxation'],
    },
    {
      ref: 'private',
      title: 'Bowls for One',
      titleKo: '1:1 싱잉볼 테라피',
      description:
        'The room is yours, and warm bowls rest on your back and palms as they ring.',
      includes: [
        'Short conversation',
        'Private session',
        'Head and neck massage',
      ],
      durationMin: 75,
      priceKrw: 120_000,
      concerns: ['stress', 'tension relief'],
    },
    {
      ref: 'sunrise',
      title: 'Morning Light and Breath',
      titleKo: '아침 호흡 명상',
      description:
        'Gentle stretching and breathing by the east window, to tell your body which morning it is.',
      includes: ['Guided stretches', 'Seated breathing', 'Warm barley tea'],
      durationMin: 45,
      priceKrw: 30_000,
      concerns: ['jet lag care', 'fatigue'],
    },
  ],
  reviews: [
    {
      guest: 'ingrid',
      program: 'bath',
      rating: 5,
      text: 'I came as a sceptic and lost track of a whole hour.',
      scenes: ['singingBowls'],
    },
    {
      guest: 'daniel',
      program: 'sunrise',
      rating: 4,
      text: 'A good use of being awake far too early. Clear, unfussy guidance.',
    },
    {
      guest: 'chloe',
      program: 'private',
      rating: 5,
      text: 'The quietest I have felt in months. You can feel the low bowl in your ribs.',
    },
  ],
};
