import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => require('../../test/mocks/expoNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../i18n', () => ({ i18n: { language: 'en', t: (key) => key } }));

const FIRE_AT = '2027-01-12T06:00:00.000Z';
const RESPONSE = {
  actionIdentifier: 'markTaken',
  notification: { date: 1_799_647_200_250, request: { identifier: 'reminder:2027-01-11' } },
};

const runBackgroundTask = (data) => defineTask.mock.lastCall[1]({ data });

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('requestPermission creates a channel before the prompt', async () => {
  await createNotifier().requestPermission();

  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

test('schedule creates both channels with translated names', async () => {
  await createNotifier().schedule('reminder:2027-01-12', FIRE_AT, 'Text');

  const importance = Notifications.AndroidImportance.HIGH;
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders', { name: 'notifications.reminderChannel', importance }],
    ['waitNudges', { name: 'notifications.waitChannel', importance }],
  ]);
});

test.each([
  ['reminder:2027-01-12', 'reminders'],
  ['followUp:2027-01-12', 'reminders'],
  ['scheduleExpiry', 'reminders'],
  ['waitNudge:2027-01-12', 'waitNudges'],
])('schedule gives %s a date trigger on the %s channel', async (id, channelId) => {
  await createNotifier().schedule(id, FIRE_AT, 'Text');

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date: new Date(FIRE_AT), channelId });
});

test('the "Mark taken" button does not open the app', async () => {
  await createNotifier().schedule('reminder:2027-01-12', FIRE_AT, 'Text');

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
    expect.objectContaining({ identifier: 'markTaken', options: { opensAppToForeground: false } }),
  ]);
});

describe('background task', () => {
  test('is defined and registered synchronously', () => {
    createNotifier().subscribeToActions(jest.fn());

    expect(defineTask).toHaveBeenCalledWith('notificationAction', expect.any(Function));
    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith('notificationAction');
  });

  test('delivers the same action as the launch response', async () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
    createNotifier().subscribeToActions(listener);

    await runBackgroundTask(RESPONSE);

    const expectedAction = {
      actionId: 'reminder:2027-01-11@2027-01-11T06:00:00.250Z',
      deliveredAt: '2027-01-11T06:00:00.250Z',
    };
    expect(listener.mock.calls).toEqual([[expectedAction], [expectedAction]]);
  });

  test('finishes only after the listener resolves', async () => {
    const onTaskFinished = jest.fn();
    createNotifier().subscribeToActions(() => new Promise((resolve) => setTimeout(resolve, 100)));
    runBackgroundTask(RESPONSE).then(onTaskFinished);

    await jest.advanceTimersByTimeAsync(99);
    expect(onTaskFinished).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskFinished).toHaveBeenCalledTimes(1);
  });

  test('ignores an empty payload', async () => {
    const listener = jest.fn();
    createNotifier().subscribeToActions(listener);

    await runBackgroundTask(null);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('exact alarms', () => {
  test.each([
    [30, false],
    [31, true],
  ])('hasExactAlarmSetting at API level %i is %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createNotifier().hasExactAlarmSetting).toBe(expected);
  });

  test('openExactAlarmSettings opens the exact alarm page', async () => {
    await createNotifier().openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('openExactAlarmSettings falls back to the app settings', async () => {
    silenceErrorLog();
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

    await createNotifier().openExactAlarmSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('getScheduledIds omits an overdue inexact alarm, which a sync would cancel', async () => {
  jest.setSystemTime(new Date('2027-01-11T07:05'));
  const buildRequest = (date) => ({
    identifier: `reminder:${date}`,
    trigger: { type: 'date', value: Date.parse(`${date}T07:00`) },
  });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    ['2027-01-11', '2027-01-12'].map(buildRequest),
  );

  expect(await createNotifier().getScheduledIds()).toEqual(['reminder:2027-01-12']);
});

test('getDueIds returns overdue and delivered items', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'reminder:2027-01-11', trigger: { type: 'date', value: Date.now() - 1 } },
    { identifier: 'followUp:2027-01-11', trigger: { type: 'date', value: Date.now() + 1 } },
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'reminder:2027-01-10' } },
  ]);

  expect(await createNotifier().getDueIds()).toEqual([
    'reminder:2027-01-11',
    'reminder:2027-01-10',
  ]);
});
