// The program that `inSheetProcess` starts. It does one task and answers with bytes.
import {Refusal, refusals} from '@ongi/rules/refusals';
import {EXPORTED_COLUMNS} from '@ongi/rules/sheets/vocabulary';
import {writeCell} from '@ongi/rules/sheets/writing';
import {DatabaseUnavailable, openDatabase} from '../database/database.js';
import {EXAMPLES} from './examples.js';
import {readSheet, writeSheet} from './files/index.js';
import {previewSheet, saveSheet} from './importing.js';
import {loadForExport} from './records.js';

const tasks = {
  async import(db, {dryRun, plan, now, ...upload}) {
    const sheet = await readSheet(upload);
    const result = dryRun
      ? await previewSheet(db, sheet, {now})
      : await saveSheet(db, sheet, {now, plan});
    return Buffer.from(JSON.stringify(result));
  },
  async export(db, file) {
    const columns = EXPORTED_COLUMNS[file.kind];
    const rows = (await loadForExport(db, file.kind)).map(record =>
      columns.map(column => writeCell(record, column)),
    );
    return writeSheet(file, [columns, ...rows]);
  },
  template(db, file) {
    const example = EXAMPLES[file.kind];
    return writeSheet(file, [Object.keys(example), Object.values(example)]);
  },
};

// An error loses its class and its own fields on the way to the server.
function answerFor(error) {
  if (error instanceof Refusal) {
    return {refusal: {...error, message: error.message}};
  }
  return error instanceof DatabaseUnavailable
    ? {refusal: refusals.unavailable}
    : {error};
}

process.once('message', async ({task, databaseUrl, input}) => {
  const db = openDatabase(databaseUrl);
  try {
    process.send({bytes: await tasks[task](db, input)});
  } catch (error) {
    process.send(answerFor(error));
  }
  await db.close();
});
