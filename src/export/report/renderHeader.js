import { LOGO_PATHS } from '../../constants/logo';
import { formatDateSpan } from '../../i18n/insightsText';
import { html } from './html';
import { DATE_STYLE } from './sections';

export function renderHeader({ formatter }, range, today) {
  const { t, formatDate } = formatter;
  const logoPaths = LOGO_PATHS.map(
    ({ pathData, opacity }) => html`<path d="${pathData}" opacity="${opacity}" />`,
  );
  return html`<header>
    <svg class="logo" viewBox="0 0 100 100" aria-hidden="true">${logoPaths}</svg>
    <div class="title">
      <h1>${t('report.title')}</h1>
      <p>${formatDateSpan(range, 'longWithYear', formatter)}</p>
    </div>
    <div class="origin">
      <strong>${t('report.origin')}</strong>
      <p class="caption">${t('report.created', { date: formatDate(today, DATE_STYLE) })}</p>
    </div>
  </header>`;
}
