import { act, fireEvent, screen } from '@testing-library/react-native';
import { billing as unavailableBilling } from '../../src/services/billing.android';
import {
  advanceClockTo,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { renderSettings } from '../renderTabs';
import { silenceErrorLog } from '../silenceErrorLog';

const LIFETIME_ACCOUNT = { billingPurchases: [{ plan: 'lifetime', expiresAt: null }] };
const UNREACHABLE_MESSAGE = 'Couldn’t reach the store. Try again.';

async function openPaywall(options) {
  const { services } = await renderSettings(options);
  await pressButton(/^Unlock Pro/);
  return services;
}

async function startTrial(billingOutcome) {
  const services = await openPaywall();
  services.deviceState.setState({ billingOutcome });
  await pressButton('Start free trial');
  return services;
}

beforeEach(silenceErrorLog);

test('check 6: a free user sees the locked preview, whose Unlock opens the Paywall', async () => {
  await renderApp();
  await openTab('Insights');
  expect(screen.getByText('Logging stays free, with no time limit.')).toBeOnTheScreen();
  await pressButton('Unlock');
  expect(screen.getByRole('heading', { name: 'Levowing Pro' })).toBeOnTheScreen();
});

test('check 6: logging still works after the Paywall is closed', async () => {
  await openPaywall();
  await pressButton('Close');
  await openTab('Today');
  await pressButton(/Mark taken/);
  expect(screen.getByText('75 µg at 06:30')).toBeOnTheScreen();
});

describe('plans', () => {
  test.each([
    ['Yearly, 7 days free, then yearly, $19.99', /^Renews at \$19.99 a year until you cancel/],
    ['Monthly, Billed every month, $2.99', /^Renews at \$2.99 a month until you cancel/],
    ['Lifetime, Pay once, $49.99', 'One payment of $49.99. Nothing renews.'],
  ])('selecting "%s" shows its renewal terms', async (name, expected) => {
    await openPaywall();
    await pressControl('radio', name);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('no trial is shown when the store withholds it', async () => {
    await openPaywall({ deviceState: { billingTrial: 'withheld' } });
    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('a slow store shows a spinner and disables the buttons', async () => {
    await openPaywall({ deviceState: { billingOutcome: 'timeout' } });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Getting prices…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('the request times out after 15 s', async () => {
    await openPaywall({ deviceState: { billingOutcome: 'timeout' } });
    await flushUpdates(14_000);
    expect(screen.queryByRole('alert')).toBeNull();
    await flushUpdates(1000);
    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  test('a retry loads the plans after a failure', async () => {
    const { deviceState } = await openPaywall({ deviceState: { billingOutcome: 'fail' } });
    deviceState.setState({ billingOutcome: 'succeed' });
    await pressButton('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('a platform without a store shows the unavailable notice', async () => {
    await openPaywall({ billing: unavailableBilling });
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  });

  test('Terms opens the purchase terms', async () => {
    await openPaywall();
    await pressButton('Terms');
    expect(screen.getByRole('heading', { name: 'Purchase terms' })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('success unlocks Pro', async () => {
    await startTrial('succeed');
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  });

  test('a double tap purchases once', async () => {
    const { deviceState } = await openPaywall();
    const button = screen.getByRole('button', { name: 'Start free trial' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(deviceState.getState().billingPurchases).toHaveLength(1);
  });

  test('cancelling shows no error', async () => {
    await startTrial('cancel');
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failure shows an error toast', async () => {
    await startTrial('fail');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t complete the purchase/);
  });

  test('a slow store disables the button', async () => {
    await startTrial('timeout');
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  test('a timeout shows an error toast', async () => {
    await startTrial('timeout');
    await flushUpdates(15_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/^The store hasn’t answered yet/);
  });

  test('a pending purchase unlocks Pro once it is approved', async () => {
    const { billing } = await startTrial('pending');
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    await act(billing.approvePendingPurchase);
    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('an account without a purchase has nothing to restore', async () => {
    await openPaywall();
    await pressButton('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to restore/);
  });

  test('Settings restores a purchase', async () => {
    const { services } = await renderSettings();
    services.deviceState.setState(LIFETIME_ACCOUNT);
    await pressButton('Restore purchases');
    expect(screen.getByText('Lifetime, paid once')).toBeOnTheScreen();
  });

  test('an unreachable store shows an error toast', async () => {
    await renderSettings({ deviceState: { billingOutcome: 'fail' } });
    await pressButton('Restore purchases');
    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });
});

describe('a subscription in Settings', () => {
  async function subscribeToPro() {
    const services = await startTrial('succeed');
    await pressButton('Continue');
    return services;
  }

  test('shows the end of its period', async () => {
    await subscribeToPro();
    expect(screen.getByText('Yearly plan, current period ends 18 January')).toBeOnTheScreen();
  });

  test('opens the store’s subscription sheet', async () => {
    const { deviceState } = await subscribeToPro();
    await pressButton('Manage subscription');
    expect(deviceState.getState().openedSystemPage).toBe('subscriptions');
  });

  test('locks at its expiry while the app is open', async () => {
    await subscribeToPro();
    await advanceClockTo('2027-01-18T06:29');
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
    await advanceClockTo('2027-01-18T06:30');
    expect(screen.getByText('Unlock Pro')).toBeOnTheScreen();
  });
});
