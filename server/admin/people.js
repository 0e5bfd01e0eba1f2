import {insertUser} from '../accounts/users.js';
import {assignments, sql} from '../database/sql.js';

/**
 * Gives a role to whoever signs in with `email`, or to a new account that has no
 * password yet. An address that a provider merely reported matches nobody.
 * `check(user)` may refuse an account that exists; the rest of `profile` is for a new one.
 */
export async function appoint(tx, {email, post, profile, check}) {
  // Two calls for one new address take turns, so the second finds the first's account.
  await tx.many(
    sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`,
  );
  const user = await tx.one(sql`
    select u.* from users u join sign_in_methods m on m.user_id = u.id
    where m.provider = 'email' and m.subject = ${email} for no key update of u`);
  if (!user) {
    return insertUser(
      tx,
      {...profile, ...post, email},
      {provider: 'email', subject: email},
    );
  }
  check?.(user);
  return tx.one(
    sql`update users set ${assignments(post)} where id = ${user.id} returning *`,
  );
}
