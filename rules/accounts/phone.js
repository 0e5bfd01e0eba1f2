import {parsePhoneNumberFromString as parse} from 'libphonenumber-js';
import {invalidFields} from '../refusals.js';
import {accountProblems} from './refusals.js';

/**
 * A number in E.164, however it was typed. One without a country code is read
 * as dialled at home, or else as Korean (a travel SIM) or as lacking only its +.
 */
export function readPhone(typed, homeCountry) {
  const text = typed.normalize('NFKC').replace(/^\(\+/, '+(');
  const withCountryCode = text.replace(/^(\+|00)?/, '+');
  const [atHome, ...elsewhere] = [
    parse(text, {defaultCountry: homeCountry ?? undefined, extract: false}),
    parse(text, {defaultCountry: 'KR', extract: false}),
    parse(withCountryCode, {extract: false}),
  ];
  // Only a single leading 0 makes the Korean reading the likelier one.
  const readings = /^0[^0]/.test(text) ? elsewhere : elsewhere.reverse();
  const number =
    [atHome, ...readings].find(reading => reading?.isValid()) ?? atHome;
  if (!number?.isPossible()) {
    throw invalidFields({phone: accountProblems.notAPhone});
  }
  return number.number;
}

/** "+82 10 1234 5678" */
export const formatPhone = phone =>
  parse(phone)?.formatInternational() ?? phone;
