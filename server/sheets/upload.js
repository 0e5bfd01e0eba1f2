import {parseInput} from '@ongi/rules/fields';
import {invalidFields} from '@ongi/rules/refusals';
import {MAX_SHEET_BYTES} from '@ongi/rules/sheets/limits';
import {fileProblems, sheetRefusals} from '@ongi/rules/sheets/refusals';
import {mappingSchema} from '@ongi/rules/sheets/schemas';
import {receiveFile} from '../http/uploads.js';

function parseMapping(json = '{}') {
  try {
    return JSON.parse(json);
  } catch {
    throw invalidFields({mapping: fileProblems.mapping});
  }
}

/** The `mapping`, and the `path` of a temporary file that is removed after the reply. */
export async function receiveSheet(request, kind) {
  const {path, values} = await receiveFile(request, {
    maxBytes: MAX_SHEET_BYTES,
    tooLarge: sheetRefusals.tooManyBytes,
    missing: fileProblems.missing,
  });
  return {
    path,
    mapping: parseInput(
      mappingSchema(kind),
      parseMapping(values.mapping?.value),
      'mapping',
    ),
  };
}
