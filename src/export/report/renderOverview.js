import { GAPS_BY_MODE } from '../../constants/gaps';
import { countDays, filterByRange } from '../../domain/dateRanges';
import { getDoseLog } from '../../domain/doseLogs';
import { getLatestLabResult } from '../../domain/labResults';
import { listEntries } from '../../domain/months';
import { getOtherMarkedAmounts } from '../../domain/otherMarkedAmounts';
import { getObservedRange } from '../../domain/symptomDays';
import { getTrackingStartDate } from '../../domain/trackingStart';
import { html } from './html';
import { DATE_STYLE, renderBar, renderHeading, renderTile } from './sections';

function listDoseCaptions(state) {
  const { t, formatDate, formatDose } = state.formatter;
  const doseChange = state.doseChanges.at(-1);
  if (!doseChange) {
    return [
      t('report.dose.unchanged', { date: formatDate(getTrackingStartDate(state), DATE_STYLE) }),
    ];
  }
  return [
    t('report.dose.since', { date: formatDate(doseChange.date, DATE_STYLE) }),
    t('report.dose.previous', { dose: formatDose(doseChange.fromMcg) }),
  ];
}

function listOtherAmountCaptions(state, range) {
  const { t, formatDose } = state.formatter;
  const { amountsMcg, dayCount } = getOtherMarkedAmounts(state, range);
  if (dayCount === 0) return [];
  const doses = amountsMcg.map(formatDose).join(' / ');
  return [t('report.dose.otherAmounts', { doses, count: dayCount })];
}

function renderDoseTile(state, range) {
  const { t, formatDose } = state.formatter;
  return renderTile({
    title: t('report.dose.title'),
    figure: formatDose(state.settings.currentDoseMcg),
    captions: [...listDoseCaptions(state), ...listOtherAmountCaptions(state, range)],
  });
}

function renderTimingTile({ settings, formatter: { t, formatClockTime, formatDuration } }) {
  const gapTexts = GAPS_BY_MODE[settings.mode].map(({ name, settingName }) =>
    t(`report.timing.gaps.${name}`, { duration: formatDuration(settings[settingName]) }),
  );
  return renderTile({
    title: t('report.timing.title'),
    figure: formatClockTime(settings.doseTime),
    text: t(`settings.schedule.${settings.mode}.title`),
    captions: gapTexts,
  });
}

function renderBandTile({ settings, labResults, formatter }, range) {
  const { t, formatDate, formatLabValue, formatRange } = formatter;
  const bandText = formatRange(settings.tshLow, settings.tshHigh);
  const tshResult = getLatestLabResult(filterByRange(labResults, range), 'TSH');
  const resultText =
    tshResult &&
    t('report.band.result', {
      value: formatLabValue(tshResult),
      date: formatDate(tshResult.date, DATE_STYLE),
    });
  return renderTile({
    title: t('report.band.title'),
    figure: bandText,
    text: bandText ? settings.labUnits.TSH : t('labs.band.noBand'),
    captions: tshResult ? [t('report.band.latest'), resultText] : [],
  });
}

export function renderOverview(state, range) {
  const tiles = [
    renderDoseTile(state, range),
    renderTimingTile(state),
    renderBandTile(state, range),
  ];
  return html`<section class="tiles">${tiles}</section>`;
}

/** Omitted when tracking began after `range`. */
export function renderMarkedDays(state, range, doseDate) {
  const { t, formatDate } = state.formatter;
  const observedRange = getObservedRange(state, range);
  const count = countDays(observedRange);
  if (count === 0) return null;

  const markedCount = listEntries(state.months, 'doseLogs', range).length;
  const startText =
    observedRange.startDate > range.startDate &&
    t('report.marked.trackingStart', { date: formatDate(observedRange.startDate, DATE_STYLE) });
  const isDosePending = range.endDate >= doseDate && !getDoseLog(state.months, doseDate);
  const captions = [startText, isDosePending && t('report.marked.pending')].filter(Boolean);
  return html`<section class="unbreakable">
    ${renderHeading(t('report.marked.days', { markedCount, count }), captions.join(' · '))}
    ${renderBar(markedCount / count)}
  </section>`;
}
