import { listSortedCodes } from '../../domain/symptomLogs';
import { formatLabResult } from '../../i18n/entryText';
import { formatChangeTitle } from '../../i18n/insightsText';
import { html } from './html';
import { listLogMonths } from './listLogMonths';
import { MISSING_VALUE, renderHeadedList, renderHeading, renderNote, DATE_STYLE } from './sections';

function renderDose({ t, formatDoseLog }, { doseLogs: [doseLog], unmarkedStatus }) {
  if (doseLog) return formatDoseLog(doseLog);
  return html`<em>${unmarkedStatus ? t(`history.status.${unmarkedStatus}`) : MISSING_VALUE}</em>`;
}

function renderEvent(title, entry) {
  return html`<p><strong>${title}</strong></p>
    ${renderNote(entry)}`;
}

function renderEntries(
  formatter,
  { mealMarks, symptomLogs, labResults, doseChanges },
  namesBySymptom,
) {
  const { t, formatTime } = formatter;
  const symptomNames = listSortedCodes(symptomLogs).map((code) => namesBySymptom[code]);
  const mealTexts = mealMarks.map(({ at, utcOffsetMin }) =>
    t('report.log.meal', { time: formatTime(at, utcOffsetMin) }),
  );
  return [
    doseChanges.map((doseChange) => {
      const change = formatChangeTitle(doseChange, formatter);
      return renderEvent(t('report.log.doseChange', { change }), doseChange);
    }),
    labResults.map((labResult) => renderEvent(formatLabResult(labResult, formatter), labResult)),
    [mealTexts, symptomNames].map((texts) => texts.length > 0 && html`<p>${texts.join(', ')}</p>`),
  ];
}

// A block, because WebKit splits a table row of several lines across pages.
function renderDay(formatter, day, namesBySymptom) {
  return html`<div class="day unbreakable">
    <div class="day-date">${formatter.formatDate(day.date, DATE_STYLE)}</div>
    <div class="day-dose">${renderDose(formatter, day)}</div>
    <div class="day-entries">${renderEntries(formatter, day, namesBySymptom)}</div>
  </div>`;
}

export function renderDailyLog(state, range, doseDate) {
  const { formatter } = state;
  const { t, formatDateTitle } = formatter;
  // Translated once: ten years hold about 11,000 symptom logs.
  const namesBySymptom = t('symptoms', { returnObjects: true });
  const months = listLogMonths(state, range, doseDate).map((days, index) => {
    const headings = [
      index === 0 && renderHeading(t('report.log.title'), t('report.log.order')),
      html`<h3 class="month">${formatDateTitle(days[0].date, 'monthWithYear')}</h3>`,
    ];
    const rows = days.map((day) => renderDay(formatter, day, namesBySymptom));
    return renderHeadedList(headings, rows);
  });
  return html`<section>${months}</section>`;
}
