import { buildData, buildDoseChange, buildDoseLog } from '../../../test/builders';
import { launchStore } from '../../../test/launchStore';
import { getDoseLog } from '../../domain/doseLogs';

const FEBRUARY_CHANGE = buildDoseChange('2027-02-01', 75, 80);
const MARCH_CHANGE = buildDoseChange('2027-03-01', 80, 88);

function launchInJune(entries) {
  return launchStore({ now: '2027-06-10T12:00', data: buildData(entries) });
}

function launchWithTwoChanges() {
  return launchInJune({ doseChanges: [FEBRUARY_CHANGE, MARCH_CHANGE] });
}

function summarizeDoses({ doseChanges, settings }) {
  const changes = doseChanges.map(({ fromMcg, toMcg }) => `${fromMcg}→${toMcg}`);
  return { changes, currentMcg: settings.currentDoseMcg };
}

describe('saveDoseChange', () => {
  test('makes the latest change the current dose', async () => {
    const { actions, getState } = await launchInJune();
    await actions.saveDoseChange({ date: '2027-06-10', toMcg: 112.5 });
    expect(summarizeDoses(getState())).toEqual({ changes: ['75→112.5'], currentMcg: 112.5 });
  });

  test('inserts an earlier change without altering the current dose', async () => {
    const doseChanges = [buildDoseChange('2027-03-01', 75, 88)];
    const { actions, getState } = await launchInJune({ doseChanges });
    await actions.saveDoseChange({ date: '2027-02-01', toMcg: 80 });
    expect(summarizeDoses(getState())).toEqual({ changes: ['75→80', '80→88'], currentMcg: 88 });
  });

  test('derives fromMcg again when an edit reorders the changes', async () => {
    const { actions, getState } = await launchWithTwoChanges();
    await actions.saveDoseChange({ ...FEBRUARY_CHANGE, date: '2027-04-01' });
    expect(summarizeDoses(getState())).toEqual({ changes: ['75→88', '88→80'], currentMcg: 80 });
  });

  test.each([
    ['applies fromMcg of the earliest change', FEBRUARY_CHANGE, ['50→80', '80→88']],
    ['ignores fromMcg of a later change', MARCH_CHANGE, ['75→80', '80→88']],
  ])('%s', async (_title, doseChange, expected) => {
    const { actions, getState } = await launchWithTwoChanges();
    await actions.saveDoseChange({ ...doseChange, fromMcg: 50 });
    expect(summarizeDoses(getState()).changes).toEqual(expected);
  });

  test('leaves the amount of an existing log', async () => {
    const { actions, getState } = await launchInJune({
      doseLogs: [buildDoseLog('2027-06-09T07:00')],
    });
    await actions.saveDoseChange({ date: '2027-06-01', toMcg: 88 });
    expect(getDoseLog(getState().months, '2027-06-09').doseMcg).toBe(75);
  });

  test('accepts an unchanged amount with a note', async () => {
    const { actions, getState } = await launchInJune();
    await actions.saveDoseChange({ date: '2027-06-01', toMcg: 75, note: 'New brand' });
    expect(getState().doseChanges).toMatchObject([{ fromMcg: 75, toMcg: 75, note: 'New brand' }]);
  });

  test('accepts an unchanged date that is now in the future', async () => {
    const doseChange = buildDoseChange('2027-06-11', 75, 88);
    const { actions, getState } = await launchInJune({ doseChanges: [doseChange] });
    await actions.saveDoseChange({ ...doseChange, toMcg: 100 });
    expect(getState().settings.currentDoseMcg).toBe(100);
  });

  test.each([
    [{ date: '2027-06-11', toMcg: 100 }, 'errors.futureDate'],
    [{ date: '2027-03-01', toMcg: 100 }, 'doseChanges.errors.duplicateDate'],
    [{ date: '2027-06-01', toMcg: 88 }, 'doseChanges.errors.noteRequired'],
  ])('rejects %j with %s', async (fields, messageKey) => {
    const { actions } = await launchWithTwoChanges();
    await expect(actions.saveDoseChange(fields)).rejects.toThrow(messageKey);
  });
});

test('a log backdated between two changes has the dose in force on its date', async () => {
  const { actions, getState } = await launchWithTwoChanges();
  await actions.saveDose({ date: '2027-02-15', time: '07:00' });
  expect(getDoseLog(getState().months, '2027-02-15').doseMcg).toBe(80);
});

test.each([
  ['the latest change', [MARCH_CHANGE], { changes: ['75→80'], currentMcg: 80 }],
  ['the earliest change', [FEBRUARY_CHANGE], { changes: ['75→88'], currentMcg: 88 }],
  ['both changes', [MARCH_CHANGE, FEBRUARY_CHANGE], { changes: [], currentMcg: 75 }],
])('deleteDoseChange derives the doses again without %s', async (_title, doseChanges, expected) => {
  const { actions, getState } = await launchWithTwoChanges();
  for (const { id } of doseChanges) await actions.deleteDoseChange(id);
  expect(summarizeDoses(getState())).toEqual(expected);
});

describe('correctStartingDose', () => {
  const doseLogs = [
    buildDoseLog('2027-01-05T07:00', { doseMcg: 57 }),
    buildDoseLog('2027-01-06T07:00', { doseMcg: 50 }),
    buildDoseLog('2027-05-31T07:00', { doseMcg: 57 }),
    buildDoseLog('2027-06-02T07:00', { doseMcg: 57 }),
  ];
  const doseChanges = [buildDoseChange('2027-06-01', 57, 88)];

  test('sets the current dose without recording a change', async () => {
    const { actions, getState } = await launchInJune({ settings: { currentDoseMcg: 57 } });
    await actions.correctStartingDose({ doseMcg: 75, shouldCorrectLogs: false });
    expect(summarizeDoses(getState())).toEqual({ changes: [], currentMcg: 75 });
  });

  test('sets fromMcg of the earliest change', async () => {
    const { actions, getState } = await launchInJune({ doseChanges });
    await actions.correctStartingDose({ doseMcg: 75, shouldCorrectLogs: false });
    expect(summarizeDoses(getState())).toEqual({ changes: ['75→88'], currentMcg: 88 });
  });

  test.each([
    [false, [57, 50, 57, 57]],
    [true, [75, 50, 75, 57]],
  ])('with shouldCorrectLogs %p leaves the log amounts %p', async (shouldCorrectLogs, expected) => {
    const { actions } = await launchInJune({ doseLogs, doseChanges });
    await actions.correctStartingDose({ doseMcg: 75, shouldCorrectLogs });
    const { months } = await actions.loadAllMonths();
    expect(doseLogs.map(({ date }) => getDoseLog(months, date).doseMcg)).toEqual(expected);
  });
});
