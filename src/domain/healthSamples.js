import { sortByFields } from '../utils/sortByFields';
import { addMinutes, getCalendarDate, getMinuteDifference, MINUTES_PER_DAY } from './dates';

/**
 * @typedef {object} HealthSample
 * @property {'weight' | 'sleep' | 'restingHR'} type
 * @property {number} value
 * @property {'kg' | 'min' | 'bpm'} unit
 * @property {string} date The calendar date of the measurement; for sleep, of waking.
 *
 * @typedef {object} Health The service over HealthKit or Health Connect.
 * @property {'appleHealth' | 'healthConnect'} providerId
 * @property {() => Promise<'unavailable' | 'undetermined' | 'denied' | 'granted'>} getPermission
 *   HealthKit hides a denial: it reads as `granted` with no samples.
 * @property {() => Promise<void>} requestPermission Shows the system prompt.
 * @property {() => Promise<HealthSample[]>} readLatestSamples At most one of each type. Empty
 *   unless the permission is `granted`.
 * @property {() => Promise<void>} openSettings Opens the system app that manages the access.
 */

const KG_PER_LB = 0.45359237;
// A longer time awake starts a new sleep session.
const MAX_AWAKE_MIN = 180;

// Health Connect shares at most 30 days from before the permission was granted.
const SAMPLE_TYPES = {
  weight: { unit: 'kg', maxAgeDays: 30 },
  sleep: { unit: 'min', maxAgeDays: 7 },
  restingHR: { unit: 'bpm', maxAgeDays: 30 },
};

export const HEALTH_SAMPLE_TYPES = Object.keys(SAMPLE_TYPES);

export function getQueryStartInstant(type, now) {
  return addMinutes(now, -SAMPLE_TYPES[type].maxAgeDays * MINUTES_PER_DAY);
}

/** @returns {HealthSample} */
export function createHealthSample(type, value, measuredAt) {
  return { type, value, unit: SAMPLE_TYPES[type].unit, date: getCalendarDate(measuredAt) };
}

export function convertWeight(weightKg, weightUnit) {
  return weightUnit === 'lb' ? weightKg / KG_PER_LB : weightKg;
}

/** Joins intervals that overlap or are at most `maxGapMin` apart. The result is oldest first. */
function mergeIntervals(intervals, maxGapMin) {
  const mergedIntervals = [];
  for (const { startAt, endAt } of sortByFields(intervals, 'startAt')) {
    const previous = mergedIntervals.at(-1);
    if (!previous || getMinuteDifference(previous.endAt, startAt) > maxGapMin) {
      mergedIntervals.push({ startAt, endAt });
    } else if (endAt > previous.endAt) {
      previous.endAt = endAt;
    }
  }
  return mergedIntervals;
}

/**
 * The sleep of the latest wake date, naps included. Time recorded by two sources counts once.
 * @param {{ startAt: string, endAt: string }[]} intervals
 * @returns {{ startAt: string, endAt: string, durationMin: number } | null}
 */
export function findLatestSleep(intervals) {
  const sessions = mergeIntervals(intervals, MAX_AWAKE_MIN);
  if (sessions.length === 0) return null;

  const { endAt } = sessions.at(-1);
  const wakeDate = getCalendarDate(endAt);
  const { startAt } = sessions.find((session) => getCalendarDate(session.endAt) === wakeDate);
  const durationMin = mergeIntervals(intervals, 0)
    .filter((interval) => interval.startAt >= startAt)
    .reduce((sum, interval) => sum + getMinuteDifference(interval.startAt, interval.endAt), 0);
  return { startAt, endAt, durationMin };
}
