/** Length as forms and the server count it: code points, after trimming. */
export const textLength = text => Array.from(text.trim()).length;

// NUL and lone surrogates cannot be stored as UTF-8 text.
export const isStorable = text =>
  !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
