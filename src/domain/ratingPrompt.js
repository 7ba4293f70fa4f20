import { getMinuteDifference, MINUTES_PER_DAY } from './dates';
import { getDoseDate } from './doseDate';
import { getStreak } from './streak';

const MIN_STREAK = 7;
const PROMPT_INTERVAL_MIN = 120 * MINUTES_PER_DAY;

export function isRatingPromptDue({ months, settings }, now) {
  const { lastRatePromptAt, mode } = settings;
  const hasRecentPrompt =
    lastRatePromptAt !== null && getMinuteDifference(lastRatePromptAt, now) < PROMPT_INTERVAL_MIN;
  return !hasRecentPrompt && getStreak(months, getDoseDate(now, mode)) >= MIN_STREAK;
}
