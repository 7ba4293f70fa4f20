import { countEntries } from '../../domain/countEntries';
import { getCalendarDate } from '../../domain/dates';
import { readBackup, serializeBackup } from '../../storage/backupFile';
import { DataFormatError } from '../../storage/DataFormatError';
import { getCurrentInstant } from '../../utils/clock';
import { deleteData, replaceData } from '../updateData';
import { processPendingEvents } from './eventActions';
import { loadAllMonths } from './loadActions';
import { requestNotificationPermission } from './notificationActions';

export async function shareBackup(context) {
  const state = await loadAllMonths(context);
  const exportedAt = getCurrentInstant();
  await context.services.files.shareText({
    fileName: `${state.formatter.t('backup.fileName', { date: getCalendarDate(exportedAt) })}.json`,
    text: serializeBackup(state, exportedAt),
    mimeType: 'application/json',
  });
}

async function countStoredEntries(context) {
  return context.getState().status === 'ready' ? countEntries(await loadAllMonths(context)) : null;
}

/**
 * Opens the document picker and validates the picked file. It writes nothing. Resolves to:
 * - null when the picker is cancelled;
 * - `{ fileName, error }` with a DataFormatError when the file is invalid;
 * - else `{ fileName, exportedAt, data, storedCounts }`. `storedCounts` counts the entries that a
 *   restore would replace, and is null in onboarding and recovery.
 */
export async function pickBackup(context) {
  const file = await context.services.files.pickFile();
  if (!file) return null;
  try {
    const backup = await readBackup(file);
    return { fileName: file.name, ...backup, storedCounts: await countStoredEntries(context) };
  } catch (error) {
    if (!(error instanceof DataFormatError)) throw error;
    return { fileName: file.name, error };
  }
}

/** Replaces everything except the entitlement with `data`. On rejection nothing has changed. */
export async function restoreBackup(context, data) {
  await replaceData(context, data);
  // Events wait in the queue during recovery.
  await processPendingEvents(context);

  // A restore on a new phone skips the onboarding step that asks for this permission.
  const { reminderOn, waitNudgeOn } = data.settings;
  const canPrompt = context.getState().notificationPermission === 'undetermined';
  if (canPrompt && (reminderOn || waitNudgeOn)) await requestNotificationPermission(context);
}

/** Returns to onboarding and keeps the entitlement. On rejection nothing has changed. */
export async function deleteAllData(context) {
  await deleteData(context);
  // In onboarding this empties the event queue, cancels notifications and resets the snapshots.
  await processPendingEvents(context);
}
