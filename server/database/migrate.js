import {fileURLToPath} from 'node:url';
import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import {createPool, DatabaseUnavailable} from './database.js';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
const silent = () => {};

export async function migrate(databaseUrl) {
  const pool = createPool(databaseUrl);
  const client = await pool.connect().catch(error => {
    throw new DatabaseUnavailable(error);
  });
  try {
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
