import isEqual from 'fast-deep-equal';

/** The fields of `edited` that differ from `base`. */
export const changesOf = (base, edited) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !isEqual(value, base[field]),
    ),
  );

// Desks close dates too, so these merge date by date and never clash.
const DATE_LISTS = ['closedDates'];

const mergeDates = (base, mine, theirs) =>
  [...new Set([...mine, ...theirs])]
    .filter(
      date =>
        !base.includes(date) || (mine.includes(date) && theirs.includes(date)),
    )
    .sort();

/** Each field that another editor changed. It `clashes` when I changed it another way. */
export const theirChanges = ({base, mine, theirs}) =>
  Object.keys(changesOf(base, theirs)).map(field => ({
    field,
    clashes:
      !DATE_LISTS.includes(field) &&
      !isEqual(mine[field], base[field]) &&
      !isEqual(mine[field], theirs[field]),
  }));

/** Both editors' changes. Mine win a clash, except in the fields that I `yielded`. */
export function mergeEdits({base, mine, theirs}, yielded) {
  const merged = {...theirs};
  for (const [field, value] of Object.entries(changesOf(base, mine))) {
    if (DATE_LISTS.includes(field)) {
      merged[field] = mergeDates(base[field], value, theirs[field]);
    } else if (!yielded.includes(field)) {
      merged[field] = value;
    }
  }
  return merged;
}
