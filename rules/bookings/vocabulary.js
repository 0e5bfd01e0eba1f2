// Fixed lists let each side read the other's choice in its own language.

export const STATUSES = ['request', 'confirmed', 'canceled', 'completed'];

export const DESK_GROUPS = ['new', 'upcoming', 'past'];

/** A reason is stored as its English words, so free text fits the same field. */
export const REASONS = {
  fullyBooked: 'Fully booked',
  closed: 'Closed at that time',
  noTherapist: 'No therapist available',
  partyTooLarge: 'No room for a party of this size',
  cannotMeetPreferences: 'We cannot meet your preferences',
  noShow: 'No-show',
  plansChanged: 'My plans changed',
  unwell: 'I am not feeling well',
  travelDelay: 'My travel is delayed',
  bookedByMistake: 'I booked by mistake',
  noResponse: 'No response',
  timeChanged: 'Time changed',
  originalEnded: 'The booking it would change has ended',
  accountDeleted: 'Account deleted',
};

/** The keys of `REASONS` that each form offers. */
export const REASON_CHOICES = {
  decline: [
    'fullyBooked',
    'closed',
    'noTherapist',
    'partyTooLarge',
    'cannotMeetPreferences',
  ],
  providerCancel: ['noTherapist', 'closed', 'fullyBooked', 'noShow'],
  travelerCancel: ['plansChanged', 'unwell', 'travelDelay', 'bookedByMistake'],
};

/** Undefined for free text. */
export const reasonKeyOf = reason =>
  Object.keys(REASONS).find(key => REASONS[key] === reason);

export const PREFERENCE_GROUPS = {
  pressure: {
    single: true,
    choices: ['lightPressure', 'mediumPressure', 'firmPressure'],
  },
  therapist: {single: true, choices: ['femaleTherapist', 'maleTherapist']},
  pregnancy: {choices: ['pregnant']},
  allergies: {
    choices: [
      'nutAllergy',
      'fragranceAllergy',
      'latexAllergy',
      'sensitiveSkin',
    ],
  },
  focus: {choices: ['neckShoulders', 'back', 'legsFeet', 'face', 'scalp']},
};

export const PREFERENCES = Object.values(PREFERENCE_GROUPS).flatMap(
  group => group.choices,
);

/** What a traveler can tell the desk with one tap on the day. */
export const VISIT_MESSAGES = [
  'late10',
  'late20',
  'cannotFindEntrance',
  'arrived',
];
