// Builders for test data. A `localTime` is a local `YYYY-MM-DDTHH:mm[:ss]`.
import { createFakeId } from '../dev/id.fake';
import { DEFAULT_SETTINGS } from '../src/constants/defaultSettings';
import { addDays, getDayDifference, getUtcOffsetMin } from '../src/domain/dates';
import { addDoseLog } from '../src/domain/doseLogs';
import { upsertMealMark } from '../src/domain/mealMarks';
import { upsertSymptomLog } from '../src/domain/symptomLogs';

export const BEDTIME_SETTINGS = { mode: 'bedtime', doseTime: '22:30' };

export function toInstant(localTime) {
  return new Date(localTime).toISOString();
}

export function setLocalTime(localTime) {
  jest.setSystemTime(new Date(localTime));
}

export function listDates(startDate, endDate) {
  const length = getDayDifference(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function buildDoseLog(localTime, overrides) {
  const takenAt = toInstant(localTime);
  return {
    id: createFakeId(),
    date: localTime.slice(0, 10),
    takenAt,
    utcOffsetMin: getUtcOffsetMin(takenAt),
    doseMcg: 75,
    source: 'app',
    createdAt: takenAt,
    ...overrides,
  };
}

/** One log at 07:00 on each date from `startDate` through `endDate`. */
export function buildDoseLogs(startDate, endDate) {
  return listDates(startDate, endDate).map((date) => buildDoseLog(`${date}T07:00`));
}

export function buildMealMark(localTime, overrides) {
  const at = toInstant(localTime);
  const date = localTime.slice(0, 10);
  return { id: createFakeId(), date, at, utcOffsetMin: getUtcOffsetMin(at), ...overrides };
}

export function buildSymptomLog(date, symptom) {
  const createdAt = toInstant(`${date}T06:00`);
  return { id: createFakeId(), date, symptom, source: 'app', createdAt };
}

export function buildSymptomLogs(startDate, endDate, symptom) {
  return listDates(startDate, endDate).map((date) => buildSymptomLog(date, symptom));
}

export function buildLabResult(date, value, { test = 'TSH', ...overrides } = {}) {
  return {
    id: createFakeId(),
    test,
    comparator: null,
    value,
    unit: DEFAULT_SETTINGS.labUnits[test],
    refLow: null,
    refHigh: null,
    date,
    note: '',
    createdAt: toInstant(`${date}T06:00`),
    ...overrides,
  };
}

export function buildDoseChange(date, fromMcg, toMcg, note = '') {
  return { id: createFakeId(), date, fromMcg, toMcg, note };
}

/** An onboarded user since 1 January 2027: morning mode, 07:00, 75 µg, default gaps, no band. */
export function buildData({
  settings,
  doseLogs = [],
  mealMarks = [],
  symptomLogs = [],
  labResults = [],
  doseChanges = [],
} = {}) {
  let months = doseLogs.reduce(addDoseLog, {});
  months = mealMarks.reduce(upsertMealMark, months);
  months = symptomLogs.reduce(upsertSymptomLog, months);
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      currentDoseMcg: doseChanges.at(-1)?.toMcg ?? 75,
      disclaimerAcceptedAt: toInstant('2027-01-01T00:00'),
      ...settings,
    },
    labResults,
    doseChanges,
    months,
  };
}
