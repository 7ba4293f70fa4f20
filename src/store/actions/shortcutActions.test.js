import { createFakeLocale } from '../../../dev/locale.fake';
import { setLocalTime } from '../../../test/builders';
import { createTestServices, launchStore, relaunchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { createAppStore } from '../createAppStore';
import { getTopModal } from '../selectors';

const NOW = '2027-01-11T07:02';

const openShortcut = ({ intents }, id) => intents.openShortcut(intents.getShortcut(id));
const getJanuary = ({ months }) => months['2027-01'];

describe('publishShortcuts', () => {
  test('lists the two actions first, in the phone’s language', async () => {
    const { services } = await launchStore({ locale: createFakeLocale('de-DE') });
    const titles = services.deviceState.getState().shortcuts.map(({ title }) => title);
    expect(titles.slice(0, 3)).toEqual([
      'Einnahme eintragen',
      'Symptom eintragen',
      'Bereich für TSH',
    ]);
  });

  test('does not run with no screen mounted', async () => {
    const services = await createTestServices();
    createAppStore(services);
    await services.widgets.sendRequest({ type: 'refresh' });
    expect(services.deviceState.getState().shortcuts).toEqual([]);
  });
});

describe('the dose shortcut', () => {
  test('marks the dose with source voice from a cold start', async () => {
    const { services } = await launchStore();
    const { getState } = createAppStore(services);
    await openShortcut(services, 'markDoseTaken');
    expect(getJanuary(getState()).doseLogs).toMatchObject([
      { date: '2027-01-11', source: 'voice' },
    ]);
  });

  test('shows a toast with the amount and time', async () => {
    const { services, getState } = await launchStore({ now: NOW });
    await openShortcut(services, 'markDoseTaken');
    expect(getState().toast).toEqual({ type: 'success', message: 'Marked: 75 µg at 07:02' });
  });

  test('shows the time of the first mark on a repeat', async () => {
    const { services, actions, getState } = await launchStore({ now: NOW });
    await actions.markDoseTaken();
    setLocalTime('2027-01-11T09:15');
    await openShortcut(services, 'markDoseTaken');
    expect(getState().toast.message).toBe('Already marked at 07:02');
  });

  test('marks nothing when Recents replays it on the next day', async () => {
    const { services } = await launchStore();
    const usedShortcut = services.intents.getShortcut('markDoseTaken');
    await services.intents.openShortcut(usedShortcut);
    setLocalTime('2027-01-12T06:00');
    const { getState } = await relaunchStore(services);
    await services.intents.openShortcut(usedShortcut);
    expect(getJanuary(getState()).doseLogs).toMatchObject([{ date: '2027-01-11' }]);
    expect(getState().toast).toBeNull();
  });

  test('marks the next day when the user opens it again', async () => {
    const { services, actions, getState } = await launchStore();
    await openShortcut(services, 'markDoseTaken');
    await actions.enterForeground();
    setLocalTime('2027-01-12T06:00');
    await openShortcut(services, 'markDoseTaken');
    expect(getJanuary(getState()).doseLogs).toMatchObject([
      { date: '2027-01-11' },
      { date: '2027-01-12' },
    ]);
  });
});

describe('a symptom shortcut', () => {
  test('logs its symptom with source voice', async () => {
    const { services, getState } = await launchStore();

    await openShortcut(services, 'logSymptom:brain_fog');

    expect(getJanuary(getState()).symptomLogs).toMatchObject([
      { date: '2027-01-11', symptom: 'brain_fog', source: 'voice' },
    ]);
  });

  test('shows a toast with the name of its symptom', async () => {
    const { services, getState } = await launchStore();

    await openShortcut(services, 'logSymptom:brain_fog');

    expect(getState().toast.message).toBe('Logged for today: Brain fog');
  });

  test('keeps a chip that is already logged', async () => {
    const { services, actions, getState } = await launchStore();
    await actions.toggleSymptom('2027-01-11', 'brain_fog');
    await openShortcut(services, 'logSymptom:brain_fog');
    expect(getJanuary(getState()).symptomLogs).toMatchObject([{ source: 'app' }]);
    expect(getState().toast.message).toBe('Already logged today: Brain fog');
  });

  test.each([undefined, 'headache'])('opens the chips for symptom %s', async (symptom) => {
    const { services, getState } = await launchStore();
    await services.intents.openShortcut({ params: { intent: 'logSymptom', symptom } });
    expect(getTopModal(getState()).name).toBe('logSymptom');
  });
});

test('a lab shortcut replaces the open Lab Info', async () => {
  const { services, getState } = await launchStore();
  await openShortcut(services, 'openLabInfo:TSH');
  await openShortcut(services, 'openLabInfo:FT4');
  expect(getState().modals).toMatchObject([{ name: 'labInfo', params: { test: 'FT4' } }]);
});

test.each(['markDoseTaken', 'logSymptom:cold'])('%s reports a failed write', async (id) => {
  silenceErrorLog();
  const { services, getState } = await launchStore({ deviceState: { storageFailure: 'write' } });
  await openShortcut(services, id);
  expect(getState().toast).toEqual({ type: 'error', message: 'Couldn’t save this. Try again.' });
  expect(getState().months).toEqual({});
});

test.each(['markDoseTaken', 'logSymptom', 'openLabInfo:TSH'])(
  '%s does nothing before onboarding',
  async (id) => {
    const { services, getState } = await launchStore({ data: null });
    await openShortcut(services, id);
    expect(getState()).toMatchObject({ status: 'onboarding', modals: [], toast: null });
  },
);

test.each([{}, { intent: 'openLabInfo', test: 'B12' }])('params %j are ignored', async (params) => {
  const { services, getState } = await launchStore();
  await services.intents.openShortcut({ params });
  expect(getState()).toMatchObject({ modals: [], toast: null });
});
