import {
  parseDoseInput,
  parseGapInput,
  parseTshHighInput,
  parseTshLimitInput,
} from './settingsInput';

const OPTIONS = { decimalSeparator: '.', parsedValues: { tshLow: 0.5 } };

test.each([
  ['1', 1],
  ['500', 500],
  ['112,5', 112.5],
  ['88 µg', 88],
  ['88mcg', 88],
])('parseDoseInput reads %p as %p', (text, expected) => {
  expect(parseDoseInput(text, OPTIONS)).toBe(expected);
});

test.each(['0', '0.075', '500.5'])('parseDoseInput rejects %p as out of range', (text) => {
  expect(() => parseDoseInput(text, OPTIONS)).toThrow('errors.doseRange');
});

test('parseDoseInput rejects another unit', () => {
  expect(() => parseDoseInput('75 mg', OPTIONS)).toThrow('errors.invalidNumber');
});

test.each([
  ['0', 0],
  ['720', 720],
  ['45 min', 45],
])('parseGapInput reads %p as %p', (text, expected) => {
  expect(parseGapInput(text, OPTIONS)).toBe(expected);
});

test.each(['721', '30.5'])('parseGapInput rejects %p', (text) => {
  expect(() => parseGapInput(text, OPTIONS)).toThrow('errors.gapRange');
});

test.each(['0', '20.1'])('parseTshLimitInput rejects %p as out of range', (text) => {
  expect(() => parseTshLimitInput(text, OPTIONS)).toThrow('errors.tshLimitRange');
});

test('parseTshHighInput accepts the maximum', () => {
  expect(parseTshHighInput('20', OPTIONS)).toBe(20);
});

test('parseTshHighInput rejects a value equal to tshLow', () => {
  expect(() => parseTshHighInput('0.5', OPTIONS)).toThrow('errors.limitOrder');
});
