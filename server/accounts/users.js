import {insertion, sql} from '../database/sql.js';

export const findUser = (db, id) =>
  db.one(sql`select * from users where id = ${id}`);

/** Makes a profile with its first sign-in method. Call it in a transaction. */
export async function insertUser(tx, profile, method) {
  const user = await tx.one(
    sql`insert into users ${insertion(profile)} returning *`,
  );
  await tx.many(
    sql`insert into sign_in_methods ${insertion({...method, userId: user.id})}`,
  );
  return user;
}
