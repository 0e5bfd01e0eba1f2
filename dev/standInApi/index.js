import {mayAccess} from '@ongi/rules/accounts/roles';
import {bookingRefusals} from '@ongi/rules/bookings/refusals';
import {Refusal, refusals} from '@ongi/rules/refusals';
import {withinTimeout} from '../../src/api/transport.js';
import {account, auth} from './account.js';
import {admin} from './admin/index.js';
import {bookings} from './bookings.js';
import {lapseOverdue} from './bookingWrites.js';
import {call, needsServer, withId} from './calls.js';
import {desk} from './desk.js';
import {createLive} from './live.js';
import {places} from './places.js';
import {reviews} from './reviews.js';

const SIGNED_IN_AS = 'standInUserId';

const spreadsheet = needsServer('A spreadsheet');

const CALLS = {
  auth,
  account,
  places,
  bookings,
  desk,
  notifications: {
    registerPushToken: call('signedIn', () => ({})),
    getCalendarFile: needsServer('A calendar file'),
  },
  reviews,
  photos: {upload: needsServer('Keeping a photo')},
  admin,
  sheets: {send: spreadsheet, download: spreadsheet},
};

// As over HTTP, neither side gets hold of the other's objects.
const overTheWire = value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

const functionsOf = (calls, perform) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, each]) => [
      name,
      each.run ? (...args) => perform(each, args) : functionsOf(each, perform),
    ]),
  );

/**
 * A server in memory. `connect` takes what `createApi` takes and gives the same
 * functions. docs/stand-in-api.md says what each of the `switches` does.
 */
export function createStandIn({data, clock, afterCall}) {
  const switches = {
    timeout: false,
    offline: false,
    unauthorized: false,
    conflict: false,
  };
  const live = createLive(switches);

  function connect({serverUrl, storage}) {
    const listeners = new Set();
    const emit = event => listeners.forEach(listener => listener(event));
    const session = {
      start: ({id}) => storage.setItem(SIGNED_IN_AS, id),
      end: () => storage.removeItem(SIGNED_IN_AS),
    };

    async function admit(access) {
      const user = withId(data.users, await storage.getItem(SIGNED_IN_AS));
      if (!user || switches.unauthorized) {
        await session.end();
        emit({type: 'expired'});
        throw new Refusal(refusals.signedOut);
      }
      if (!mayAccess(user, access)) {
        throw new Refusal(refusals.wrongRole);
      }
      return user;
    }

    async function answer({access, run, isContested}, args) {
      const now = clock.now();
      emit({type: 'time', serverTime: now.getTime()});
      const user = access === 'anyone' ? null : await admit(access);
      if (isContested && switches.conflict) {
        throw new Refusal(bookingRefusals.alreadyUpdated);
      }
      const {announce} = live;
      const context = {data, now: now.toISOString(), user, session, announce};
      lapseOverdue(context);
      const reply = await run(context, ...args.map(overTheWire));
      afterCall?.();
      return overTheWire(reply) ?? '';
    }

    async function perform(...request) {
      if (switches.offline) {
        throw new Refusal(refusals.offline);
      }
      const reply = answer(...request);
      const never = () => new Promise(() => {});
      return switches.timeout
        ? withinTimeout(() => reply.then(never, never))
        : reply;
    }

    const api = functionsOf(CALLS, perform);
    return {
      ...api,
      serverUrl,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      auth: {...api.auth, signOut: session.end, settleSignOut: async () => {}},
      notifications: {
        ...api.notifications,
        listen: onEvent => live.listen(api.account.get(), onEvent),
      },
    };
  }

  return {switches, connect};
}
