import {fileURLToPath} from 'node:url';

/** Where the dev entry is built for browser tests. */
export const DEV_BUILD_DIR =
  process.env.DEV_BUILD_DIR ??
  fileURLToPath(new URL('../.cache/browser', import.meta.url));
