import { GAPS, GAPS_BY_MODE } from '../constants/gaps';
import { addMinutes, getMinuteDifference } from './dates';
import { getDoseDate } from './doseDate';
import { getCurrentOrLatestDoseLog } from './doseLogs';
import { findLatestEntry } from './months';

/**
 * @typedef {object} Countdown
 * @property {'notStarted' | 'running' | 'done'} status
 * @property {number} gapMin
 * @property {number} remainingMin Rounded up.
 * @property {string | null} endsAt
 */

/**
 * @param {{ date: string, at: string } | null} start The dose date and instant of the dose or meal.
 * @returns {Countdown}
 */
export function getCountdown({ start, gapMin, mode }, now) {
  const notStarted = { status: 'notStarted', gapMin, remainingMin: gapMin, endsAt: null };
  if (!start) return notStarted;

  const endsAt = addMinutes(start.at, gapMin);
  if (now < endsAt) {
    const remainingMin = Math.ceil(getMinuteDifference(now, endsAt));
    return { status: 'running', gapMin, remainingMin, endsAt };
  }
  // "Done" from another dose date would read as permission to eat.
  const isCurrent = start.date === getDoseDate(now, mode);
  return isCurrent ? { status: 'done', gapMin, remainingMin: 0, endsAt } : notStarted;
}

/** The breakfast, coffee and mineral countdowns, each with its `gap`. */
export function getDoseCountdowns({ months, settings }, now) {
  const { mode } = settings;
  const doseLog = getCurrentOrLatestDoseLog(months, getDoseDate(now, mode));
  const start = doseLog && { date: doseLog.date, at: doseLog.takenAt };
  return GAPS_BY_MODE.morning.map((gap) => ({
    gap,
    start,
    ...getCountdown({ start, gapMin: settings[gap.settingName], mode }, now),
  }));
}

/** The bedtime countdown; its `start` is the latest meal mark. */
export function getMealCountdown({ months, settings }, now) {
  const start = findLatestEntry(months, 'mealMarks');
  const { gapMealMin: gapMin, mode } = settings;
  return { gap: GAPS.meal, start, ...getCountdown({ start, gapMin, mode }, now) };
}

/** The countdown that the wait nudge and the widgets follow: coffee, or the meal at bedtime. */
export function getPrimaryCountdown(state, now) {
  if (state.settings.mode === 'bedtime') return getMealCountdown(state, now);
  return getDoseCountdowns(state, now).find(({ gap }) => gap === GAPS.coffee);
}
