import { act, screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, renderApp, typeText } from '../renderApp';
import { silenceErrorLog } from '../silenceErrorLog';

async function openScheduleStep(options) {
  const app = await renderApp({ data: null, ...options });
  await pressButton('I understand and accept');
  return app;
}

async function openNotificationsStep(options) {
  const app = await openScheduleStep(options);
  await typeText('Current dose', '75');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Skip for now');
  return app;
}

test('check 1: a fresh install ends on an untaken dose and an empty History', async () => {
  await openNotificationsStep();
  await pressButton('Allow notifications');
  expect(screen.getByRole('button', { name: 'Mark taken, 75 µg · 07:00' })).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('Nothing logged yet.')).toBeOnTheScreen();
});

test('denying the notification permission still opens Today', async () => {
  await openNotificationsStep({ deviceState: { notificationPromptAnswer: 'denied' } });
  await pressButton('Allow notifications');
  expect(screen.getByText('Mark taken')).toBeOnTheScreen();
});

test('an out-of-range dose shows its error and keeps the typed text', async () => {
  await openScheduleStep();
  await typeText('Current dose', '880');
  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a dose from 1 to 500 µg.');
  expect(screen.getByLabelText('Current dose')).toHaveDisplayValue('880');
});

test('Android Back keeps text that was typed and not submitted', async () => {
  const { services } = await openScheduleStep();
  await typeText('Current dose', '75');
  await pressButton('Continue');
  await typeText('Coffee, minutes', '45');
  await act(async () => services.backHandler.pressBack());
  await pressButton('Continue');
  expect(screen.getByLabelText('Coffee, minutes')).toHaveDisplayValue('45');
});

test('bedtime mode asks for the meal gap instead of the morning gaps', async () => {
  await openScheduleStep();
  await pressControl('radio', /Bedtime/);
  await pressControl('radio', '88 µg');
  await pressButton('Continue');
  expect(screen.getByLabelText(/, minutes$/)).toHaveDisplayValue('180');
});

test('a failed write shows an error and stays on the last step', async () => {
  silenceErrorLog();
  await openNotificationsStep({ deviceState: { storageFailure: 'write' } });
  await pressButton('Not now');
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save this. Try again.');
  expect(screen.getByText('Would you like a reminder?')).toBeOnTheScreen();
});
