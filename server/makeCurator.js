import {email as emailField} from '@ongi/rules/fields';
import {appoint} from './admin/people.js';
import {systemClock} from './clock.js';
import {openDatabase} from './database/database.js';
import {migrate} from './database/migrate.js';
import {exitWithAdvice} from './exitWithAdvice.js';
import {readSettings} from './settings.js';

const USAGE = 'Give one e-mail address: npm run curator -- name@example.com';

const [address, ...others] = process.argv.slice(2);
const {data: email} = emailField.safeParse(address);
if (!email || others.length > 0) {
  exitWithAdvice(USAGE);
}

try {
  const {DATABASE_URL} = readSettings(process.env, ['DATABASE_URL']);
  await migrate(DATABASE_URL);
  const db = openDatabase(DATABASE_URL);
  await db.transaction(tx =>
    appoint(tx, {
      email,
      post: {role: 'curator', placeId: null},
      profile: {displayName: 'Curator', createdAt: systemClock.now()},
    }),
  );
  await db.close();
  console.log(
    `${email} is a curator. To set a password, open /app/reset-password on your Ongi server.`,
  );
} catch (error) {
  exitWithAdvice(error);
}
