import { filterByRange } from '../../domain/dateRanges';
import { getDoseBeforeTest } from '../../domain/doseBeforeTest';
import { sortByFields } from '../../utils/sortByFields';
import { html } from './html';
import { DATE_STYLE, MISSING_VALUE, renderHeading } from './sections';

// The most one-line rows that leave page one within a Letter sheet.
const MAX_RECENT_ROW_COUNT = 10;
const COLUMN_NAMES = ['date', 'test', 'result', 'range', 'dose', 'days'];

/**
 * The results within `range`, newest date first: `recentResults` for page one, and the rest. The
 * results of one date stay together unless they alone exceed the page.
 */
export function splitLabResults(labResults, range) {
  // Reversed twice, so that the results of one date keep their order of entry.
  const results = sortByFields(filterByRange(labResults, range).reverse(), 'date').reverse();
  const overflowDate = results[MAX_RECENT_ROW_COUNT]?.date;
  const overflowIndex = results.findIndex(({ date }) => date === overflowDate);
  const splitIndex = overflowIndex > 0 ? overflowIndex : MAX_RECENT_ROW_COUNT;
  return { recentResults: results.slice(0, splitIndex), earlierResults: results.slice(splitIndex) };
}

function renderLabRow(state, labResult, { isFirstOfDate, hasNoteColumn }) {
  const { t, formatDate, formatDose, formatLabValue, formatRange } = state.formatter;
  const { doseMcg, dayCount } = getDoseBeforeTest(state, labResult.date);
  const cells = [
    formatDate(labResult.date, DATE_STYLE),
    t(`labs.names.${labResult.test}`),
    html`<strong>${formatLabValue(labResult)}</strong> ${labResult.unit}`,
    formatRange(labResult.refLow, labResult.refHigh),
    doseMcg && formatDose(doseMcg),
    dayCount,
  ];
  return html`<tr class="${isFirstOfDate ? 'first-of-date' : 'same-date'}">
    ${cells.map((cell) => html`<td>${cell ?? MISSING_VALUE}</td>`)}
    ${hasNoteColumn && html`<td class="note-cell">${labResult.note}</td>`}
  </tr>`;
}

function renderLabTable(state, labResults) {
  const { t } = state.formatter;
  const hasNoteColumn = labResults.some(({ note }) => note !== '');
  const columnNames = hasNoteColumn ? [...COLUMN_NAMES, 'note'] : COLUMN_NAMES;
  const rows = labResults.map((labResult, index) => {
    const isFirstOfDate = labResult.date !== labResults[index - 1]?.date;
    return renderLabRow(state, labResult, { isFirstOfDate, hasNoteColumn });
  });
  return html`<table>
    <thead>
      <tr>
        ${columnNames.map((name) => html`<th>${t(`report.labs.columns.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderRecentLabs(state, { recentResults, earlierResults }) {
  const { t } = state.formatter;
  const count = earlierResults.length;
  const content =
    recentResults.length > 0
      ? renderLabTable(state, recentResults)
      : html`<p class="muted">${t('report.labs.none')}</p>`;
  return html`<section>
    ${renderHeading(t('report.labs.title'), count > 0 && t('report.labs.continued', { count }))}
    ${content}
  </section>`;
}

export function renderEarlierLabs(state, { earlierResults }) {
  if (earlierResults.length === 0) return null;
  return html`<section>
    ${renderHeading(state.formatter.t('report.labs.earlierTitle'))}
    ${renderLabTable(state, earlierResults)}
  </section>`;
}
