import {fork} from 'node:child_process';
import {Refusal} from '@ongi/rules/refusals';
import {sheetRefusals} from '@ongi/rules/sheets/refusals';

const MAX_HEAP_MEGABYTES = 256;
// Within the 15 seconds that the app waits for any call.
const TIME_LIMIT_MS = 14_000;

/**
 * Reads or writes a spreadsheet in a process of its own. A thread would not do:
 * one large allocation past its heap limit ends the whole server.
 */
export function inFileProcess(task, input) {
  const child = fork(new URL('files/process.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT_MS,
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.once('close', (code, signal) =>
      reject(
        signal
          ? new Refusal(sheetRefusals.tooHeavy)
          : new Error(`The spreadsheet process ended with code ${code}`),
      ),
    );
    child.once('message', ({result, refusal, error}) =>
      result
        ? resolve(result)
        : reject(error ?? new Refusal(refusal, refusal.details)),
    );
    child.send({task, input});
  }).finally(() => child.kill());
}
