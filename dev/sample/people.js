import {hashPassword} from '../../server/accounts/passwords.js';
import {insertUser} from '../../server/accounts/users.js';
import {TEST_LOGINS, TEST_PASSWORD} from './logins.js';
import {PEOPLE} from './profiles.js';

/** Gives the users by key. Only the test logins get a password. */
export async function addPeople(tx, places, createdAt) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const people = {};
  for (const [key, profile] of Object.entries(PEOPLE)) {
    const login = TEST_LOGINS.find(({person}) => person === key);
    const email = login?.email ?? `${key}@ongi.test`;
    const placeId = places.find(({desk}) => desk.staff.includes(key))?.id;
    people[key] = await insertUser(
      tx,
      {...profile, email, placeId, createdAt},
      {provider: 'email', subject: email, passwordHash: login && passwordHash},
    );
  }
  return people;
}
