import {repeat} from './repeat.js';

const SWEEP_EVERY_MS = 30_000;

/**
 * Work that falls due by the clock. Every server sweeps, so a sweep claims each
 * piece of work with a conditional write.
 */
export function createSweeps({log}) {
  const sweeps = [];
  let stopRepeating;

  async function runAll() {
    for (const sweep of sweeps) {
      await sweep().catch(error => log.error(error));
    }
  }

  return {
    add: sweep => sweeps.push(sweep),
    runAll,
    start() {
      stopRepeating = repeat(runAll, SWEEP_EVERY_MS);
    },
    stop: () => stopRepeating?.(),
  };
}
