import assert from 'node:assert/strict';
import {
  DATE,
  emailOf,
  idsOf,
  refused,
  refusedField,
  UNKNOWN_ID,
} from './world.js';

export const adminCases = {
  async 'a curator drafts, previews and publishes a place'({
    curator: {admin, places},
  }) {
    const fields = {name: 'Cedar House', category: 'spa', ref: 'cedar'};
    await refusedField(admin.places.save({category: 'spa'}), 'name');
    await refusedField(
      admin.places.save({...fields, lat: 127, lng: 37.5}),
      'lat',
    );
    const {id, version} = await admin.places.save(fields);
    await refusedField(admin.places.save(fields), 'ref');
    assert.deepEqual(
      idsOf(await admin.places.list({search: 'cedar', published: false})),
      [id],
    );
    assert.equal(
      (await admin.previewPlace({id, vibe: 'Hushed'})).vibe,
      'Hushed',
    );

    await admin.places.save({id, version, published: true});
    await refused(
      admin.places.save({id, version, vibe: 'Loud'}),
      409,
      'stale_edit',
    );
    assert.equal((await admin.places.get(id)).version, version + 1);
    assert.equal((await places.get(id)).vibe, null);
  },

  async 'a record added again with its key is the same record'({
    curator: {admin},
    place,
  }) {
    const additions = {
      places: {name: 'Cedar House', category: 'spa'},
      programs: {title: 'Tea', placeId: place.id},
    };
    for (const [resource, fields] of Object.entries(additions)) {
      const add = ref => admin[resource].save({...fields, ref, retryKey: 'a'});
      const {id} = await add('first');
      const again = await add('second');
      assert.deepEqual([again.id, again.ref], [id, 'second']);
    }
  },

  async 'a curator sees which bookings an edit would touch'({
    curator: {admin},
    place,
    program,
    request,
  }) {
    const booking = await request();
    const affected = async (resource, {id}, changes) =>
      idsOf(await admin.findAffectedBookings({resource, id, changes}));
    assert.deepEqual(await affected('places', place, {closedDates: [DATE]}), [
      booking.id,
    ]);
    assert.deepEqual(
      await affected('places', place, {closedDates: ['2027-04-01']}),
      [],
    );
    assert.deepEqual(await affected('programs', program, {active: false}), [
      booking.id,
    ]);

    await refusedField(
      admin.programs.save({title: 'Tea', placeId: UNKNOWN_ID}),
      'placeId',
    );
    await admin.programs.save({id: program.id, active: false});
    assert.equal((await admin.programs.get(program.id)).active, false);
    assert.deepEqual(
      idsOf(await admin.programs.list({search: place.name, active: false})),
      [program.id],
    );
  },

  async 'a curator invites and removes staff'({
    curator: {admin},
    traveler,
    place,
  }) {
    const invite = (name, fields) =>
      admin.staff.save({
        email: emailOf(name),
        displayName: name,
        placeId: place.id,
        ...fields,
      });
    assert.equal((await invite('Bora')).invited, true);
    await refused(invite('Hana'), 409, 'is_curator');
    await refused(invite('Maya'), 409, 'is_traveler');
    const {id} = await invite('Maya', {confirm: true});
    assert.equal((await admin.staff.list({placeId: place.id})).items.length, 3);
    assert.equal((await admin.staff.get(id)).invited, false);
    await traveler.desk.count();

    await admin.removeStaff(id);
    await refused(admin.staff.get(id), 404, 'not_found');
    await refused(traveler.desk.count(), 403, 'wrong_role');
  },

  async 'a curator oversees bookings and feedback'({
    curator: {admin},
    traveler,
    place,
    request,
    confirm,
  }) {
    await confirm(await request());
    const waiting = await request({partySize: 1});
    const {id} = await traveler.account.sendFeedback({
      category: 'idea',
      text: 'More in Busan',
    });
    const {unanswered, openFeedback} = await admin.getSummary();
    assert.deepEqual([unanswered, openFeedback], [1, 1]);
    assert.deepEqual(
      idsOf(await admin.listBookings({view: 'unanswered', search: place.name})),
      [waiting.id],
    );

    const {totals} = await admin.getOverview({days: 7});
    assert.deepEqual(totals, {requests: 2, confirmRate: 1, answerMinutes: 0});

    await admin.markFeedback({id, handled: true});
    assert.deepEqual(idsOf(await admin.listFeedback({handled: true})), [id]);
  },
};
