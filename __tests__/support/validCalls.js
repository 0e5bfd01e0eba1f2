// A valid call of each route that needs input. A function in it stands for what
// it gives on a stage.
import {randomBytes} from 'node:crypto';
import {basename} from 'node:path';
import {PROVIDERS} from '@ongi/rules/accounts/methods';
import {PASSWORD as password} from './accounts.js';
import {picture} from './reviews.js';
import {dayAhead, NOTE} from './stage.js';

const the = (name, field) => async stage =>
  field ? (await stage.get(name))[field] : stage.get(name);
const at = (name, body) => ({params: {id: the(name, 'id')}, body});
const day = days => stage => dayAhead(stage.server, days);
const fileNameOf = url => async stage => basename(await url(stage));
const sheet = csv => ({form: {mapping: '{}', file: () => Buffer.from(csv)}});
const linked = (provider, then) => stage =>
  stage.link(provider).then(() => then(stage));

const email = the('address');
const placeId = the('place', 'id');
const refreshToken = the('session', 'refreshToken');
const profile = {displayName: 'Maya Chen', country: 'US'};
const review = {rating: 4, text: 'Quiet, and very warm.', photos: []};
const staff = {displayName: 'Jisoo Park', placeId, preferredLanguage: 'ko'};
const photo = {params: {name: fileNameOf(the('photo'))}};
const closing = {params: {date: day(7)}};

const place = {
  name: 'Cedar House',
  category: 'spa',
  highlights: ['Private rooms'],
  lat: 37.57,
  lng: 126.98,
  facts: {tattoos: 'welcome'},
  hours: {mon: null, fri: ['22:00', '06:00']},
  closedDates: [day(30)],
  closedWeeks: [{weekday: 'fri', weeks: [2]}],
  closedHolidays: ['chuseok'],
  published: true,
};

const program = {
  placeId,
  title: 'Mugwort Steam',
  includes: ['Tea'],
  durationMin: 90,
  priceKrw: 80_000,
  concerns: ['fatigue'],
};

const providerCalls = PROVIDERS.flatMap(provider => {
  const proof = stage => stage.proofOf(provider);
  return [
    [`POST /auth/${provider}`, {body: proof}],
    [`POST /me/methods/${provider}`, {body: proof}],
    [`POST /me/confirm/${provider}`, {body: linked(provider, proof)}],
  ];
});

