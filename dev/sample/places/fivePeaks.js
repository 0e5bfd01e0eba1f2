import {daily, policies} from './terms.js';

export default {
  ref: 'five-peaks',
  name: 'Five Peaks Bathhouse',
  nameKo: '오봉탕',
  category: 'spa',
  area: 'Haeundae, Busan',
  concept:
    'A hot-spring bathhouse that has not locked its door since 1986, known for its mosaic of the sun, the moon and five peaks.',
  vibe: 'Echoing and democratic: market traders at dawn, families on Sunday, night owls at three.',
  signatureCare:
    'A soak in slightly salty spring water and a no-nonsense scrub.',
  highlights: [
    'Open 24 hours',
    'Natural hot-spring water',
    'Separate baths for women and men',
    'Heated sleeping hall',
  ],
  scenes: ['bathhouse', 'kilnSauna', 'robes'],
  address: '999-13 Jungdong 1-ro, Haeundae-gu, Busan',
  addressKo: '부산 해운대구 중동1로 999-13',
  phone: '051-000-0013',
  nearestStation: 'Haeundae Station (Line 2), Exit 1',
  lat: 35.1628,
  lng: 129.1625,
  directions:
    'Walk east from Exit 1 and turn right after the market. Head for the tall striped chimney.',
  facts: {
    admits: 'everyone',
    tattoos: 'refused',
    nudity: 'required',
    pregnancy: 'unsuitable',
    english: 'none',
    foreignCards: 'accepted',
  },
  refundPolicy: policies.easy,
  hours: daily('00:00', '24:00'),
  slotMinutes: 60,
  desk: {staff: ['cheolsu'], answerMinutes: 210},
  programs: [
    {
      ref: 'entry',
      title: 'Baths and Sleeping Hall',
      titleKo: '온천·찜질방 이용',
      description:
        'Five pools, two saunas and a warm floor to doze on. Stay as long as you like.',
      includes: ['All baths and saunas', 'Lounge clothes', 'Locker and towels'],
      durationMin: null,
      priceKrw: 16_000,
      concerns: ['fatigue', 'relaxation', 'jet lag care'],
    },
    {
      ref: 'scrub',
      title: 'The Full Scrub',
      titleKo: '전신 세신',
      description:
        'Soak until your locker number is called, then surrender. A tap on the leg means turn over.',
      includes: ['Bath entry', 'Full-body scrub', 'Banana milk'],
      durationMin: 60,
      priceKrw: 45_000,
      concerns: ['recovery'],
    },
    {
      ref: 'night',
      title: 'Night Train Recovery',
      titleKo: '심야 피로 회복 코스',
      description:
        'A bath and a strong dry massage at whatever hour you reach Busan.',
      includes: ['Bath entry', '50-minute dry massage', 'Seaweed soup'],
      durationMin: 90,
      priceKrw: 70_000,
      concerns: ['fatigue', 'muscle tension'],
    },
  ],
  reviews: [
    {
      guest: 'noah',
      program: 'entry',
      rating: 4,
      text: 'Sixteen thousand won for a bath and a night’s sleep. The pillows are wooden blocks, be warned.',
    },
    {
      guest: 'mateo',
      program: 'scrub',
      rating: 5,
      text: 'Lost a layer of skin and all my shyness. The mosaic is beautiful.',
    },
    {
      guest: 'omar',
      program: 'night',
      rating: 3,
      text: 'Good massage, but crowded on a Sunday and hard to work out where to go without Korean.',
    },
  ],
};
