// Positions on the TSH scale, in percent of its width. The band is drawn at a fixed position.
export const BAND_START_PERCENT = 22;
export const BAND_END_PERCENT = 70;

/** Linear below and inside the band; above it, approaches 100 so that every value fits. */
export function getScalePercent(value, { tshLow, tshHigh }) {
  if (value < tshLow) return (BAND_START_PERCENT * value) / tshLow;
  if (value > tshHigh) return 100 - ((100 - BAND_END_PERCENT) * tshHigh) / value;
  const bandFraction = (value - tshLow) / (tshHigh - tshLow);
  return BAND_START_PERCENT + (BAND_END_PERCENT - BAND_START_PERCENT) * bandFraction;
}
