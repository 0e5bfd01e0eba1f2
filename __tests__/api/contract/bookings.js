import assert from 'node:assert/strict';
import {TEST_START} from '../../support/clock.js';
import {eventually} from '../../support/eventually.js';
import {at, DATE, refused, refusedField} from './world.js';

const reason = 'Fully booked';

const actionsOf = ({traveler, staff, curator, clock}) => ({
  confirm: id => staff.desk.confirm({id, date: DATE, slot: '10:00'}),
  decline: id => staff.desk.decline({id, reason}),
  complete(id) {
    clock.set(at('10:00'));
    return staff.desk.complete({id}).finally(() => clock.set(TEST_START));
  },
  staffCancel: id => staff.desk.cancel({id, reason}),
  curatorCancel: id => curator.desk.cancel({id, reason}),
  travelerCancel: id => traveler.bookings.cancel({id, reason}),
});

const cancellable = {curatorCancel: 'canceled', travelerCancel: 'canceled'};

const STATES = {
  request: {
    way: [],
    allows: {confirm: 'confirmed', decline: 'canceled', ...cancellable},
  },
  confirmed: {
    way: ['confirm'],
    allows: {complete: 'completed', staffCancel: 'canceled', ...cancellable},
  },
  completed: {way: ['confirm', 'complete'], allows: {}},
  canceled: {way: ['decline'], allows: {}},
};

const transitionCases = Object.entries(STATES).map(
  ([status, {way, allows}]) => [
    `a booking in the status "${status}" takes only its own actions`,
    async world => {
      const actions = actionsOf(world);
      for (const [index, [name, act]] of Object.entries(actions).entries()) {
        const slots = ['10:00', `${12 + index}:00`];
        const {id} = await world.request({options: [{date: DATE, slots}]});
        for (const step of way) {
          await actions[step](id);
        }
        if (allows[name]) {
          assert.equal((await act(id)).status, allows[name]);
        } else {
          await refused(act(id), 409, 'already_updated');
        }
        assert.equal(
          (await world.staff.desk.get(id)).status,
          allows[name] ?? status,
        );
      }
    },
  ],
);

export const bookingCases = {
  ...Object.fromEntries(transitionCases),

  async 'an action at the wrong time or without its reason is refused'({
    traveler,
    staff,
    clock,
    request,
    confirm,
  }) {
    const booking = await request();
    const {id} = booking;
    clock.set(at('10:30'));
    await refusedField(confirm(booking), 'slot');
    await confirm(booking, {slot: '15:00'});
    await refused(staff.desk.complete({id}), 400, 'not_started');
    await refusedField(staff.desk.cancel({id, reason: 'No-show'}), 'reason');
    await refusedField(traveler.bookings.cancel({id}), 'reason');
    await refused(
      traveler.bookings.cancel({id, expectedStatus: 'request'}),
      409,
      'already_updated',
    );
  },

  async 'an unanswered request lapses, and is news until it is seen'({
    traveler,
    clock,
    request,
    confirm,
  }) {
    const booking = await request();
    const {id} = booking;
    clock.set(at('16:00'));
    const {status, canceledBy, history} = await traveler.bookings.get(id);
    assert.deepEqual(
      [status, canceledBy, history.at(-1).kind],
      ['canceled', null, 'lapsed'],
    );
    await refused(confirm(booking), 409, 'already_updated');
    assert.deepEqual(await traveler.bookings.countUnseen(), {count: 1});
    assert.deepEqual(
      await traveler.bookings.markSeen({id, status: 'request'}),
      {count: 1},
    );
    assert.deepEqual(await traveler.bookings.markSeen({id, status}), {
      count: 0,
    });
  },

  async 'a traveler messages the desk on the day of the visit'({
    traveler,
    staff,
    clock,
    request,
    confirm,
  }) {
    const {id} = await confirm(await request());
    const send = () => traveler.bookings.sendMessage({id, message: 'late10'});
    await refused(send(), 409, 'not_visit_day');
    clock.set(at('09:50'));
    await send();
    assert.equal((await staff.desk.get(id)).lastMessage, 'late10');
  },

  async 'a listener hears that its booking has changed'({
    traveler,
    request,
    confirm,
  }) {
    const events = [];
    const stop = traveler.notifications.listen(event => events.push(event));
    try {
      await eventually(() =>
        assert.deepEqual(events, [
          {type: 'ready', role: 'traveler', placeId: null},
        ]),
      );
      const {id} = await confirm(await request());
      const change = {type: 'booking', id};
      await eventually(() =>
        assert.deepEqual(events.slice(1), [change, change]),
      );
    } finally {
      stop();
    }
  },
};
