import {readFile} from 'node:fs/promises';
import {likeliestTable} from '@ongi/rules/sheets/header';
import {badFile, fileProblems} from '@ongi/rules/sheets/refusals';
import {readTable} from '@ongi/rules/sheets/table';

const ZIP_SIGNATURE = 'PK\x03\x04';

const formats = {
  csv: () => import('./csv.js'),
  xlsx: () => import('./xlsx.js'),
};

export async function readSheet({kind, path, mapping}) {
  const bytes = await readFile(path);
  const isZip = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  const {read} = await formats[isZip ? 'xlsx' : 'csv']();
  const all = await read(bytes, kind);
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
    kind,
    worksheet: table.name,
    worksheets: tables.flatMap(({name}) => name ?? []),
    ...readTable(kind, table.rows, mapping),
  };
}

export async function writeSheet({kind, format}, rows) {
  const {write} = await formats[format]();
  return write(rows, kind);
}
