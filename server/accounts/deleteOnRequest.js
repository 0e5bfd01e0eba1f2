// The operator's command for a person who asks to be deleted but cannot sign in.
import {parseArgs} from 'node:util';
import {Refusal} from '@ongi/rules/refusals';
import {systemClock as clock} from '../clock.js';
import {openDatabase} from '../database/database.js';
import {sql} from '../database/sql.js';
import {exitWithAdvice} from '../exitWithAdvice.js';
import {readSettings} from '../settings.js';
import {deleteAccount} from './deletion.js';

const USAGE = `Find an account:  npm run delete-account -- EMAIL-OR-VISIT-CODE
Delete it:        npm run delete-account -- --id ID`;

async function listMatches(db, clue) {
  const matches = await db.many(sql`
    select id, display_name, email, role from users
    where email = ${clue.toLowerCase()}
      or id in (select traveler_id from bookings where code = ${clue.toUpperCase()})`);
  if (matches.length === 0) {
    exitWithAdvice('No account has that address or visit code.');
  }
  console.table(matches);
  console.log(`Nothing was deleted.\n${USAGE}`);
}

async function deleteById(db, id) {
  const user = await db.one(sql`select id from users where id::text = ${id}`);
  if (!user) {
    exitWithAdvice('No account has that id.');
  }
  await deleteAccount({db, clock}, user);
  console.log('The account is deleted.');
}

try {
  const {values, positionals} = parseArgs({
    options: {id: {type: 'string'}},
    strict: false,
  });
  if (!values.id && positionals.length !== 1) {
    exitWithAdvice(USAGE);
  }
  const {DATABASE_URL} = readSettings(process.env, ['DATABASE_URL']);
  const db = openDatabase(DATABASE_URL);
  await (values.id
    ? deleteById(db, values.id)
    : listMatches(db, positionals[0].trim()));
  await db.close();
} catch (error) {
  exitWithAdvice(error instanceof Refusal ? error.message : error);
}
