import {formatNumber} from '@ongi/rules/format';
import {DAY_MINUTES} from '@ongi/rules/time';

function describeWait(t, exactMinutes) {
  const minutes = Math.max(1, Math.round(exactMinutes));
  const inUnitsOf = unit => ({amount: Number((minutes / unit).toFixed(1))});
  if (minutes < 60) {
    return t('admin.overview.minutes', inUnitsOf(1));
  }
  return minutes < 2 * DAY_MINUTES
    ? t('admin.overview.hours', inUnitsOf(60))
    : t('admin.overview.days', inUnitsOf(DAY_MINUTES));
}

const describers = {
  requests: (t, count) => formatNumber(count),
  confirmRate: (t, rate) => `${Math.round(rate * 100)}%`,
  answerMinutes: describeWait,
};

/** A measure is null until some request has been answered. */
export const describeMeasure = (t, measure, value) =>
  value === null ? '–' : describers[measure](t, value);
