import {claimMethod, emailMethod} from '../accounts/methods.js';
import {findUser, insertUser} from '../accounts/users.js';
import {assignments, sql} from '../database/sql.js';

/**
 * Gives a role to whoever signs in with `email`, or to a new account that has no
 * password yet. An address that a provider merely reported matches nobody.
 * `check(user)` may refuse an account that exists; the rest of `profile` is for a new one.
 */
export async function appoint(tx, {email, post, profile, check}) {
  const method = emailMethod(email);
  const held = await claimMethod(tx, method);
  if (!held) {
    return insertUser(tx, {...profile, ...post, email}, method);
  }
  check?.(await findUser(tx, held.userId));
  return tx.one(
    sql`update users set ${assignments(post)} where id = ${held.userId} returning *`,
  );
}
