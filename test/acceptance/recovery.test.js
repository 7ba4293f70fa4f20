import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../renderApp';
import { silenceErrorLog } from '../silenceErrorLog';

const READ_FAILURE = { deviceState: { storageFailure: 'read' } };

function ThrowingWebView() {
  throw new Error('Simulated render failure');
}

beforeEach(silenceErrorLog);

test('a failed read opens the recovery screen', async () => {
  await renderApp(READ_FAILURE);
  expect(screen.getByText('Couldn’t open your log')).toBeOnTheScreen();
});

test('a retry that succeeds opens Today', async () => {
  const { services } = await renderApp(READ_FAILURE);
  services.deviceState.setState({ storageFailure: 'none' });
  await pressButton('Try again');
  expect(screen.getByText('Mark taken')).toBeOnTheScreen();
});

test('a retry that fails shows an error', async () => {
  await renderApp(READ_FAILURE);
  await pressButton('Try again');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Your log still can’t be opened. Close Levowing completely and open it again.',
  );
});

test('the error boundary returns to Today after a screen throws', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ WebView: ThrowingWebView });
  await pressButton('PubMed, source');
  await pressButton('Open source');
  await pressButton('Try again');
  errorSpy.mockRestore();
  expect(screen.getByText('Mark taken')).toBeOnTheScreen();
});
