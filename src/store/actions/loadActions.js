import { runOrLogError } from '../../utils/logError';
import { getReadyState, loadLaunchData, loadLaunchDataOnce, loadMonths } from '../loadData';

// Small enough that a tap queued behind one batch is not noticeably delayed.
const MONTH_BATCH_SIZE = 3;

export function ensureLoaded(context) {
  return context.enqueueStorageTask(() => loadLaunchDataOnce(context));
}

/** Reads the stored data again; rejects if it is still unreadable. */
export async function reloadData(context) {
  await context.enqueueStorageTask(() => loadLaunchData(context));
  const { status, recoveryReason } = context.getState();
  if (status === 'recovery') throw new Error(`Reload failed with recoveryReason ${recoveryReason}`);
}

// With no screen to offer "Try again", one failed read would last as long as the process.
export function loadOrRetry(context) {
  const { status, recoveryReason } = context.getState();
  return status === 'recovery' && recoveryReason === 'readFailed'
    ? runOrLogError('reloadData', () => reloadData(context))
    : ensureLoaded(context);
}

/** Loads the next batch of history, newest first. */
export function loadOlderMonths(context) {
  return context.enqueueStorageTask(() =>
    loadMonths(context, context.getState().unloadedMonthKeys.slice(-MONTH_BATCH_SIZE)),
  );
}

/** Resolves to the state with every month loaded; rejects if one cannot be read. */
export function loadAllMonths(context) {
  return context.enqueueStorageTask(async () => {
    await loadMonths(context, context.getState().unloadedMonthKeys);
    return getReadyState(context);
  });
}

/** Shares the stored text unparsed, so that a user can keep data that the app cannot open. */
export async function shareRawData(context) {
  const rawData = await context.enqueueStorageTask(context.repository.readRawData);
  await context.services.files.shareText({
    fileName: `${context.getState().formatter.t('recovery.rawDataFileName')}.json`,
    text: JSON.stringify(rawData, null, 2),
    mimeType: 'application/json',
  });
}

/** Resolves when queued writes and their syncs are finished. A background task must await it. */
export async function waitUntilIdle({ enqueueStorageTask, enqueueSyncTask }) {
  await enqueueStorageTask(() => {});
  await enqueueSyncTask(() => {});
}
