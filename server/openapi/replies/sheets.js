import {z} from '@ongi/rules/fields';
import {CATEGORIES} from '@ongi/rules/places/vocabulary';
import {
  ROW_ACTIONS,
  SHEET_KINDS,
  SHEET_TYPES,
} from '@ongi/rules/sheets/vocabulary';
import {
  count,
  named,
  notJson,
  optionalText,
  shape,
  text,
  texts,
} from '../shapes/common.js';

const fields = z.record(text, z.unknown());

const problem = shape({
  line: count,
  column: optionalText,
  letter: optionalText,
  field: optionalText,
  message: text,
  value: text,
});

const row = shape({
  line: count,
  action: z.enum(ROW_ACTIONS),
  record: fields.describe('The fields of a place or program, as read'),
  problems: z.array(problem),
  label: optionalText,
  placeName: optionalText.optional(),
  before: fields.optional().describe('What an update replaces'),
  after: fields.optional().describe('What an update sets'),
  affectedBookings: count.optional(),
});

export const sheetImport = named(
  'SheetImport',
  shape({
    kind: z.enum(SHEET_KINDS),
    worksheet: optionalText,
    worksheets: texts,
    headerLine: count,
    columns: z.array(
      shape({letter: text, header: text, sample: text, field: optionalText}),
    ),
    categories: z.array(
      shape({word: text, category: z.enum(CATEGORIES).nullable(), count}),
    ),
    rows: z.array(row),
    plan: text.describe('Send it back to save exactly what was previewed'),
  }),
);

const sheet = notJson(...Object.values(SHEET_TYPES));

export const sheetReplies = Object.fromEntries(
  SHEET_KINDS.flatMap(kind => [
    [`POST /admin/import/${kind}`, {200: sheetImport}],
    [`GET /admin/export/${kind}`, {200: sheet}],
    [`GET /admin/template/${kind}`, {200: sheet}],
  ]),
);
