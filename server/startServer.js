import {buildServer} from './buildServer.js';
import {migrate} from './database/migrate.js';
import {preparePhotoFolder} from './photos/files.js';

/** Migrates, serves, and runs the jobs and sweeps. */
export async function startServer(options) {
  const {DATABASE_URL, HOST, PORT, PHOTO_DIR} = options.settings;
  await migrate(DATABASE_URL);
  const app = await buildServer(options);
  await app.listen({host: HOST, port: PORT});
  await app.jobs.start();
  app.sweeps.start();
  // Bookings do not need the folder, so the server runs without it.
  preparePhotoFolder(PHOTO_DIR).catch(({message}) =>
    app.log.warn(`Set PHOTO_DIR to a folder that can be written (${message}).`),
  );
  return app;
}
