import assert from 'node:assert/strict';
import {MAX_OPEN_REQUESTS} from '@ongi/rules/bookings/limits';
import {addDays} from '@ongi/rules/time';
import {on} from '../../support/bookings.js';
import {DATE, idsOf, refused, refusedField, UNKNOWN_ID} from './world.js';

export const requestCases = {
  async 'a request keeps its terms and shows only to its traveler'({
    traveler,
    curator,
    program,
    request,
    addPerson,
  }) {
    const {id, status} = await request({
      note: 'Quiet room',
      preferences: ['back'],
    });
    assert.equal(status, 'request');
    await curator.admin.programs.save({
      id: program.id,
      priceKrw: 1,
      active: false,
    });
    assert.equal((await traveler.bookings.get(id)).priceKrw, 120_000);
    assert.equal((await traveler.bookings.getPlace(id)).programs.length, 1);
    assert.deepEqual(idsOf(await traveler.bookings.list({history: true})), [
      id,
    ]);
    assert.deepEqual(
      idsOf(await traveler.bookings.list({status: 'confirmed'})),
      [],
    );

    const stranger = await addPerson('Omar');
    await refused(stranger.bookings.get(id), 404, 'not_found');
    await refused(stranger.bookings.cancel({id}), 404, 'not_found');
  },

  async 'a request that the place cannot take is refused'({
    request,
    staff,
    curator,
    place,
  }) {
    await refusedField(request({partySize: 5}), 'partySize');
    await refusedField(request({options: []}), 'options');
    await refusedField(request(on(DATE, '20:30')), 'options');
    await refusedField(request(on('2027-03-10', '11:00')), 'options');
    await refusedField(request(on('2027-09-01', '11:00')), 'options');
    await refused(request({programId: UNKNOWN_ID}), 404, 'not_found');
    await staff.desk.setPaused(true);
    await refused(request(), 409, 'requests_paused');
    await curator.admin.places.save({id: place.id, hours: null});
    await refused(request(), 409, 'no_hours');
    await curator.admin.places.save({id: place.id, published: false});
    await refused(request(), 409, 'not_offered');
  },

  async 'a twin, or one request too many, is refused'({request}) {
    await request();
    await refused(
      request(on(DATE, '15:00', '10:00')),
      409,
      'duplicate_request',
    );
    for (let day = 1; day < MAX_OPEN_REQUESTS; day++) {
      await request(on(addDays(DATE, day), '10:00'));
    }
    await refused(request(on(DATE, '12:00')), 409, 'too_many_requests_open');
  },

  async 'a write sent again with its key happens once'({
    traveler,
    request,
    confirm,
  }) {
    const booking = await request({retryKey: 'a'});
    assert.deepEqual(await request({retryKey: 'a'}), booking);
    await refused(
      request({retryKey: 'a', partySize: 3}),
      409,
      'idempotency_key_reused',
    );

    await refusedField(
      confirm(booking, {retryKey: 'b', slot: '11:00'}),
      'slot',
    );
    await confirm(booking, {retryKey: 'b'});
    await confirm(booking, {retryKey: 'b'});
    const cancellation = {id: booking.id, reason: 'Unwell', retryKey: 'c'};
    await traveler.bookings.cancel(cancellation);
    await traveler.bookings.cancel(cancellation);

    const {items} = await traveler.bookings.list({history: true});
    assert.deepEqual(
      items.map(({history}) => history.map(({kind}) => kind)),
      [['requested', 'confirmed', 'canceled']],
    );
  },

  async 'a confirmed change of time replaces its booking'({
    traveler,
    staff,
    request,
    confirm,
  }) {
    const original = await request();
    const changeTo = slot =>
      request({...on(DATE, slot), replacesId: original.id});
    await refused(changeTo('17:00'), 409, 'not_changeable');
    await confirm(original);
    const change = await changeTo('17:00');
    await refused(changeTo('18:00'), 409, 'change_pending');
    assert.equal(
      (await staff.desk.get(change.id)).original.status,
      'confirmed',
    );

    await confirm(change);
    const replaced = await traveler.bookings.get(original.id);
    assert.deepEqual(
      [replaced.status, replaced.change],
      ['canceled', {id: change.id, status: 'confirmed'}],
    );
  },

  async 'a change of time ends with the booking that it would replace'({
    traveler,
    request,
    confirm,
  }) {
    const {id} = await confirm(await request());
    const change = await request({...on(DATE, '17:00'), replacesId: id});
    await traveler.bookings.cancel({id, reason: 'Unwell'});
    const {history} = await traveler.bookings.get(change.id);
    assert.equal(history.at(-1).kind, 'withdrawn');
  },
};
