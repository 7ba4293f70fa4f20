import { getDoseDate } from '../../../src/domain/doseDate';
import { getCurrentInstant } from '../../../src/utils/clock';
import { buildEventFields } from '../../buildEventFields';

/** The event that a surface showing `snapshot` queues for a mark made now. */
export function buildDoseEvent(source, snapshot) {
  const fields = buildEventFields(source, getCurrentInstant());
  return { type: 'dose', ...fields, date: getDoseDate(fields.createdAt, snapshot.mode) };
}

export function buildSymptomEvent(source, symptom, isLogged = true) {
  const fields = buildEventFields(source, getCurrentInstant());
  return { type: 'symptom', ...fields, symptom, isLogged };
}
