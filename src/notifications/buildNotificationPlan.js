import { getPrimaryCountdown } from '../domain/countdowns';
import { addDays, addMinutes } from '../domain/dates';
import { getDoseDate, getScheduledInstant } from '../domain/doseDate';
import { getDoseLog } from '../domain/doseLogs';
import { getNotificationId, SCHEDULE_EXPIRY_ID } from './notificationIds';

// iOS keeps 64 pending items: 50 reminders, 10 follow-ups, the nudge and the expiry notice fit.
const REMINDER_DATE_COUNT = 50;
const FOLLOW_UP_DATE_COUNT = 10;
export const FOLLOW_UP_DELAY_MIN = 30;

/** @typedef {{ id: string, fireAt: string, textKey: string }} PlannedNotification */

function createItem(kind, doseDate, fireAt) {
  return { id: getNotificationId(kind, doseDate), fireAt, textKey: `notifications.${kind}` };
}

function planReminders({ months, settings }, now) {
  if (!settings.reminderOn) return [];
  const firstDate = getDoseDate(now, settings.mode);
  const items = [];
  for (let dayIndex = 0; dayIndex < REMINDER_DATE_COUNT; dayIndex += 1) {
    const doseDate = addDays(firstDate, dayIndex);
    if (getDoseLog(months, doseDate)) continue;
    const fireAt = getScheduledInstant(doseDate, settings);
    items.push(createItem('reminder', doseDate, fireAt));
    if (settings.followUpOn && dayIndex < FOLLOW_UP_DATE_COUNT) {
      items.push(createItem('followUp', doseDate, addMinutes(fireAt, FOLLOW_UP_DELAY_MIN)));
    }
  }
  items.push({
    id: SCHEDULE_EXPIRY_ID,
    fireAt: getScheduledInstant(addDays(firstDate, REMINDER_DATE_COUNT), settings),
    textKey: 'notifications.scheduleExpiry',
  });
  return items.filter(({ fireAt }) => fireAt > now);
}

/** @returns {PlannedNotification | null} */
export function planWaitNudge(state, now) {
  const { months, settings } = state;
  const { status, start, endsAt } = getPrimaryCountdown(state, now);
  if (!settings.waitNudgeOn || status !== 'running') return null;

  const nudge = createItem('waitNudge', start.date, endsAt);
  if (settings.mode === 'morning') return nudge;

  const isDoseDelayed = endsAt > getScheduledInstant(start.date, settings);
  if (!isDoseDelayed || getDoseLog(months, start.date)) return null;
  return { ...nudge, textKey: 'notifications.mealNudge' };
}

/**
 * Every notification that should be pending at `now`: the nudge, then the reminders by date.
 * @returns {PlannedNotification[]}
 */
export function buildNotificationPlan(state, now) {
  const nudge = planWaitNudge(state, now);
  const reminders = planReminders(state, now);
  return nudge ? [nudge, ...reminders] : reminders;
}
