import { splitDuration } from '../../domain/dates';

/** The two lines inside a ring that is not done: "3 h 22" above "min left". */
export function getRingReadout({ status, remainingMin }, { t }) {
  const { hours, minutes } = splitDuration(remainingMin);
  const isRunning = status === 'running';
  if (hours > 0 && minutes === 0) {
    return { value: String(hours), unit: t(isRunning ? 'gaps.hoursLeft' : 'gaps.hourUnit') };
  }
  return {
    value: hours > 0 ? t('gaps.hoursAndMinutes', { hours, minutes }) : String(minutes),
    unit: t(isRunning ? 'gaps.minutesLeft' : 'gaps.minuteUnit'),
  };
}

/** "Not started", "Ends 08:02" or "Ended 07:32". */
export function getStatusText({ status, endsAt }, { t, formatTime }) {
  if (status === 'notStarted') return t('gaps.notStarted');
  return t(status === 'done' ? 'gaps.ended' : 'gaps.ends', { time: formatTime(endsAt) });
}

/** The screen reader's text: "Coffee, 22 minutes left, ends 08:02". */
export function describeCountdown({ gap, status, remainingMin, endsAt }, { t, formatTime }) {
  const { hours, minutes } = splitDuration(remainingMin);
  const parts = [];
  if (hours > 0) parts.push(t('gaps.spoken.hours', { count: hours }));
  if (minutes > 0 || hours === 0) parts.push(t('gaps.spoken.minutes', { count: minutes }));
  return t(`gaps.spoken.${status}`, {
    name: t(`gaps.name.${gap.name}`),
    duration: parts.join(' '),
    time: endsAt && formatTime(endsAt),
  });
}
