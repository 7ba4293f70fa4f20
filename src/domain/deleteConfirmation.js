import { ValidationError } from './ValidationError';

/** The same in every language. */
export const DELETE_KEYWORD = 'DELETE';

/** Ignores case and surrounding spaces, both of which a phone keyboard may change by itself. */
export function parseDeleteConfirmation(text) {
  if (text.trim().toUpperCase() !== DELETE_KEYWORD) {
    const params = { keyword: DELETE_KEYWORD };
    throw new ValidationError('backup.deleteAll.mismatch', { params });
  }
  return DELETE_KEYWORD;
}
