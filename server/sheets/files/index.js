import {readFile} from 'node:fs/promises';
import {likeliestTable} from '@ongi/rules/sheets/header';
import {badFile, fileProblems} from '@ongi/rules/sheets/refusals';
import {readTable} from '@ongi/rules/sheets/table';
import {readCsv, writeCsv} from './csv.js';
import {readXlsx, writeXlsx} from './xlsx.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

const writers = {csv: writeCsv, xlsx: writeXlsx};

export async function readSheet({kind, path, mapping}) {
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
    kind,
    worksheet: table.name,
    worksheets: tables.flatMap(({name}) => name ?? []),
    ...readTable(kind, table.rows, mapping),
  };
}

export const writeSheet = ({kind, format}, rows) => writers[format](rows, kind);
