// Positions on the TSH scale, in percent of its width. The band is drawn at a fixed position.
export const BAND_START_PERCENT = 22;
export const BAND_END_PERCENT = 70;
// Wider than the marker's radius, so that "<0.01" is drawn clear of a band that starts at 0.01.
const COMPARATOR_CLEARANCE_PERCENT = 5;

/** Linear below and inside the band; above it, approaches 100 so that every value fits. */
export function getScalePercent(value, { tshLow, tshHigh }) {
  if (value < tshLow) return (BAND_START_PERCENT * value) / tshLow;
  if (value > tshHigh) return 100 - ((100 - BAND_END_PERCENT) * tshHigh) / value;
  const bandFraction = (value - tshLow) / (tshHigh - tshLow);
  return BAND_START_PERCENT + (BAND_END_PERCENT - BAND_START_PERCENT) * bandFraction;
}

/** The marker's position for a result whose side of the band is known. */
export function getMarkerPercent({ comparator, value }, band) {
  const percent = getScalePercent(value, band);
  if (!comparator) return percent;
  return comparator === '<'
    ? Math.min(percent, BAND_START_PERCENT - COMPARATOR_CLEARANCE_PERCENT)
    : Math.max(percent, BAND_END_PERCENT + COMPARATOR_CLEARANCE_PERCENT);
}
