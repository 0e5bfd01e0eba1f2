import {excerpt} from './cellText.js';
import {unclear, UnclearCell} from './refusals.js';

const QUOTED_LENGTH = 160;

/** Notes a problem that the rest of the row can be saved with. */
export function flag(row, field, message, cell = '') {
  row.problems.push({field, message, value: excerpt(cell, QUOTED_LENGTH)});
}

export function refuse(row, ...problem) {
  flag(row, ...problem);
  row.action = 'refused';
}

/** Gives what `read` gives, or reports why that is unclear and gives undefined. */
export function flagging(read, report) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof UnclearCell)) {
      throw error;
    }
    report(error.message);
    return undefined;
  }
}

export function checked(schema, value) {
  const {success, data, error} = schema.safeParse(value);
  return success ? data : unclear(error.issues[0].message);
}
