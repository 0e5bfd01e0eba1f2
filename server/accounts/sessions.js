import {hash, randomBytes} from 'node:crypto';
import {RECENT_SIGN_IN_MINUTES} from '@ongi/rules/accounts/limits';
import {accountRefusals} from '@ongi/rules/accounts/refusals';
import {Refusal} from '@ongi/rules/refusals';
import {addMillis, DAY_MS, millisOf, MINUTE_MS} from '@ongi/rules/time';
import {batched} from '../database/batches.js';
import {sql} from '../database/sql.js';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
export const SESSION_IDLE_MS = 180 * DAY_MS;

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = token => hash('sha256', token, 'buffer');

async function issueTokens(db, {sessionId, parentHash = null, now}) {
  const tokens = {accessToken: newToken(), refreshToken: newToken()};
  await db.many(sql`
    with access as (
      insert into access_tokens (hash, session_id, expires_at)
      values (${hashOf(tokens.accessToken)}, ${sessionId}, ${addMillis(now, ACCESS_TOKEN_MS)})
    )
    insert into refresh_tokens (hash, session_id, parent_hash)
    values (${hashOf(tokens.refreshToken)}, ${sessionId}, ${parentHash})`);
  return tokens;
}

export async function startSession({db, clock}, userId) {
  const now = clock.now();
  const {id} = await db.one(sql`
    insert into sessions (user_id, signed_in_at, expires_at)
    values (${userId}, ${now}, ${addMillis(now, SESSION_IDLE_MS)})
    returning id`);
  return issueTokens(db, {sessionId: id, now});
}

/**
 * Trades a refresh token for new tokens, or gives null. A token works again
 * until a successor is used, as its reply may have been lost; after that, using
 * it means that two parties hold the session, which therefore ends.
 */
export const renewSession = ({db, clock}, refreshToken) =>
  db.transaction(async tx => {
    const now = clock.now();
    const tokenHash = hashOf(refreshToken);
    const session = await tx.one(sql`
      update sessions s set
        last_used_refresh_hash = t.hash,
        expires_at = ${addMillis(now, SESSION_IDLE_MS)}
      from refresh_tokens t
      where t.hash = ${tokenHash} and s.id = t.session_id and s.expires_at > ${now}
        and coalesce(s.last_used_refresh_hash, t.hash) in (t.hash, t.parent_hash)
      returning s.id, s.user_id`);
    if (!session) {
      await endSession({db: tx}, refreshToken);
      return null;
    }
    await tx.many(sql`
      delete from access_tokens where session_id = ${session.id} and expires_at <= ${now}`);
    const tokens = await issueTokens(tx, {
      sessionId: session.id,
      parentHash: tokenHash,
      now,
    });
    return {userId: session.userId, tokens};
  });

export const endSession = ({db}, refreshToken) =>
  db.many(sql`
    delete from sessions
    where id = (select session_id from refresh_tokens where hash = ${hashOf(refreshToken)})`);

/** Signs a person out everywhere, or everywhere but in `keptSessionId`. */
export const endSessionsOf = (db, userId, keptSessionId = null) =>
  db.many(sql`
    delete from sessions where user_id = ${userId} and id is distinct from ${keptSessionId}`);

export const endIdleSessions = ({db, clock}) =>
  db.many(sql`delete from sessions where expires_at <= ${clock.now()}`);

const findTokenHolder = batched((db, hashes) =>
  db.many(sql`
    select holder.* from unnest(${hashes}::bytea[]) with ordinality as asked (hash, nth)
    left join lateral (
      select u.id, u.role, u.place_id, t.session_id, s.signed_in_at, t.expires_at
      from access_tokens t
      join sessions s on s.id = t.session_id
      join users u on u.id = s.user_id
      where t.hash = asked.hash limit 1
    ) holder on true
    order by nth`),
);

export async function findCaller({db, clock}, accessToken) {
  const {expiresAt, ...caller} = await findTokenHolder(db, hashOf(accessToken));
  return caller.id && millisOf(expiresAt) > millisOf(clock.now())
    ? caller
    : null;
}

export const markSignedInAgain = ({db, clock}, sessionId) =>
  db.many(
    sql`update sessions set signed_in_at = ${clock.now()} where id = ${sessionId}`,
  );

/** A route's `preHandler`, for changes that an unattended phone must not allow. */
export async function requireRecentSignIn({server, user}) {
  const goodUntil = addMillis(
    user.signedInAt,
    RECENT_SIGN_IN_MINUTES * MINUTE_MS,
  );
  if (server.clock.now() > goodUntil) {
    throw new Refusal(accountRefusals.signInAgain);
  }
}
