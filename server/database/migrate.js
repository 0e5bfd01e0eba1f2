import {fileURLToPath} from 'node:url';
import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import {SettingsError} from '../settings.js';
import {createPool, DatabaseUnavailable} from './database.js';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const silent = () => {};

// In any other encoding, Korean text is refused or miscounted.
async function checkEncoding(client) {
  const {rows} = await client.query('show server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    throw new SettingsError(
      'Set DATABASE_URL to a UTF8 database, as made by: createdb -E UTF8 -T template0',
    );
  }
}

export async function migrate(databaseUrl) {
  const pool = createPool(databaseUrl);
  const client = await pool.connect().catch(error => {
    throw new DatabaseUnavailable(error);
  });
  try {
    await checkEncoding(client);
    // Servers that start together take turns, for the job tables as for ours.
    await client.query("select pg_advisory_lock(hashtext('ongi_migrations'))");
    await runMigrations({pgPool: pool, logger: new Logger(() => silent)});
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: silent,
    });
  } finally {
    client.release();
    await pool.end();
  }
}
