import {oncePer} from '@ongi/rules/oncePer';
import DataLoader from 'dataloader';
import {DatabaseUnavailable} from './database.js';

// In larger batches, this process and PostgreSQL would only ever work by turns.
const options = {cache: false, maxBatchSize: 16, batchScheduleFn: setImmediate};

/**
 * Makes `(db, item) => result` out of `run(db, items)`, one statement that gives a
 * result for each item. Calls in the same turn of the event loop share that
 * statement, and so its round trip and its commit.
 */
export function batched(run) {
  async function runBatch(db, items) {
    try {
      return await run(db, items);
    } catch (error) {
      if (items.length === 1 || error instanceof DatabaseUnavailable) {
        return items.map(() => error);
      }
      // One item that is refused must not take the others with it.
      return (
        await Promise.all(items.map(item => runBatch(db, [item])))
      ).flat();
    }
  }

  const loaderOf = oncePer(
    db => new DataLoader(items => runBatch(db, items), options),
  );
  return (db, item) => loaderOf(db).load(item);
}
