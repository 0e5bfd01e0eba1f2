import {wording} from '@ongi/rules/bookings/wording';

export default {
  ...wording.ko,
  guests_one: '{{count}}명',
  guests_other: '{{count}}명',
  preferenceGroups: {
    pressure: '압 세기',
    therapist: '관리사',
    pregnancy: '임신',
    allergies: '알레르기·피부',
    focus: '집중 부위',
  },
  preferences: {
    lightPressure: '약한 압',
    mediumPressure: '보통 압',
    firmPressure: '강한 압',
    femaleTherapist: '여성 관리사',
    maleTherapist: '남성 관리사',
    pregnant: '임신 중',
    nutAllergy: '견과류 알레르기',
    fragranceAllergy: '향료 알레르기',
    latexAllergy: '라텍스 알레르기',
    sensitiveSkin: '민감성 피부',
    neckShoulders: '목·어깨',
    back: '등·허리',
    legsFeet: '다리·발',
    face: '얼굴',
    scalp: '두피',
  },
};
