import {Refusal, refusals} from '@ongi/rules/refusals';
import {lockUserRow} from '../database/locks.js';
import {insertion, sql} from '../database/sql.js';

/** A profile as the API gives it to its owner. */
export const findUser = (db, id) =>
  db.one(sql`
    select id, id as auth_uid, role, display_name, email, country, phone,
      preferred_language, place_id, created_at,
      array(
        select provider from sign_in_methods where user_id = users.id
        order by provider <> 'email', provider
      ) as methods
    from users where id = ${id}`);

/** Every change to an account starts here, so changes and deletion take turns. */
export async function lockUser(tx, id) {
  await lockUserRow(tx, id);
  const user = await findUser(tx, id);
  if (!user) {
    throw new Refusal(refusals.signedOut);
  }
  return user;
}

/** Runs `change(tx, user)` on the locked account, and gives the profile after it. */
export const changeUser = (db, id, change) =>
  db.transaction(async tx => {
    await change(tx, await lockUser(tx, id));
    return findUser(tx, id);
  });

/** Makes a profile with its first sign-in method. Call it in a transaction. */
export async function insertUser(tx, profile, method) {
  const {id} = await tx.one(
    sql`insert into users ${insertion(profile)} returning id`,
  );
  await tx.many(
    sql`insert into sign_in_methods ${insertion({...method, userId: id})}`,
  );
  return findUser(tx, id);
}
