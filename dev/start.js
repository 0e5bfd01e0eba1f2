import {homedir} from 'node:os';
import {join} from 'node:path';
import closeWithGrace from 'close-with-grace';
import {createServer} from 'vite';
import {buildServer} from '../server/buildServer.js';
import {systemClock as clock} from '../server/clock.js';
import {migrate} from '../server/database/migrate.js';
import {exitWithAdvice} from '../server/exitWithAdvice.js';
import {readSettings} from '../server/settings.js';
import {ensureDatabase} from './databases.js';
import {loadSampleData} from './sample/load.js';
import {TEST_LOGINS, TEST_PASSWORD} from './sample/logins.js';
import {STAND_IN_HOST, standInPage} from './standInApi/page.js';
import {startStandIns} from './standIns/index.js';

const HOST = '127.0.0.1';
const {PORT = '4100', DEV_DATABASE = 'ongi_dev'} = process.env;
const publicUrl = `http://${HOST}:${PORT}`;

async function startApi(standIns) {
  const settings = readSettings({
    SECRET: 'for local development only, never for production',
    PUBLIC_URL: publicUrl,
    // The database outlives a clone, so its photos must too.
    PHOTO_DIR: join(homedir(), '.cache', 'ongi', DEV_DATABASE),
    MAP_TILES: process.env.MAP_TILES,
    LOG_LEVEL: 'warn',
    DATABASE_URL: await ensureDatabase(DEV_DATABASE),
    ...standIns.environment,
  });
  await migrate(settings.DATABASE_URL);
  const app = await buildServer({settings, clock});
  standIns.addRoutesTo(app);
  await app.listen({host: HOST, port: 0});
  await loadSampleData(app);
  await app.jobs.start();
  app.sweeps.start();
  return app;
}

/** Vite serves the app and passes the rest on, so both share one address. */
async function startBrowserApp(apiUrl) {
  const vite = await createServer({
    configFile: join(import.meta.dirname, 'vite.config.js'),
    plugins: [standInPage()],
    server: {
      host: HOST,
      port: Number(PORT),
      strictPort: true,
      proxy: {'^/(?!app(/|$)|$)': {target: apiUrl, ws: true}},
    },
  });
  return vite.listen();
}

function printWelcome() {
  const logins = TEST_LOGINS.map(
    ({email, about}) => `  ${email.padEnd(22)}${about}`,
  );
  console.log(`
Ongi is running at ${publicUrl}/app/
Its e-mails arrive at ${publicUrl}/dev/mail
Its pushes are listed at ${publicUrl}/dev/push
It runs on the stand-in API at http://${STAND_IN_HOST}:${PORT}/app/

Test logins, all with the password "${TEST_PASSWORD}":
${logins.join('\n')}
`);
}

try {
  console.log(
    'Starting Ongi. The first start also draws and loads the sample data.',
  );
  const standIns = await startStandIns({clock});
  standIns.push.grantsPermission = true;
  const api = await startApi(standIns);
  const browserApp = await startBrowserApp(api.listeningOrigin);
  printWelcome();
  closeWithGrace(async ({err}) => {
    if (err) {
      console.error(err);
    }
    await browserApp.close();
    await api.close();
    await standIns.close();
  });
} catch (error) {
  exitWithAdvice(error);
}
