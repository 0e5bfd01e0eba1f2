import {mergeConfig} from 'vite';
import config from '../vite.config.js';
import {DEV_BUILD_DIR} from './buildDir.js';

export default mergeConfig(config, {
  root: import.meta.dirname,
  logLevel: 'warn',
  build: {outDir: DEV_BUILD_DIR, emptyOutDir: true},
});
