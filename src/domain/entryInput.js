// Parsers for the fields that lab results and dose changes share.
import { MAX_NOTE_LENGTH } from '../constants/limits';
import { ValidationError } from './ValidationError';

/** An unchanged `savedDate` is always valid: after westward travel it can be later than `today`. */
export function parseEntryDate(date, { savedDate, today }) {
  if (date !== savedDate && date > today) {
    throw new ValidationError('errors.futureDate', { fieldName: 'date' });
  }
  return date;
}

export function parseNoteInput(text) {
  const note = text.trim();
  if (note.length > MAX_NOTE_LENGTH) {
    const params = { max: MAX_NOTE_LENGTH, length: note.length };
    throw new ValidationError('errors.noteTooLong', { params });
  }
  return note;
}
