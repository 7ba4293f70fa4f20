import { runOrLogError } from '../utils/logError';

/**
 * Applies the difference between a plan and the notifier's items.
 *
 * The cache is in memory only, so the first sync of a launch reschedules every item. That is
 * deliberate: Android drops alarms on a force stop but still lists them as pending.
 */
export function createNotificationSync(notifier) {
  const scheduledItemsById = new Map();

  async function scheduleItem(item) {
    await notifier.schedule(item.id, item.fireAt, item.text);
    scheduledItemsById.set(item.id, item);
  }

  function isUnchanged({ id, fireAt, text }) {
    const scheduledItem = scheduledItemsById.get(id);
    return scheduledItem?.fireAt === fireAt && scheduledItem.text === text;
  }

  /**
   * Calls must not overlap. An item that fails is retried by the next call.
   * @param {{ id: string, fireAt: string, text: string }[]} plannedItems
   * @param {string[]} obsoleteIds Items to dismiss if they are delivered.
   */
  async function syncNotifications(plannedItems, obsoleteIds) {
    const pendingIds = await notifier.getScheduledIds();
    const dueIds = await notifier.getDueIds();
    const plannedIds = new Set(plannedItems.map(({ id }) => id));
    const idsToCancel = [
      ...pendingIds.filter((id) => !plannedIds.has(id)),
      // A due item that is planned again is out of date, such as the nudge of a restarted wait.
      ...dueIds.filter((id) => plannedIds.has(id) || obsoleteIds.includes(id)),
    ];

    // Cancel first, so that the pending count stays within the iOS limit of 64.
    for (const id of idsToCancel) await runOrLogError('notifier.cancel', () => notifier.cancel(id));
    for (const item of plannedItems) {
      const isPending = pendingIds.includes(item.id) && !idsToCancel.includes(item.id);
      if (isPending && isUnchanged(item)) continue;
      await runOrLogError('notifier.schedule', () => scheduleItem(item));
    }
  }

  /** Makes the next sync reschedule every item. */
  function clearCache() {
    scheduledItemsById.clear();
  }

  return { syncNotifications, clearCache };
}
