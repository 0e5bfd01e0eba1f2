import {Refusal, refusals} from '@ongi/rules/refusals';
import {sql} from '../database/sql.js';

/** Gives a token to this sign-in, and takes it from whoever held it before. */
export const registerDevice = (db, sessionId, {token, platform}) =>
  db.transaction(async tx => {
    const session = await tx.one(
      sql`select id from sessions where id = ${sessionId} for no key update`,
    );
    if (!session) {
      throw new Refusal(refusals.signedOut);
    }
    await tx.many(sql`
      delete from push_devices where session_id = ${sessionId} and token <> ${token}`);
    await tx.many(sql`
      insert into push_devices (token, platform, session_id)
      values (${token}, ${platform}, ${sessionId})
      on conflict (token) do update set platform = ${platform}, session_id = ${sessionId}`);
  });

export const findDevice = (db, sessionId, platform) =>
  db.one(sql`
    select token from push_devices where session_id = ${sessionId} and platform = ${platform}`);

export const dropDevice = (db, token) =>
  db.many(sql`delete from push_devices where token = ${token}`);
