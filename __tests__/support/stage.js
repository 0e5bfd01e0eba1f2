import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {addDays, koreaDate} from '@ongi/rules/time';
import {sql} from '../../server/database/sql.js';
import {TOWN} from '../server/maps/tinyTown.js';
import {accountSteps, codeIn, PASSWORD} from './accounts.js';
import {on} from './bookings.js';
import {eventually} from './eventually.js';
import {reviewFixtures} from './reviews.js';

export const NOTE = 'I am recovering from knee surgery';

export const dayAhead = ({clock}, days) =>
  addDays(koreaDate(clock.now()), days);

async function mailedCode(server, path, email, as) {
  await server.succeed('POST', path, {as, body: {email}});
  return eventually(() => {
    const [message] = server.standIns.mail.sentTo(email);
    assert.ok(message, `${path} mailed no code`);
    return codeIn(message);
  });
}

function makersOf(server, get, actor) {
  const {addPhoto, sendReview} = reviewFixtures(server);
  const inDays = days => ({...on(dayAhead(server, days), '10:00'), note: NOTE});
  const sceneOf = async traveler => ({
    traveler: await get(traveler),
    program: await get('program'),
    staff: await get('staff'),
  });

  async function addStartedVisit(traveler) {
    const scene = await sceneOf(traveler);
    const booking = await server.addConfirmedBooking(scene, inDays(2));
    await server.db.many(sql`
      update bookings set confirmed_start = ${server.clock.now()} where id = ${booking.id}`);
    return booking;
  }

  async function addCompletedVisit(traveler) {
    const {id} = await addStartedVisit(traveler);
    const as = await get('staff');
    return server.succeed('POST', `/staff/bookings/${id}/complete`, {as});
  }

  async function addReview(traveler) {
    const {id} = await addCompletedVisit(traveler);
    return (await sendReview(await get(traveler), id)).body;
  }

  return {
    stranger: () => undefined,
    traveler: () => server.addUser(),
    otherTraveler: () => server.addUser(),
    staff: async () => server.addStaff(await get('place')),
    otherStaff: async () => server.addStaff(await server.addPlace()),
    curator: () => server.addCurator(),
    me: () => get(actor === 'stranger' ? 'traveler' : actor),
    guest: () => server.addUser(),
    member: () => server.addUser({password: PASSWORD}),
    session: async () => server.signIn(await get('guest')),

    place: () => server.addPlace(TOWN),
    program: async () => server.addProgram(await get('place')),
    placePage: async () =>
      server.succeed('GET', `/places/${(await get('place')).id}`),
    request: async () =>
      server.addBooking(await sceneOf('traveler'), inDays(7)),
    confirmed: async () =>
      server.addConfirmedBooking(await sceneOf('traveler'), inDays(8)),
    started: () => addStartedVisit('traveler'),
    completed: () => addCompletedVisit('traveler'),
    review: () => addReview('traveler'),
    guestReview: () => addReview('guest'),
    photo: async () => addPhoto(await get('me')),
    feedback: async () =>
      server.succeed('POST', '/feedback', {
        as: await get('traveler'),
        body: {category: 'idea', text: NOTE},
      }),

    address: () => `${randomUUID()}@ongi.test`,
    signUpCode: async () =>
      mailedCode(server, '/auth/signup', await get('address')),
    resetCode: async () =>
      mailedCode(server, '/auth/forgot', (await get('guest')).email),
    addressCode: async () =>
      mailedCode(
        server,
        '/me/email/code',
        await get('address'),
        await get('me'),
      ),
    async myPassword() {
      const body = {password: PASSWORD};
      await server.succeed('PUT', '/me/password', {as: await get('me'), body});
      return PASSWORD;
    },
  };
}

/**
 * One place, with a traveler's bookings in every state, on a test server or a
 * deployment. `get(name)` makes a record when it is first asked for. "me" is `actor`.
 */
export function createStage(server, actor = 'traveler') {
  const made = {};
  const get = name => (made[name] ??= makers[name]());
  const makers = makersOf(server, get, actor);
  const {link, proofOf} = accountSteps(server);
  const person = {account: randomUUID(), name: 'Maya Chen'};

  return {
    server,
    get,
    async tokenOf(name) {
      const user = await get(name);
      return user && (await server.signIn(user)).accessToken;
    },
    proofOf: provider => proofOf(provider, person),
    link: async provider => link(await get('me'), provider, person),
  };
}
