import { getCalendarDate, getUtcOffsetMin } from '../../../src/domain/dates';
import { getDoseDate } from '../../../src/domain/doseDate';
import { getCurrentInstant } from '../../../src/utils/clock';
import { createFakeId } from '../../id.fake';

function buildEventFields(source) {
  const createdAt = getCurrentInstant();
  return { id: createFakeId(), source, createdAt, utcOffsetMin: getUtcOffsetMin(createdAt) };
}

/** The event that a surface showing `snapshot` queues for a mark made now. */
export function buildDoseEvent(source, snapshot) {
  const fields = buildEventFields(source);
  return { type: 'dose', ...fields, date: getDoseDate(fields.createdAt, snapshot.mode) };
}

export function buildSymptomEvent(source, symptom, isLogged = true) {
  const fields = buildEventFields(source);
  return { type: 'symptom', ...fields, date: getCalendarDate(fields.createdAt), symptom, isLogged };
}
