export function hasTshBand({ tshLow, tshHigh }) {
  return tshLow !== null && tshHigh !== null;
}

/**
 * Compares a TSH result with the user's band, whose limits are inclusive.
 * @returns {'below' | 'in' | 'above' | 'noBand' | null} null when a comparator leaves it unknown.
 */
export function compareTshToBand({ value, comparator }, { tshLow, tshHigh }) {
  if (!hasTshBand({ tshLow, tshHigh })) return 'noBand';
  if (comparator === '<') return value <= tshLow ? 'below' : null;
  if (comparator === '>') return value >= tshHigh ? 'above' : null;
  if (value < tshLow) return 'below';
  return value > tshHigh ? 'above' : 'in';
}
