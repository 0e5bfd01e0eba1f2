import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));
const HEAP_LIMITS = '--max-semi-space-size=8 --max-old-space-size=512';

/** What finds programs and PostgreSQL. Real settings in the shell must not get through. */
export const shellEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|USER|PG.*)$/.test(name),
  ),
);

/** Runs what `npm start` runs. `listening` gives its address, or null if it ends first. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, [MAIN], {
    env: {
      ...shellEnvironment,
      MALLOC_ARENA_MAX: 2,
      PORT: 0,
      ...environment,
      NODE_OPTIONS: `${HEAP_LIMITS} ${environment?.NODE_OPTIONS ?? ''}`,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const takeAlong = () => child.kill('SIGKILL');
  process.once('exit', takeAlong);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', takeAlong);
    return code ?? signal;
  });

  let output = '';
  const listening = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const [, url] = /listening at (http:[^"]+)"/.exec(text) ?? [];
        if (url) {
          resolve(url);
        }
      });
    }
    ended.then(() => resolve(null));
  });

  return {
    pid: child.pid,
    listening,
    ended,
    output: () => output,
    isSignalled: () => child.killed,
    /** Null where the system keeps no such record. */
    async peakMegabytes() {
      if (process.platform !== 'linux') {
        return null;
      }
      const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
      return Math.round(/VmHWM:\s*(\d+)/.exec(status)[1] / 1024);
    },
    /** Gives the exit code, or the signal that ended it. */
    signal(name) {
      child.kill(name);
      return ended;
    },
  };
}
