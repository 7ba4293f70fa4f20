import { compareTshToBand } from './tshBand';

test.each([
  [null, 0.49, 0.5, 2.5, 'below'],
  [null, 0.5, 0.5, 2.5, 'in'],
  [null, 2.5, 0.5, 2.5, 'in'],
  [null, 3.1, 0.5, 2.5, 'above'],
  [null, 3.1, null, null, 'noBand'],
  ['<', 0.01, 0.01, 0.1, 'below'],
  ['>', 100, 0.5, 2.5, 'above'],
  ['<', 0.1, 0.05, 0.5, null],
  ['>', 2, 0.5, 2.5, null],
])(
  'compareTshToBand classifies %p %p against %p–%p as %p',
  (comparator, value, tshLow, tshHigh, expected) => {
    expect(compareTshToBand({ comparator, value }, { tshLow, tshHigh })).toBe(expected);
  },
);
