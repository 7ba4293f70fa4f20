import { getCalendarDate, getUtcOffsetMin } from '../src/domain/dates';
import { createFakeId } from './id.fake';

/** The fields that a dose event and a symptom event share; see pendingEventSchema.js. */
export function buildEventFields(source, createdAt) {
  return {
    id: createFakeId(),
    source,
    date: getCalendarDate(createdAt),
    createdAt,
    utcOffsetMin: getUtcOffsetMin(createdAt),
  };
}
