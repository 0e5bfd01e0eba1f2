import {accountRefusals} from './refusals.js';
import {mayAccess} from './roles.js';

export const PROVIDER_NAMES = {apple: 'Apple', kakao: 'Kakao', naver: 'Naver'};

export const PROVIDERS = Object.keys(PROVIDER_NAMES);

export const SIGN_IN_METHODS = ['email', ...PROVIDERS];

/** Why a linked method has to stay, or null when it may go. */
export function refusalToUnlink(user, method) {
  if (user.methods.length === 1) {
    return accountRefusals.lastMethod;
  }
  return method === 'email' && mayAccess(user, 'desk')
    ? accountRefusals.deskNeedsEmail
    : null;
}
