import {ROW_ACTIONS} from './vocabulary.js';

const VIEWS = {
  all: () => true,
  ...Object.fromEntries(
    ROW_ACTIONS.map(view => [view, ({action}) => action === view]),
  ),
  flagged: ({action, problems}) => action !== 'refused' && problems.length > 0,
  booked: ({affectedBookings}) => affectedBookings > 0,
};

/** A preview's rows under each way to look at them. */
export const rowsByView = rows =>
  Object.fromEntries(
    Object.entries(VIEWS).map(([view, shows]) => [view, rows.filter(shows)]),
  );

/** The category words that keep rows from being saved. */
export const openCategories = ({categories, rows}) =>
  categories.filter(
    ({word, category}) =>
      !category &&
      // Only new places need a category, so a blank one may be no problem.
      (word ||
        rows.some(({problems}) =>
          problems.some(({field, value}) => field === 'category' && !value),
        )),
  );

/** The `mapping` with column `letter` read as `field`, which no other column then is. */
export const withColumn = (mapping, letter, field) => ({
  ...mapping,
  columns: {
    ...Object.fromEntries(
      Object.entries(mapping.columns ?? {}).filter(
        ([, other]) => !other || other !== field,
      ),
    ),
    [letter]: field,
  },
});

export const withCategory = (mapping, word, category) => ({
  ...mapping,
  categories: [
    ...(mapping.categories ?? []).filter(other => other.word !== word),
    {word, category},
  ],
});

/** The column choices made for one file, moved to where another has the same headers. */
export const carriedColumns = (chosen, from, to) =>
  Object.fromEntries(
    from
      .filter(({letter, header}) => header && letter in chosen)
      .map(({letter, header}) => [
        to.find(other => other.header === header)?.letter,
        chosen[letter],
      ])
      .filter(([letter]) => letter),
  );
