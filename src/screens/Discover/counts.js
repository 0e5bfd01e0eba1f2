import {formatNumber} from '@ongi/rules/format';

export const countedPlaces = (t, count) =>
  t('discover.count', {count, amount: formatNumber(count)});
