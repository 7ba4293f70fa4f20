import { scaleLog } from 'd3-scale';

// Near-equal results must not be stretched over the whole height.
const MIN_DOMAIN_RATIO = 5;
const TOP_INSET_EM = 2;
const BOTTOM_INSET_EM = 1;
const MAJOR_TICK_SPACING_EM = 1.25;
const MINOR_TICK_SPACING_EM = 1.75;

/** Maps a value to its distance from the top of the plot, on a log scale that holds `values`. */
export function createValueScale(values, { plotHeight, fontSize }) {
  const [min, max] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [1, 1];
  const paddingFactor = Math.sqrt(Math.max(MIN_DOMAIN_RATIO / (max / min), 1));
  return scaleLog()
    .domain([min / paddingFactor, max * paddingFactor])
    .range([plotHeight - BOTTOM_INSET_EM * fontSize, TOP_INSET_EM * fontSize]);
}

function listRoundValues(mantissa, min, max) {
  const minExponent = Math.floor(Math.log10(min));
  const length = Math.ceil(Math.log10(max)) - minExponent + 1;
  // Parsed from text, because 5 * 10 ** -6 is not exactly 0.000005.
  const values = Array.from({ length }, (_, index) => Number(`${mantissa}e${minExponent + index}`));
  return values.filter((value) => value >= min && value <= max);
}

/** The values to label: the band's limits, then powers of ten, then 5s and 2s where they fit. */
export function selectValueTicks(valueScale, bandLimits, { plotHeight, fontSize }) {
  const min = valueScale.invert(plotHeight);
  const max = valueScale.invert(fontSize);
  const ticks = [];

  function addTicks(values, spacingEm) {
    for (const value of values) {
      const getDistance = (tick) => Math.abs(valueScale(tick) - valueScale(value));
      if (ticks.every((tick) => getDistance(tick) >= spacingEm * fontSize)) ticks.push(value);
    }
  }

  addTicks([...bandLimits, ...listRoundValues(1, min, max)], MAJOR_TICK_SPACING_EM);
  addTicks(listRoundValues(5, min, max), MINOR_TICK_SPACING_EM);
  addTicks(listRoundValues(2, min, max), MINOR_TICK_SPACING_EM);
  return ticks.sort((left, right) => left - right);
}
