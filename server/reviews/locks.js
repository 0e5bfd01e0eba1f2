import {Refusal, refusals} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';

// Writes lock the person, then reviews and their reports, then places, so they never deadlock.

export const lockUser = (tx, userId) =>
  tx.one(sql`select id from users where id = ${userId} for no key update`);

/** A transaction that takes turns with the person's others, and with their deletion. */
export const transactionOf = (db, user, work) =>
  db.transaction(async tx => {
    if (!(await lockUser(tx, user.id))) {
      throw new Refusal(refusals.signedOut);
    }
    return work(tx);
  });
