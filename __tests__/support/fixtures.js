import assert from 'node:assert/strict';
import {WEEKDAYS} from '@ongi/rules/time';
import {hashPassword} from '../../server/accounts/passwords.js';
import {startSession} from '../../server/accounts/sessions.js';
import {insertUser} from '../../server/accounts/users.js';
import {insertPlace, insertProgram} from '../../server/places/records.js';

export const daily = (open, close) =>
  Object.fromEntries(WEEKDAYS.map(day => [day, [open, close]]));

/** Makers of test records. Each takes the fields that its test cares about. */
export function createFixtures({app, clock, call}) {
  let users = 0;

  async function addUser({password, ...profile} = {}) {
    const email = profile.email ?? `person${++users}@ongi.test`;
    const passwordHash = password && (await hashPassword(password));
    return app.db.transaction(tx =>
      insertUser(
        tx,
        {
          displayName: 'Maya Chen',
          country: 'US',
          createdAt: clock.now(),
          email,
          ...profile,
        },
        {provider: 'email', subject: email, passwordHash},
      ),
    );
  }

  async function addProgram(place, fields) {
    const program = await insertProgram(app.db, {
      placeId: place.id,
      title: 'Warm Stone Ritual',
      titleKo: '온석 테라피',
      durationMin: 60,
      priceKrw: 120_000,
      concerns: ['relaxation'],
      ...fields,
    });
    app.catalog.forget(place.id);
    return program;
  }

  async function addPlace(fields) {
    const place = await insertPlace(app.db, {
      name: 'Pine Courtyard',
      nameKo: '솔마당',
      category: 'spa',
      area: 'Bukchon, Seoul',
      address: '2F, 12 Sample-gil, Jongno-gu, Seoul',
      addressKo: '서울 종로구 샘플길 12, 2층',
      lat: 37.5826,
      lng: 126.9836,
      hours: daily('10:00', '21:00'),
      refundPolicy: 'Cancel free of charge until the day before.',
      published: true,
      ...fields,
    });
    app.catalog.forget(place.id);
    return place;
  }

  const addStaff = (place, profile) =>
    addUser({
      role: 'staff',
      placeId: place.id,
      displayName: 'Jisoo Park',
      country: 'KR',
      ...profile,
    });

  async function succeed(...request) {
    const {status, body} = await call(...request);
    assert.ok(
      status < 300,
      `${request[1]} answered ${status}: ${JSON.stringify(body)}`,
    );
    return body;
  }

  const addBooking = ({traveler, program}, fields) =>
    succeed('POST', '/bookings', {
      as: traveler,
      body: {
        programId: program.id,
        options: [{date: '2027-03-16', slots: ['10:00', '15:00']}],
        partySize: 2,
        ...fields,
      },
    });

  /** Confirmed for its first requested slot. */
  async function addConfirmedBooking(scene, fields) {
    const {
      id,
      options: [{date, slots}],
    } = await addBooking(scene, fields);
    return succeed('POST', `/staff/bookings/${id}/confirm`, {
      as: scene.staff,
      body: {date, slot: slots[0]},
    });
  }

  /** Completes the visit at its start, then puts the clock back. */
  async function addCompletedBooking(scene, fields) {
    const {id, confirmedStart} = await addConfirmedBooking(scene, fields);
    const before = clock.now();
    clock.set(confirmedStart);
    const booking = await succeed('POST', `/staff/bookings/${id}/complete`, {
      as: scene.staff,
    });
    clock.set(before);
    return booking;
  }

  /** A published place with a program and a staff member, and a traveler. */
  async function addScene(fields = {}) {
    const place = await addPlace(fields.place);
    return {
      place,
      program: await addProgram(place, fields.program),
      staff: await addStaff(place, fields.staff),
      traveler: await addUser(fields.traveler),
    };
  }

  return {
    succeed,
    addUser,
    addStaff,
    addCurator: profile =>
      addUser({role: 'curator', displayName: 'Hana Lee', ...profile}),
    addPlace,
    addProgram,
    addScene,
    addBooking,
    addConfirmedBooking,
    addCompletedBooking,
    signIn: user => startSession(app, user.id),
  };
}
