import { screen } from '@testing-library/react-native';
import { BEDTIME_SETTINGS, buildData, buildSymptomLog } from '../builders';
import { advanceClockTo, pressControl, renderApp } from '../renderApp';

function renderWithFatigue() {
  return renderApp({
    data: buildData({ symptomLogs: [buildSymptomLog('2027-01-11', 'fatigue')] }),
  });
}

test('a tap on a chip logs its symptom', async () => {
  await renderApp();
  await pressControl('checkbox', 'Brain fog');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Brain fog');
});

test('a tap on a logged chip removes its symptom', async () => {
  await renderWithFatigue();
  await pressControl('checkbox', 'Fatigue');
  expect(screen.getByRole('checkbox', { name: 'Fatigue' })).not.toBeChecked();
});

test('the chips clear at midnight', async () => {
  await renderWithFatigue();
  await advanceClockTo('2027-01-12T00:00');
  expect(screen.getByRole('checkbox', { name: 'Fatigue' })).not.toBeChecked();
});

test('a symptom after midnight in bedtime mode uses the calendar date', async () => {
  const data = buildData({ settings: BEDTIME_SETTINGS });
  const { getState } = await renderApp({ now: '2027-01-12T01:00', data });
  await pressControl('checkbox', 'Insomnia');
  expect(getState().months['2027-01'].symptomLogs).toMatchObject([{ date: '2027-01-12' }]);
});
