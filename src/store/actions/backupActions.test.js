import { buildScenario } from '../../../dev/scenarios/loadScenario';
import { toInstant } from '../../../test/builders';
import { buildDoseEvent } from '../../../test/eventBuilders';
import { getFireAt, launchStore, relaunchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { BACKUP_DATA, BACKUP_TEXT, readDataAfterRelaunch } from '../../../test/storedData';
import { getDoseLog } from '../../domain/doseLogs';
import { createRepository } from '../../storage/createRepository';

beforeEach(silenceErrorLog);

test('shareBackup names the file after the app and the local date', async () => {
  const { actions, services } = await launchStore({ now: '2027-01-11T00:30' });
  await actions.shareBackup();
  expect(services.files.sharedFiles).toMatchObject([
    { fileName: 'Levowing backup 2027-01-11.json', mimeType: 'application/json' },
  ]);
});

describe('a ten-year backup restored on a new phone', () => {
  async function moveToNewPhone() {
    const oldApp = await launchStore({ data: buildScenario('ten-years') });
    await oldApp.actions.shareBackup();
    const newApp = await launchStore({ data: null });
    newApp.services.files.setNextPick(oldApp.services.files.sharedFiles[0]);
    await newApp.actions.restoreBackup((await newApp.actions.pickBackup()).data);
    return { oldApp, newApp };
  }

  test('has equal data', async () => {
    const { oldApp, newApp } = await moveToNewPhone();
    const restoredData = await readDataAfterRelaunch(newApp.services);
    expect(Object.keys(restoredData.months)).toHaveLength(121);
    expect(restoredData).toEqual(await readDataAfterRelaunch(oldApp.services));
  });

  test('requests the notification permission and schedules reminders', async () => {
    const { newApp } = await moveToNewPhone();
    expect(await getFireAt(newApp, 'reminder:2027-01-11')).toBe(toInstant('2027-01-11T07:00'));
  });
});

describe('pickBackup', () => {
  test('resolves to null when the picker is cancelled', async () => {
    const { actions } = await launchStore();
    expect(await actions.pickBackup()).toBeNull();
  });

  test('writes nothing', async () => {
    const { actions, services } = await launchStore();
    services.files.setNextPick({ text: BACKUP_TEXT });
    await actions.pickBackup();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('counts the stored entries of months that launch did not load', async () => {
    const { actions, services } = await launchStore({ data: buildScenario('six-months') });
    services.files.setNextPick({ text: BACKUP_TEXT });
    expect((await actions.pickBackup()).storedCounts).toMatchObject({ doseLogs: 176 });
  });

  test('keeps the picked file when the picker returns to onboarding', async () => {
    const { actions, services } = await launchStore({ data: null });
    const clearExports = jest.spyOn(services.files, 'clearExports');
    await actions.enterForeground();
    expect(clearExports).not.toHaveBeenCalled();
  });
});

describe('restoreBackup', () => {
  test('leaves none of the previous entries', async () => {
    const { actions, services } = await launchStore({ data: buildScenario('six-months') });
    await actions.restoreBackup(BACKUP_DATA);
    expect(await readDataAfterRelaunch(services)).toEqual(BACKUP_DATA);
  });

  test('moves the reminders to the restored dose time', async () => {
    const app = await launchStore();
    await app.actions.restoreBackup(BACKUP_DATA);
    expect(await getFireAt(app, 'reminder:2027-01-11')).toBe(toInstant('2027-01-11T22:30'));
  });

  test('requests no permission when every notification is switched off', async () => {
    const { actions, getState } = await launchStore({ data: null });
    const settings = { ...BACKUP_DATA.settings, reminderOn: false, waitNudgeOn: false };
    await actions.restoreBackup({ ...BACKUP_DATA, settings });
    expect(getState().notificationPermission).toBe('undetermined');
  });

  test('keeps the cached entitlement', async () => {
    const { actions, services } = await launchStore({ isPro: true });
    await actions.restoreBackup(BACKUP_DATA);
    expect(await services.storage.getItem('levowing:entitlement')).toContain('"pro":true');
  });

  test('merges the events that waited during recovery', async () => {
    const { actions, services, getState } = await launchStore({
      deviceState: { storageFailure: 'read' },
    });
    await services.eventQueue.sendEvent(buildDoseEvent('2027-01-11T06:20'));
    services.deviceState.setState({ storageFailure: 'none' });
    await actions.restoreBackup(BACKUP_DATA);
    expect(getDoseLog(getState().months, '2027-01-11')).toMatchObject({ source: 'widget' });
  });
});

describe.each([
  ['deleteAllData', ({ actions }) => actions.deleteAllData()],
  [
    'the launch after a deletion that was killed after its first write',
    async ({ services }) => {
      services.storage.failAfterWrites(1);
      await createRepository(services).deleteData();
      services.storage.failAfterWrites(Infinity);
      await relaunchStore(services);
    },
  ],
])('%s', (_, runDeletion) => {
  let services;

  beforeEach(async () => {
    const app = await launchStore({ data: BACKUP_DATA, isPro: true });
    services = app.services;
    await app.actions.shareBackup();
    services.eventQueue.queueEvent(buildDoseEvent('2027-01-11T06:20'));
    await runDeletion(app);
  });

  test('leaves only the entitlement and the manifest in storage', async () => {
    expect((await services.storage.getAllKeys()).sort()).toEqual([
      'levowing:entitlement',
      'levowing:manifest',
    ]);
  });

  test('cancels every notification', () => {
    expect(services.notifier.getScheduledItems()).toEqual([]);
  });

  test('empties the event queue', async () => {
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  test.each(['widgetSnapshot', 'watchSnapshot'])('resets the %s', (snapshotName) => {
    expect(services.deviceState.getState()[snapshotName]).toMatchObject({
      isSetUp: false,
      doseText: '',
      latestDose: null,
      tsh: null,
    });
  });

  test('removes exported files', () => {
    expect(services.files.sharedFiles).toEqual([]);
  });
});
