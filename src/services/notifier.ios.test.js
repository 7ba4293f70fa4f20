import * as Notifications from 'expo-notifications';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => require('../../test/mocks/expoNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../i18n', () => ({ i18n: { language: 'en', t: (key) => key } }));

const FIRE_AT = new Date('2027-02-01T00:30').toISOString();

const getLastTrigger = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test.each(['reminder:2027-01-31', 'followUp:2027-01-31', 'scheduleExpiry'])(
  'schedule gives %s a calendar trigger without a time zone',
  async (id) => {
    await createNotifier().schedule(id, FIRE_AT, 'Text');

    expect(getLastTrigger()).toEqual({
      type: 'calendar',
      year: 2027,
      month: 2,
      day: 1,
      hour: 0,
      minute: 30,
      second: 0,
    });
  },
);

test('schedule gives the wait nudge a date trigger', async () => {
  await createNotifier().schedule('waitNudge:2027-01-31', FIRE_AT, 'Text');

  expect(getLastTrigger()).toMatchObject({ type: 'date', date: new Date(FIRE_AT) });
});

test('the "Mark taken" button opens the app', async () => {
  await createNotifier().schedule('reminder:2027-01-31', FIRE_AT, 'Text');

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
    expect.objectContaining({ identifier: 'markTaken', options: { opensAppToForeground: true } }),
  ]);
});

test('subscribeToActions registers no background task', () => {
  createNotifier().subscribeToActions(jest.fn());

  expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
});

test('hasExactAlarmSetting is false', () => {
  expect(createNotifier().hasExactAlarmSetting).toBe(false);
});
