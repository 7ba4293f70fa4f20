import { getMonthKey } from '../../domain/dates';
import { mergeEvents } from '../../domain/mergeEvents';
import { parseRecord } from '../../storage/parseRecord';
import { pendingEventSchema } from '../../storage/pendingEventSchema';
import { getCurrentInstant } from '../../utils/clock';
import { logError, runOrLogError } from '../../utils/logError';
import { syncDevice } from '../syncDevice';
import { updateMonths } from '../updateData';
import { ensureLoaded } from './loadActions';
import { showToast } from './overlayActions';
import { checkRatingPrompt } from './ratingActions';

function parseValidEvents(queueItems) {
  return queueItems.flatMap(({ key, text }) => {
    try {
      return [parseRecord(pendingEventSchema, text, key)];
    } catch (error) {
      logError('parseValidEvents', error);
      return [];
    }
  });
}

async function storeMonthEvents(context, events) {
  try {
    await updateMonths(context, [events[0].date], (state) =>
      mergeEvents(state, events, getCurrentInstant()),
    );
  } catch (error) {
    // Without a message, Today would show a dose that a widget marked as simply not marked.
    const hasDose = events.some(({ type }) => type === 'dose');
    const { t } = context.getState().formatter;
    showToast(context, 'error', t(hasDose ? 'errors.doseSaveFailed' : 'errors.saveFailed'));
    throw error;
  }
}

/** Resolves to the keys of the queue items that are stored or discarded. */
async function mergeQueuedEvents(context) {
  const { status } = context.getState();
  // Events wait in the queue until the stored data is readable again.
  if (status === 'recovery') return [];
  const queueItems = await context.services.eventQueue.readEvents();

  const events = status === 'ready' ? parseValidEvents(queueItems) : [];
  // One write a month. No journal is needed: after an interruption the merge simply repeats.
  for (const monthKey of new Set(events.map(({ date }) => getMonthKey(date)))) {
    const monthEvents = events.filter(({ date }) => getMonthKey(date) === monthKey);
    await storeMonthEvents(context, monthEvents);
  }
  return queueItems.map(({ key }) => key);
}

/** Merges entries made outside the app and syncs the device. A failure leaves them queued. */
export async function processPendingEvents(context) {
  await ensureLoaded(context);
  const mergedKeys = await runOrLogError('mergeQueuedEvents', () => mergeQueuedEvents(context));
  await syncDevice(context);
  // Widgets draw the snapshot plus the queue, so an event leaves only once the snapshot holds it.
  if (mergedKeys?.length > 0) {
    await runOrLogError('removeEvents', () => context.services.eventQueue.removeEvents(mergedKeys));
  }
  await checkRatingPrompt(context);
}
