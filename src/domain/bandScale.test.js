import { getMarkerPercent, getScalePercent } from './bandScale';

test.each([
  [0.25, 11],
  [0.5, 22],
  [1.5, 46],
  [2.5, 70],
  [5, 85],
  [150, 99.5],
])('getScalePercent maps %p to %p with band 0.5–2.5', (value, expected) => {
  expect(getScalePercent(value, { tshLow: 0.5, tshHigh: 2.5 })).toBe(expected);
});

test.each([
  [null, 0.5, 22],
  ['<', 0.5, 17],
  ['<', 0.25, 11],
  ['>', 2.5, 75],
])('getMarkerPercent maps %p %p to %p with band 0.5–2.5', (comparator, value, expected) => {
  expect(getMarkerPercent({ comparator, value }, { tshLow: 0.5, tshHigh: 2.5 })).toBe(expected);
});
