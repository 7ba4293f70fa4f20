import * as v from 'valibot';
import { getDayDifference, getWallClock } from '../domain/dates';
import {
  dateSchema,
  entrySourceSchema,
  idSchema,
  instantSchema,
  symptomCodeSchema,
  utcOffsetSchema,
} from './fieldSchemas';

const eventFields = {
  id: idSchema,
  source: entrySourceSchema,
  // The dose date or calendar date, computed where the entry was made.
  date: dateSchema,
  createdAt: instantSchema,
  utcOffsetMin: utcOffsetSchema,
};

export const doseEventSchema = v.object({ type: v.literal('dose'), ...eventFields });

export const symptomEventSchema = v.object({
  type: v.literal('symptom'),
  ...eventFields,
  symptom: symptomCodeSchema,
  isLogged: v.boolean(),
});

// `date` is the local date of createdAt, or the one before under the bedtime rule.
function hasConsistentDate({ date, createdAt, utcOffsetMin }) {
  return [0, 1].includes(getDayDifference(date, getWallClock(createdAt, utcOffsetMin).date));
}

export const pendingEventSchema = v.pipe(
  v.variant('type', [doseEventSchema, symptomEventSchema]),
  v.check(hasConsistentDate),
);
