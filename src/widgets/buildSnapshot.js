import { SYMPTOM_CODES } from '../constants/symptoms';
import { getPrimaryCountdown } from '../domain/countdowns';
import { addDays, getCalendarDate } from '../domain/dates';
import { getDayStartHour, getDoseDate } from '../domain/doseDate';
import { getCurrentOrLatestDoseLog, getDoseEditedAt } from '../domain/doseLogs';
import { listLabResults } from '../domain/labResults';
import { findLatestEntry } from '../domain/months';
import { getSymptomEditedAt, getSymptomLog } from '../domain/symptomLogs';
import { compareTshToBand } from '../domain/tshBand';

const SPARKLINE_VALUE_COUNT = 6;

function buildLatestDose({ months, settings, formatter }, now) {
  const doseLog = getCurrentOrLatestDoseLog(months, getDoseDate(now, settings.mode));
  if (!doseLog) return null;
  return {
    date: doseLog.date,
    takenAt: doseLog.takenAt,
    timeText: formatter.formatTime(doseLog.takenAt, doseLog.utcOffsetMin),
    doseText: formatter.formatNumber(doseLog.doseMcg),
  };
}

// The previous date can still have a countdown, and a mode or zone change can reach the next.
function buildDoseEditedAtByDate({ months, settings }, now) {
  const doseDate = getDoseDate(now, settings.mode);
  const entries = [addDays(doseDate, -1), doseDate, addDays(doseDate, 1)]
    .map((date) => [date, getDoseEditedAt(months, date)])
    .filter(([, editedAt]) => editedAt !== null);
  return Object.fromEntries(entries);
}

function buildSymptoms({ months, formatter }, date) {
  return SYMPTOM_CODES.map((code) => {
    const symptomDay = { date, symptom: code };
    const symptomLog = getSymptomLog(months, symptomDay);
    return {
      code,
      label: formatter.t(`symptoms.${code}`),
      isLogged: symptomLog !== null,
      changedAt: symptomLog?.createdAt ?? getSymptomEditedAt(months, symptomDay),
    };
  });
}

function buildTshSummary({ labResults, settings, formatter }) {
  const tshResults = listLabResults(labResults, 'TSH').slice(-SPARKLINE_VALUE_COUNT);
  const latestResult = tshResults.at(-1);
  if (!latestResult) return null;
  const position = compareTshToBand(latestResult, settings) ?? 'unknown';
  const range = formatter.formatRange(settings.tshLow, settings.tshHigh);
  return {
    values: tshResults.map(({ value }) => value),
    bandLow: settings.tshLow,
    bandHigh: settings.tshHigh,
    titleText: `TSH · ${formatter.formatDate(latestResult.date, 'short')}`,
    valueText: formatter.formatLabValue(latestResult),
    bandText: formatter.t(`widgets.band.${position}`, { range }),
    positionText: position === 'unknown' ? null : formatter.t(`widgets.position.${position}`),
  };
}

/**
 * The state that widgets and the watch draw. It holds dates and never a "taken today" flag, which
 * would still be true tomorrow. `setUpAt`, `doseEditedAtByDate` and each symptom's `changedAt` let
 * a surface drop those of its own events that the merge discards.
 */
export function buildSnapshot(state, now) {
  const { months, settings, formatter } = state;
  const { t, locale } = formatter;
  const symptomDate = getCalendarDate(now);
  const mealMark = findLatestEntry(months, 'mealMarks');
  return {
    isSetUp: state.status === 'ready',
    setUpAt: settings.disclaimerAcceptedAt,
    languageTag: locale.languageTag,
    uses24HourClock: locale.uses24HourClock,
    labels: t('widgets.labels', { returnObjects: true }),
    mode: settings.mode,
    dayStartHour: getDayStartHour(settings.mode),
    doseText:
      settings.currentDoseMcg === null ? '' : formatter.formatNumber(settings.currentDoseMcg),
    latestDose: buildLatestDose(state, now),
    doseEditedAtByDate: buildDoseEditedAtByDate(state, now),
    latestMeal: mealMark && { date: mealMark.date, at: mealMark.at },
    gapMin: getPrimaryCountdown(state, now).gapMin,
    nudgeText:
      settings.waitNudgeOn && settings.mode === 'morning' ? t('notifications.waitNudge') : null,
    symptomDate,
    symptoms: buildSymptoms(state, symptomDate),
    tsh: buildTshSummary(state),
  };
}
