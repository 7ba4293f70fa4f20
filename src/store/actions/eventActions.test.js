import {
  buildData,
  buildDoseLog,
  listDates,
  setLocalTime,
  toInstant,
} from '../../../test/builders';
import { buildDoseEvent, buildSymptomEvent } from '../../../test/eventBuilders';
import { getFireAt, launchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { SYMPTOM_CODES } from '../../constants/symptoms';
import { getSymptomCodes } from '../../domain/symptomLogs';

const NOW = '2027-01-11T07:10';
const WATCH_EVENT = buildDoseEvent('2027-01-11T07:01', { source: 'watch' });

const listDoseLogs = ({ getState }) => getState().months['2027-01'].doseLogs;

async function mergeOnForeground({ services, actions }, events) {
  events.forEach(services.eventQueue.queueEvent);
  await actions.enterForeground();
}

async function launchAndMerge(events, options) {
  const app = await launchStore({ now: NOW, ...options });
  await mergeOnForeground(app, events);
  return app;
}

beforeEach(silenceErrorLog);

describe('marks from the app at 07:05, a widget at 07:02 and the watch at 07:01', () => {
  function mergeThreeMarks() {
    const data = buildData({ doseLogs: [buildDoseLog('2027-01-11T07:05')] });
    return launchAndMerge([buildDoseEvent('2027-01-11T07:02'), WATCH_EVENT], { data });
  }

  test('leave the earliest log', async () => {
    expect(listDoseLogs(await mergeThreeMarks())).toMatchObject([
      { takenAt: toInstant('2027-01-11T07:01'), source: 'watch' },
    ]);
  });

  test('schedule the nudge at 08:01', async () => {
    expect(await getFireAt(await mergeThreeMarks(), 'waitNudge:2027-01-11')).toBe(
      toInstant('2027-01-11T08:01'),
    );
  });
});

describe('after an undo at 07:10', () => {
  async function mergeAfterUndo(event) {
    const app = await launchAndMerge([WATCH_EVENT]);
    await app.actions.deleteDose('2027-01-11');
    setLocalTime('2027-01-11T07:21');
    await mergeOnForeground(app, [event]);
    return listDoseLogs(app);
  }

  test('the 07:01 event is discarded when it arrives again', async () => {
    expect(await mergeAfterUndo(WATCH_EVENT)).toEqual([]);
  });

  test('a new mark at 07:20 is kept', async () => {
    expect(await mergeAfterUndo(buildDoseEvent('2027-01-11T07:20'))).toMatchObject([
      { takenAt: toInstant('2027-01-11T07:20') },
    ]);
  });
});

test('an edited time stays when the old event is replayed', async () => {
  const app = await launchAndMerge([WATCH_EVENT], { now: '2027-01-11T07:40' });
  await app.actions.saveDose({ date: '2027-01-11', time: '07:30' });
  await mergeOnForeground(app, [WATCH_EVENT]);
  expect(listDoseLogs(app)[0].takenAt).toBe(toInstant('2027-01-11T07:30'));
});

test('a removed symptom stays removed when its event is replayed', async () => {
  const event = buildSymptomEvent('2027-01-11T07:01', 'fatigue');
  const app = await launchAndMerge([event]);
  await app.actions.toggleSymptom('2027-01-11', 'fatigue');
  await mergeOnForeground(app, [event]);
  expect(getSymptomCodes(app.getState().months, '2027-01-11')).toEqual([]);
});

test('an event that arrives while the app is open is merged at once', async () => {
  const app = await launchStore({ now: NOW });
  await app.services.eventQueue.sendEvent(WATCH_EVENT);
  expect(listDoseLogs(app)).toHaveLength(1);
});

test.each([
  ['is not JSON', '{"type":'],
  ['has an unknown symptom', buildSymptomEvent('2027-01-11T07:00', 'hiccups')],
  ['has a date after its createdAt', buildDoseEvent('2027-01-11T07:00', { date: '2027-01-12' })],
  ['was created in the future', buildDoseEvent('2027-01-12T07:00')],
])('an event that %s is skipped without blocking the rest', async (_, invalidEvent) => {
  const app = await launchAndMerge([invalidEvent, WATCH_EVENT]);
  expect(app.getState().months['2027-01']).toMatchObject({
    doseLogs: [{ id: WATCH_EVENT.id }],
    symptomLogs: [],
  });
});

test('merged and invalid events leave the queue', async () => {
  const { services } = await launchAndMerge(['not JSON', WATCH_EVENT]);
  expect(await services.eventQueue.readEvents()).toEqual([]);
});

test.each(['write', 'read'])(
  'a storage %s failure leaves the event queued',
  async (storageFailure) => {
    const { services } = await launchAndMerge([WATCH_EVENT], { deviceState: { storageFailure } });
    expect(await services.eventQueue.readEvents()).toHaveLength(1);
  },
);

test('500 events in two months merge with two writes', async () => {
  const events = listDates('2027-01-01', '2027-02-19').flatMap((date) => [
    buildDoseEvent(`${date}T07:00`),
    ...SYMPTOM_CODES.slice(0, 9).map((symptom) => buildSymptomEvent(`${date}T08:00`, symptom)),
  ]);
  const { services } = await launchAndMerge(events, { now: '2027-02-22T09:00' });
  expect(services.storage.writtenKeys.map((key) => key.slice(-7))).toEqual(['2027-01', '2027-02']);
});

test('the snapshot holds a merged dose before its event leaves the queue', async () => {
  const app = await launchStore({ now: NOW });
  const { deviceState, eventQueue } = app.services;
  let snapshotAtRemoval;
  jest.spyOn(eventQueue, 'removeEvents').mockImplementation(async () => {
    snapshotAtRemoval = deviceState.getState().widgetSnapshot;
  });
  await mergeOnForeground(app, [WATCH_EVENT]);
  expect(snapshotAtRemoval.latestDose.takenAt).toBe(WATCH_EVENT.createdAt);
});

test('a widget mark that cannot be stored shows an error', async () => {
  const deviceState = { storageFailure: 'write' };
  const { getState } = await launchAndMerge([buildDoseEvent('2027-01-11T07:02')], { deviceState });
  expect(getState().toast).toEqual({
    type: 'error',
    message: 'Couldn’t save this dose. Try again.',
  });
});
