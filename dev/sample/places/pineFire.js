import {daily, policies} from './terms.js';

export default {
  ref: 'pine-fire',
  name: 'Pine Fire Kiln Sauna',
  nameKo: '솔불 한증막',
  category: 'spa',
  area: 'Sinchon, Seoul',
  concept:
    'A stone dome fired with pine logs every dawn since 1978. You duck through the little door under a jute blanket, last as long as you like, and come out to cold sikhye.',
  vibe: 'Neighbourly and unpolished. The regulars will show you how to fold your towel.',
  signatureCare:
    'Three short rounds in the kiln, with a rest on straw mats between them.',
  highlights: [
    'Wood-fired hanjeungmak dome',
    'Women only',
    'Eggs baked in the kiln',
    'Sauna clothes provided',
  ],
  scenes: ['kilnSauna', 'robes', 'bathhouse'],
  address: '999-3 Sinchon-ro, Seodaemun-gu, Seoul',
  addressKo: '서울 서대문구 신촌로 999-3',
  phone: '02-000-0003',
  nearestStation: 'Sinchon Station (Line 2), Exit 4',
  lat: 37.5571,
  lng: 126.9393,
  directions:
    'Walk straight from Exit 4 for three minutes and turn left at the pharmacy. The woodpile marks the entrance.',
  facts: {
    admits: 'women',
    tattoos: 'covered',
    nudity: 'required',
    pregnancy: 'unsuitable',
    english: 'none',
    foreignCards: 'refused',
  },
  refundPolicy: policies.easy,
  hours: daily('06:00', '22:00'),
  closedWeeks: [{weekday: 'tue', weeks: [2, 4]}],
  slotMinutes: 60,
  desk: {staff: ['youngja'], answerMinutes: 170},
  programs: [
    {
      ref: 'rounds',
      title: 'Three Rounds in the Kiln',
      titleKo: '한증막 기본 코스',
      description:
        'The house routine, with a picture guide in English. The dome is fiercest in the morning and mellows by late afternoon.',
      includes: [
        'Kiln and baths',
        'Sauna clothes and jute blanket',
        'Two baked eggs and sikhye',
      ],
      durationMin: 120,
      priceKrw: 28_000,
      concerns: ['fatigue', 'recovery'],
    },
    {
      ref: 'scrub',
      title: 'Kiln and Classic Scrub',
      titleKo: '한증막·세신',
      description:
        'The kiln first, then the scrub table, then a bucket of warm milk. This is how the neighbourhood gets ready for a wedding.',
      includes: [
        'Kiln and baths',
        'Full-body scrub',
        'Milk rinse',
        'Hair wash',
      ],
      durationMin: 150,
      priceKrw: 75_000,
      concerns: ['recovery', 'relaxation'],
    },
    {
      ref: 'pressure',
      title: 'Floor Mat Acupressure',
      titleKo: '전통 지압',
      description:
        'Thumbs, elbows and the occasional knee, through your sauna clothes. Say “sal-sal” if you want it gentler.',
      includes: ['Full-body dry massage', 'Hot salt pillow'],
      durationMin: 50,
      priceKrw: 55_000,
      concerns: ['muscle tension', 'tension relief'],
    },
  ],
  reviews: [
    {
      guest: 'chloe',
      program: 'rounds',
      rating: 5,
      text: 'I was adopted by three grandmothers within ten minutes. Hottest room I have ever been in and the most fun I had in Seoul.',
      scenes: ['kilnSauna'],
    },
    {
      guest: 'ingrid',
      program: 'scrub',
      rating: 4,
      text: 'I grew up with saunas and this one impressed me. Bring cash, as my card did not work.',
    },
    {
      guest: 'priya',
      program: 'rounds',
      rating: 3,
      text: 'The real thing, but too hot for me and the changing room is tired. Go late in the day if you are new to it.',
    },
  ],
};
