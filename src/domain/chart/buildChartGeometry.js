import { hasTshBand } from '../tshBand';
import { createBox, estimateTextSize } from './boxes';
import { layoutDoseMarkers } from './doseMarkers';
import { buildPlotLabels } from './plotLabels';
import { buildTimeLabels, createTimeScale } from './timeAxis';
import { createValueScale, selectValueTicks } from './valueAxis';

const VALUE_AXIS_GAP = 6;
const TIME_AXIS_HEIGHT_EM = 2;
const DENSE_POINT_SPACING_EM = 1.8;
const POINT_RADIUS_EM = 0.4;
const DENSE_POINT_RADIUS_EM = 0.22;

function buildValueLabel({ text, size, offsetY }, plot) {
  const center = { x: plot.left - VALUE_AXIS_GAP - size.width / 2, y: plot.top + offsetY };
  return { kind: 'valueTick', text, box: createBox(center, size) };
}

/**
 * Lays out the TSH chart for the screen and the report: time on x, a log scale on y. No two of the
 * returned `labels` overlap.
 *
 * @param {object} options
 * @param {{ startDate: string, endDate: string }} options.range
 * @param {object[]} options.tshResults The results within `range`, oldest first.
 * @param {object[]} options.doseChanges The changes within `range`, oldest first.
 * @param {{ tshLow: number | null, tshHigh: number | null }} options.tshBand
 * @param {string} options.bandText
 * @param {number} options.width
 * @param {number} options.plotHeight Excludes the dose labels and the time axis.
 * @param {number} options.fontSize
 * @param {object} options.formatter
 */
export function buildChartGeometry(options) {
  const { range, tshResults, tshBand, width, plotHeight, fontSize, formatter } = options;

  const bandLimits = hasTshBand(tshBand) ? [tshBand.tshHigh, tshBand.tshLow] : [];
  const values = tshResults.map(({ value }) => value);
  const valueScale = createValueScale([...values, ...bandLimits], options);
  const valueTicks = selectValueTicks(valueScale, bandLimits, options).map((value) => {
    const text = formatter.formatNumber(value);
    return { text, size: estimateTextSize(text, fontSize), offsetY: valueScale(value) };
  });

  const left = Math.max(...valueTicks.map(({ size }) => size.width)) + VALUE_AXIS_GAP;
  const timeScale = createTimeScale(range, { left, right: width }, fontSize);
  const { markers, height: top, hasUnits } = layoutDoseMarkers(timeScale, options);
  const plot = { left, top, right: width, bottom: top + plotHeight };
  const getY = (value) => top + valueScale(value);

  const isDense = tshResults.length * DENSE_POINT_SPACING_EM * fontSize > width - left;
  const geometry = {
    width,
    height: plot.bottom + TIME_AXIS_HEIGHT_EM * fontSize,
    fontSize,
    plot,
    band: hasTshBand(tshBand)
      ? { ...plot, top: getY(tshBand.tshHigh), bottom: getY(tshBand.tshLow) }
      : null,
    gridLines: valueTicks.map(({ offsetY }) => ({ y: top + offsetY })),
    doseMarkers: markers,
    hasDoseUnits: hasUnits,
    points: tshResults.map((labResult) => ({
      x: timeScale(new Date(labResult.date)),
      y: getY(labResult.value),
      labResult,
    })),
    pointRadius: (isDense ? DENSE_POINT_RADIUS_EM : POINT_RADIUS_EM) * fontSize,
    isDense,
  };
  const labels = [
    ...valueTicks.map((valueTick) => buildValueLabel(valueTick, plot)),
    ...buildTimeLabels(timeScale, plot, options),
    ...markers.map(({ label }) => label).filter(Boolean),
    ...buildPlotLabels(geometry, options),
  ];
  return { ...geometry, labels };
}
