import assert from 'node:assert/strict';
import {PASSWORD} from '../../support/accounts.js';
import {daily} from '../../support/fixtures.js';
import {transcribed} from './transcript.js';

export const DATE = '2027-03-16';
export const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

export const at = time => `${DATE}T${time}:00+09:00`;

export const emailOf = name => `${name.toLowerCase()}@ongi.test`;

export const idsOf = ({items}) => items.map(({id}) => id);

export const refused = (call, status, code) =>
  assert.rejects(call, {name: 'Refusal', status, code});

export const refusedField = (call, field) =>
  assert.rejects(call, ({status, details}) => {
    assert.equal(status, 400);
    assert.ok(field in details.fields, `${field} is not named`);
    return true;
  });

/**
 * A published place with a program, and the signed-in APIs of its `staff`, a
 * `traveler` and a `curator`.
 */
export async function createWorld(side, transcript = []) {
  const connect = () => transcribed(side.connect(), transcript);

  async function addPerson(name, profile) {
    const credentials = {email: emailOf(name), password: PASSWORD};
    await side.addUser({
      displayName: `${name} Kim`,
      country: 'US',
      ...credentials,
      ...profile,
    });
    const api = connect();
    await api.auth.signIn(credentials);
    return api;
  }

  const curator = await addPerson('Hana', {role: 'curator'});
  const place = await curator.admin.places.save({
    name: 'Pine Courtyard',
    category: 'spa',
    area: 'Bukchon, Seoul',
    hours: daily('10:00', '21:00'),
    published: true,
  });
  const program = await curator.admin.programs.save({
    placeId: place.id,
    title: 'Warm Stone Ritual',
    durationMin: 60,
    priceKrw: 120_000,
    concerns: ['relaxation'],
  });
  const staff = await addPerson('Jisoo', {role: 'staff', placeId: place.id});
  const traveler = await addPerson('Maya');

  const request = fields =>
    traveler.bookings.request({
      programId: program.id,
      options: [{date: DATE, slots: ['10:00', '15:00']}],
      partySize: 2,
      ...fields,
    });
  const confirm = ({id, options: [{date, slots}]}, fields) =>
    staff.desk.confirm({id, date, slot: slots[0], ...fields});

  return {
    clock: side.clock,
    connect,
    addPerson,
    curator,
    staff,
    traveler,
    place,
    program,
    request,
    confirm,
  };
}
