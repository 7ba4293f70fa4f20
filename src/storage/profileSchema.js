import * as v from 'valibot';
import { LAB_TESTS, LAB_UNITS } from '../constants/labs';
import { MAX_GAP_MIN, MAX_TSH_BAND_LIMIT } from '../constants/limits';
import { sortByFields } from '../utils/sortByFields';
import {
  createRangeSchema,
  dateSchema,
  doseMcgSchema,
  hasUniqueKeys,
  idSchema,
  instantSchema,
  noteSchema,
} from './fieldSchemas';

const gapSchema = v.pipe(createRangeSchema(0, MAX_GAP_MIN), v.integer());
const tshLimitSchema = v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_TSH_BAND_LIMIT)));
const referenceLimitSchema = v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0)));

function isValidTshBand({ tshLow, tshHigh }) {
  return tshLow === null || tshHigh === null ? tshLow === tshHigh : tshLow < tshHigh;
}

const settingsSchema = v.pipe(
  v.object({
    mode: v.picklist(['morning', 'bedtime']),
    doseTime: v.pipe(v.string(), v.isoTime()),
    currentDoseMcg: doseMcgSchema,
    gapBreakfastMin: gapSchema,
    gapCoffeeMin: gapSchema,
    gapMineralMin: gapSchema,
    gapMealMin: gapSchema,
    tshLow: tshLimitSchema,
    tshHigh: tshLimitSchema,
    reminderOn: v.boolean(),
    waitNudgeOn: v.boolean(),
    followUpOn: v.boolean(),
    labUnits: v.object(
      Object.fromEntries(LAB_TESTS.map((test) => [test, v.picklist(LAB_UNITS[test])])),
    ),
    weightUnit: v.picklist(['kg', 'lb']),
    disclaimerAcceptedAt: instantSchema,
    lastRatePromptAt: v.nullable(instantSchema),
  }),
  v.check(isValidTshBand),
);

const labResultSchema = v.pipe(
  v.object({
    id: idSchema,
    test: v.picklist(LAB_TESTS),
    comparator: v.nullable(v.picklist(['<', '>'])),
    value: v.pipe(v.number(), v.finite(), v.gtValue(0)),
    unit: v.string(),
    refLow: referenceLimitSchema,
    refHigh: referenceLimitSchema,
    date: dateSchema,
    note: noteSchema,
    createdAt: instantSchema,
  }),
  v.check(({ test, unit }) => LAB_UNITS[test].includes(unit)),
);

const doseChangeSchema = v.object({
  id: idSchema,
  date: dateSchema,
  fromMcg: doseMcgSchema,
  toMcg: doseMcgSchema,
  note: noteSchema,
});

/** Settings, lab results and dose changes. Both lists come out oldest first. */
export const profileSchema = v.object({
  settings: settingsSchema,
  labResults: v.pipe(
    v.array(labResultSchema),
    v.check((labResults) => hasUniqueKeys(labResults, ({ id }) => id)),
    v.transform((labResults) => sortByFields(labResults, 'date', 'createdAt')),
  ),
  doseChanges: v.pipe(
    v.array(doseChangeSchema),
    v.check((doseChanges) => hasUniqueKeys(doseChanges, ({ id }) => id)),
    v.check((doseChanges) => hasUniqueKeys(doseChanges, ({ date }) => date)),
    v.transform((doseChanges) => sortByFields(doseChanges, 'date')),
  ),
});
