import { GAPS } from '../constants/gaps';
import { getCountdown } from '../domain/countdowns';
import { getDoseDate } from '../domain/doseDate';
import { createFormatter } from '../i18n/createFormatter';
import { resolveLocale } from '../i18n/resolveLocale';

function buildDoseView({ latestDose, doseText, mode, labels, failure }, formatter, now) {
  const doseDate = getDoseDate(now, mode);
  const day = {
    weekdayText: formatter.formatDateTitle(doseDate, 'weekday'),
    isBedtime: mode === 'bedtime',
  };
  if (latestDose?.date === doseDate) {
    return {
      ...day,
      status: 'marked',
      amountText: latestDose.doseText,
      statusText: `${labels.marked} ${latestDose.timeText}`,
      timeText: latestDose.timeText,
    };
  }
  if (failure === 'writeFailed') {
    return {
      ...day,
      status: 'writeFailed',
      amountText: doseText,
      statusText: formatter.t('shortcuts.widget.writeFailed'),
      buttonText: formatter.t('common.retry'),
    };
  }
  return {
    ...day,
    status: 'unmarked',
    amountText: doseText,
    statusText: labels.notMarked,
    buttonText: labels.markTaken,
    checkboxText: labels.taken,
  };
}

function getCountdownStart({ mode, latestDose, latestMeal }) {
  if (mode === 'bedtime') return latestMeal;
  return latestDose && { date: latestDose.date, at: latestDose.takenAt };
}

function buildCountdownView(snapshot, { t, formatDuration, formatTime }, now) {
  const { mode, gapMin, labels } = snapshot;
  const { status, endsAt } = getCountdown(
    { start: getCountdownStart(snapshot), gapMin, mode },
    now,
  );
  const gap = mode === 'bedtime' ? GAPS.meal : GAPS.coffee;
  const countdown = { gap, status, endsAt, nameText: t(`gaps.name.${gap.name}`) };

  if (status === 'notStarted') {
    const captionText = gap === GAPS.meal ? labels.noMeal : labels.notStarted;
    return { ...countdown, valueText: formatDuration(gapMin), captionText };
  }
  const time = formatTime(endsAt);
  return status === 'running'
    ? { ...countdown, valueText: time, captionText: t('shortcuts.widget.waitEnds') }
    : { ...countdown, valueText: labels.done, captionText: t('gaps.ended', { time }) };
}

/**
 * What a widget shows for `snapshot` at `now`: either `{ message }` or `{ dose, countdown, tsh }`.
 * An Android widget is an image that can be 30 minutes old, so the text has a weekday and an end
 * time, never "Today" or the minutes left.
 */
export function buildWidgetView(snapshot, now) {
  const { languageTag, uses24HourClock, labels } = snapshot;
  const formatter = createFormatter(
    resolveLocale({ languageTags: [languageTag], uses24HourClock }),
  );
  if (snapshot.failure === 'readFailed') {
    return { message: formatter.t('shortcuts.widget.readFailed') };
  }
  if (!snapshot.isSetUp) return { message: labels.setUp };
  return {
    dose: buildDoseView(snapshot, formatter, now),
    countdown: buildCountdownView(snapshot, formatter, now),
    tsh: snapshot.tsh ?? { values: [], titleText: 'TSH', valueText: null, bandText: labels.noTsh },
  };
}
