import { buildData, buildDoseLog, toInstant } from '../../../test/builders';
import { createTestServices } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { MANIFEST_KEY } from '../../storage/keys';
import { createAppStore } from '../createAppStore';

/** Creates the store as Android does for a widget: with no screen and no foreground work. */
async function startHeadless(options) {
  const services = await createTestServices(options);
  const { getState } = createAppStore(services);
  return {
    services,
    getState,
    sendRequest: (type) => services.widgets.sendRequest({ type }),
    getSnapshot: () => services.deviceState.getState().widgetSnapshot,
  };
}

describe('a tap', () => {
  test('marks the dose with source widget', async () => {
    const { sendRequest, getState } = await startHeadless();
    await sendRequest('markDose');
    expect(getState().months['2027-01'].doseLogs).toMatchObject([
      { date: '2027-01-11', source: 'widget' },
    ]);
  });

  test('replaces today’s reminder with the nudge before it resolves', async () => {
    const { sendRequest, services } = await startHeadless();
    await sendRequest('refresh');
    await sendRequest('markDose');
    expect(services.notifier.getScheduledItems().slice(0, 2)).toMatchObject([
      { id: 'waitNudge:2027-01-11', fireAt: toInstant('2027-01-11T07:30') },
      { id: 'reminder:2027-01-12' },
    ]);
  });

  test('that is doubled leaves one log', async () => {
    const { sendRequest, getState } = await startHeadless();
    await Promise.all([sendRequest('markDose'), sendRequest('markDose')]);
    expect(getState().months['2027-01'].doseLogs).toHaveLength(1);
  });

  test('on a marked date redraws the widget with the first mark', async () => {
    const data = buildData({ doseLogs: [buildDoseLog('2027-01-11T06:02')] });
    const { sendRequest, getSnapshot } = await startHeadless({ data });
    await sendRequest('markDose');
    expect(getSnapshot().latestDose.timeText).toBe('06:02');
  });

  test('before onboarding draws the set-up state and writes nothing', async () => {
    const { sendRequest, getSnapshot, services } = await startHeadless({ data: null });
    await sendRequest('markDose');
    expect(getSnapshot().isSetUp).toBe(false);
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('a refresh', () => {
  test('publishes the snapshot and marks nothing', async () => {
    const { sendRequest, getSnapshot } = await startHeadless();
    await sendRequest('refresh');
    expect(getSnapshot()).toMatchObject({ isSetUp: true, doseText: '75', latestDose: null });
  });

  test('moves a reminder that was scheduled in another time zone', async () => {
    const { sendRequest, services } = await startHeadless();
    await services.notifier.schedule('reminder:2027-01-11', '2027-01-11T15:00:00.000Z', 'Reminder');
    await sendRequest('refresh');
    expect(services.notifier.getScheduledItems()[0]).toMatchObject({
      id: 'reminder:2027-01-11',
      fireAt: toInstant('2027-01-11T07:00'),
    });
  });
});

describe('storage failures', () => {
  beforeEach(silenceErrorLog);

  test('a failed write is drawn as a failure and not as a mark', async () => {
    const { sendRequest, getSnapshot } = await startHeadless({
      deviceState: { storageFailure: 'write' },
    });
    await sendRequest('markDose');
    expect(getSnapshot()).toMatchObject({ failure: 'writeFailed', latestDose: null });
  });

  test.each(['markDose', 'refresh'])('%s draws a failure for invalid data', async (type) => {
    const { sendRequest, getSnapshot, services } = await startHeadless();
    await services.storage.setItem(MANIFEST_KEY, '{');
    await sendRequest(type);
    expect(getSnapshot()).toMatchObject({ failure: 'readFailed', latestDose: null });
  });

  test.each(['read', 'write'])('a tap succeeds after a failed %s', async (storageFailure) => {
    const { sendRequest, getSnapshot, services } = await startHeadless({
      deviceState: { storageFailure },
    });
    await sendRequest('markDose');
    services.deviceState.setState({ storageFailure: 'none' });
    await sendRequest('markDose');
    expect(getSnapshot().latestDose.timeText).toBe('06:30');
    expect(getSnapshot()).not.toHaveProperty('failure');
  });
});
