import * as StoreReview from 'expo-store-review';
import { Linking } from 'react-native';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { review } from './review';

jest.mock('expo-store-review');

const STORE_URL = 'https://store.example/levowing';

beforeEach(() => {
  jest.clearAllMocks();
  silenceErrorLog();
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  StoreReview.isAvailableAsync.mockResolvedValue(true);
  StoreReview.requestReview.mockResolvedValue();
  StoreReview.storeUrl.mockReturnValue(STORE_URL);
});

describe('requestReview', () => {
  test('requests the system prompt', async () => {
    expect(await review.requestReview()).toBe(true);
    expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
  });

  test('returns false when the prompt is unavailable', async () => {
    StoreReview.isAvailableAsync.mockResolvedValue(false);

    expect(await review.requestReview()).toBe(false);
    expect(StoreReview.requestReview).not.toHaveBeenCalled();
  });

  test('returns false when the request fails', async () => {
    StoreReview.requestReview.mockRejectedValue(new Error('No foreground scene'));

    expect(await review.requestReview()).toBe(false);
  });
});

describe('openStorePage', () => {
  test('opens the configured store URL', async () => {
    expect(await review.openStorePage()).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith(STORE_URL);
  });

  test('requests the prompt when no URL is configured', async () => {
    StoreReview.storeUrl.mockReturnValue(null);

    expect(await review.openStorePage()).toBe(true);
    expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
  });

  test('requests the prompt when the URL cannot be opened', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));

    expect(await review.openStorePage()).toBe(true);
    expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
  });

  test('returns false with neither a URL nor a prompt', async () => {
    StoreReview.storeUrl.mockReturnValue(null);
    StoreReview.isAvailableAsync.mockResolvedValue(false);

    expect(await review.openStorePage()).toBe(false);
  });
});
