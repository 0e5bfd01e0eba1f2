import {choice, list, text, z} from '../fields.js';
import {CATEGORIES} from '../places/vocabulary.js';
import {MAX_CATEGORY_WORD_LENGTH, MAX_CATEGORY_WORDS} from './limits.js';
import {COLUMNS} from './vocabulary.js';

const categoryWord = z.object({
  word: text({min: 0, max: MAX_CATEGORY_WORD_LENGTH}),
  category: choice(CATEGORIES).nullable(),
});

/** The curator's choices on how to read a file. `columns` goes by letter. */
export const mappingSchema = kind =>
  z.object({
    worksheet: z.string().optional(),
    columns: z
      .record(
        z.string().regex(/^[A-Z]{1,2}$/),
        choice(COLUMNS[kind]).nullable(),
      )
      .default({}),
    categories: list(categoryWord, {max: MAX_CATEGORY_WORDS}).default([]),
  });
