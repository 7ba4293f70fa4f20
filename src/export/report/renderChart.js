import { LIGHT_THEME } from '../../constants/theme';
import { buildChartGeometry } from '../../domain/chart/buildChartGeometry';
import { getChartStartDate } from '../../domain/chart/chartRanges';
import { getChartColors, listChartShapes } from '../../domain/chart/chartShapes';
import { clampRangeStart, filterByRange } from '../../domain/dateRanges';
import { listLabResults } from '../../domain/labResults';
import { html } from './html';
import { renderHeading } from './sections';

// In points, for the width of A4 between the margins. The SVG scales to the page.
const CHART_SIZE = { width: 523, plotHeight: 116, fontSize: 8 };

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function renderShape({ tag, attributes, text, isBold }) {
  const allAttributes = isBold ? { ...attributes, fontWeight: 'bold' } : attributes;
  const attributeList = Object.entries(allAttributes).map(
    ([name, value]) => html` ${toKebabCase(name)}="${value}"`,
  );
  return html`<${tag} ${attributeList}>${text}</${tag}>`;
}

/** Omitted when `range` has no TSH result. */
export function renderChart({ settings, labResults, doseChanges, formatter }, range) {
  const { t } = formatter;
  const tshResults = filterByRange(listLabResults(labResults, 'TSH'), range);
  if (tshResults.length === 0) return null;

  const entries = { tshResults, doseChanges: filterByRange(doseChanges, range) };
  const geometry = buildChartGeometry({
    ...CHART_SIZE,
    ...entries,
    range: clampRangeStart(range, getChartStartDate(entries)),
    tshBand: settings,
    bandText: t('report.band.chartLabel'),
    formatter,
  });
  const legend = [
    geometry.band && html`<span class="key key-band">${t('report.band.chartLabel')}</span>`,
    geometry.doseMarkers.length > 0 &&
      html`<span class="key key-dose">${t('insights.trend.doseLegend')}</span>`,
    html`<span class="key">${t('insights.trend.scale', { unit: tshResults.at(-1).unit })}</span>`,
  ];
  const title = t('insights.trend.title');
  return html`<section class="unbreakable">
    ${renderHeading(title, legend)}
    <svg
      class="chart"
      viewBox="0 0 ${geometry.width} ${geometry.height}"
      role="img"
      aria-label="${title}"
    >
      ${listChartShapes(geometry, getChartColors(LIGHT_THEME)).map(renderShape)}
    </svg>
  </section>`;
}
