import { addDays } from '../domain/dates';
import { getDoseDate } from '../domain/doseDate';
import { getDoseLog } from '../domain/doseLogs';
import { getNotificationId } from './notificationIds';

function listReminderIds(doseDate) {
  return [getNotificationId('reminder', doseDate), getNotificationId('followUp', doseDate)];
}

/** Ids of notifications that may already be delivered and would now mislead the user. */
export function listObsoleteIds({ months, settings }, now) {
  const doseDate = getDoseDate(now, settings.mode);
  const previousDate = addDays(doseDate, -1);
  const isMarked = getDoseLog(months, doseDate) !== null;
  // The coffee nudge follows a mark, while the meal nudge asks for one.
  const isNudgeObsolete = settings.mode === 'bedtime' ? isMarked : !isMarked;

  const ids = [];
  if (isMarked) {
    ids.push(...listReminderIds(doseDate), getNotificationId('waitNudge', previousDate));
  }
  if (isMarked || getDoseLog(months, previousDate)) ids.push(...listReminderIds(previousDate));
  if (isNudgeObsolete) ids.push(getNotificationId('waitNudge', doseDate));
  return ids;
}
