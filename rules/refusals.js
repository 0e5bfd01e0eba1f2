import {formatNumber} from './format.js';

/** A "no" meant for the user: the server sends it, and the API client throws it. */
export class Refusal extends Error {
  /** `details` join the reply's body, as `fields` does. */
  constructor({status, code, message}, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}

export const refusal = (status, code, message) => ({status, code, message});

export const refusals = {
  offline: refusal(0, 'offline', "You're offline – try again"),
  invalid: refusal(400, 'invalid', 'Some details need another look'),
  signedOut: refusal(401, 'signed_out', 'Sign in to continue'),
  wrongRole: refusal(403, 'wrong_role', 'This is not open to your account'),
  notFound: refusal(404, 'not_found', "We couldn't find that"),
  tooLarge: refusal(413, 'too_large', 'That is too large to send'),
  tooMany: refusal(
    429,
    'too_many',
    'Too many tries. Wait a while, then try again',
  ),
  broken: refusal(
    500,
    'server_error',
    'Something went wrong on our side. Try again',
  ),
  unavailable: refusal(
    503,
    'unavailable',
    'Ongi is unavailable just now. Try again in a moment',
  ),
};

/** `fields` maps a field's dotted path to what is wrong with it. */
export const invalidFields = fields => new Refusal(refusals.invalid, {fields});

/** Passes a record through, or refuses with 404 when there is none. */
export function found(record) {
  if (!record) {
    throw new Refusal(refusals.notFound);
  }
  return record;
}

export const fieldProblems = {
  required: 'Fill this in',
  notText: 'Remove the characters that are not text',
  notAChoice: 'Pick one of the listed choices',
  notAnId: 'This is not a valid id',
  notADate: 'Enter a real date as YYYY-MM-DD',
  notATime: 'Enter a time as HH:mm',
  notAnEmail: 'Enter an e-mail address like name@example.com',
  tooShort: min => `Use at least ${min} characters`,
  tooLong: max => `Use at most ${formatNumber(max)} characters`,
  tooManyItems: max => `Add at most ${max}`,
  outOfRange: (min, max) =>
    `Enter a whole number from ${min} to ${formatNumber(max)}`,
};
