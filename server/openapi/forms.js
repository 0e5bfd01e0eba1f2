import {z} from '@ongi/rules/fields';
import {MAX_PHOTO_BYTES} from '@ongi/rules/photos';
import {MAX_SHEET_BYTES} from '@ongi/rules/sheets/limits';

const sheetForm = z.object({
  file: z.file().max(MAX_SHEET_BYTES),
  mapping: z.string().optional().meta({
    contentMediaType: 'application/json',
    description:
      'How to read the file: its `worksheet`, `columns` (a field by letter) and `categories` (a list of `{word, category}`)',
  }),
});

/** The multipart bodies. Their routes read them as streams, so they declare none. */
export const forms = {
  'POST /photos': z.object({file: z.file().max(MAX_PHOTO_BYTES)}),
  'POST /admin/import/places': sheetForm,
  'POST /admin/import/programs': sheetForm,
};
