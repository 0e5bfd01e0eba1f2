import {daily, policies} from './terms.js';

export default {
  ref: 'stone-tangerine',
  name: 'Stone and Tangerine',
  nameKo: '돌담과 귤',
  category: 'spa',
  area: 'Seogwipo, Jeju',
  concept:
    'Open-air basalt pools in a working tangerine orchard, with Hallasan over the wall on a clear day. The family presses its own peel oil.',
  vibe: 'Sunny and rural. Boots by the door, a dog asleep on the path.',
  signatureCare:
    'A citrus soak outdoors, then a massage with warm stones of Jeju basalt.',
  highlights: [
    'Private open-air pools',
    'View of Hallasan',
    'Pick your own tangerines in winter',
    'Free parking',
  ],
  scenes: ['tangerineGarden', 'warmStones', 'footBath', 'tea'],
  address: '999-15 Jungang-ro, Seogwipo-si, Jeju',
  addressKo: '제주 서귀포시 중앙로 999-15',
  phone: '064-000-0015',
  nearestStation: 'Jungang Rotary bus stop (181, 182, 281)',
  lat: 33.2562,
  lng: 126.5612,
  directions:
    'Jeju has no subway. From the rotary, walk ten minutes towards the mountain and follow the black stone wall to an orange gate.',
  facts: {
    admits: 'everyone',
    tattoos: 'welcome',
    nudity: 'partial',
    pregnancy: 'ask',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.twoDays,
  hours: {...daily('10:00', '20:00'), thu: null},
  closedHolidays: ['seollal', 'chuseok'],
  slotMinutes: 60,
  desk: {staff: ['miyoung'], answerMinutes: 55},
  programs: [
    {
      ref: 'basalt',
      title: 'Orchard Soak and Basalt Stones',
      titleKo: '귤밭 노천탕·현무암 테라피',
      description:
        'Forty minutes in your own pool among the trees, then indoors for warm stones and tangerine oil.',
      includes: [
        'Private open-air bath',
        '70-minute stone massage',
        'Fresh juice',
      ],
      durationMin: 120,
      priceKrw: 185_000,
      concerns: ['relaxation', 'muscle tension', 'recovery'],
    },
    {
      ref: 'soak',
      title: 'Tangerine Bath',
      titleKo: '감귤 노천탕',
      description:
        'Hot water, cool air and fruit bobbing at your elbow. Even better in the rain.',
      includes: ['Private open-air bath', 'Robe and towels', 'Peel tea'],
      durationMin: 60,
      priceKrw: 55_000,
      concerns: ['relaxation', 'stress'],
    },
    {
      ref: 'olle',
      title: 'Olle Trail Legs',
      titleKo: '올레길 다리 케어',
      description:
        'For walkers coming off Routes 6 and 7. We dry your boots while we see to your calves.',
      includes: ['Volcanic clay foot pack', 'Leg massage', 'Boot drying'],
      durationMin: 60,
      priceKrw: 80_000,
      concerns: ['recovery', 'swelling care', 'fatigue'],
    },
  ],
  reviews: [
    {
      guest: 'priya',
      program: 'basalt',
      rating: 5,
      text: 'Steam, oranges and a snowy mountain. We left with a bag of fruit we had picked ourselves.',
      scenes: ['tangerineGarden', 'warmStones'],
    },
    {
      guest: 'lukas',
      program: 'olle',
      rating: 5,
      text: 'They really do dry your boots. Perfect after 18 km.',
    },
    {
      guest: 'nur',
      program: 'soak',
      rating: 4,
      text: 'Properly private behind the stone walls. The mountain stayed in cloud, which is not their fault.',
    },
    {
      guest: 'hannah',
      program: 'basalt',
      rating: 5,
      text: 'The highlight of Jeju for us. Say hello to the dog.',
    },
  ],
};
