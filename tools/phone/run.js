import {execFileSync} from 'node:child_process';

/** Gives what the program prints, and throws with all of it when it fails. */
export const run = (program, ...args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const npx = (...args) => run('npx', '--no-install', ...args);
