// The program that `inFileProcess` starts: it does one task and answers.
import {readFile} from 'node:fs/promises';
import {Refusal} from '@ongi/rules/refusals';
import {likeliestTable} from '@ongi/rules/sheets/header';
import {badFile, fileProblems} from '@ongi/rules/sheets/refusals';
import {readTable} from '@ongi/rules/sheets/table';
import {EXPORTED_COLUMNS} from '@ongi/rules/sheets/vocabulary';
import {writeCell} from '@ongi/rules/sheets/writing';
import {readCsv, writeCsv} from './csv.js';
import {EXAMPLES} from './examples.js';
import {readXlsx, writeXlsx} from './xlsx.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

const writers = {csv: writeCsv, xlsx: writeXlsx};

const tasks = {
  async read({kind, path, mapping}) {
    const bytes = await readFile(path);
    const isZip = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE;
    const all = isZip ? await readXlsx(bytes) : readCsv(bytes, kind);
    const tables = all.filter(({rows}) => rows.length > 0);
    if (tables.length === 0) {
      throw badFile(fileProblems.empty);
    }
    const table = mapping.worksheet
      ? tables.find(({name}) => name === mapping.worksheet)
      : likeliestTable(kind, tables);
    if (!table) {
      throw badFile(fileProblems.noWorksheet);
    }
    return {
      worksheet: table.name,
      worksheets: tables.flatMap(({name}) => name ?? []),
      ...readTable(kind, table.rows, mapping),
    };
  },
  export({kind, format, records}) {
    const columns = EXPORTED_COLUMNS[kind];
    const rows = records.map(record =>
      columns.map(column => writeCell(record, column)),
    );
    return writers[format]([columns, ...rows], kind);
  },
  template: ({kind, format}) =>
    writers[format](
      [Object.keys(EXAMPLES[kind]), Object.values(EXAMPLES[kind])],
      kind,
    ),
};

process.once('message', async ({task, input}) => {
  try {
    process.send({result: await tasks[task](input)});
  } catch (error) {
    const {status, code, message, details} = error;
    process.send(
      error instanceof Refusal
        ? {refusal: {status, code, message, details}}
        : {error},
    );
  }
});
