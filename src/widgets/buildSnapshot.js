import { SYMPTOM_CODES } from '../constants/symptoms';
import { getPrimaryCountdown } from '../domain/countdowns';
import { getCalendarDate } from '../domain/dates';
import { getDayStartHour, getDoseDate } from '../domain/doseDate';
import { getDoseLog } from '../domain/doseLogs';
import { listLabResults } from '../domain/labResults';
import { findLatestEntry } from '../domain/months';
import { getSymptomCodes } from '../domain/symptomLogs';
import { compareTshToBand } from '../domain/tshBand';

const SPARKLINE_VALUE_COUNT = 6;

function buildLatestDose({ months, settings, formatter }, now) {
  const doseLog =
    getDoseLog(months, getDoseDate(now, settings.mode)) ?? findLatestEntry(months, 'doseLogs');
  if (!doseLog) return null;
  return {
    date: doseLog.date,
    takenAt: doseLog.takenAt,
    timeText: formatter.formatTime(doseLog.takenAt, doseLog.utcOffsetMin),
    doseText: formatter.formatNumber(doseLog.doseMcg),
  };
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
  };
}

/**
 * The state that widgets and the watch draw. It holds dates and never a "taken today" flag, which
 * would still be true tomorrow.
 */
export function buildSnapshot(state, now) {
  const { months, settings, formatter } = state;
  const { t, locale } = formatter;
  const symptomDate = getCalendarDate(now);
  const loggedCodes = getSymptomCodes(months, symptomDate);
  const mealMark = findLatestEntry(months, 'mealMarks');
  return {
    isSetUp: state.status === 'ready',
    languageTag: locale.languageTag,
    uses24HourClock: locale.uses24HourClock,
    labels: t('widgets.labels', { returnObjects: true }),
    mode: settings.mode,
    dayStartHour: getDayStartHour(settings.mode),
    doseText:
      settings.currentDoseMcg === null ? '' : formatter.formatNumber(settings.currentDoseMcg),
    latestDose: buildLatestDose(state, now),
    latestMeal: mealMark && { date: mealMark.date, at: mealMark.at },
    gapMin: getPrimaryCountdown(state, now).gapMin,
    nudgeText:
      settings.waitNudgeOn && settings.mode === 'morning' ? t('notifications.waitNudge') : null,
    symptomDate,
    symptoms: SYMPTOM_CODES.map((code) => ({
      code,
      label: t(`symptoms.${code}`),
      isLogged: loggedCodes.includes(code),
    })),
    tsh: buildTshSummary(state),
  };
}
