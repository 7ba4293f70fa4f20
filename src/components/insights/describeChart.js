import { filterByRange } from '../../domain/dateRanges';
import { hasTshBand } from '../../domain/tshBand';

/** The chart's text equivalent. Each result is named by its own button. */
export function describeChart({ tshResults, doseChanges, tshBand, range }, formatter) {
  const { t, formatDate, formatDose, formatRange } = formatter;
  const overview = t('insights.trend.spoken.overview', {
    count: filterByRange(tshResults, range).length,
    startDate: formatDate(range.startDate),
    endDate: formatDate(range.endDate),
  });
  const band = hasTshBand(tshBand)
    ? t('insights.trend.bandLegend', { range: formatRange(tshBand.tshLow, tshBand.tshHigh) })
    : t('labs.band.noBand');
  const changes = filterByRange(doseChanges, range).map(({ date, toMcg }) =>
    t('insights.trend.spoken.doseChange', { dose: formatDose(toMcg), date: formatDate(date) }),
  );
  return [overview, band, ...changes].join('. ');
}
