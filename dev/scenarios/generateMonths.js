import { SYMPTOM_CODES } from '../../src/constants/symptoms';
import {
  addDays,
  addMinutes,
  getLocalInstant,
  getMonthKey,
  getUtcOffsetMin,
} from '../../src/domain/dates';
import { getDoseForDate } from '../../src/domain/doseChanges';
import { EMPTY_MONTH } from '../../src/domain/months';
import { createFakeId } from '../id.fake';

// Park–Miller generator: a scenario is the same on every load.
function createRandom(seed) {
  let state = seed;
  return function getRandom() {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Daily entries for the `dayCount` days before `today`. Both callbacks take the age in days. */
export function generateMonths(profile, { today, dayCount, isUnmarked, getSymptomProbability }) {
  const getRandom = createRandom(dayCount);
  const sortedCodes = [...SYMPTOM_CODES].sort();
  const months = {};

  for (let ageDays = dayCount; ageDays > 0; ageDays -= 1) {
    const date = addDays(today, -ageDays);
    months[getMonthKey(date)] ??= { ...EMPTY_MONTH, doseLogs: [], symptomLogs: [] };
    const { doseLogs, symptomLogs } = months[getMonthKey(date)];
    const takenAt = addMinutes(getLocalInstant(date, '06:50'), Math.floor(getRandom() ** 2 * 70));

    if (!isUnmarked(ageDays)) {
      doseLogs.push({
        id: createFakeId(),
        date,
        takenAt,
        utcOffsetMin: getUtcOffsetMin(takenAt),
        doseMcg: getDoseForDate(profile, date),
        source: getRandom() < 0.7 ? 'app' : 'widget',
        createdAt: takenAt,
      });
    }
    for (const symptom of sortedCodes) {
      if (getRandom() >= getSymptomProbability(ageDays, symptom)) continue;
      symptomLogs.push({ id: createFakeId(), date, symptom, source: 'app', createdAt: takenAt });
    }
  }
  return months;
}
