import {wholeNumber, z} from '@ongi/rules/fields';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 500;

/** Schemas for the values that a list is sorted by. */
export const sortKey = {
  seq: z.string().regex(/^\d{1,18}$/),
  instant: z.iso.datetime({precision: 3}).regex(/^[12]/),
  offset: z.int().min(0).max(1e9),
};

const cursorOf = keys =>
  z
    .string()
    .max(1000)
    .transform((cursor, context) => {
      try {
        return z
          .tuple(keys)
          .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
      } catch {
        context.addIssue('Pass the nextCursor of the page before');
        return z.NEVER;
      }
    });

/** The query of a list. Its `cursor` is read into the last item's sort keys. */
export const pageQuery = (...keys) =>
  z.object({
    limit: z
      .preprocess(Number, wholeNumber({min: 1, max: MAX_PAGE_SIZE}))
      .default(DEFAULT_PAGE_SIZE),
    cursor: cursorOf(keys).optional(),
  });

/** Fetch `limit + 1` rows: the extra one shows that another page follows. */
export function pageOf(rows, limit, sortKeysOf) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(sortKeysOf(items.at(-1)))).toString(
          'base64url',
        )
      : null;
  return {items, nextCursor};
}
