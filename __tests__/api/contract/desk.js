import assert from 'node:assert/strict';
import {at, DATE, idsOf, refused, refusedField} from './world.js';

const only = slot => ({options: [{date: DATE, slots: [slot]}]});

export const deskCases = {
  async 'the inbox groups bookings and shows the visits around a request'({
    staff: {desk},
    traveler,
    place,
    request,
    confirm,
  }) {
    const later = await request(only('18:00'));
    const sooner = await request(only('11:00'));
    const visit = await confirm(await request());
    const declined = await request(only('13:00'));
    const decline = slot =>
      desk.decline({
        id: declined.id,
        reason: 'Fully booked',
        suggestedTimes: [{date: DATE, slot}],
      });
    await refusedField(decline('23:00'), 'suggestedTimes');
    await decline('16:00');

    assert.deepEqual(await desk.count(), {new: 2, upcoming: 1, past: 1});
    assert.deepEqual(idsOf(await desk.list()), [sooner.id, later.id]);
    assert.deepEqual(idsOf(await desk.list({group: 'past'})), [declined.id]);
    assert.equal((await desk.get(sooner.id)).nearbyVisits[0].id, visit.id);

    await confirm(later);
    assert.deepEqual(await traveler.bookings.getAnswerTime(place.id), {
      typicalMinutes: 10,
    });
  },

  async "Today lists the day's visits and finds a later one"({
    staff: {desk},
    clock,
    request,
    confirm,
  }) {
    const {id, code} = await confirm(await request());
    assert.deepEqual(idsOf(await desk.listToday()), []);
    assert.deepEqual(idsOf(await desk.listToday({search: code})), [id]);
    assert.deepEqual(idsOf(await desk.listToday({search: 'maya'})), [id]);
    clock.set(at('09:00'));
    assert.deepEqual(idsOf(await desk.listToday()), [id]);
  },

  async 'a closed date takes no requests and keeps its bookings'({
    staff: {desk},
    request,
  }) {
    const {id} = await request();
    assert.equal((await desk.getClosing(DATE)).bookings[0].id, id);
    await refusedField(desk.closeDate('2027-03-01'), 'date');
    await desk.closeDate(DATE);
    assert.deepEqual((await desk.getAvailability()).closings, [
      {date: DATE, bookingCount: 1},
    ]);
    await refusedField(request(only('12:00')), 'options');
    await desk.reopenDate(DATE);
    await request(only('12:00'));
  },

  async 'a curator answers only for a place with no staff'({
    curator,
    staff,
    request,
  }) {
    const {id} = await request();
    const confirm = () => curator.desk.confirm({id, date: DATE, slot: '10:00'});
    await refused(confirm(), 403, 'place_has_staff');

    const elsewhere = await curator.admin.places.save({
      name: 'Elsewhere',
      category: 'spa',
    });
    const member = await staff.account.get();
    await curator.admin.staff.save({id: member.id, placeId: elsewhere.id});
    await refused(staff.desk.get(id), 404, 'not_found');
    assert.deepEqual(idsOf(await curator.desk.list()), [id]);
    assert.equal((await confirm()).status, 'confirmed');
  },
};
