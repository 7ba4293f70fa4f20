import { screen } from '@testing-library/react-native';
import {
  BEDTIME_SETTINGS,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  toInstant,
} from '../builders';
import { getFireAt } from '../launchStore';
import { pickValue, pressButton, pressControl, typeText } from '../renderApp';
import { renderHistory } from '../renderTabs';
import { silenceErrorLog } from '../silenceErrorLog';

const doseLogs = [buildDoseLog('2027-01-09T07:02', { source: 'widget' })];

function getLatestDoseLog({ getState }, monthKey = '2027-01') {
  return getState().months[monthKey].doseLogs.at(-1);
}

async function pickDoseTime(time) {
  await pressButton(/^Taken at/);
  await pickValue(time);
}

describe('backdating a dose', () => {
  async function openDoseForm(dayName) {
    await pressButton(dayName);
    await pressButton(/Add the dose/);
  }

  test('defaults to the dose in force on that date and the scheduled time', async () => {
    const doseChanges = [
      buildDoseChange('2027-02-01', 75, 80),
      buildDoseChange('2027-03-01', 80, 88),
    ];
    const app = await renderHistory({ doseChanges }, { now: '2027-03-02T09:00' });
    await pressButton('Previous month');
    await openDoseForm(/^15 February/);
    await pressButton('Save');
    expect(getLatestDoseLog(app, '2027-02')).toMatchObject({
      doseMcg: 80,
      takenAt: toInstant('2027-02-15T07:00'),
    });
  });

  test('to yesterday at 06:30 leaves today unmarked with its reminder pending', async () => {
    const app = await renderHistory({ doseLogs });
    await openDoseForm(/^10 January/);
    await pressButton('Save');
    expect(getLatestDoseLog(app).date).toBe('2027-01-10');
    expect(await getFireAt(app, 'reminder:2027-01-11')).toBe(toInstant('2027-01-11T07:00'));
  });

  test('with 00:30 in bedtime mode stores an instant on the next date', async () => {
    const entries = { doseLogs, settings: BEDTIME_SETTINGS };
    const app = await renderHistory(entries, { now: '2027-01-12T09:00' });
    await openDoseForm(/^11 January/);
    await pickDoseTime('00:30');
    await pressButton('Save');
    expect(getLatestDoseLog(app)).toMatchObject({
      date: '2027-01-11',
      takenAt: toInstant('2027-01-12T00:30'),
    });
  });

  test('is not offered for the calendar date before 04:00 in bedtime mode', async () => {
    await renderHistory({ doseLogs, settings: BEDTIME_SETTINGS }, { now: '2027-01-12T03:59' });
    await pressButton(/^12 January/);
    expect(screen.getByText('A dose marked now counts for Monday.')).toBeOnTheScreen();
    expect(screen.queryByText(/Add the dose/)).toBeNull();
  });

  test('rejects a future time', async () => {
    await renderHistory({ doseLogs });
    await openDoseForm(/^11 January/);
    await pickDoseTime('06:31');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
  });
});

describe('editing a dose', () => {
  async function renderDoseForm(options) {
    const app = await renderHistory({ doseLogs }, options);
    await pressButton(/^9 January/);
    await pressButton('75 µg at 07:02, Marked from the widget');
    return app;
  }

  async function saveAmount(text) {
    await typeText('Amount on this day', text);
    await pressButton('Save');
  }

  test('shows the new time and amount in the list', async () => {
    await renderDoseForm();
    await pickDoseTime('08:15');
    await saveAmount('112,5');
    await pressButton('Close');
    expect(screen.getByLabelText('Saturday 9 January, 112.5 µg at 08:15')).toBeOnTheScreen();
  });

  test('rejects an amount out of range', async () => {
    await renderDoseForm();
    await saveAmount('880');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a dose from 1 to 500 µg.');
  });

  test('reports a failed write and keeps the input', async () => {
    silenceErrorLog();
    await renderDoseForm({ deviceState: { storageFailure: 'write' } });
    await saveAmount('50');
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save this dose. Try again.');
    expect(screen.getByLabelText('Amount on this day')).toHaveDisplayValue('50');
  });

  test('removes the dose after a confirmation', async () => {
    const app = await renderDoseForm();
    await pressButton('Remove dose');
    expect(getLatestDoseLog(app).date).toBe('2027-01-09');
    await pressButton('Remove dose');
    expect(getLatestDoseLog(app)).toBeUndefined();
  });
});

describe('other entries', () => {
  async function renderDay(entries) {
    const app = await renderHistory(entries);
    await pressButton(/^Saturday 9 January/);
    return app;
  }

  test('a chip logs the symptom on the opened date', async () => {
    await renderDay({ doseLogs });
    await pressControl('checkbox', 'Brain fog');
    await pressButton('Close');
    expect(
      screen.getByLabelText('Saturday 9 January, 75 µg at 07:02, Brain fog'),
    ).toBeOnTheScreen();
  });

  test('an earlier meal of the day can be removed', async () => {
    const mealMarks = [buildMealMark('2027-01-09T18:00'), buildMealMark('2027-01-09T20:15')];
    const app = await renderDay({ mealMarks, settings: BEDTIME_SETTINGS });
    await pressButton('Ate at 18:00');
    await pressButton('Remove meal');
    await pressButton('Remove meal');
    expect(app.getState().months['2027-01'].mealMarks).toEqual([mealMarks[1]]);
  });

  const date = '2027-01-09';
  const labResult = buildLabResult(date, 1.9, { refLow: 0.27, refHigh: 4.2, note: 'Fasting' });
  const doseChange = buildDoseChange(date, 75, 75, 'New brand');

  test.each([
    [
      'TSH 1.9 mIU/L, No band set Your lab’s range 0.27–4.2 Fasting',
      'labForm',
      { labResults: [labResult] },
      { labResult },
    ],
    [
      'Dose change: still 75 µg, New brand',
      'doseChangeForm',
      { doseChanges: [doseChange] },
      { doseChange },
    ],
    ['Add result', 'labForm', { doseLogs }, { date }],
    ['Add dose change', 'doseChangeForm', { doseLogs }, { date }],
  ])('"%s" opens %s', async (buttonName, name, entries, params) => {
    const app = await renderDay(entries);
    await pressButton(buttonName);
    expect(app.getState().modals.at(-1)).toMatchObject({ name, params });
  });
});
