// Each lock is held until its transaction ends.
import {sql} from './sql.js';

/** Makes transactions that give the same `name` take turns. */
export const lockName = (tx, name) =>
  tx.many(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** Gives undefined when the account is gone. */
export const lockUserRow = (tx, userId) =>
  tx.one(sql`select id from users where id = ${userId} for no key update`);