const calls = {
  ...Object.fromEntries(providerCalls),
  'POST /auth/apple/notifications': {
    body: ({server}) =>
      server.standIns.logins.apple.notification('maya', {
        type: 'email-disabled',
      }),
  },
  'POST /auth/signup': {body: {email}},
  'POST /auth/verify': {
    body: {email, code: the('signUpCode'), password, ...profile},
  },
  'POST /auth/forgot': {body: {email: the('guest', 'email')}},
  'POST /auth/reset': {
    body: {email: the('guest', 'email'), code: the('resetCode'), password},
  },
  'POST /auth/login': {body: {email: the('member', 'email'), password}},
  'POST /auth/refresh': {body: {refreshToken}},
  'POST /auth/logout': {body: {refreshToken}},
  'PUT /me': {body: {...profile, phone: '+1 213 373 4253'}},
  'POST /me/confirm/email': {body: {password: the('myPassword')}},
  'POST /me/email/code': {body: {email}},
  'PUT /me/email': {body: {email, code: the('addressCode')}},
  'PUT /me/password': {body: {password}},
  'DELETE /me/methods/:method': {
    params: {method: linked('kakao', () => 'kakao')},
  },
  'PUT /me/push-token': {
    body: {platform: 'ios', token: () => randomBytes(32).toString('hex')},
  },

  'GET /places/:id': at('place'),
  'GET /places/:id/answer-time': at('place'),
  'GET /places/:id/reviews': at('place'),
  'PUT /me/saved-places/:id': at('place'),
  'DELETE /me/saved-places/:id': at('place'),
  'GET /maps/:id/:name': {
    params: {id: placeId, name: fileNameOf(the('placePage', 'mapUrl'))},
  },
  'POST /photos': {form: {file: () => picture().jpeg().toBuffer()}},
  'GET /photos/:name': photo,
  'GET /photos/card/:name': photo,
  'GET /app/*': {params: {'*': 'discover'}},

  'POST /bookings': {
    body: {
      programId: the('program', 'id'),
      options: [{date: day(9), slots: ['10:00', '15:00']}],
      partySize: 2,
      note: NOTE,
      preferences: ['firmPressure'],
    },
  },
  'GET /bookings/:id': at('request'),
  'GET /bookings/:id/place': at('request'),
  'GET /bookings/:id/calendar': at('confirmed'),
  'POST /bookings/:id/cancel': at('confirmed', {reason: 'My plans changed'}),
  'POST /bookings/:id/messages': at('started', {message: 'late10'}),
  'POST /bookings/:id/seen': at('confirmed', {status: 'confirmed'}),

  'GET /staff/bookings/:id': at('request'),
  'POST /staff/bookings/:id/confirm': at('request', {
    date: day(7),
    slot: '10:00',
  }),
  'POST /staff/bookings/:id/decline': at('request', {
    reason: 'Fully booked',
    suggestedTimes: [{date: day(9), slot: '11:00'}],
  }),
  'POST /staff/bookings/:id/complete': at('started'),
  'POST /staff/bookings/:id/cancel': at('confirmed', {reason: 'Flooded'}),
  'PUT /staff/availability': {body: {requestsPaused: true}},
  'GET /staff/closings/:date': closing,
  'PUT /staff/closings/:date': closing,
  'DELETE /staff/closings/:date': closing,

  'POST /reviews': {body: {bookingId: the('completed', 'id'), ...review}},
  'PUT /reviews/:id': at('review', review),
  'DELETE /reviews/:id': at('review'),
  'POST /reviews/:id/report': at('guestReview', {reason: 'spam'}),
  'POST /reviews/:id/block-author': at('guestReview'),
  'DELETE /me/blocked-authors/:id': at('guest'),
  'POST /feedback': {body: {category: 'idea', text: 'More places in Jeju'}},

  'PUT /admin/reviews/:id': at('review', {hidden: true}),
  'DELETE /admin/reviews/:id/reports': at('review'),
  'PUT /admin/feedback/:id': at('feedback', {handled: true}),
  'POST /admin/places': {body: place},
  'GET /admin/places/:id': at('place'),
  'PUT /admin/places/:id': at('place', place),
  'POST /admin/places/:id/preview': at('place', place),
  'POST /admin/places/:id/affected-bookings': {
    params: {id: the('request', 'placeId')},
    body: place,
  },
  'POST /admin/programs': {body: program},
  'GET /admin/programs/:id': at('program'),
  'PUT /admin/programs/:id': at('program', program),
  'POST /admin/programs/:id/affected-bookings': at('program', program),
  'POST /admin/import/places': sheet('name,category\nCedar House,spa'),
  'POST /admin/import/programs': sheet('placeRef,title\ncedar,Mugwort Steam'),
  'POST /admin/staff': {body: {email, ...staff}},
  'GET /admin/staff/:id': at('staff'),
  'PUT /admin/staff/:id': at('staff', staff),
  'DELETE /admin/staff/:id': at('staff'),
};

async function resolve(value, stage) {
  if (typeof value === 'function') {
    return value(stage);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const resolved = Array.isArray(value) ? [] : {};
  for (const [key, part] of Object.entries(value)) {
    resolved[key] = await resolve(part, stage);
  }
  return resolved;
}

/** `{params, query}` and maybe a JSON `body` or a multipart `form`. */
export const validInputOf = (route, stage) =>
  resolve({params: {}, query: {}, ...calls[route.name]}, stage);

export function pathOf({url}, {params, query}, escape = encodeURIComponent) {
  const path = url.replace(/:(\w+)|\*/g, (_, name = '*') =>
    escape(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${escape(value)}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  }
  return form;
}

export const callRoute = (server, route, {token, form, body, ...input}) =>
  server.call(route.method, pathOf(route, input), {
    token,
    body: form ? formOf(form) : body,
  });
