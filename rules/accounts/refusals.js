import {refusal} from '../refusals.js';
import {CODE_DIGITS} from './limits.js';

export const accountRefusals = {
  wrongCredentials: refusal(
    401,
    'wrong_credentials',
    'That e-mail and password do not match',
  ),
  signInAgain: refusal(
    403,
    'recent_sign_in_needed',
    'Sign in again to confirm that it is you',
  ),
  otherPerson: refusal(
    403,
    'other_identity',
    'That is not the account linked to this profile',
  ),
  providerOff: refusal(
    404,
    'provider_not_offered',
    'This way to sign in is not offered',
  ),
  linkedElsewhere: refusal(
    409,
    'linked_elsewhere',
    'That account already signs in to another Ongi profile',
  ),
  alreadyLinked: refusal(
    409,
    'already_linked',
    'Another account of this kind is linked. Unlink it first',
  ),
  lastMethod: refusal(
    409,
    'last_method',
    'This is your only way to sign in. To unlink it, link another first',
  ),
  deskNeedsEmail: refusal(
    409,
    'desk_needs_email',
    'Requests are sent to this address, so it stays linked',
  ),
  noEmailMethod: refusal(
    409,
    'no_email_method',
    'Add an e-mail address before you set a password',
  ),
  lastCurator: refusal(
    409,
    'last_curator',
    'You are the only curator. Have another one added before you leave',
  ),
};

/** Each takes the provider's name. */
export const providerRefusals = {
  unfinished: name =>
    refusal(
      0,
      'provider_unfinished',
      `The ${name} login did not finish. Check your connection and try again`,
    ),
  refused: name =>
    refusal(
      401,
      'provider_refused',
      `${name} did not confirm this sign-in. Try again`,
    ),
  down: name =>
    refusal(
      503,
      'provider_unavailable',
      `${name} is not answering just now. Try again in a moment`,
    ),
};

export const accountProblems = {
  notACode: `Enter the ${CODE_DIGITS} digits from the e-mail`,
  wrongCode:
    'That code is wrong or has expired. Check the newest e-mail, or send a new code',
  wrongPassword: 'That is not your password',
  notAToken: 'This is not a token',
  notACountry: 'Pick a country from the list',
  notALanguage: 'Pick a language from the list',
  notAPhone: 'Enter a number with its country code, like +1 415 555 0132',
};
