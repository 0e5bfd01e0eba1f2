import {languageOf} from '@ongi/rules/accounts/roles';
import {enqueue} from '../jobs/queue.js';
import {addressChangedLetter} from './letters.js';

export const TELL_OLD_ADDRESS = 'tell_old_address';

/** Takes the user as they were. No row keeps the old address, so the job has it, encrypted. */
export const tellOldAddressAfter = async (tx, keyring, user) =>
  enqueue(tx, TELL_OLD_ADDRESS, {
    sealed: await keyring.seal(user.email),
    language: languageOf(user),
  });

export const tellOldAddress = async (
  {keyring, mailer, settings},
  {sealed, language},
) =>
  mailer.send(
    await keyring.unseal(sealed),
    addressChangedLetter(language, settings),
  );
