import { getCurrentInstant } from '../../utils/clock';
import { runOrLogError } from '../../utils/logError';
import { buildSnapshot } from '../../widgets/buildSnapshot';
import { syncDevice } from '../syncDevice';
import { markDoseTaken } from './doseActions';
import { loadOrRetry, waitUntilIdle } from './loadActions';

/** The widgets show `failure` until the next sync replaces the snapshot. */
function publishFailure({ enqueueSyncTask, getState, services }, failure) {
  return enqueueSyncTask(() => {
    const snapshot = { ...buildSnapshot(getState(), getCurrentInstant()), failure };
    return runOrLogError('publishFailure', () => services.widgets.publishSnapshot(snapshot));
  });
}

async function markDoseFromWidget(context) {
  const result = await runOrLogError('markDoseTaken', () =>
    markDoseTaken(context, { source: 'widget' }),
  );
  // Only a new mark starts a sync, and a widget that offered a repeat is out of date too.
  if (result?.isNew) await waitUntilIdle(context);
  else await syncDevice(context);
  if (!result && context.getState().status === 'ready') {
    await publishFailure(context, 'writeFailed');
  }
}

/**
 * Handles an Android widget's request, possibly with no screen mounted. It never rejects, and
 * resolves only after the device sync, because the process may end right after.
 */
export async function applyWidgetRequest(context, { type }) {
  await loadOrRetry(context);
  const shouldMark = type === 'markDose' && context.getState().status === 'ready';
  if (shouldMark) await markDoseFromWidget(context);
  else await syncDevice(context);
  if (context.getState().status === 'recovery') await publishFailure(context, 'readFailed');
}
