import { createFakeId } from '../dev/id.fake';
import { getUtcOffsetMin } from '../src/domain/dates';
import { toInstant } from './builders';

export function buildDoseEvent(localTime, overrides) {
  const createdAt = toInstant(localTime);
  return {
    type: 'dose',
    id: createFakeId(),
    source: 'widget',
    date: localTime.slice(0, 10),
    createdAt,
    utcOffsetMin: getUtcOffsetMin(createdAt),
    ...overrides,
  };
}

export function buildSymptomEvent(localTime, symptom, overrides) {
  const fields = { type: 'symptom', source: 'watch', symptom, isLogged: true };
  return buildDoseEvent(localTime, { ...fields, ...overrides });
}
