import {setTimeout} from 'node:timers/promises';

const RUSH = {calls: 25, withinMs: 100};
const PAUSE_MS = 250;

/**
 * Gives `giveWay()`, which background work awaits before each step. It pauses only
 * while calls pour in, and briefly, so the work slows down but never stops.
 */
export function watchForRush(app) {
  const arrivals = Array(RUSH.calls).fill(-Infinity);
  app.server.on('request', () => {
    arrivals.shift();
    arrivals.push(performance.now());
  });

  return async () => {
    if (performance.now() - arrivals[0] < RUSH.withinMs) {
      await setTimeout(PAUSE_MS);
    }
  };
}
