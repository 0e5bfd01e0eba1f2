import {Refusal, refusals} from '@ongi/rules/refusals';
import {addMillis, millisOf} from '@ongi/rules/time';
import {sql} from '../database/sql.js';

/** Counts in the database, so a limit holds across servers. */
export function createRateLimits({db, clock, keyring, sweeps}) {
  sweeps.add(() =>
    db.many(sql`delete from rate_limits where resets_at <= ${clock.now()}`),
  );

  return {
    /** Counts one use of a `{name, max, windowMs}` limit, and refuses past it. */
    async spend({name, max, windowMs}, subject) {
      const now = clock.now();
      const {spent, resetsAt} = await db.one(sql`
        insert into rate_limits as held (key, spent, resets_at)
        values (${keyring.digest(name, subject)}, 1, ${addMillis(now, windowMs)})
        on conflict (key) do update set
          spent = case when held.resets_at > ${now} then held.spent + 1 else 1 end,
          resets_at = case when held.resets_at > ${now} then held.resets_at else excluded.resets_at end
        returning spent, resets_at`);
      if (spent > max) {
        const retryAfterSeconds = Math.ceil(
          (millisOf(resetsAt) - millisOf(now)) / 1000,
        );
        throw new Refusal(refusals.tooMany, {retryAfterSeconds});
      }
    },

    /** Takes back one use, for a limit that counts only failures. */
    refund: ({name}, subject) =>
      db.many(sql`
        update rate_limits set spent = greatest(spent - 1, 0)
        where key = ${keyring.digest(name, subject)}`),
  };
}
