import { parseDecimalInput } from './decimalInput';

test.each([
  ['2,5', '.', 2.5],
  ['2.5', ',', 2.5],
  [' 2.5 ', '.', 2.5],
  ['2.5\u00a0', '.', 2.5],
  ['２．５', '.', 2.5],
  ['.8', '.', 0.8],
  ['5.', '.', 5],
  ['4.690', '.', 4.69],
  ['1,300', ',', 1.3],
  ['0,004', '.', 0.004],
  ['1 300', '.', 1300],
  ['1,300.5', '.', 1300.5],
  ['1.300,5', ',', 1300.5],
])('parseDecimalInput reads %p with separator %p as %p', (text, separator, expected) => {
  expect(parseDecimalInput(text, separator)).toBe(expected);
});

test.each([
  ['', 'errors.numberRequired'],
  ['-1', 'errors.invalidNumber'],
  ['1e3', 'errors.invalidNumber'],
  ['2abc', 'errors.invalidNumber'],
  ['2 5', 'errors.invalidNumber'],
  ['1.2.3', 'errors.invalidNumber'],
  ['.', 'errors.invalidNumber'],
  ['0.0000001', 'errors.tooManyDigits'],
  ['12345678901', 'errors.tooManyDigits'],
])('parseDecimalInput rejects %p with %s', (text, messageKey) => {
  expect(() => parseDecimalInput(text, '.')).toThrow(messageKey);
});

test.each([
  ['1,300', '.', '1.3'],
  ['1.300', ',', '1,3'],
])('parseDecimalInput names both readings of %p with separator %p', (text, separator, reading) => {
  const params = { decimalReading: reading, integerReading: '1300' };
  expect(() => parseDecimalInput(text, separator)).toThrow(expect.objectContaining({ params }));
});
