import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { i18n } from '../i18n';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => require('../../test/mocks/expoNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../i18n', () => ({ i18n: { language: 'en', t: jest.fn() } }));

const FIRE_AT = '2027-01-12T06:00:00.000Z';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const RESPONSE = {
  actionIdentifier: 'markTaken',
  notification: {
    date: Platform.select({ ios: 1_799_647_200.25, android: 1_799_647_200_250 }),
    request: { identifier: 'reminder:2027-01-11' },
  },
};
const EXPECTED_ACTION = {
  actionId: 'reminder:2027-01-11@2027-01-11T06:00:00.250Z',
  deliveredAt: '2027-01-11T06:00:00.250Z',
};

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const emitResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  i18n.language = 'en';
  i18n.t.mockImplementation((key) => `${i18n.language}:${key}`);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  notifier = createNotifier();
});

test('createNotifier enables display in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [DENIED, 'denied'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('getPermission maps %j to %s', async (systemPermission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

    expect(await notifier.getPermission()).toBe(expected);
  });

  test('requestPermission returns the result of the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await notifier.requestPermission()).toBe('denied');
  });

  test('openSettings opens the system settings', async () => {
    await notifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  test('schedules time-sensitive text under the given id', async () => {
    await notifier.schedule('reminder:2027-01-12', FIRE_AT, 'Text');

    expect(getLastRequest()).toMatchObject({
      identifier: 'reminder:2027-01-12',
      content: { body: 'Text', interruptionLevel: 'timeSensitive' },
    });
  });

  test.each([
    ['reminder:2027-01-12', 'dose'],
    ['followUp:2027-01-12', 'dose'],
    ['waitNudge:2027-01-12', undefined],
    ['scheduleExpiry', undefined],
  ])('gives %s the action category %s', async (id, expected) => {
    await notifier.schedule(id, FIRE_AT, 'Text');

    expect(getLastRequest().content.categoryIdentifier).toBe(expected);
  });

  test('does nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    await notifier.schedule('reminder:2027-01-12', FIRE_AT, 'Text');

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('rejects an id of an unknown kind', async () => {
    await expect(notifier.schedule('refill:2027-01-12', FIRE_AT, 'Text')).rejects.toThrow(
      'Unknown notification kind in id "refill:2027-01-12"',
    );
  });

  test('registers the button title once per language', async () => {
    await notifier.schedule('reminder:2027-01-12', FIRE_AT, 'Text');
    await notifier.schedule('followUp:2027-01-12', FIRE_AT, 'Text');
    i18n.language = 'de';
    await notifier.schedule('reminder:2027-01-12', FIRE_AT, 'Text');

    const { calls } = Notifications.setNotificationCategoryAsync.mock;
    expect(calls.map(([, actions]) => actions[0].buttonTitle)).toEqual([
      'en:notifications.markTaken',
      'de:notifications.markTaken',
    ]);
  });
});

describe('scheduled items', () => {
  test('cancel removes the pending and the delivered item', async () => {
    await notifier.cancel('scheduleExpiry');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('scheduleExpiry');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('scheduleExpiry');
  });

  test('cancelAll removes all pending and delivered items', async () => {
    await notifier.cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('getScheduledIds returns the ids of the pending items', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'reminder:2027-01-12' },
      { identifier: 'scheduleExpiry' },
    ]);

    expect(await notifier.getScheduledIds()).toEqual(['reminder:2027-01-12', 'scheduleExpiry']);
  });
});

describe('subscribeToActions', () => {
  const listener = jest.fn();

  test('delivers a press while the app is running', async () => {
    notifier.subscribeToActions(listener);

    await emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([[EXPECTED_ACTION]]);
  });

  test('delivers the press that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    notifier.subscribeToActions(listener);

    expect(listener.mock.calls).toEqual([[EXPECTED_ACTION]]);
  });

  test('ignores a tap on the notification body', async () => {
    notifier.subscribeToActions(listener);

    await emitResponse({ ...RESPONSE, actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER });

    expect(listener).not.toHaveBeenCalled();
  });

  test('clears the last response only after the listener resolves', async () => {
    notifier.subscribeToActions(() => new Promise((resolve) => setTimeout(resolve, 100)));
    emitResponse(RESPONSE);

    await jest.advanceTimersByTimeAsync(99);
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('dismisses the pressed notification', async () => {
    notifier.subscribeToActions(listener);

    await emitResponse(RESPONSE);

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder:2027-01-11');
  });

  test('keeps the notification when the listener rejects', async () => {
    silenceErrorLog();
    notifier.subscribeToActions(() => Promise.reject(new Error('Write failed')));

    await emitResponse(RESPONSE);

    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  test('delivers nothing after unsubscribing', async () => {
    const unsubscribe = notifier.subscribeToActions(listener);

    unsubscribe();
    await emitResponse(RESPONSE);

    expect(listener).not.toHaveBeenCalled();
  });
});
