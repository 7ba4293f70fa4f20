import { getCalendarDate } from '../../domain/dates';
import { isProActive } from '../../domain/entitlement';
import { countEntriesInRange, getExportRange } from '../../domain/exportRange';
import { ValidationError } from '../../domain/ValidationError';
import { buildCsv } from '../../export/buildCsv';
import { buildReportHtml } from '../../export/buildReportHtml';
import { getCurrentInstant } from '../../utils/clock';
import { loadAllMonths } from './loadActions';

const LETTER_REGIONS = ['US', 'CA', 'MX'];

/**
 * Builds the file and opens the share sheet. Throws a ValidationError without Pro, or for a range
 * without entries.
 * @param {'pdf' | 'csv'} options.format The other options are those of `getExportRange`.
 */
export async function shareExport(context, { format, ...rangeOptions }) {
  const state = await loadAllMonths(context);
  const now = getCurrentInstant();
  if (!isProActive(state.entitlement, now)) {
    throw new ValidationError('exportForm.errors.proRequired');
  }
  const range = getExportRange(state, rangeOptions, getCalendarDate(now));
  if (countEntriesInRange(state, range) === 0) throw new ValidationError('exportForm.empty.title');

  const { files } = context.services;
  const { t, locale } = state.formatter;
  const fileName = `${t(`exportForm.formats.${format}.fileName`, range)}.${format}`;
  if (format === 'csv') {
    await files.shareText({ fileName, text: buildCsv(state, range), mimeType: 'text/csv' });
  } else {
    const pageSize = LETTER_REGIONS.includes(locale.regionCode) ? 'Letter' : 'A4';
    await files.sharePdf({ fileName, html: buildReportHtml(state, range, now), pageSize });
  }
}
