import { runOrLogError } from '../../utils/logError';
import { syncDevice } from '../syncDevice';
import { markDoseTaken } from './doseActions';
import { loadOrRetry, waitUntilIdle } from './loadActions';
import { showToast } from './overlayActions';

export async function requestNotificationPermission(context) {
  await runOrLogError('requestPermission', () => context.services.notifier.requestPermission());
  await syncDevice(context);
}

export async function openExactAlarmSettings({ notificationSync, services }) {
  // Alarms set before the permission is granted stay inexact until they are rescheduled.
  notificationSync.clearCache();
  await services.notifier.openExactAlarmSettings();
}

/** Applies a reminder's "Mark taken" action, possibly with no screen mounted. */
export async function applyNotificationAction(context, { actionId, deliveredAt }) {
  await loadOrRetry(context);
  const { status, settings, formatter } = context.getState();
  // A reminder from before onboarding belongs to data that the user has deleted.
  if (status === 'onboarding' || deliveredAt < settings.disclaimerAcceptedAt) return;
  try {
    await markDoseTaken(context, { source: 'lock', actionId });
  } catch (error) {
    showToast(context, 'error', formatter.t('errors.doseSaveFailed'));
    // The rejection makes the notifier leave the reminder on screen.
    throw error;
  }
  await waitUntilIdle(context);
}
