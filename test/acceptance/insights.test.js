import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildYears } from '../../dev/scenarios';
import {
  buildData,
  buildDoseChange,
  buildLabResult,
  buildSymptomLogs,
  toInstant,
} from '../builders';
import { openTab, pressButton, pressControl, renderApp } from '../renderApp';
import { silenceErrorLog } from '../silenceErrorLog';

const DOSE_CHANGE = buildDoseChange('2027-03-01', 75, 88);
const TSH_RESULTS = [buildLabResult('2027-03-01', 6.2), buildLabResult('2027-04-12', 2.1)];

async function renderInsights(data, options) {
  const app = await renderApp({ isPro: true, now: '2027-06-30T09:00', data, ...options });
  await openTab('Insights');
  return app;
}

function listPointButtons() {
  return screen.getAllByRole('button', { name: /^TSH \S+ mIU\/L, / });
}

describe('the TSH chart', () => {
  const data = buildData({
    settings: { tshLow: 0.5, tshHigh: 2.5 },
    labResults: TSH_RESULTS,
    doseChanges: [DOSE_CHANGE],
  });

  test('check 7: the chart renders offline from the cached entitlement', async () => {
    silenceErrorLog();
    await renderInsights(data, { deviceState: { billingOutcome: 'fail' } });
    expect(screen.getByRole('img', { name: /^TSH chart/ })).toHaveAccessibleName(
      'TSH chart with 2 results, 1 March to 30 June. Your band 0.5–2.5. Dose change to 88 µg on 1 March',
    );
  });

  test('a tap on a point shows its details', async () => {
    await renderInsights(data);
    await pressButton('TSH 2.1 mIU/L, 12 April');
    expect(screen.getByText('In your band')).toBeOnTheScreen();
    expect(screen.getByText('After 42 days on 88 µg')).toBeOnTheScreen();
  });

  test('the details step to the previous result', async () => {
    await renderInsights(data);
    await pressButton('TSH 2.1 mIU/L, 12 April');
    await pressButton('Previous result');
    expect(screen.getByText('Dose before the test: 75 µg')).toBeOnTheScreen();
  });

  test('a touch within two targets selects the nearer point', async () => {
    const labResults = [buildLabResult('2027-03-01', 2), buildLabResult('2027-03-06', 2)];
    await renderInsights(buildData({ labResults }));
    fireEvent(listPointButtons()[1], 'pressIn', { nativeEvent: { locationX: 8, locationY: 22 } });
    await pressButton('TSH 2 mIU/L, 6 March');
    expect(screen.getByText('1 March 2027')).toBeOnTheScreen();
  });

  test('without a result it opens the lab form for TSH', async () => {
    const app = await renderInsights(buildData());
    await pressButton('Add a TSH result');
    expect(app.getState().modals).toMatchObject([{ name: 'labForm', params: { test: 'TSH' } }]);
  });
});

describe('before and after', () => {
  test('check 8: a change from 75 to 88 µg shows TSH and symptoms for both windows', async () => {
    const symptomLogs = [
      ...buildSymptomLogs('2027-02-01', '2027-02-12', 'fatigue'),
      ...buildSymptomLogs('2027-03-02', '2027-03-04', 'fatigue'),
    ];
    await renderInsights(
      buildData({ symptomLogs, labResults: TSH_RESULTS, doseChanges: [DOSE_CHANGE] }),
    );
    expect(screen.getByRole('heading', { name: '75 → 88 µg' })).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(
      /42 days before6\.2TSH · 1 Mar42 days after2\.1TSH · 12 Apr/,
    );
    expect(
      screen.getByLabelText('Fatigue. Days a week before: 2.0. Days a week after: 0.5'),
    ).toBeOnTheScreen();
  });

  test('a retest in week 7 follows "No lab in window"', async () => {
    const labResults = [TSH_RESULTS[0], buildLabResult('2027-04-19', 2.1)];
    await renderInsights(buildData({ labResults, doseChanges: [DOSE_CHANGE] }));
    expect(screen.getByText('No lab in window')).toBeOnTheScreen();
    expect(screen.getByText('Next TSH: 2.1 on day 49')).toBeOnTheScreen();
  });

  test('a change made today has no days to compare', async () => {
    await renderInsights(buildData({ doseChanges: [buildDoseChange('2027-06-30', 75, 88)] }));
    expect(screen.getByText('No days to compare')).toBeOnTheScreen();
  });

  test('a before window names an earlier change within it', async () => {
    const doseChanges = [buildDoseChange('2027-02-01', 50, 75), DOSE_CHANGE];
    await renderInsights(buildData({ doseChanges }));
    expect(
      screen.getByText('The days before include another dose change (1 Feb).'),
    ).toBeOnTheScreen();
  });

  test('the comparison carries the sourced statement on response time', async () => {
    await renderInsights(buildData({ doseChanges: [DOSE_CHANGE] }));
    expect(screen.getByText(/it can be weeks or months/)).toBeOnTheScreen();
  });
});

describe('symptom days', () => {
  test('a period before tracking began reads "Not tracking yet"', async () => {
    await renderInsights(
      buildData({ settings: { disclaimerAcceptedAt: toInstant('2027-06-01T08:00') } }),
    );
    expect(screen.getByText('Not tracking yet')).toBeOnTheScreen();
  });

  test('a chip tapped on Today updates the mounted tab', async () => {
    await renderInsights(
      buildData({ symptomLogs: buildSymptomLogs('2027-05-29', '2027-06-01', 'fatigue') }),
    );
    await openTab('Today');
    await pressControl('checkbox', 'Fatigue');
    await openTab('Insights');
    expect(screen.getByLabelText('Fatigue. 30 days before: 3. Last 30 days: 2')).toBeOnTheScreen();
  });

  test('no figure is shown while a month of the period is loading', async () => {
    const { store } = await renderInsights(
      buildData({ symptomLogs: buildSymptomLogs('2027-06-01', '2027-06-02', 'fatigue') }),
    );
    act(() => store.setState({ unloadedMonthKeys: ['2027-05'] }));
    expect(screen.queryByLabelText(/^Fatigue\./)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('ten years of results and changes', () => {
  const data = { ...buildYears('2027-06-30', 10), months: {} };
  const listComparisonHeadings = () => screen.getAllByRole('heading', { name: /→/ });

  test('the chart opens on the last year', async () => {
    await renderInsights(data);

    expect(listPointButtons()).toHaveLength(3);
  });

  test('only the latest change is mounted at first', async () => {
    await renderInsights(data);

    expect(listComparisonHeadings()).toHaveLength(1);
  });

  test('"All" charts every result', async () => {
    await renderInsights(data);
    await pressControl('radio', 'All');
    expect(listPointButtons()).toHaveLength(30);
  });

  test('earlier changes are added on request', async () => {
    await renderInsights(data);
    await pressButton('Show earlier changes');
    expect(listComparisonHeadings()).toHaveLength(4);
  });
});

describe('a free user', () => {
  beforeEach(async () => {
    const data = buildData({ labResults: TSH_RESULTS, doseChanges: [DOSE_CHANGE] });
    await renderInsights(data, { isPro: false });
  });

  test('sees an example chart', () => {
    expect(screen.getByRole('img', { name: /TSH chart/ })).toHaveAccessibleName(/^Example/);
  });

  test('sees a count of their own entries', () => {
    expect(screen.getByText(/^You have 2 TSH results and 1 dose change ready/)).toBeOnTheScreen();
  });
});
