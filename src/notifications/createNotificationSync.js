import { runOrLogError } from '../utils/logError';
import { getNotificationKind } from './notificationIds';

/**
 * Applies the difference between a plan and the notifier's pending items.
 *
 * The cache is in memory only, so the first sync of a launch reschedules every item. That is
 * deliberate: Android drops alarms on a force stop but still lists them as pending.
 */
export function createNotificationSync(notifier) {
  const scheduledItemsById = new Map();
  let cancelledIds = new Set();

  async function cancelItem(id) {
    await notifier.cancel(id);
    scheduledItemsById.delete(id);
    cancelledIds.add(id);
  }

  async function scheduleItem(item) {
    // A nudge that was delivered before its countdown restarted would say that the wait is over.
    if (getNotificationKind(item.id) === 'waitNudge') await notifier.cancel(item.id);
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
   * @param {string[]} obsoleteIds Possibly delivered items to dismiss.
   */
  async function syncNotifications(plannedItems, obsoleteIds) {
    const pendingIds = await notifier.getScheduledIds();
    const plannedIds = new Set(plannedItems.map(({ id }) => id));
    // An id that stopped being obsolete may be delivered again, scheduled by a widget or the watch.
    cancelledIds = new Set(obsoleteIds.filter((id) => cancelledIds.has(id)));
    const undismissedIds = obsoleteIds.filter((id) => !cancelledIds.has(id));

    // Cancel first, so that the pending count stays within the iOS limit of 64.
    for (const id of new Set([...pendingIds, ...undismissedIds])) {
      if (!plannedIds.has(id)) await runOrLogError('notifier.cancel', () => cancelItem(id));
    }
    for (const item of plannedItems) {
      if (pendingIds.includes(item.id) && isUnchanged(item)) continue;
      await runOrLogError('notifier.schedule', () => scheduleItem(item));
    }
  }

  /** Makes the next sync reschedule every item. */
  function clearCache() {
    scheduledItemsById.clear();
  }

  return { syncNotifications, clearCache };
}
