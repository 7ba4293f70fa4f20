import {
  parseLabValueInput,
  parseRefHighInput,
  parseRefLowInput,
  splitLabValueInput,
} from './labInput';
import { parseFields } from './parseFields';

function parseRange(refLow, refHigh) {
  const parsers = { refLow: parseRefLowInput, refHigh: parseRefHighInput };
  return parseFields({ refLow, refHigh }, parsers, '.');
}

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 2.5 ', 2.5],
  ['.8', 0.8],
  ['4.690', 4.69],
  ['0,004', 0.004],
])('parseLabValueInput reads %p as %p', (text, expected) => {
  expect(parseLabValueInput(text, { decimalSeparator: '.' })).toBe(expected);
});

test.each([
  ['0', '.', 'labs.errors.valueNotPositive'],
  ['-1', '.', 'errors.invalidNumber'],
  ['1e3', '.', 'errors.invalidNumber'],
  ['2abc', '.', 'errors.invalidNumber'],
  ['', '.', 'errors.numberRequired'],
  ['1,300', '.', 'errors.ambiguousNumber'],
  ['1.300', ',', 'errors.ambiguousNumber'],
  ['98 nmol/L', '.', 'labs.errors.unknownUnit'],
])(
  'parseLabValueInput rejects %p with separator %p as %s',
  (text, decimalSeparator, messageKey) => {
    expect(() => parseLabValueInput(text, { decimalSeparator })).toThrow(messageKey);
  },
);

test.each([
  ['<0.01', 'TSH', { comparator: '<', numberText: '0.01' }],
  ['< 0,01', 'TSH', { comparator: '<', numberText: '0,01' }],
  ['＞\u00a0600\n', 'TPO', { comparator: '>', numberText: '600' }],
  ['=2.5', 'TSH', { comparator: null, numberText: '2.5' }],
  ['<', 'TSH', { comparator: '<', numberText: '' }],
  ['<0.01 mIU/L', 'TSH', { comparator: '<', numberText: '0.01', unit: 'mIU/L' }],
  ['4.690\tuIU/mL', 'TSH', { numberText: '4.690', unit: 'µIU/mL' }],
  ['2,5 µUI/ml', 'TSH', { numberText: '2,5', unit: 'µIU/mL' }],
  ['2,5 mIE/l', 'TSH', { numberText: '2,5', unit: 'mIU/L' }],
  ['1.2ng/dl', 'FT4', { numberText: '1.2', unit: 'ng/dL' }],
  ['1 300 U / mL', 'TPO', { numberText: '1 300', unit: 'U/mL' }],
])('splitLabValueInput splits %p for %s', (text, labTest, expected) => {
  expect(splitLabValueInput(text, labTest)).toEqual(expected);
});

test.each(['2.5 ', '2abc', '<=0.01', '≤0.01', '<16 pmol/L', '2.5 mIU/L 0.4-4.0'])(
  'splitLabValueInput leaves %p whole for TSH',
  (text) => {
    expect(splitLabValueInput(text, 'TSH')).toEqual({ numberText: text });
  },
);

test.each([
  ['', ' ', null, null],
  ['0,27', '4,2', 0.27, 4.2],
  ['0', '34', 0, 34],
  ['', '<34', null, 34],
  ['≥ 12', '', 12, null],
])('the range %p to %p parses as %p to %p', (lowText, highText, refLow, refHigh) => {
  expect(parseRange(lowText, highText).parsedValues).toEqual({ refLow, refHigh });
});

test.each([
  ['22', '12', 'refHigh', 'errors.limitOrder'],
  ['12', '12', 'refHigh', 'errors.limitOrder'],
  ['', '0', 'refHigh', 'labs.errors.valueNotPositive'],
  ['<34', '', 'refLow', 'errors.invalidNumber'],
])('the range %p to %p fails at %s with %s', (lowText, highText, fieldName, messageKey) => {
  expect(parseRange(lowText, highText).errors[fieldName].messageKey).toBe(messageKey);
});
