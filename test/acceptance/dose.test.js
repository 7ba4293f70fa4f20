import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseLog,
  buildDoseLogs,
  buildMealMark,
  setLocalTime,
  toInstant,
} from '../builders';
import { getFireAt } from '../launchStore';
import { advanceClockTo, changeAppState, pickValue, pressButton, renderApp } from '../renderApp';
import { silenceErrorLog } from '../silenceErrorLog';

const NUDGE_ID = 'waitNudge:2027-01-11';

function renderTakenDose(now = '2027-01-11T07:10') {
  return renderApp({ now, data: buildData({ doseLogs: [buildDoseLog('2027-01-11T07:00')] }) });
}

describe('morning mode', () => {
  test('check 2: a mark at 07:00 ends the coffee countdown and schedules the nudge at 08:00', async () => {
    const app = await renderApp({ now: '2027-01-11T07:00' });
    await pressButton(/Mark taken/);
    expect(screen.getByLabelText('Coffee, 60 minutes left, ends 08:00')).toBeOnTheScreen();
    expect(await getFireAt(app, NUDGE_ID)).toBe(toInstant('2027-01-11T08:00'));
  });

  test('check 3: undo removes the log and cancels the nudge', async () => {
    const app = await renderTakenDose();
    await pressButton('Undo');
    await pressButton('Undo dose');
    expect(app.getState().months['2027-01'].doseLogs).toEqual([]);
    expect(await getFireAt(app, NUDGE_ID)).toBeNull();
  });

  test('Keep leaves the dose after a tap on the taken circle', async () => {
    await renderTakenDose();
    await pressButton(/^Taken/);
    await pressButton('Keep');
    expect(screen.getByText('75 µg at 07:00')).toBeOnTheScreen();
  });

  test('a mark is announced to screen readers', async () => {
    await renderApp();
    await pressButton(/Mark taken/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Marked: 75 µg at 06:30',
    );
  });

  test('a failed write shows an error and leaves the dose unmarked', async () => {
    silenceErrorLog();
    await renderApp({ deviceState: { storageFailure: 'write' } });
    await pressButton(/Mark taken/);
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save this dose. Try again.');
    expect(screen.getByText('Mark taken')).toBeOnTheScreen();
  });

  test('Change time moves the countdowns', async () => {
    await renderTakenDose();
    await pressButton('Change time');
    await pickValue('06:32');
    await pressButton('Save');
    expect(screen.getByLabelText('Coffee, 22 minutes left, ends 07:32')).toBeOnTheScreen();
  });

  test('Change time rejects a future time', async () => {
    await renderTakenDose();
    await pressButton('Change time');
    await pickValue('07:11');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
  });

  test('a ring turns to Done while the app stays open', async () => {
    await renderTakenDose();
    await advanceClockTo('2027-01-11T07:30');
    expect(screen.getByLabelText('Breakfast, done, ended 07:30')).toBeOnTheScreen();
  });

  test('an open app rolls over at midnight', async () => {
    await renderTakenDose('2027-01-11T23:59');
    await advanceClockTo('2027-01-12T00:00');
    expect(screen.getByText('Last marked yesterday at 07:00')).toBeOnTheScreen();
  });

  test('a resumed app shows the current date', async () => {
    await renderTakenDose();
    await changeAppState('background');
    setLocalTime('2027-01-14T06:00');
    await changeAppState('active');
    expect(screen.getByText('Last marked 11 January at 07:00')).toBeOnTheScreen();
  });

  test('a late tablet can be counted for the previous day', async () => {
    await renderTakenDose('2027-01-13T00:20');
    await pressButton(/Mark taken/);
    await pressButton('Count it for Tuesday');
    expect(screen.getByText('Last marked today at 00:20 for Tuesday')).toBeOnTheScreen();
  });

  test('the streak includes months that load after launch', async () => {
    const doseLogs = buildDoseLogs('2026-09-01', '2027-01-10');
    await renderApp({ data: buildData({ doseLogs }) });
    expect(screen.getByText('132 days in a row')).toBeOnTheScreen();
  });
});

describe('bedtime mode', () => {
  function renderBedtime(now, mealMarks) {
    return renderApp({ now, data: buildData({ settings: BEDTIME_SETTINGS, mealMarks }) });
  }

  test('names the night of the dose until 04:00', async () => {
    await renderBedtime('2027-01-12T03:59:59');
    expect(screen.getByText('Monday night’s dose')).toBeOnTheScreen();
  });

  test('an open app rolls over at 04:00', async () => {
    await renderBedtime('2027-01-12T03:59');
    await advanceClockTo('2027-01-12T04:00');
    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
  });

  test('Last meal starts the only ring', async () => {
    await renderBedtime('2027-01-11T22:00');
    await pressButton('Last meal');
    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'After your last meal, 3 hours left, ends 01:00',
    );
  });

  test('a morning mark changed to a time of the unmarked night counts for that night', async () => {
    const doseLogs = [buildDoseLog('2027-01-10T22:30'), buildDoseLog('2027-01-12T08:00')];
    const data = buildData({ settings: BEDTIME_SETTINGS, doseLogs });
    await renderApp({ now: '2027-01-12T08:01', data });
    await pressButton('Change time');
    await pickValue('01:00');
    await pressButton('Save');
    expect(screen.getByText('Last marked today at 01:00 for Monday')).toBeOnTheScreen();
  });

  test('a changed meal time moves the countdown', async () => {
    await renderBedtime('2027-01-11T22:00', [buildMealMark('2027-01-11T21:00')]);
    await pressButton('Change the meal’s time');
    await pickValue('19:25');
    await pressButton('Save');
    expect(screen.getByText('Ends 22:25')).toBeOnTheScreen();
  });

  test('a meal can be removed', async () => {
    await renderBedtime('2027-01-11T22:00', [buildMealMark('2027-01-11T21:00')]);
    await pressButton('Change the meal’s time');
    await pressButton('Remove meal');
    await pressButton('Remove meal');
    expect(screen.getByText('No meal marked')).toBeOnTheScreen();
  });
});
