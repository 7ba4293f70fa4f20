import { SYMPTOM_CODES } from '../constants/symptoms';
import { clampRangeStart, countDays, getRangeEndingOn } from './dateRanges';
import { addDays, DAYS_PER_WEEK } from './dates';
import { listEntries } from './months';
import { getTrackingStartDate } from './trackingStart';

/**
 * @typedef {object} SymptomSummary
 * @property {number} observedDayCount
 * @property {Record<string, number>} dayCounts Logged dates by symptom code.
 */

export const FREQUENCY_DAY_COUNT = 30;

/** The part of `range` since tracking began. */
export function getObservedRange(data, range) {
  return clampRangeStart(range, getTrackingStartDate(data));
}

export function countObservedDays(data, range) {
  return countDays(getObservedRange(data, range));
}

export function countSymptomDays(months, range) {
  const dayCounts = Object.fromEntries(SYMPTOM_CODES.map((symptom) => [symptom, 0]));
  for (const { symptom } of listEntries(months, 'symptomLogs', range)) dayCounts[symptom] += 1;
  return dayCounts;
}

/** @returns {SymptomSummary} */
export function summarizeSymptoms(data, range) {
  return {
    observedDayCount: countObservedDays(data, range),
    dayCounts: countSymptomDays(data.months, range),
  };
}

export function getDayCount({ dayCounts }, symptom) {
  return dayCounts[symptom];
}

export function getDaysPerWeek({ dayCounts, observedDayCount }, symptom) {
  return (DAYS_PER_WEEK * dayCounts[symptom]) / observedDayCount;
}

/**
 * One row for each symptom logged in any of `summaries`, most frequent first.
 * @param {SymptomSummary[]} summaries
 * @param {Function} getValue `getDayCount` or `getDaysPerWeek`.
 * @returns {{ symptom: string, values: (number | null)[] }[]} A value is null, not 0, for a
 *   summary with no observed days.
 */
export function buildSymptomRows(summaries, getValue) {
  const getTotal = (symptom) =>
    summaries.reduce((sum, { dayCounts }) => sum + dayCounts[symptom], 0);
  return SYMPTOM_CODES.filter((symptom) => getTotal(symptom) > 0)
    .sort((left, right) => getTotal(right) - getTotal(left))
    .map((symptom) => ({
      symptom,
      values: summaries.map((summary) =>
        summary.observedDayCount === 0 ? null : getValue(summary, symptom),
      ),
    }));
}

export function getFrequencyRanges(today) {
  return {
    previous: getRangeEndingOn(addDays(today, -FREQUENCY_DAY_COUNT), FREQUENCY_DAY_COUNT),
    recent: getRangeEndingOn(today, FREQUENCY_DAY_COUNT),
  };
}
