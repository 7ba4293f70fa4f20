import { buildData, buildDoseLog, setLocalTime, toInstant } from '../../test/builders';
import { buildDoseEvent } from '../../test/eventBuilders';
import { getFireAt, launchStore } from '../../test/launchStore';
import { silenceErrorLog } from '../../test/silenceErrorLog';

const REMINDER_ID = 'reminder:2027-01-11';
const NUDGE_ID = 'waitNudge:2027-01-11';

function launchWithDose(takenAt, now) {
  return launchStore({ now, data: buildData({ doseLogs: [buildDoseLog(takenAt)] }) });
}

test.each([
  [REMINDER_ID, null],
  [NUDGE_ID, '2027-01-11T06:30:00.000Z'],
  ['reminder:2027-01-12', '2027-01-12T06:00:00.000Z'],
])('after a mark at 06:30, %s fires at %s', async (id, expected) => {
  const app = await launchStore();
  await app.actions.markDoseTaken();
  expect(await getFireAt(app, id)).toBe(expected);
});

test('undo before the dose time restores the reminder', async () => {
  const app = await launchWithDose('2027-01-11T06:30', '2027-01-11T06:40');
  await app.actions.deleteDose('2027-01-11');
  expect(await getFireAt(app, REMINDER_ID)).toBe(toInstant('2027-01-11T07:00'));
});

test('undo after the dose time leaves the next reminder as the first item', async () => {
  const { actions, services } = await launchWithDose('2027-01-11T06:30', '2027-01-11T07:10');
  await actions.deleteDose('2027-01-11');
  await actions.waitUntilIdle();
  expect(services.notifier.getScheduledItems()[0].id).toBe('reminder:2027-01-12');
});

test('a changed coffee gap moves the nudge', async () => {
  const app = await launchWithDose('2027-01-11T07:00', '2027-01-11T07:10');
  await app.actions.updateSettings({ gapCoffeeMin: 30 });
  expect(await getFireAt(app, NUDGE_ID)).toBe(toInstant('2027-01-11T07:30'));
});

test('a changed dose time moves the nudge', async () => {
  const app = await launchWithDose('2027-01-11T07:00', '2027-01-11T07:10');
  await app.actions.saveDose({ date: '2027-01-11', time: '06:45' });
  expect(await getFireAt(app, NUDGE_ID)).toBe(toInstant('2027-01-11T07:45'));
});

test('a switch to bedtime after the morning dose reminds first on the next date', async () => {
  const { actions, services } = await launchWithDose('2027-01-11T07:00', '2027-01-11T09:00');
  await actions.updateSettings({ mode: 'bedtime', doseTime: '22:30' });
  await actions.waitUntilIdle();
  expect(services.notifier.getScheduledItems()[0].fireAt).toBe(toInstant('2027-01-12T22:30'));
});

test('the reminder text names no drug or amount', async () => {
  const { services } = await launchStore();
  expect(services.notifier.getScheduledItems()[0].text).toBe('Time to check today’s dose');
});

test('a mark dismisses its delivered reminder', async () => {
  const { actions, services } = await launchStore();
  setLocalTime('2027-01-11T07:00');
  services.notifier.fireItem(REMINDER_ID);
  await actions.markDoseTaken();
  await actions.waitUntilIdle();
  expect(services.notifier.getDeliveredItems()).toEqual([]);
});

test('a foreground with an unchanged plan schedules nothing', async () => {
  const { actions, services } = await launchStore();
  const scheduleSpy = jest.spyOn(services.notifier, 'schedule');
  await actions.enterForeground();
  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a return from the exact-alarm settings reschedules every item', async () => {
  const { actions, services } = await launchStore();
  const scheduleSpy = jest.spyOn(services.notifier, 'schedule');
  await actions.openExactAlarmSettings();
  await actions.enterForeground();
  expect(scheduleSpy).toHaveBeenCalledTimes(51);
});

