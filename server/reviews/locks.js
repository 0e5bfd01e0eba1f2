import {Refusal, refusals} from '@ongi/rules/refusals';
import {lockUserRow} from '../database/locks.js';

// Writes lock the person, then reviews and their reports, then places, so they never deadlock.

/** A transaction that takes turns with the person's others, and with their deletion. */
export const transactionOf = (db, user, work) =>
  db.transaction(async tx => {
    if (!(await lockUserRow(tx, user.id))) {
      throw new Refusal(refusals.signedOut);
    }
    return work(tx);
  });
