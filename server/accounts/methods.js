// A method is `{provider, subject}` with, at will, `passwordHash`,
// `reportedEmail` and `revocationSecret`. Lock its user before changing one.
import {lockName} from '../database/locks.js';
import {assignments, insertion, sql} from '../database/sql.js';
import {enqueue} from '../jobs/queue.js';

export const REVOKE_LINK = 'revoke_provider_link';

export const emailMethod = address => ({provider: 'email', subject: address});

export const findMethod = (db, {provider, subject}) =>
  db.one(sql`
    select user_id, password_hash from sign_in_methods
    where provider = ${provider} and subject = ${subject}`);

/** Finds a method and locks its user. One that is free stays free for this transaction. */
export async function claimMethod(tx, {provider, subject}) {
  await lockName(tx, `${provider} ${subject}`);
  await tx.many(sql`
    select 1 from users u join sign_in_methods m on m.user_id = u.id
    where m.provider = ${provider} and m.subject = ${subject} for no key update of u`);
  return findMethod(tx, {provider, subject});
}

// Mail goes to the address that we verified, or else to one that a provider did.
const chooseMailAddress = (tx, userId) =>
  tx.many(sql`
    update users set email = (
      select coalesce(min(subject) filter (where provider = 'email'), min(reported_email))
      from sign_in_methods where user_id = ${userId}
    ) where id = ${userId}`);

/** Adds a method, or changes the given fields of the user's method of that kind. */
export async function saveMethod(tx, userId, method) {
  await tx.many(sql`
    insert into sign_in_methods ${insertion({...method, userId})}
    on conflict (user_id, provider) do update set ${assignments(method)}`);
  await chooseMailAddress(tx, userId);
}

/** The provider hears of it from a job, so its outage holds nothing up. */
export async function removeMethod(tx, userId, provider) {
  const {revocationSecret} = await tx.one(sql`
    delete from sign_in_methods where user_id = ${userId} and provider = ${provider}
    returning revocation_secret`);
  if (revocationSecret) {
    await enqueue(tx, REVOKE_LINK, {provider, sealed: revocationSecret});
  }
  await chooseMailAddress(tx, userId);
}

export async function revokeLink({db, keyring, providers}, {provider, sealed}) {
  const {subject, grant} = await keyring.unseal(sealed);
  const isLinkedAgain = await findMethod(db, {provider, subject});
  if (!isLinkedAgain) {
    await providers.revoke(provider, {subject, grant});
  }
}
