import { LAB_TESTS, LAB_UNITS } from './labs';

export const DEFAULT_DOSE_TIMES = { morning: '07:00', bedtime: '22:30' };

/** Onboarding fills in `currentDoseMcg` and `disclaimerAcceptedAt` before the first write. */
export const DEFAULT_SETTINGS = {
  mode: 'morning',
  doseTime: DEFAULT_DOSE_TIMES.morning,
  currentDoseMcg: null,
  gapBreakfastMin: 30,
  gapCoffeeMin: 60,
  gapMineralMin: 240,
  gapMealMin: 180,
  tshLow: null,
  tshHigh: null,
  reminderOn: true,
  waitNudgeOn: true,
  followUpOn: false,
  labUnits: Object.fromEntries(LAB_TESTS.map((test) => [test, LAB_UNITS[test][0]])),
  weightUnit: 'kg',
  disclaimerAcceptedAt: null,
  lastRatePromptAt: null,
};
