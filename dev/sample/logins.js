export const TEST_PASSWORD = 'warm-stones';

/** `person` is a key in profiles.js. */
export const TEST_LOGINS = [
  {
    email: 'traveler@ongi.test',
    about: 'Traveler, with bookings in every status',
    person: 'maya',
  },
  {
    email: 'desk@ongi.test',
    about: 'Staff of Plum Courtyard Hanok Spa',
    person: 'jisoo',
  },
  {
    email: 'desk.ko@ongi.test',
    about: 'Staff of the same place, who reads Korean',
    person: 'minjun',
  },
  {email: 'curator@ongi.test', about: 'Curator', person: 'hana'},
];
