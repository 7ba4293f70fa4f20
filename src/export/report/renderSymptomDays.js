import { buildSymptomRows, getDayCount, summarizeSymptoms } from '../../domain/symptomDays';
import { html } from './html';
import { renderBar, renderHeading } from './sections';

/** @param {{ symptom: string, fraction: number, text: string }[]} bars */
export function renderSymptomBars({ t }, bars) {
  if (bars.length === 0) return html`<p class="muted">${t('insights.symptoms.none')}</p>`;
  return bars.map(
    ({ symptom, fraction, text }) =>
      html`<div class="symptom">
        <span>${t(`symptoms.${symptom}`)}</span>${renderBar(fraction)}<strong>${text}</strong>
      </div>`,
  );
}

/** Omitted when tracking began after `range`. */
export function renderSymptomDays(state, range) {
  const { t, formatNumber } = state.formatter;
  const summary = summarizeSymptoms(state, range);
  const count = summary.observedDayCount;
  if (count === 0) return null;

  const bars = buildSymptomRows([summary], getDayCount).map(({ symptom, values: [dayCount] }) => ({
    symptom,
    fraction: dayCount / count,
    text: formatNumber(dayCount),
  }));
  return html`<section class="unbreakable">
    ${renderHeading(t('insights.frequency.title'), t('report.symptoms.total', { count }))}
    <div class="symptom-grid">${renderSymptomBars(state.formatter, bars)}</div>
  </section>`;
}
