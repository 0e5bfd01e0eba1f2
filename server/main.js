import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {systemClock} from './clock.js';
import {exitWithAdvice} from './exitWithAdvice.js';
import {readSettings} from './settings.js';
import {startServer} from './startServer.js';

const BROWSER_BUILD_DIR = fileURLToPath(new URL('../dist', import.meta.url));
const SHUTDOWN_GRACE_MS = 20_000;

try {
  const app = await startServer({
    settings: readSettings(process.env),
    clock: systemClock,
    browserBuildDir: existsSync(BROWSER_BUILD_DIR) ? BROWSER_BUILD_DIR : null,
  });
  closeWithGrace({delay: SHUTDOWN_GRACE_MS, logger: app.log}, async ({err}) => {
    if (err) {
      app.log.error(err);
    }
    await app.close();
  });
} catch (error) {
  exitWithAdvice(error);
}
