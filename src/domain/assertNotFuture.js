import { ValidationError } from './ValidationError';

export function assertNotFuture(instant, now) {
  if (instant > now) throw new ValidationError('errors.futureTime', { fieldName: 'time' });
}
