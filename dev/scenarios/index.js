import { generateMonths } from './generateMonths';
import { generateProfile } from './generateProfile';

const SYMPTOM_PROBABILITIES = {
  fatigue: 0.8,
  cold: 0.55,
  brain_fog: 0.4,
  dry_skin: 0.22,
  low_mood: 0.14,
  hair_loss: 0.1,
};
const DOSE_CYCLE_MCG = [75, 88, 100, 112, 100, 88, 100, 112, 125, 112, 100, 88];
const TSH_CYCLE = [6.4, 4.8, 3.1, 2.2, 1.4, 0.9, 0.42, 0.8, 1.6, 2.7, 3.6];

function buildPatient(options) {
  const profile = generateProfile(options);
  return { ...profile, months: generateMonths(profile, options) };
}

function buildMorning(today) {
  return buildPatient({ today, dayCount: 0, firstDoseMcg: 75 });
}

function buildBedtime(today) {
  const data = buildMorning(today);
  return { ...data, settings: { ...data.settings, mode: 'bedtime', doseTime: '22:30' } };
}

function buildSixMonths(today) {
  return buildPatient({
    today,
    dayCount: 182,
    firstDoseMcg: 50,
    changes: [
      { ageDays: 110, toMcg: 75 },
      { ageDays: 50, toMcg: 88, note: 'Retest in six weeks' },
    ],
    reports: [
      { ageDays: 162, values: { TSH: 9.8, FT4: 10.9, FT3: 3.6, TPO: 412 } },
      { ageDays: 120, values: { TSH: 6.1, FT4: 12.8 } },
      { ageDays: 54, values: { TSH: 4.6, FT4: 14.1 } },
      { ageDays: 8, values: { TSH: 1.9, FT4: 16.2 }, note: 'Before the tablet' },
    ],
    isUnmarked: (ageDays) => [13, 41, 42, 77, 131, 158].includes(ageDays),
    getSymptomProbability: (ageDays, symptom) =>
      (SYMPTOM_PROBABILITIES[symptom] ?? 0) * Math.min(0.25 + ageDays / 130, 1),
  });
}

/** Per year: about 365 doses, 1,100 symptoms, 12 lab results and 1.2 dose changes. */
export function buildYears(today, yearCount) {
  const dayCount = yearCount * 365;
  const changeCount = Math.round(yearCount * 1.2);
  const reportCount = yearCount * 3;
  const getAgeDays = (index, count) => Math.round(dayCount * (1 - (index + 0.7) / count));
  return buildPatient({
    today,
    dayCount,
    firstDoseMcg: 50,
    changes: Array.from({ length: changeCount }, (_, index) => ({
      ageDays: getAgeDays(index, changeCount),
      toMcg: DOSE_CYCLE_MCG[index % DOSE_CYCLE_MCG.length],
    })),
    reports: Array.from({ length: reportCount }, (_, index) => ({
      ageDays: getAgeDays(index, reportCount),
      values: {
        TSH: TSH_CYCLE[index % TSH_CYCLE.length],
        FT4: 13 + (index % 7),
        FT3: (38 + (index % 9)) / 10,
        TPO: 420 - (index % 30) * 9,
      },
    })),
    isUnmarked: () => false,
    getSymptomProbability: () => 0.25,
  });
}

/** Each builds the stored data relative to the calendar date `today`; null means nothing stored. */
export const SCENARIOS = {
  fresh: () => null,
  morning: buildMorning,
  bedtime: buildBedtime,
  'six-months': buildSixMonths,
  'ten-years': (today) => buildYears(today, 10),
};
