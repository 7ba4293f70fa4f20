import { getSource } from '../../content/getSource';
import { countDays, filterByRange } from '../../domain/dateRanges';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { buildDoseComparison } from '../../domain/doseComparison';
import { buildSymptomRows, getDaysPerWeek, summarizeSymptoms } from '../../domain/symptomDays';
import {
  describeCoverage,
  describeEarlierChanges,
  describeWindow,
  formatChangeTitle,
  formatDateSpan,
} from '../../i18n/insightsText';
import { html } from './html';
import { renderSymptomBars } from './renderSymptomDays';
import {
  DATE_STYLE,
  renderCaptions,
  renderHeadedList,
  renderHeading,
  renderNote,
  renderTile,
} from './sections';

const SIDES = ['before', 'after'];
const SOURCE_ID = 'symptom-response-delay';

function renderWindowTile(formatter, comparison, side, summary) {
  const { t } = formatter;
  const { range } = comparison[side];
  const { title, nearest, details } = describeWindow(comparison, side, DATE_STYLE, formatter);
  return renderTile({
    title:
      countDays(range) > 0 ? `${title} · ${formatDateSpan(range, DATE_STYLE, formatter)}` : title,
    figure: nearest?.value,
    text: nearest ? t('insights.comparison.resultDate', nearest) : t('insights.comparison.noLab'),
    captions: [...details, describeCoverage(range, summary, formatter)],
  });
}

function renderSymptomColumns(formatter, summaries) {
  const { t, formatNumber } = formatter;
  const rows = buildSymptomRows(summaries, getDaysPerWeek);
  return summaries.map(({ observedDayCount }, index) => {
    if (observedDayCount === 0) return html`<div class="column"></div>`;
    const bars = rows.map(({ symptom, values }) => ({
      symptom,
      fraction: values[index] / DAYS_PER_WEEK,
      text: formatNumber(values[index], 1),
    }));
    return html`<div class="column">
      ${renderCaptions([bars.length > 0 && t('insights.comparison.daysPerWeek')])}
      ${renderSymptomBars(formatter, bars)}
    </div>`;
  });
}

function renderComparison(state, doseChange, endDate) {
  const { formatter } = state;
  const comparison = buildDoseComparison(state, doseChange, endDate);
  const summaries = SIDES.map((side) => summarizeSymptoms(state, comparison[side].range));
  const tiles = SIDES.map((side, index) =>
    renderWindowTile(formatter, comparison, side, summaries[index]),
  );
  return html`<article class="unbreakable">
    <div class="heading">
      <h3>${formatChangeTitle(doseChange, formatter)}</h3>
      <p class="muted">${formatter.formatDate(doseChange.date, DATE_STYLE)}</p>
    </div>
    ${renderNote(doseChange)}
    <div class="tiles">${tiles}</div>
    <div class="tiles">${renderSymptomColumns(formatter, summaries)}</div>
    ${renderCaptions([describeEarlierChanges(comparison, DATE_STYLE, formatter)])}
  </article>`;
}

/** The changes within `range`, newest first. A before window may begin ahead of `range`. */
export function renderComparisons(state, range) {
  const { t } = state.formatter;
  const comparisons = filterByRange(state.doseChanges, range)
    .reverse()
    .map((doseChange) => renderComparison(state, doseChange, range.endDate));
  if (comparisons.length === 0) return null;

  const source = getSource(SOURCE_ID);
  const statement = source && `${t(`statements.${SOURCE_ID}`)} ${source.badge}, ${source.title}`;
  const heading = [renderHeading(t('insights.comparison.title')), renderCaptions([statement])];
  return html`<section>${renderHeadedList(heading, comparisons)}</section>`;
}