test('permission granted outside the app builds the plan on foreground', async () => {
  const app = await launchStore({ deviceState: { notificationPermission: 'denied' } });
  app.services.deviceState.setState({ notificationPermission: 'granted' });
  await app.actions.enterForeground();
  expect(await getFireAt(app, REMINDER_ID)).toBe(toInstant('2027-01-11T07:00'));
});

test('a notifier call that never resolves does not block later writes', async () => {
  const { actions, services, getState } = await launchStore();
  jest.spyOn(services.notifier, 'getScheduledIds').mockReturnValue(new Promise(() => {}));
  await actions.markDoseTaken();
  await actions.updateSettings({ gapCoffeeMin: 45 });
  expect(getState().settings.gapCoffeeMin).toBe(45);
});

test('a notifier failure does not lose the dose', async () => {
  silenceErrorLog();
  const { actions, services } = await launchStore();
  jest.spyOn(services.notifier, 'getPermission').mockRejectedValue(new Error('Unavailable'));
  await expect(actions.markDoseTaken()).resolves.toMatchObject({ doseLog: { date: '2027-01-11' } });
});

test('a failed schedule call is retried on foreground', async () => {
  silenceErrorLog();
  const app = await launchStore();
  jest.spyOn(app.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Unavailable'));
  await app.actions.markDoseTaken();
  await app.actions.enterForeground();
  expect(await getFireAt(app, NUDGE_ID)).toBe(toInstant('2027-01-11T07:30'));
});

test('undo dismisses a delivered nudge that a widget scheduled', async () => {
  const { actions, services } = await launchStore();
  await services.notifier.schedule(NUDGE_ID, toInstant('2027-01-11T08:00'), 'Wait is over');
  services.notifier.fireItem(NUDGE_ID);
  setLocalTime('2027-01-11T08:05');
  await services.eventQueue.sendEvent(buildDoseEvent('2027-01-11T07:00'));
  await actions.deleteDose('2027-01-11');
  await actions.waitUntilIdle();
  expect(services.notifier.getDeliveredItems()).toEqual([]);
});

test('a mark dismisses the delivered reminder of the unmarked previous date', async () => {
  const { actions, services } = await launchStore();
  services.notifier.fireItem(REMINDER_ID);
  setLocalTime('2027-01-12T06:30');
  await actions.markDoseTaken();
  await actions.waitUntilIdle();
  expect(services.notifier.getDeliveredItems()).toEqual([]);
});

test('a mark dismisses the delivered nudge of the previous date', async () => {
  const { actions, services } = await launchWithDose('2027-01-11T07:00', '2027-01-11T07:10');
  services.notifier.fireItem(NUDGE_ID);
  setLocalTime('2027-01-12T06:30');
  await actions.markDoseTaken();
  await actions.waitUntilIdle();
  expect(services.notifier.getDeliveredItems()).toEqual([]);
});

test('a countdown that runs again dismisses its delivered nudge', async () => {
  const { actions, services } = await launchWithDose('2027-01-11T07:00', '2027-01-11T07:10');
  setLocalTime('2027-01-11T08:00');
  services.notifier.fireItem(NUDGE_ID);
  await actions.saveDose({ date: '2027-01-11', time: '07:30' });
  await actions.waitUntilIdle();
  expect(services.notifier.getDeliveredItems()).toEqual([]);
});

test('the widgets receive a mark without waiting for the notifier', async () => {
  const { actions, services } = await launchStore();
  jest.spyOn(services.notifier, 'getScheduledIds').mockReturnValue(new Promise(() => {}));
  const publishSpy = jest.spyOn(services.widgets, 'publishSnapshot');
  await actions.markDoseTaken();
  await jest.advanceTimersByTimeAsync(0);
  expect(publishSpy.mock.lastCall).toMatchObject([{ latestDose: { date: '2027-01-11' } }]);
});
