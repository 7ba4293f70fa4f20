import { screen } from '@testing-library/react-native';
import { buildData, buildLabResult, listDates } from '../builders';
import { openTab, pressButton, pressControl, renderApp, typeText } from '../renderApp';

function renderWithResults(labResults, settings = { tshLow: 0.5, tshHigh: 2.5 }) {
  return renderApp({ data: buildData({ labResults, settings }) });
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /\/L, / })
    .map((row) => row.props.accessibilityLabel);
}

describe('Labs', () => {
  beforeEach(async () => {
    await renderWithResults([
      buildLabResult('2026-11-02', 0.004),
      buildLabResult('2027-01-04', 30, { test: 'FT4', refLow: 12, refHigh: 22 }),
      buildLabResult('2027-01-04', 2.5),
    ]);
    await openTab('Labs');
  });

  test('lists results newest first, with a badge for TSH only', () => {
    expect(listRowLabels()).toEqual([
      'TSH 2.5 mIU/L, 4 Jan, In your band',
      'Free T4 30 pmol/L, 4 Jan, Lab range 12–22',
      'TSH 0.004 mIU/L, 2 Nov 2026, Below your band',
    ]);
  });

  test('filters by test', async () => {
    await pressControl('radio', 'Free T4');
    expect(listRowLabels()).toEqual(['Free T4 30 pmol/L, 4 Jan, Lab range 12–22']);
  });

  test('preselects the filtered test in the form', async () => {
    await pressControl('radio', 'TPO');
    await pressButton('Add result');
    expect(screen.getByRole('radio', { name: 'IU/mL' })).toBeChecked();
  });

  test('shows the typical range of the filtered test', async () => {
    await pressControl('radio', 'TSH');

    expect(screen.getByText('Typical range 0.3–4.2 mIU/L')).toBeOnTheScreen();
  });

  test('opens the source of the typical range from its badge', async () => {
    await pressControl('radio', 'TSH');

    await pressButton(/^Mayo Clinic Labs/);

    expect(screen.getByText(/uses 0.3 to 4.2 mIU\/L for TSH/)).toBeOnTheScreen();
  });

  test('opens Lab Info with both retest statements for TSH', async () => {
    await pressButton('About TSH');
    expect(screen.getAllByText(/6 to 8 weeks later|every 6 to 12 months/)).toHaveLength(2);
  });
});

test('Labs mounts only the visible rows of 120 results', async () => {
  await renderWithResults(
    listDates('2026-01-01', '2026-04-30').map((date) => buildLabResult(date, 2)),
  );
  await openTab('Labs');
  expect(listRowLabels().length).toBeLessThan(20);
});

describe('the latest TSH on Today', () => {
  test('shows the result with the latest date', async () => {
    await renderWithResults([buildLabResult('2026-11-02', 6.1), buildLabResult('2027-01-04', 1.9)]);
    expect(screen.getByText('1.9')).toBeOnTheScreen();
    expect(screen.getByText('4 January')).toBeOnTheScreen();
    expect(screen.getByText('In your band')).toBeOnTheScreen();
  });

  test('opens the lab form while there is no result', async () => {
    await renderWithResults([]);
    await pressButton(/^Add your first TSH result/);
    await typeText('Value', '2,5');
    await pressButton('Save result');
    expect(screen.getByText('In your band')).toBeOnTheScreen();
  });

  test('opens the band form while there is no band', async () => {
    await renderWithResults([buildLabResult('2027-01-04', 1.9)], {});
    await pressButton('Add your doctor’s band');
    expect(screen.getByLabelText('Lower limit')).toBeOnTheScreen();
  });

  test('has no badge for <0.1 with band 0.05–0.5', async () => {
    const labResult = buildLabResult('2027-01-04', 0.1, { comparator: '<' });
    await renderWithResults([labResult], { tshLow: 0.05, tshHigh: 0.5 });
    expect(screen.queryByText(/^(Below|In|Above) your band/)).not.toBeOnTheScreen();
    expect(screen.getByText(/can’t be placed against your band/)).toBeOnTheScreen();
  });
});
