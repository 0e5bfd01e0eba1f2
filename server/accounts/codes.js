// A code is asked for with `{purpose, address}`. The purpose is "signUp",
// "reset", or "newAddress", which also names the `userId` that asked.
import {randomInt} from 'node:crypto';
import {CODE_DIGITS, CODE_MINUTES} from '@ongi/rules/accounts/limits';
import {accountProblems} from '@ongi/rules/accounts/refusals';
import {languageOf} from '@ongi/rules/accounts/roles';
import {invalidFields} from '@ongi/rules/refusals';
import {addMillis, MINUTE_MS} from '@ongi/rules/time';
import {sql} from '../database/sql.js';
import {enqueue} from '../jobs/queue.js';
import {addressTakenLetter, codeLetter} from './letters.js';
import {countingFailures, LIMITS, networkOf} from './limits.js';
import {emailMethod, findMethod} from './methods.js';
import {findUser} from './users.js';

export const MAIL_CODE = 'mail_code';

const MAX_TRIES = 5;

export const wrongCode = () => invalidFields({code: accountProblems.wrongCode});

const newCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

const digestOf = (keyring, {purpose, address, userId}, ...code) =>
  keyring.digest('code', purpose, address, userId, ...code);

/** Does the same work for every address. Only the job looks whether it is known. */
export async function requestCode(app, ip, wanted) {
  const {db, clock, keyring, rateLimits} = app;
  await rateLimits.spend(LIMITS.codesPerAddress, [
    wanted.purpose,
    wanted.address,
  ]);
  await rateLimits.spend(LIMITS.codesPerIp, networkOf(ip));
  const sealed = await keyring.seal(wanted);
  const expiresAt = addMillis(clock.now(), CODE_MINUTES * MINUTE_MS);
  await db.transaction(async tx => {
    const {id} = await tx.one(sql`
      insert into mailed_codes (key, sealed_request, expires_at)
      values (${digestOf(keyring, wanted)}, ${sealed}, ${expiresAt})
      on conflict (key) do update set
        id = excluded.id, sealed_request = excluded.sealed_request,
        code_digest = null, tries = 0, expires_at = excluded.expires_at
      returning id`);
    await enqueue(tx, MAIL_CODE, {id});
  });
}

/** The job. It draws the code itself, so that only the code's HMAC is ever stored. */
export async function mailCode({db, clock, keyring, mailer, settings}, {id}) {
  const waiting = await db.one(sql`
    select sealed_request from mailed_codes
    where id = ${id} and sealed_request is not null and expires_at > ${clock.now()}`);
  if (!waiting) {
    return;
  }
  const wanted = await keyring.unseal(waiting.sealedRequest);
  const {purpose, address} = wanted;
  const holder = await findMethod(db, emailMethod(address));
  const language = languageOf(
    await findUser(db, holder?.userId ?? wanted.userId ?? null),
  );

  if (purpose === 'reset' ? holder : !holder) {
    const code = newCode();
    await db.many(sql`
      update mailed_codes set code_digest = ${digestOf(keyring, wanted, code)} where id = ${id}`);
    await mailer.send(address, codeLetter(language, purpose, code));
  } else if (holder) {
    await mailer.send(address, addressTakenLetter(language, settings, address));
  }
  await db.many(
    sql`update mailed_codes set sealed_request = null where id = ${id}`,
  );
}

/** Refuses a wrong code. Gives `spend(tx)`, which uses it up along with its change. */
export const checkCode = (app, ip, wanted, code) =>
  countingFailures(app, {ip}, async () => {
    const {db, clock, keyring} = app;
    const mailed = await db.one(sql`
      update mailed_codes set tries = tries + 1
      where key = ${digestOf(keyring, wanted)} and tries < ${MAX_TRIES} and expires_at > ${clock.now()}
      returning id, code_digest = ${digestOf(keyring, wanted, code)} as matches`);
    if (!mailed?.matches) {
      throw wrongCode();
    }
    return async function spend(tx) {
      const unspent = await tx.one(
        sql`delete from mailed_codes where id = ${mailed.id} returning id`,
      );
      if (!unspent) {
        throw wrongCode();
      }
    };
  });

export const dropExpiredCodes = ({db, clock}) =>
  db.many(sql`delete from mailed_codes where expires_at <= ${clock.now()}`);
