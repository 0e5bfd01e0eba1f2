import {Refusal} from '@ongi/rules/refusals';
import {cellOfText} from '@ongi/rules/sheets/cellText';
import {
  badFile,
  fileProblems,
  sheetRefusals,
} from '@ongi/rules/sheets/refusals';
import {filledRow} from '@ongi/rules/sheets/table';
import {MINUTE_MS} from '@ongi/rules/time';
import {unzipSync, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import writeWorkbook from 'write-excel-file/node';

const MAX_UNPACKED_BYTES = 48 * 1024 * 1024;
const COLUMN_WIDTH = 22;

// The reader gives #N/A and its like as blank cells, which would clear their fields.
const withErrorsAsText = xml =>
  Buffer.from(
    Buffer.from(xml.buffer, xml.byteOffset, xml.length)
      .toString('latin1')
      .replace(/(<(?:\w+:)?c [^<>]*\bt=)"e"/g, '$1"str"'),
    'latin1',
  );

/**
 * The workbook without compression or pictures. Each part is cut off at the size
 * that it declares, so a false size cannot get past the limit.
 */
function unpacked(bytes) {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({name, size, originalSize}) {
      const isNeeded = /\.(xml|rels)$/.test(name);
      total += isNeeded ? Math.max(size, originalSize) : 0;
      if (total > MAX_UNPACKED_BYTES) {
        throw new Refusal(sheetRefusals.tooHeavy);
      }
      return isNeeded;
    },
  });
  for (const [name, xml] of Object.entries(parts)) {
    parts[name] = withErrorsAsText(xml);
  }
  return zipSync(parts, {level: 0});
}

function textOf(value) {
  if (!(value instanceof Date)) {
    return `${value ?? ''}`;
  }
  const rounded = new Date(Math.round(value / MINUTE_MS) * MINUTE_MS);
  const [date, time] = rounded.toISOString().split('T');
  // A time alone is stored as a moment of the calendar's first day, in 1899 or 1904.
  return date < '1905' ? time.slice(0, 5) : date;
}

/** A table for each worksheet. */
export async function read(bytes) {
  try {
    return (await readWorkbook(unpacked(bytes))).map(({sheet, data}) => ({
      name: sheet,
      rows: data.flatMap(
        (values, index) => filledRow(values.map(textOf), index + 1) ?? [],
      ),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : badFile(fileProblems.unreadable);
  }
}

// The format "@" keeps text as text when somebody edits the cell, too.
const cellOf = value =>
  typeof value === 'number'
    ? {type: Number, value}
    : {type: String, format: '@', value: cellOfText(value, 'xlsx')};

export const write = ([header, ...rows], sheet) =>
  writeWorkbook(
    [
      header.map(value => ({value, fontWeight: 'bold'})),
      ...rows.map(row => row.map(cellOf)),
    ],
    {
      sheet,
      stickyRowsCount: 1,
      columns: header.map(() => ({width: COLUMN_WIDTH})),
    },
  ).toBuffer();
