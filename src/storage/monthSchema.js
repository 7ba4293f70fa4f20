import * as v from 'valibot';
import { sortByFields } from '../utils/sortByFields';
import {
  dateSchema,
  doseMcgSchema,
  entrySourceSchema,
  hasUniqueKeys,
  idSchema,
  instantSchema,
  symptomCodeSchema,
  utcOffsetSchema,
} from './fieldSchemas';

/** The daily entries of the month `monthKey` (`YYYY-MM`). Each list comes out oldest first. */
export function createMonthSchema(monthKey) {
  const entryFields = { id: idSchema, date: v.pipe(dateSchema, v.startsWith(`${monthKey}-`)) };
  const originFields = { source: entrySourceSchema, createdAt: instantSchema };

  const doseLogSchema = v.object({
    ...entryFields,
    takenAt: instantSchema,
    utcOffsetMin: utcOffsetSchema,
    doseMcg: doseMcgSchema,
    ...originFields,
  });
  const mealMarkSchema = v.object({
    ...entryFields,
    at: instantSchema,
    utcOffsetMin: utcOffsetSchema,
  });
  const symptomLogSchema = v.object({
    ...entryFields,
    symptom: symptomCodeSchema,
    ...originFields,
  });

  return v.object({
    doseLogs: v.pipe(
      v.array(doseLogSchema),
      v.check((doseLogs) => hasUniqueKeys(doseLogs, ({ date }) => date)),
      v.transform((doseLogs) => sortByFields(doseLogs, 'date')),
    ),
    mealMarks: v.pipe(
      v.array(mealMarkSchema),
      v.check((mealMarks) => hasUniqueKeys(mealMarks, ({ id }) => id)),
      v.transform((mealMarks) => sortByFields(mealMarks, 'date', 'at')),
    ),
    symptomLogs: v.pipe(
      v.array(symptomLogSchema),
      v.check((symptomLogs) => hasUniqueKeys(symptomLogs, ({ date, symptom }) => date + symptom)),
      v.transform((symptomLogs) => sortByFields(symptomLogs, 'date', 'symptom')),
    ),
    lastEditedAt: v.record(v.string(), instantSchema),
    handledActionIds: v.array(v.string()),
  });
}
