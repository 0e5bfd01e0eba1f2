import {setTimeout} from 'node:timers/promises';

/** Waits for as long as a stand-in's `hangs` switch is on. */
export async function whenAwake(standIn) {
  while (standIn.hangs) {
    await setTimeout(20, undefined, {ref: false});
  }
}
