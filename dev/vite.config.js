import {mergeConfig} from 'vite';
import config from '../vite.config.js';
import {DEV_BUILD_DIR} from './buildDir.js';
import {standInPage} from './standInApi/page.js';

export default mergeConfig(config, {
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [standInPage()],
  build: {outDir: DEV_BUILD_DIR, emptyOutDir: true},
});
