import {PROVIDERS, refusalToUnlink} from '@ongi/rules/accounts/methods';
import {readPhone} from '@ongi/rules/accounts/phone';
import {profileSchema} from '@ongi/rules/accounts/profileSchemas';
import {accountProblems, accountRefusals} from '@ongi/rules/accounts/refusals';
import {
  loginSchema,
  newPasswordSchema,
  passwordSchema,
} from '@ongi/rules/accounts/schemas';
import {isLive} from '@ongi/rules/bookings/states';
import {REASONS} from '@ongi/rules/bookings/vocabulary';
import {feedbackSchema} from '@ongi/rules/feedbackSchema';
import {parseInput} from '@ongi/rules/fields';
import {found, invalidFields, Refusal} from '@ongi/rules/refusals';
import {bookingsOf, changeBooking} from './bookingWrites.js';
import {add, call, needsServer, newestFirst} from './calls.js';
import {reviewsOf} from './reviews.js';

const mailedCode = needsServer('A mailed code');
const providerLogin = needsServer('An Apple, Kakao or Naver login');

const profileOf = ({password, savedPlaceIds, blockedIds, ...profile}) => ({
  ...profile,
  authUid: profile.id,
  methods: ['email'],
});

function deleteAccount(context) {
  const {data, user} = context;
  const others = data.users.filter(other => other !== user);
  if (user.role === 'curator' && !others.some(({role}) => role === 'curator')) {
    throw new Refusal(accountRefusals.lastCurator);
  }
  const input = {reason: REASONS.accountDeleted};
  for (const booking of newestFirst(bookingsOf(context))) {
    if (isLive(booking)) {
      changeBooking(context, booking, {action: 'travelerCancel', input});
    }
    Object.assign(booking, {travelerId: null, note: null, preferences: []});
  }
  data.reviews = data.reviews.filter(({travelerId}) => travelerId !== user.id);
  data.feedback = data.feedback.filter(({userId}) => userId !== user.id);
  data.users = others;
  return {};
}

export const auth = {
  about: call('anyone', () => ({
    providers: PROVIDERS,
    operator: {
      name: 'Ongi',
      email: 'hello@ongi.test',
      phone: null,
      address: null,
    },
  })),

  signIn: call('anyone', async ({data, session}, credentials) => {
    const {email, password} = parseInput(loginSchema, credentials);
    const user = data.users.find(each => each.email === email);
    if (user?.password !== password) {
      throw new Refusal(accountRefusals.wrongCredentials);
    }
    await session.start(user);
    return profileOf(user);
  }),

  signInWith: providerLogin,
  requestSignUpCode: mailedCode,
  signUp: mailedCode,
  requestResetCode: mailedCode,
  resetPassword: mailedCode,
};

export const account = {
  get: call('signedIn', ({user}) => profileOf(user)),

  update: call('signedIn', ({user}, fields) => {
    const changes = parseInput(profileSchema, fields);
    if (changes.phone) {
      changes.phone = readPhone(changes.phone, {...user, ...changes}.country);
    }
    return profileOf(Object.assign(user, changes));
  }),

  confirm: call('signedIn', ({user}, method, proof) => {
    if (parseInput(passwordSchema, proof).password !== user.password) {
      throw invalidFields({password: accountProblems.wrongPassword});
    }
    return {};
  }),

  requestEmailCode: mailedCode,
  setEmail: mailedCode,

  setPassword: call('signedIn', ({user}, password) =>
    profileOf(Object.assign(user, parseInput(newPasswordSchema, {password}))),
  ),

  link: providerLogin,

  // Everybody here has just the one method, so it always has to stay.
  unlink: call('signedIn', ({user}, method) => {
    const profile = profileOf(user);
    found(profile.methods.includes(method));
    throw new Refusal(refusalToUnlink(profile, method));
  }),

  previewDeletion: call('signedIn', context => ({
    liveBookings: bookingsOf(context).filter(isLive).length,
    reviews: reviewsOf(context).length,
  })),

  remove: call('signedIn', deleteAccount),

  sendFeedback: call('signedIn', ({data, now, user}, fields) =>
    add(data, 'feedback', {
      ...parseInput(feedbackSchema, fields),
      userId: user.id,
      handled: false,
      createdAt: now,
    }),
  ),
};
