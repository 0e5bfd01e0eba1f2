import {buildServer} from './buildServer.js';
import {migrate} from './database/migrate.js';

/** Migrates, serves, and runs the jobs and sweeps. */
export async function startServer(options) {
  const {DATABASE_URL, HOST, PORT} = options.settings;
  await migrate(DATABASE_URL);
  const app = await buildServer(options);
  await app.ready();
  await app.jobs.start();
  app.sweeps.start();
  await app.listen({host: HOST, port: PORT});
  return app;
}
