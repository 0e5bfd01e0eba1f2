import assert from 'node:assert/strict';
import {PASSWORD} from '../../support/accounts.js';
import {emailOf, refused, refusedField} from './world.js';

export const accountCases = {
  async 'signing in opens an account and signing out closes it'({
    connect,
    clock,
  }) {
    const api = connect();
    const events = [];
    api.subscribe(event => events.push(event));
    const email = emailOf('Maya');

    await refused(
      api.auth.signIn({email, password: 'a guess'}),
      401,
      'wrong_credentials',
    );
    await refusedField(
      api.auth.signIn({email: 'maya', password: PASSWORD}),
      'email',
    );
    const user = await api.auth.signIn({
      email: email.toUpperCase(),
      password: PASSWORD,
    });
    assert.deepEqual(await api.account.get(), user);
    assert.deepEqual(events.at(-1), {
      type: 'time',
      serverTime: clock.now().getTime(),
    });
    await api.notifications.registerPushToken({
      token: 'abc123',
      platform: 'ios',
    });

    await api.auth.signOut();
    await api.auth.settleSignOut();
    await refused(api.bookings.list(), 401, 'signed_out');
    assert.deepEqual(events.at(-1), {type: 'expired'});
  },

  async 'each role keeps to its own calls'({traveler, staff, curator}) {
    await refused(traveler.desk.list(), 403, 'wrong_role');
    await refused(staff.admin.getSummary(), 403, 'wrong_role');
    await refused(staff.bookings.request({}), 403, 'wrong_role');
    await refused(curator.desk.listToday(), 403, 'wrong_role');
  },

  async 'a person changes their profile and password'({traveler: {account}}) {
    const changed = await account.update({
      displayName: ' Maya Chen ',
      phone: '415 555 0132',
    });
    assert.deepEqual(
      [changed.displayName, changed.phone],
      ['Maya Chen', '+14155550132'],
    );
    await refusedField(account.update({phone: '12'}), 'phone');
    await refused(account.unlink('email'), 409, 'last_method');

    await refusedField(account.setPassword('short'), 'password');
    await account.setPassword('mugwort and pine');
    await refusedField(
      account.confirm('email', {password: PASSWORD}),
      'password',
    );
    await account.confirm('email', {password: 'mugwort and pine'});
  },

  async 'deleting an account cancels its bookings and leaves no name'({
    traveler,
    staff,
    request,
  }) {
    const {id} = await request({note: 'I have a sore knee'});
    assert.deepEqual(await traveler.account.previewDeletion(), {
      liveBookings: 1,
      reviews: 0,
    });
    await traveler.account.remove();
    const left = await staff.desk.get(id);
    assert.deepEqual(
      [left.status, left.traveler, left.note],
      ['canceled', null, null],
    );
    await refused(traveler.account.get(), 401, 'signed_out');
  },
};
