import { act, screen } from '@testing-library/react-native';
import { createFakeLocale } from '../../dev/locale.fake';
import { buildYears } from '../../dev/scenarios';
import {
  BEDTIME_SETTINGS,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildSymptomLog,
} from '../builders';
import { advanceClockTo, flushUpdates, pickValue, pressButton } from '../renderApp';
import { renderHistory } from '../renderTabs';

const doseLogs = [buildDoseLog('2027-01-10T07:02')];

function listRowLabels() {
  return screen.queryAllByLabelText(/^\w+day \d/).map((row) => row.props.accessibilityLabel);
}

async function jumpToDate(date) {
  await pressButton(/Go to a date/);
  await pickValue(date);
  await pressButton('Open day');
}

describe('the day list', () => {
  test('lists marked and unmarked days newest first', async () => {
    await renderHistory({ doseLogs });
    expect(listRowLabels().slice(0, 3)).toEqual([
      'Monday 11 January, Not marked yet',
      'Sunday 10 January, 75 µg at 07:02',
      'Saturday 9 January, Not marked',
    ]);
  });

  test('shows the symptoms, dose change and lab results of a day', async () => {
    await renderHistory({
      symptomLogs: [
        buildSymptomLog('2027-01-10', 'cold'),
        buildSymptomLog('2027-01-10', 'fatigue'),
      ],
      labResults: [buildLabResult('2027-01-10', 0.01, { comparator: '<' })],
      doseChanges: [buildDoseChange('2027-01-10', 88, 75)],
    });
    expect(listRowLabels()[1]).toBe(
      'Sunday 10 January, Not marked, Fatigue, Feeling cold, Dose change: 88 to 75 µg, TSH <0.01 mIU/L',
    );
  });

  test('adds a single row for a lab result from before tracking', async () => {
    const labResults = [buildLabResult('2019-03-04', 6.2)];
    await renderHistory({ labResults }, { now: '2027-01-01T09:00' });
    expect(listRowLabels()).toEqual([
      'Friday 1 January, Not marked yet',
      'Monday 4 March 2019, TSH 6.2 mIU/L',
    ]);
  });

  test('shows a dose dated tomorrow at the time of the zone where it was marked', async () => {
    const aucklandLog = buildDoseLog('2027-01-31T19:00', { date: '2027-02-01', utcOffsetMin: 780 });
    await renderHistory({ doseLogs: [aucklandLog] }, { now: '2027-01-31T23:00' });
    expect(listRowLabels()[0]).toBe('Monday 1 February, 75 µg at 07:00');
  });

  test('keeps the previous date open before 04:00 in bedtime mode', async () => {
    await renderHistory({ doseLogs, settings: BEDTIME_SETTINGS }, { now: '2027-01-12T00:30' });
    expect(listRowLabels().slice(0, 2)).toEqual([
      'Tuesday 12 January, Not due yet',
      'Monday 11 January, Not marked yet',
    ]);
  });

  test('gains a day at midnight', async () => {
    await renderHistory({ doseLogs });
    await advanceClockTo('2027-01-12T00:00');
    expect(listRowLabels()).toContain('Tuesday 12 January, Not marked yet');
  });

  test('mounts only the visible rows of ten years', async () => {
    await renderHistory({}, { data: buildYears('2027-01-11', 10) });
    // 844 points hold 13 rows of 68 points; FlashList adds a 500-point buffer.
    expect(listRowLabels().length).toBeGreaterThanOrEqual(13);
    expect(listRowLabels().length).toBeLessThanOrEqual(22);
  });

  test('omits the days of a month until it is loaded', async () => {
    const { store } = await renderHistory(
      {
        doseLogs: [buildDoseLog('2026-12-31T07:00')],
        settings: { disclaimerAcceptedAt: '2026-12-31T05:00:00.000Z' },
      },
      { now: '2027-01-01T09:00' },
    );
    act(() => store.setState({ months: {}, unloadedMonthKeys: ['2026-12'] }));
    expect(listRowLabels()).toEqual(['Friday 1 January, Not marked yet']);

    await flushUpdates();

    expect(listRowLabels()).toContain('Thursday 31 December 2026, 75 µg at 07:00');
  });
});

describe('the calendar', () => {
  test('counts the marked days of the selected month', async () => {
    await renderHistory({ doseLogs: [buildDoseLog('2026-12-29T07:00')] });
    await pressButton('Previous month');
    expect(screen.getByText('Marked on 1 of 3 days in December 2026')).toBeOnTheScreen();
  });

  test('names the markers of a day', async () => {
    await renderHistory({
      doseLogs,
      labResults: [buildLabResult('2027-01-10', 2.1)],
      doseChanges: [buildDoseChange('2027-01-10', 50, 75)],
    });
    expect(screen.getByLabelText('10 January, Marked, Lab, Dose change')).toBeOnTheScreen();
  });

  test('has no button for a future day', async () => {
    await renderHistory({ doseLogs });

    expect(screen.queryByLabelText(/^12 January/)).toBeNull();
  });

  test('disables Next month in the current month', async () => {
    await renderHistory({ doseLogs });

    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test.each([
    ['en-GB', 'MTWTFSS'],
    ['en-US', 'SMTWTFS'],
  ])('orders the weekdays for %s as %s', async (languageTag, expected) => {
    await renderHistory({ doseLogs }, { locale: createFakeLocale(languageTag) });
    const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
    expect(initials.map(({ props }) => props.children).join('')).toBe(expected);
  });
});

describe('the date jump', () => {
  test('opens a day from before tracking', async () => {
    await renderHistory({ doseLogs });
    await jumpToDate('2019-03-04');
    expect(screen.getByRole('heading', { name: 'Monday 4 March 2019' })).toBeOnTheScreen();
  });

  test('leaves a way back to the current month', async () => {
    await renderHistory({ doseLogs });
    await jumpToDate('2019-03-04');
    await pressButton('Close');
    await pressButton('Back to this month');
    expect(listRowLabels()).toContain('Monday 11 January, Not marked yet');
  });

  test('rejects a future date', async () => {
    await renderHistory({ doseLogs });
    await jumpToDate('2027-01-12');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date between 1900 and today.');
  });

  test('offers yesterday from the empty state', async () => {
    await renderHistory();
    await pressButton('Add an earlier day');
    await pressButton('Open day');
    expect(screen.getByRole('heading', { name: 'Sunday 10 January' })).toBeOnTheScreen();
  });
});
