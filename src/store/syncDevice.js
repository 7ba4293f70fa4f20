import { buildNotificationPlan } from '../notifications/buildNotificationPlan';
import { listObsoleteIds } from '../notifications/listObsoleteIds';
import { getCurrentInstant } from '../utils/clock';
import { runOrLogError } from '../utils/logError';
import { refreshTimeZone } from '../utils/refreshTimeZone';
import { buildSnapshot } from '../widgets/buildSnapshot';

async function applyNotificationPlan({ getState, setState, services, notificationSync }) {
  const notificationPermission = await services.notifier.getPermission();
  // Every setState re-runs all selectors, and this follows every write.
  if (notificationPermission !== getState().notificationPermission) {
    setState({ notificationPermission });
  }

  const state = getState();
  if (state.status === 'onboarding') {
    await services.notifier.cancelAll();
    return;
  }
  const now = getCurrentInstant();
  const plan = notificationPermission === 'granted' ? buildNotificationPlan(state, now) : [];
  const plannedItems = plan.map(({ id, fireAt, textKey }) => ({
    id,
    fireAt,
    text: state.formatter.t(textKey),
  }));
  await notificationSync.syncNotifications(plannedItems, listObsoleteIds(state, now));
}

async function publishSnapshot({ getState, services }) {
  const snapshot = buildSnapshot(getState(), getCurrentInstant());
  await runOrLogError('widgets.publishSnapshot', () => services.widgets.publishSnapshot(snapshot));
  await runOrLogError('watch.publishSnapshot', () => services.watch.publishSnapshot(snapshot));
}

/**
 * Syncs notifications, widgets and the watch with the state. It never rejects: the write that
 * triggered it is already stored, and the next sync retries.
 */
export function syncDevice(context) {
  return context.enqueueSyncTask(async () => {
    // Unreadable data leaves the existing reminders in place.
    if (['loading', 'recovery'].includes(context.getState().status)) return;
    refreshTimeZone();
    // In parallel: a widget tap that starts the process must not wait for 60 schedule calls.
    await Promise.all([
      runOrLogError('syncNotifications', () => applyNotificationPlan(context)),
      publishSnapshot(context),
    ]);
  });
}
