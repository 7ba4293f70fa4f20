import { getCalendarDate } from '../domain/dates';
import { getDoseDate } from '../domain/doseDate';
import { countObservedDays } from '../domain/symptomDays';
import { html } from './report/html';
import { renderChart } from './report/renderChart';
import { renderComparisons } from './report/renderComparisons';
import { renderDailyLog } from './report/renderDailyLog';
import { renderHeader } from './report/renderHeader';
import { renderEarlierLabs, renderRecentLabs, splitLabResults } from './report/renderLabs';
import { renderMarkedDays, renderOverview } from './report/renderOverview';
import { renderSymptomDays } from './report/renderSymptomDays';
import { REPORT_STYLES } from './report/reportStyles';

// A log this short follows the summary directly, instead of starting a nearly empty page.
const MAX_INLINE_DAY_COUNT = 7;

/**
 * The doctor's report as a self-contained HTML document: a one-page summary, then the details.
 * @param {object} state Has every month loaded, and `formatter`.
 * @param {{ startDate: string, endDate: string }} range Both dates are included.
 * @param {string} now The instant of creation.
 */
export function buildReportHtml(state, range, now) {
  const { t, locale } = state.formatter;
  const labResults = splitLabResults(state.labResults, range);
  const doseDate = getDoseDate(now, state.settings.mode);
  const summary = [
    renderHeader(state, range, getCalendarDate(now)),
    renderOverview(state, range),
    renderRecentLabs(state, labResults),
    renderChart(state, range),
    renderMarkedDays(state, range, doseDate),
    renderSymptomDays(state, range),
    html`<footer class="caption">${t('report.disclaimer')}</footer>`,
  ];
  const details = [
    renderEarlierLabs(state, labResults),
    renderComparisons(state, range),
    renderDailyLog(state, range, doseDate),
  ];
  const hasLongLog = countObservedDays(state, range) > MAX_INLINE_DAY_COUNT;

  return html`<!DOCTYPE html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('report.title')}</title>
        <style>
          ${REPORT_STYLES}
        </style>
      </head>
      <body>
        ${summary}
        <div class="${hasLongLog && 'new-page'}">${details}</div>
      </body>
    </html>`.text;
}
