const SWEEP_EVERY_MS = 30_000;

/**
 * Work that falls due by the clock. Every server sweeps, so a sweep claims each
 * piece of work with a conditional write.
 */
export function createSweeps({log}) {
  const sweeps = [];
  let timer;
  let round;

  async function runAll() {
    for (const sweep of sweeps) {
      await sweep().catch(error => log.error(error));
    }
  }

  return {
    add: sweep => sweeps.push(sweep),
    runAll,
    start() {
      timer = setInterval(() => {
        round ??= runAll().finally(() => (round = null));
      }, SWEEP_EVERY_MS);
    },
    async stop() {
      clearInterval(timer);
      await round;
    },
  };
}
