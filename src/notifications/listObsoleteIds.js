import { addDays } from '../domain/dates';
import { getDoseDate } from '../domain/doseDate';
import { getDoseLog } from '../domain/doseLogs';
import { getNotificationId } from './notificationIds';

/** Ids of notifications that may already be delivered and would now mislead the user. */
export function listObsoleteIds({ months, settings }, now) {
  const doseDate = getDoseDate(now, settings.mode);
  const markedDates = [addDays(doseDate, -1), doseDate].filter((date) => getDoseLog(months, date));
  const ids = markedDates.flatMap((date) => [
    getNotificationId('reminder', date),
    getNotificationId('followUp', date),
  ]);

  // The coffee nudge follows a mark, while the meal nudge asks for one.
  const isMarked = markedDates.includes(doseDate);
  const isNudgeObsolete = settings.mode === 'bedtime' ? isMarked : !isMarked;
  return isNudgeObsolete ? [...ids, getNotificationId('waitNudge', doseDate)] : ids;
}
