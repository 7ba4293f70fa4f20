// Text that the Insights screen and the report share.
import { countDays } from '../domain/dateRanges';

/** @param {string} dateStyle A key of datePatterns.js. */
export function formatDateSpan({ startDate, endDate }, dateStyle, { formatDate }) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDate(date, dateStyle)).join(' – ');
}

/** "75 → 88 µg" */
export function formatChangeTitle({ fromMcg, toMcg }, { formatNumber, formatDose }) {
  return `${formatNumber(fromMcg)} → ${formatDose(toMcg)}`;
}

/**
 * The text of one window of `buildDoseComparison`. `nearest` is null without a result.
 * @param {'before' | 'after'} side
 */
export function describeWindow(comparison, side, dateStyle, formatter) {
  const { t, formatDate, formatLabValue } = formatter;
  const { range, nearestResult, otherResults, nextResult } = comparison[side];
  const describeResult = (labResult) => ({
    value: formatLabValue(labResult),
    date: formatDate(labResult.date, dateStyle),
  });

  const details = otherResults.map((labResult) =>
    t('insights.comparison.otherResult', describeResult(labResult)),
  );
  if (nextResult) {
    const value = formatLabValue(nextResult.labResult);
    details.push(t('insights.comparison.nextResult', { value, day: nextResult.dayNumber }));
  }
  const count = countDays(range);
  return {
    title:
      count > 0
        ? t(`insights.comparison.${side}Days`, { count })
        : t(`insights.comparison.${side}`),
    nearest: nearestResult && describeResult(nearestResult),
    details,
  };
}

/** Null when the before window holds no earlier change. */
export function describeEarlierChanges({ before }, dateStyle, { t, formatDate }) {
  const dates = before.earlierChanges.map(({ date }) => formatDate(date, dateStyle));
  if (dates.length === 0) return null;
  return t('insights.comparison.earlierChanges', { count: dates.length, dates: dates.join(', ') });
}

/** How many days of `range` were observed; null when all of them were. */
export function describeCoverage(range, { observedDayCount }, { t }) {
  if (observedDayCount === 0) return t('insights.comparison.noDays');
  if (observedDayCount === countDays(range)) return null;
  return t('insights.symptoms.trackedDays', { count: observedDayCount });
}
