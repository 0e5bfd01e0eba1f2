export const countedPlaces = (t, count) =>
  t('discover.count', {count, amount: count.toLocaleString('en-US')});
