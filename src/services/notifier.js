import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { getNotificationKind } from '../notifications/notificationIds';
import { logError, runOrLogError } from '../utils/logError';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission
 *   'undetermined' whenever the system prompt can still be shown.
 *
 * @typedef {object} NotificationAction A press on a notification's "Mark taken" button.
 * @property {string} actionId Identifies the delivered notification. One press can be reported
 *   more than once, always with the same actionId.
 * @property {string} deliveredAt ISO instant of the notification's delivery, not of the press.
 *
 * @typedef {object} Notifier Local notifications.
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {(id: string, fireAt: string, text: string) => Promise<void>} schedule fireAt is an
 *   ISO instant. Replaces a pending item with the same id. Does nothing without permission.
 * @property {(id: string) => Promise<void>} cancel Removes the item, pending or delivered.
 * @property {() => Promise<void>} cancelAll Removes all items, pending or delivered.
 * @property {() => Promise<string[]>} getScheduledIds Pending items that are not due yet.
 * @property {() => Promise<string[]>} getDueIds Delivered items, and pending ones that are late.
 * @property {(listener: (action: NotificationAction) => Promise<void>) => () => void}
 *   subscribeToActions Returns the unsubscribe function. Call it once, at the entry's module
 *   scope: Android delivers actions to a killed app without mounting any component.
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {boolean} hasExactAlarmSetting True on Android 12+, where an item scheduled while
 *   that setting is off can be delivered late.
 * @property {() => Promise<void>} openExactAlarmSettings
 */

const ACTION_TASK_NAME = 'notificationAction';
const DOSE_CATEGORY_ID = 'dose';
const MARK_TAKEN_ACTION_ID = 'markTaken';
const REMINDER_CHANNEL_ID = 'reminders';
const WAIT_CHANNEL_ID = 'waitNudges';
const ANDROID_12_API_LEVEL = 31;

const OPTIONS_BY_KIND = {
  reminder: { channelId: REMINDER_CHANNEL_ID, followsWallClock: true, hasAction: true },
  followUp: { channelId: REMINDER_CHANNEL_ID, followsWallClock: true, hasAction: true },
  scheduleExpiry: { channelId: REMINDER_CHANNEL_ID, followsWallClock: true, hasAction: false },
  waitNudge: { channelId: WAIT_CHANNEL_ID, followsWallClock: false, hasAction: false },
};

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13+ reports status 'denied' even before the first prompt. It also does so, with
// `granted` true, when the permission is held but notifications are switched off.
function parsePermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermission() {
  return parsePermission(await Notifications.getPermissionsAsync());
}

function registerChannel(channelId, name) {
  return Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function registerChannelsAndCategory() {
  if (Platform.OS === 'android') {
    await registerChannel(REMINDER_CHANNEL_ID, i18n.t('notifications.reminderChannel'));
    await registerChannel(WAIT_CHANNEL_ID, i18n.t('notifications.waitChannel'));
  }
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    {
      identifier: MARK_TAKEN_ACTION_ID,
      buttonTitle: i18n.t('notifications.markTaken'),
      // On iOS an action reaches a killed app's JavaScript only if it opens the app.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
  ]);
}

function buildTrigger(fireAt, { channelId, followsWallClock }) {
  const date = new Date(fireAt);
  // Android has no calendar trigger.
  if (Platform.OS === 'android' || !followsWallClock) {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
  }
  // Without `timezone`, iOS matches these components in the phone's zone at delivery.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

function buildRequest(id, fireAt, text) {
  const options = OPTIONS_BY_KIND[getNotificationKind(id)];
  if (!options) throw new Error(`Unknown notification kind in id "${id}"`);
  return {
    identifier: id,
    content: {
      body: text,
      sound: true,
      interruptionLevel: 'timeSensitive',
      ...(options.hasAction && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: buildTrigger(fireAt, options),
  };
}

// Android lists an inexact alarm until it fires, up to an hour late. A sync in that interval would
// cancel it, because a plan has no past items.
function isOverdue({ trigger }) {
  return trigger?.type === 'date' && trigger.value <= Date.now();
}

function buildAction({ date, request }) {
  // `date` is in seconds on iOS and in milliseconds on Android.
  const deliveredAt = new Date(Platform.OS === 'ios' ? date * 1000 : date).toISOString();
  return { actionId: `${request.identifier}@${deliveredAt}`, deliveredAt };
}

function subscribeToActions(listener) {
  let isSubscribed = true;

  async function deliverResponse(response) {
    if (!isSubscribed || response?.actionIdentifier !== MARK_TAKEN_ACTION_ID) return;
    await runOrLogError('deliverResponse', async () => {
      await listener(buildAction(response.notification));
      Notifications.clearLastNotificationResponse();
      // Android keeps a notification on screen after a press on one of its buttons.
      await Notifications.dismissNotificationAsync(response.notification.request.identifier);
    });
  }

  if (Platform.OS === 'android') {
    TaskManager.defineTask(ACTION_TASK_NAME, ({ data }) => deliverResponse(data));
    runOrLogError('registerTaskAsync', () => Notifications.registerTaskAsync(ACTION_TASK_NAME));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  // The response that launched the app was emitted before the listener existed.
  deliverResponse(Notifications.getLastNotificationResponse());

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

async function openExactAlarmSettings() {
  try {
    await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  } catch (error) {
    // No activity handles the intent. The app's own settings page also lists the setting.
    logError('openExactAlarmSettings', error);
    await Linking.openSettings();
  }
}

/** @returns {Notifier} */
export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  // The system stores channel names and button titles, so they are registered once per language.
  let registeredLanguage = null;
  async function syncChannelsAndCategory() {
    const { language } = i18n;
    if (language === registeredLanguage) return;
    await registerChannelsAndCategory();
    registeredLanguage = language;
  }

  return {
    getPermission,

    async requestPermission() {
      // Android 13+ shows the prompt only after a channel exists.
      await syncChannelsAndCategory();
      return parsePermission(await Notifications.requestPermissionsAsync());
    },

    async schedule(id, fireAt, text) {
      if ((await getPermission()) !== 'granted') return;
      await syncChannelsAndCategory();
      await Notifications.scheduleNotificationAsync(buildRequest(id, fireAt, text));
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.filter((request) => !isOverdue(request)).map(({ identifier }) => identifier);
    },

    async getDueIds() {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const notifications = await Notifications.getPresentedNotificationsAsync();
      const dueRequests = [
        ...pendingRequests.filter(isOverdue),
        ...notifications.map(({ request }) => request),
      ];
      return dueRequests.map(({ identifier }) => identifier);
    },

    subscribeToActions,
    openSettings: () => Linking.openSettings(),
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings,
  };
}
