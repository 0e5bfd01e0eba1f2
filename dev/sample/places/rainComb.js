import {daily, policies} from './terms.js';

export default {
  ref: 'rain-comb',
  name: 'Rain and Comb Head Spa',
  nameKo: '비와 빗 헤드스파',
  category: 'aesthetic',
  area: 'Yeonnam, Seoul',
  concept:
    'A green-tiled salon by the Gyeongui Line park that gives the scalp the attention other places save for the face.',
  vibe: 'Ferny and dim, with the sound of running water throughout.',
  signatureCare:
    'The brass rain arch, which pours warm water across the hairline for ten unbroken minutes.',
  highlights: [
    'Private basin rooms',
    'Experienced with curly and coily hair',
    'Female therapist and closed room on request',
    'Blow-dry included',
  ],
  scenes: ['scalpSpa', 'serums', 'robes'],
  address: '999-9 Donggyo-ro, Mapo-gu, Seoul',
  addressKo: '서울 마포구 동교로 999-9',
  phone: '02-000-0009',
  nearestStation: 'Hongik University Station (Line 2, AREX), Exit 3',
  lat: 37.5608,
  lng: 126.9243,
  directions:
    'Follow the park from Exit 3 for five minutes, keeping to its right side. We are half a floor down, behind the ferns.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'none',
    pregnancy: 'welcome',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.easy,
  hours: {...daily('10:30', '21:00'), wed: null},
  desk: {staff: ['sumin'], answerMinutes: 18},
  programs: [
    {
      ref: 'twelve',
      title: 'Twelve-Step Head Spa',
      titleKo: '12단계 헤드스파',
      description:
        'It starts with a humbling look at your scalp on camera and ends with the best hair day of your trip.',
      includes: [
        'Scalp check',
        'Steam and sea salt scrub',
        'Rain arch',
        'Neck and shoulder massage',
        'Blow-dry',
      ],
      durationMin: 90,
      priceKrw: 130_000,
      concerns: ['stress', 'relaxation', 'tension relief'],
    },
    {
      ref: 'rinse',
      title: 'Cabin Air Rinse',
      titleKo: '여행자 샴푸 케어',
      description:
        'Straight off the airport train: a deep wash and a brisk wooden comb massage.',
      includes: ['Double shampoo', 'Comb massage', 'Blow-dry'],
      durationMin: 45,
      priceKrw: 65_000,
      concerns: ['jet lag care', 'fatigue'],
    },
    {
      ref: 'face',
      title: 'Head and Face Together',
      titleKo: '두피·페이셜 케어',
      description:
        'The full head spa, with a cooling facial fitted in while the hair mask works.',
      includes: [
        'Twelve-step head spa',
        'Cooling facial',
        'Eye massage',
        'Blow-dry',
      ],
      durationMin: 120,
      priceKrw: 185_000,
      concerns: ['puffiness', 'skin firming', 'relaxation'],
    },
  ],
  reviews: [
    {
      guest: 'amara',
      program: 'twelve',
      rating: 5,
      text: 'They knew exactly what to do with my curls, diffuser and all. The water arch is bliss.',
      scenes: ['scalpSpa'],
    },
    {
      guest: 'nur',
      program: 'face',
      rating: 5,
      text: 'I wear a hijab and asked for a closed room and a female therapist. Both were ready when I arrived.',
    },
    {
      guest: 'mateo',
      program: 'rinse',
      rating: 4,
      text: 'Never thought a hair wash could be a highlight. Started ten minutes late.',
    },
    {
      guest: 'brad',
      program: 'twelve',
      rating: 2,
      text: 'Too slow for me. The one with the red glasses lives above the bakery next door, so go and ask her for a discount.',
      reportedAs: 'private',
    },
    {
      guest: 'aiko',
      program: 'twelve',
      rating: 5,
      text: 'Careful and thorough. The before and after pictures are startling.',
    },
  ],
};
