import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildData, toInstant } from '../builders';
import { getFireAt } from '../launchStore';
import {
  changeAppState,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../renderApp';
import { renderSettings } from '../renderTabs';

const DENIED = { deviceState: { notificationPermission: 'denied' } };

describe('notification permission', () => {
  test('check 10: when denied, Today shows the countdowns', async () => {
    await renderApp({ now: '2027-01-11T07:00', ...DENIED });

    await pressButton(/Mark taken/);

    expect(screen.getByText('Ends 08:00')).toBeOnTheScreen();
  });

  test('check 10: when denied, Settings shows the banner', async () => {
    await renderSettings(DENIED);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('when denied, Today shows no nudge time', async () => {
    await renderApp(DENIED);
    await pressButton(/Mark taken/);
    expect(screen.queryByText(/Notice at/)).toBeNull();
  });

  test('granting it in the phone settings clears the banner', async () => {
    const { services } = await renderSettings(DENIED);
    services.deviceState.setState({ notificationPermission: 'granted' });
    await changeAppState('active');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('routine settings', () => {
  test('a switch to bedtime suggests an evening time', async () => {
    await renderSettings();
    await pressButton(/^Schedule/);
    await pressControl('radio', /Bedtime/);
    await pressButton('Save');
    expect(screen.getByText('Bedtime at 22:30')).toBeOnTheScreen();
  });

  test('the stepper changes a gap by five minutes', async () => {
    await renderSettings();
    await pressButton(/^Waiting times/);
    await pressButton('Shorter wait: Coffee');
    await pressButton('Save');
    expect(screen.getByText('30 min, 55 min, 4 h')).toBeOnTheScreen();
  });

  test('a band typed with commas is saved', async () => {
    await renderSettings();
    await pressButton(/^TSH band/);
    await typeText('Lower limit', '0,5');
    await typeText('Upper limit', '2,5');
    await pressButton('Save');
    expect(screen.getByText('0.5–2.5 mIU/L')).toBeOnTheScreen();
  });

  test('the band can be removed', async () => {
    await renderSettings({ data: buildData({ settings: { tshLow: 0.5, tshHigh: 2.5 } }) });
    await pressButton(/^TSH band/);
    await pressButton('Remove band');
    await pressButton('Remove band');
    expect(screen.getByText('No band set')).toBeOnTheScreen();
  });

  test('the follow-up switch schedules a follow-up', async () => {
    const app = await renderSettings();
    await pressControl('switch', /Remind me again/);
    expect(await getFireAt(app, 'followUp:2027-01-11')).toBe(toInstant('2027-01-11T07:30'));
  });
});

describe('the modal stack', () => {
  async function editCoffeeGap() {
    await renderSettings();
    await pressButton(/^Waiting times/);
    await typeText('Coffee, minutes', '45');
  }

  async function pressAndroidBack() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await flushUpdates();
  }

  test('Android Back closes a source and returns to the half-filled form', async () => {
    await editCoffeeGap();
    await pressButton('PubMed, source');
    await pressAndroidBack();
    expect(screen.getByLabelText('Coffee, minutes')).toHaveDisplayValue('45');
  });

  test('Android Back asks before it discards typed text', async () => {
    await editCoffeeGap();
    await pressAndroidBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the in-app browser', () => {
  async function openCoffeeSource() {
    await renderApp();
    await pressButton('PubMed, source');
    await pressButton('Open source');
  }

  test('loads the URL of the source', async () => {
    await openCoffeeSource();
    expect(screen.getByTestId('webView')).toHaveProp(
      'url',
      'https://pubmed.ncbi.nlm.nih.gov/18341376/',
    );
  });

  test('shows an error when the page fails to load', async () => {
    await openCoffeeSource();
    fireEvent(screen.getByTestId('webView'), 'error');
    expect(screen.getByText('Couldn’t load this page')).toBeOnTheScreen();
  });
});
