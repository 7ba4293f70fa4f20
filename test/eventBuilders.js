import { buildEventFields } from '../dev/buildEventFields';
import { toInstant } from './builders';

export function buildDoseEvent(localTime, overrides) {
  return { type: 'dose', ...buildEventFields('widget', toInstant(localTime)), ...overrides };
}

export function buildSymptomEvent(localTime, symptom, overrides) {
  const fields = buildEventFields('watch', toInstant(localTime));
  return { type: 'symptom', ...fields, symptom, isLogged: true, ...overrides };
}
