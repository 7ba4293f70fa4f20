import { DEFAULT_SETTINGS } from '../../src/constants/defaultSettings';
import { addDays, addMinutes, getLocalInstant } from '../../src/domain/dates';
import { createFakeId } from '../id.fake';

const REFERENCE_RANGES = { TSH: [0.27, 4.2], FT4: [12, 22], FT3: [3.1, 6.8], TPO: [null, 34] };

function generateLabResults(date, { values, note = '' }) {
  return Object.entries(values).map(([test, value], index) => ({
    id: createFakeId(),
    test,
    comparator: null,
    value,
    unit: DEFAULT_SETTINGS.labUnits[test],
    refLow: REFERENCE_RANGES[test][0],
    refHigh: REFERENCE_RANGES[test][1],
    date,
    note: index === 0 ? note : '',
    createdAt: addMinutes(getLocalInstant(date, '18:00'), index),
  }));
}

/** A patient who onboarded `dayCount` days before `today`. `changes` and `reports` are oldest first. */
export function generateProfile({ today, dayCount, firstDoseMcg, changes = [], reports = [] }) {
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      currentDoseMcg: changes.at(-1)?.toMcg ?? firstDoseMcg,
      tshLow: 0.5,
      tshHigh: 2.5,
      disclaimerAcceptedAt: getLocalInstant(addDays(today, -dayCount), '00:00'),
      lastRatePromptAt: dayCount > 0 ? getLocalInstant(addDays(today, -30), '07:30') : null,
    },
    labResults: reports.flatMap((report) =>
      generateLabResults(addDays(today, -report.ageDays), report),
    ),
    doseChanges: changes.map(({ ageDays, toMcg, note = '' }, index) => ({
      id: createFakeId(),
      date: addDays(today, -ageDays),
      fromMcg: changes[index - 1]?.toMcg ?? firstDoseMcg,
      toMcg,
      note,
    })),
  };
}
