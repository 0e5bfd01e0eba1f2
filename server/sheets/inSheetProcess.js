import {fork} from 'node:child_process';
import {Refusal} from '@ongi/rules/refusals';
import {sheetRefusals} from '@ongi/rules/sheets/refusals';

const MAX_HEAP_MEGABYTES = 256;
// Within the 15 seconds that the app waits for any call.
const TIME_LIMIT_MS = 14_000;

/**
 * Does a task of sheetProcess.js, so that no row enters the server's own memory. A
 * thread would not do: one large allocation past its heap limit can end the server.
 */
export function inSheetProcess(message) {
  const child = fork(new URL('sheetProcess.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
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
    child.once('message', ({bytes, refusal, error}) =>
      bytes
        ? resolve(bytes)
        : reject(error ?? new Refusal(refusal, refusal.details)),
    );
    child.send(message);
  });
}
