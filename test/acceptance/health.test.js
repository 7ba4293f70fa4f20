import { screen } from '@testing-library/react-native';
import { buildData } from '../builders';
import { changeAppState, openTab, pressButton, renderApp } from '../renderApp';
import { renderSettings } from '../renderTabs';
import { silenceErrorLog } from '../silenceErrorLog';

function renderConnected(healthReadOutcome, settings) {
  const deviceState = { healthPermission: 'granted', healthReadOutcome };
  return renderApp({ deviceState, data: buildData({ settings }) });
}

describe('the health strip', () => {
  test('shows the three values after connecting', async () => {
    await renderApp();
    await pressButton(/^Connect Apple Health/);
    expect(screen.getByLabelText('Weight, 68.4 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sleep, 7 h 12 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Resting heart rate, 62 bpm')).toBeOnTheScreen();
  });

  test('stores nothing', async () => {
    const { services } = await renderApp();
    services.storage.writtenKeys.length = 0;
    await pressButton(/^Connect Apple Health/);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('is hidden after a denial', async () => {
    await renderApp({ deviceState: { healthPromptAnswer: 'denied' } });
    await pressButton(/^Connect Apple Health/);
    expect(screen.queryByText(/Apple Health/)).toBeNull();
  });

  test('is hidden without a health store', async () => {
    await renderApp({ deviceState: { healthPermission: 'unavailable' } });
    expect(screen.queryByText(/Apple Health/)).toBeNull();
  });

  test('converts the weight to the chosen unit', async () => {
    await renderConnected('today', { weightUnit: 'lb' });
    expect(screen.getByText('150.8 lb')).toBeOnTheScreen();
  });

  test('gives the age of a value from an earlier date', async () => {
    await renderConnected('older');
    expect(screen.getByLabelText('Weight, 12 days ago, 68.4 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sleep, Yesterday, 7 h 12 min')).toBeOnTheScreen();
  });

  test('says "No health data" without samples', async () => {
    await renderConnected('empty');
    expect(screen.getByText('No health data')).toBeOnTheScreen();
  });

  test('reads again on a return to the foreground', async () => {
    const { services } = await renderConnected('empty');
    await changeAppState('background');
    services.deviceState.setState({ healthReadOutcome: 'today' });
    await changeAppState('active');
    expect(screen.getByText('68.4 kg')).toBeOnTheScreen();
  });

  test('retries a failed read', async () => {
    silenceErrorLog();
    const { services } = await renderConnected('failure');
    services.deviceState.setState({ healthReadOutcome: 'today' });
    await pressButton('Couldn’t read your health data, Try again');
    expect(screen.getByText('68.4 kg')).toBeOnTheScreen();
  });
});

describe('the Settings row', () => {
  test('connects the strip on Today', async () => {
    await renderSettings();
    await pressButton(/^Connect Apple Health/);
    await openTab('Today');
    expect(screen.getByText('68.4 kg')).toBeOnTheScreen();
  });

  test('opens the system page after a denial', async () => {
    const { services } = await renderSettings({ deviceState: { healthPermission: 'denied' } });
    await pressButton(/^Apple Health, Access is off/);
    expect(services.deviceState.getState().openedSystemPage).toBe('healthSettings');
  });
});
