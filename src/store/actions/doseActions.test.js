import { buildScenario } from '../../../dev/scenarios/loadScenario';
import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  setLocalTime,
  toInstant,
} from '../../../test/builders';
import { getFireAt, launchStore, relaunchStore } from '../../../test/launchStore';
import { getDoseLog } from '../../domain/doseLogs';

const readDoseLog = (app, date) => getDoseLog(app.getState().months, date);

describe('markDoseTaken', () => {
  test('stores a log that survives a relaunch', async () => {
    const { actions, services } = await launchStore({ now: '2027-01-11T07:02' });
    await actions.markDoseTaken();
    expect(readDoseLog(await relaunchStore(services), '2027-01-11')).toMatchObject({
      takenAt: '2027-01-11T06:02:00.000Z',
      utcOffsetMin: 60,
      doseMcg: 75,
      source: 'app',
    });
  });

  test('leaves one log after two concurrent calls', async () => {
    const { actions, getState } = await launchStore();
    await Promise.all([actions.markDoseTaken(), actions.markDoseTaken()]);
    expect(getState().months['2027-01'].doseLogs).toHaveLength(1);
  });

  test('reports the existing log when the date is already marked', async () => {
    const doseLog = buildDoseLog('2027-01-11T06:00');
    const { actions } = await launchStore({ data: buildData({ doseLogs: [doseLog] }) });
    expect(await actions.markDoseTaken({ source: 'voice' })).toEqual({ doseLog, isNew: false });
  });

  test('changes nothing when the write fails', async () => {
    const app = await launchStore({ deviceState: { storageFailure: 'write' } });
    await expect(app.actions.markDoseTaken()).rejects.toThrow('Simulated write failure');
    expect(app.getState().months).toEqual({});
  });
});

describe('markDoseTaken with ten years of entries', () => {
  function launchTenYears() {
    setLocalTime('2027-01-31T06:30');
    const data = buildScenario('ten-years');
    return launchStore({ data: { ...data, settings: { ...data.settings, followUpOn: true } } });
  }

  test('writes one key of at most 64 KB', async () => {
    const { actions, services } = await launchTenYears();
    await actions.markDoseTaken();
    await actions.waitUntilIdle();
    const { writtenKeys, entries } = services.storage;
    expect(writtenKeys).toHaveLength(1);
    expect(Buffer.byteLength(entries.get(writtenKeys[0]))).toBeLessThanOrEqual(64_000);
  });

  test.each([
    ['a marked day', '2027-01-31T06:30'],
    ['an unmarked day', '2027-02-01T06:30'],
  ])('makes at most 5 schedule or cancel calls after %s', async (_, now) => {
    const { actions, services } = await launchTenYears();
    setLocalTime(now);
    await actions.enterForeground();
    const spies = ['schedule', 'cancel'].map((name) => jest.spyOn(services.notifier, name));
    await actions.markDoseTaken();
    await actions.waitUntilIdle();
    expect(spies.flatMap((spy) => spy.mock.calls).length).toBeLessThanOrEqual(5);
  });
});

describe('saveDose', () => {
  test('rejects a future time', async () => {
    const { actions } = await launchStore();
    await actions.markDoseTaken();
    await expect(actions.saveDose({ date: '2027-01-11', time: '06:31' })).rejects.toThrow(
      'errors.futureTime',
    );
  });

  test('backdates 00:30 to the next calendar date in bedtime mode', async () => {
    const app = await launchStore({
      now: '2027-01-13T09:00',
      data: buildData({ settings: BEDTIME_SETTINGS }),
    });
    await app.actions.saveDose({ date: '2027-01-11', time: '00:30' });
    expect(readDoseLog(app, '2027-01-11').takenAt).toBe(toInstant('2027-01-12T00:30'));
  });

  test('leaves the reminder of today pending when it backdates yesterday', async () => {
    const app = await launchStore();
    await app.actions.saveDose({ date: '2027-01-10', time: '07:00' });
    expect(await getFireAt(app, 'reminder:2027-01-11')).toBe(toInstant('2027-01-11T07:00'));
  });

  test('keeps the seconds of takenAt when only the amount changes', async () => {
    const doseLog = buildDoseLog('2027-01-10T07:02:41');
    const app = await launchStore({ data: buildData({ doseLogs: [doseLog] }) });
    await app.actions.saveDose({ date: '2027-01-10', time: '07:02', doseMcg: 112.5 });
    expect(readDoseLog(app, '2027-01-10')).toEqual({ ...doseLog, doseMcg: 112.5 });
  });

  test('keeps the other entries of a month that launch did not load', async () => {
    const { actions, services } = await launchStore({ data: buildScenario('six-months') });
    await actions.saveDose({ date: '2026-07-01', time: '07:00' });
    const { months } = await (await relaunchStore(services)).actions.loadAllMonths();
    expect(months['2026-07'].doseLogs).toHaveLength(20);
  });
});

describe('moveDoseToPreviousDate', () => {
  async function acceptLateDose() {
    const doseLogs = [buildDoseLog('2027-01-30T07:00'), buildDoseLog('2027-02-01T00:20')];
    const app = await launchStore({ now: '2027-02-01T00:21', data: buildData({ doseLogs }) });
    await app.actions.moveDoseToPreviousDate('2027-02-01');
    return app;
  }

  test('keeps takenAt on the previous date', async () => {
    const app = await relaunchStore((await acceptLateDose()).services);
    expect(readDoseLog(app, '2027-01-31').takenAt).toBe(toInstant('2027-02-01T00:20'));
  });

  test('restores the reminder of the freed date', async () => {
    expect(await getFireAt(await acceptLateDose(), 'reminder:2027-02-01')).toBe(
      toInstant('2027-02-01T07:00'),
    );
  });
});
