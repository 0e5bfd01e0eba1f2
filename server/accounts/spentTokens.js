import {hash} from 'node:crypto';
import {sql} from '../database/sql.js';

/** True only the first time that a value is seen. */
export async function spendOnce(db, value, expiresAt) {
  const spent = await db.many(sql`
    insert into spent_tokens (digest, expires_at)
    values (${hash('sha256', value, 'buffer')}, ${expiresAt})
    on conflict do nothing returning 1`);
  return spent.length === 1;
}

export const dropExpiredTokens = ({db, clock}) =>
  db.many(sql`delete from spent_tokens where expires_at < ${clock.now()}`);
