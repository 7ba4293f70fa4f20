import * as v from 'valibot';
import { ENTRY_SOURCES } from '../constants/entrySources';
import { MAX_DOSE_MCG, MAX_NOTE_LENGTH, MIN_DOSE_MCG } from '../constants/limits';
import { SYMPTOM_CODES } from '../constants/symptoms';
import { getDayOfMonth } from '../domain/dates';

const MAX_UTC_OFFSET_MIN = 16 * 60;

// isoDate() alone accepts 30 February.
function isExistingDate(date) {
  return new Date(date).getUTCDate() === getDayOfMonth(date);
}

export function createRangeSchema(min, max) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
export const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isExistingDate));
export const doseMcgSchema = createRangeSchema(MIN_DOSE_MCG, MAX_DOSE_MCG);
export const utcOffsetSchema = createRangeSchema(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN);
export const noteSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));
export const entrySourceSchema = v.picklist(ENTRY_SOURCES);
export const symptomCodeSchema = v.picklist(SYMPTOM_CODES);

/** Normalizes to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((timestamp) => new Date(timestamp)),
  v.date(),
  v.transform((date) => date.toISOString()),
);

export function hasUniqueKeys(items, getKey) {
  return new Set(items.map(getKey)).size === items.length;
}
