import {setTimeout} from 'node:timers/promises';
import {createTurns} from '@ongi/rules/turns';

const MOMENT_MS = 100;
const CALLS_IN_A_RUSH = 25;
const LATE_MS = 250;
const TRICKLE_MS = 100;

const isRecent = instant => performance.now() - instant < MOMENT_MS;

/**
 * Telling of a booking takes many times the work of storing it, and a long queue
 * slows every fetch from it. So new messages are made at a trickle
 * while calls pour in to `httpServer` or earlier messages leave late.
 */
export function createPace(httpServer) {
  const arrivals = Array(CALLS_IN_A_RUSH).fill(-Infinity);
  const inTurn = createTurns();
  let lastLate = -Infinity;
  httpServer.on('request', () => {
    arrivals.shift();
    arrivals.push(performance.now());
  });

  return {
    /** Wraps a task that sends a message. */
    watching:
      send =>
      (notice, {job}) => {
        if (job.locked_at - job.run_at > LATE_MS) {
          lastLate = performance.now();
        }
        return send(notice);
      },
    async giveWay() {
      if (isRecent(arrivals[0]) || isRecent(lastLate)) {
        await inTurn(() => setTimeout(TRICKLE_MS));
      }
    },
  };
}
