// The words for the fixed lists in rules/bookings/vocabulary.js.
import {wording} from '@ongi/rules/bookings/wording';

export default {
  ...wording.en,
  guests_one: '{{count}} guest',
  guests_other: '{{count}} guests',
  preferenceGroups: {
    pressure: 'Pressure',
    therapist: 'Therapist',
    pregnancy: 'Pregnancy',
    allergies: 'Allergies and skin',
    focus: 'Focus areas',
  },
  preferences: {
    lightPressure: 'Light pressure',
    mediumPressure: 'Medium pressure',
    firmPressure: 'Firm pressure',
    femaleTherapist: 'Female therapist',
    maleTherapist: 'Male therapist',
    pregnant: 'Pregnant',
    nutAllergy: 'Nut allergy',
    fragranceAllergy: 'Fragrance allergy',
    latexAllergy: 'Latex allergy',
    sensitiveSkin: 'Sensitive skin',
    neckShoulders: 'Neck and shoulders',
    back: 'Back',
    legsFeet: 'Legs and feet',
    face: 'Face',
    scalp: 'Scalp',
  },
};
