import { impactAsync } from 'expo-haptics';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

beforeEach(() => {
  impactAsync.mockReset();
});

test('confirmAction plays one medium impact', async () => {
  await haptics.confirmAction();

  expect(impactAsync.mock.calls).toEqual([['medium']]);
});

test('confirmAction resolves when the haptic engine fails', async () => {
  silenceErrorLog();
  impactAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(haptics.confirmAction()).resolves.toBeUndefined();
});
