import { parseNoteInput } from './entryInput';

test('parseNoteInput accepts 1,000 characters after trimming', () => {
  expect(parseNoteInput(` ${'a'.repeat(1000)}\n`)).toHaveLength(1000);
});

test('parseNoteInput rejects 1,001 characters', () => {
  expect(() => parseNoteInput('a'.repeat(1001))).toThrow('errors.noteTooLong');
});
