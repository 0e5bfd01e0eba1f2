import {daily, policies} from './terms.js';

export default {
  ref: 'hundred-drawers',
  name: 'House of a Hundred Drawers',
  nameKo: '백서랍 약초방',
  category: 'holistic',
  area: 'Jegi-dong, Seoul',
  concept:
    'Upstairs from Seoul’s great herb market, a third-generation merchant family blends baths, compresses and teas from the same chest their grandfather used.',
  vibe: 'Dim, woody and fragrant with cinnamon. You are encouraged to open the drawers.',
  signatureCare:
    'A compress of herbs that you choose by nose, sewn into cotton and steamed while you watch.',
  highlights: [
    'In the Yangnyeongsi herb market',
    'Blends made for each guest',
    'Your recipe to take home',
  ],
  scenes: ['apothecary', 'tea', 'footBath', 'treatmentRoom'],
  address: '2F, 999-6 Yangnyeongjungang-ro, Dongdaemun-gu, Seoul',
  addressKo: '서울 동대문구 약령중앙로 999-6, 2층',
  phone: '02-000-0006',
  nearestStation: 'Jegi-dong Station (Line 1), Exit 2',
  lat: 37.5799,
  lng: 127.0375,
  directions:
    'Go through the big market gate and count five shops on the right. The stairs are beside the sacks of liquorice root. There is no lift.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'partial',
    pregnancy: 'unsuitable',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.dayBefore,
  hours: {...daily('09:30', '18:30'), sun: null},
  closedHolidays: ['seollal', 'chuseok'],
  desk: {staff: ['sangho'], answerMinutes: 75},
  programs: [
    {
      ref: 'compress',
      title: 'Your Own Herbal Compress',
      titleKo: '맞춤 약초 찜질',
      description:
        'Smell your way through a dozen drawers, then lie down while the result is steamed and pressed over your back and legs.',
      includes: [
        'Guided herb blending',
        'Warm compress massage',
        'Ssanghwa tea',
        'Your compress to keep',
      ],
      durationMin: 80,
      priceKrw: 105_000,
      concerns: ['muscle tension', 'recovery', 'fatigue'],
    },
    {
      ref: 'ginseng',
      title: 'Red Ginseng Body Wrap',
      titleKo: '홍삼 바디 랩',
      description:
        'A warm paste of red ginseng and honey, a cocoon of blankets, and a scalp massage while you wait.',
      includes: ['Grain scrub', 'Ginseng and honey wrap', 'Scalp massage'],
      durationMin: 90,
      priceKrw: 140_000,
      concerns: ['fatigue', 'skin firming'],
    },
    {
      ref: 'tea',
      title: 'Tea Blending at the Counter',
      titleKo: '한방차 블렌딩',
      description:
        'Taste five traditional teas and mix a week’s supply of your favourite. The herbs are sold by weight, so the price depends on your blend.',
      includes: ['Five-tea tasting', 'Blending lesson', 'Recipe card'],
      durationMin: 45,
      priceKrw: null,
      concerns: ['stress', 'relaxation'],
    },
  ],
  reviews: [
    {
      guest: 'daniel',
      program: 'compress',
      rating: 5,
      text: 'Half museum, half massage. The owner’s daughter translated and clearly loves the place.',
      scenes: ['apothecary'],
    },
    {
      guest: 'ingrid',
      program: 'tea',
      rating: 4,
      text: 'Fascinating, if bitter in places. My blend came to about 20,000 won.',
    },
    {
      guest: 'omar',
      program: 'ginseng',
      rating: 5,
      text: 'Warm to the bone on a freezing day. I smelled like a very expensive soup and did not mind.',
    },
  ],
};
