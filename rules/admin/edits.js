import isEqual from 'fast-deep-equal';

/** The fields of `edited` that differ from `base`. */
export const changesOf = (base, edited) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !isEqual(value, base[field]),
    ),
  );

/** Each field that another editor changed. It `clashes` when I changed it another way. */
export function theirChanges({base, mine, theirs}) {
  const myChanges = changesOf(base, mine);
  return Object.keys(changesOf(base, theirs)).map(field => ({
    field,
    clashes: field in myChanges && !isEqual(mine[field], theirs[field]),
  }));
}

/** Both editors' changes. Mine win, except in the fields that I `yielded`. */
export const mergeEdits = ({base, mine, theirs}, yielded) => ({
  ...theirs,
  ...changesOf(base, mine),
  ...Object.fromEntries(yielded.map(field => [field, theirs[field]])),
});
