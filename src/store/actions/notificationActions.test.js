import { setLocalTime, toInstant } from '../../../test/builders';
import { createTestServices, launchStore, relaunchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { getDoseLog } from '../../domain/doseLogs';
import { createAppStore } from '../createAppStore';

const RESPONSE = { actionId: 'reminder:2027-01-11@1', deliveredAt: '2027-01-11T06:00:00.000Z' };
const NOW = '2027-01-11T07:01';

test('the action marks the dose date of the tap with source lock', async () => {
  const { services, getState } = await launchStore({ now: '2027-01-12T06:00' });
  await services.notifier.sendAction(RESPONSE);
  expect(getState().months['2027-01'].doseLogs).toMatchObject([
    { date: '2027-01-12', source: 'lock' },
  ]);
});

test('the action schedules the nudge before it resolves when no screen is mounted', async () => {
  const services = await createTestServices({ now: NOW });
  createAppStore(services);
  await services.notifier.sendAction(RESPONSE);
  expect(services.notifier.getScheduledItems()[0]).toMatchObject({
    id: 'waitNudge:2027-01-11',
    fireAt: toInstant('2027-01-11T08:01'),
  });
});

test('a response replayed after undo and relaunch marks nothing', async () => {
  const { services, actions } = await launchStore({ now: NOW });
  await services.notifier.sendAction(RESPONSE);
  await actions.deleteDose('2027-01-11');
  const { getState } = await relaunchStore(services);
  await services.notifier.sendAction(RESPONSE);
  expect(getDoseLog(getState().months, '2027-01-11')).toBeNull();
});

test('a response replayed on the next day does not mark that day', async () => {
  const { services, getState } = await launchStore({ now: NOW });
  await services.notifier.sendAction(RESPONSE);
  setLocalTime('2027-01-12T06:00');
  await services.notifier.sendAction(RESPONSE);
  expect(getDoseLog(getState().months, '2027-01-12')).toBeNull();
});

test('a response delivered before onboarding is ignored', async () => {
  const { services, getState } = await launchStore({ now: NOW });
  await services.notifier.sendAction({ ...RESPONSE, deliveredAt: toInstant('2026-12-31T07:00') });
  expect(getState().months).toEqual({});
});

test('the action rejects when the write fails', async () => {
  const { services } = await launchStore({ now: NOW, deviceState: { storageFailure: 'write' } });
  await expect(services.notifier.sendAction(RESPONSE)).rejects.toThrow('Simulated write failure');
});

test('the action marks the dose after an earlier read failure in the same process', async () => {
  silenceErrorLog();
  const deviceState = { storageFailure: 'read' };
  const { services, getState } = await launchStore({ now: NOW, deviceState });
  services.deviceState.setState({ storageFailure: 'none' });
  await services.notifier.sendAction(RESPONSE);
  expect(getDoseLog(getState().months, '2027-01-11')).toMatchObject({ source: 'lock' });
});
