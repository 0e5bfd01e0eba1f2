import {daily, policies} from './terms.js';

export default {
  ref: 'cypress-room',
  name: 'The Cypress Room',
  nameKo: '편백방',
  category: 'spa',
  area: 'Seochon, Seoul',
  concept:
    'Three private baths at the foot of Inwangsan, each with a tub of Jangheung cypress and a window full of trees. It is the Korean bathhouse for people who would rather not share one.',
  vibe: 'Resin, steam and birdsong. The door locks from your side.',
  signatureCare:
    'A long soak followed by seshin, the brisk mitt scrub that Koreans grow up with, given one to one.',
  highlights: [
    'Fully private baths',
    'Fresh water for every guest',
    'Tattoos are no problem',
    'Yuja in the tub from November to February',
  ],
  scenes: ['cypressBath', 'robes', 'tea'],
  address: '999-2 Ogin-gil, Jongno-gu, Seoul',
  addressKo: '서울 종로구 옥인길 999-2',
  phone: '02-000-0002',
  nearestStation: 'Gyeongbokgung Station (Line 3), Exit 2',
  lat: 37.5806,
  lng: 126.9675,
  directions:
    'Walk north from Exit 2, turn left through Tongin Market and carry on towards the mountain. We are the timber house after the small gallery, 12 minutes in all.',
  facts: {
    admits: 'adults',
    tattoos: 'welcome',
    nudity: 'required',
    pregnancy: 'unsuitable',
    english: 'basic',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.twoDays,
  hours: {...daily('11:00', '22:00'), mon: null},
  slotMinutes: 60,
  desk: {staff: ['seoyeon'], answerMinutes: 35},
  programs: [
    {
      ref: 'scrub',
      title: 'Private Soak and Scrub',
      titleKo: '1인 입욕·세신',
      description:
        'Twenty-five minutes in the tub, then a head-to-toe scrub by an attendant who has done this for decades. Thorough, matter-of-fact and oddly comforting.',
      includes: [
        'Private cypress bath',
        'Full-body scrub',
        'Hair wash',
        'Cucumber face pack',
      ],
      durationMin: 80,
      priceKrw: 120_000,
      concerns: ['recovery', 'fatigue'],
    },
    {
      ref: 'bath',
      title: 'Forest Window Bath',
      titleKo: '숲 전망 편백탕',
      description:
        'The room, the tub and the view, with nobody knocking. Choose yuja, pine or plain water.',
      includes: [
        'Private cypress bath',
        'Robe and towels',
        'Cold sikhye rice drink',
      ],
      durationMin: 50,
      priceKrw: 60_000,
      concerns: ['relaxation', 'stress'],
    },
    {
      ref: 'evening',
      title: 'Bath and Oil Evening',
      titleKo: '입욕·오일 테라피',
      description:
        'A soak and a slow massage in the same warm room. Take the last slot and plan nothing after it.',
      includes: [
        'Private cypress bath',
        '70-minute cypress oil massage',
        'Jujube tea',
      ],
      durationMin: 120,
      priceKrw: 195_000,
      concerns: ['relaxation', 'jet lag care', 'muscle tension'],
    },
  ],
  reviews: [
    {
      guest: 'hannah',
      program: 'scrub',
      rating: 5,
      text: 'I have a full sleeve and was nervous about public baths. This was the perfect answer. The scrub is no joke and I have never been so smooth.',
      scenes: ['cypressBath'],
    },
    {
      guest: 'lukas',
      program: 'bath',
      rating: 5,
      text: 'The wood smells wonderful and you look straight into the trees. Hard to believe the palace is a short walk away.',
    },
    {
      guest: 'noah',
      program: 'evening',
      rating: 4,
      text: 'Lovely room and massage. Not much English, but there is a picture card for everything.',
    },
    {
      guest: 'aiko',
      program: 'bath',
      rating: 5,
      text: 'Spotless, quiet and properly hot. I would come every week if I lived here.',
    },
  ],
};
