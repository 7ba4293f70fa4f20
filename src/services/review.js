import * as StoreReview from 'expo-store-review';
import { Linking } from 'react-native';
import { logError } from '../utils/logError';

/**
 * @typedef {object} Review Store ratings. Neither call rejects.
 * @property {() => Promise<boolean>} requestReview Resolves to whether the system prompt was
 *   requested. The system decides whether to show it, and does not report its decision.
 * @property {() => Promise<boolean>} openStorePage Opens `ios.appStoreUrl` or
 *   `android.playStoreUrl` from app.json, with the system prompt as the fallback. Resolves to
 *   false when neither is available.
 */

async function requestReview() {
  try {
    if (!(await StoreReview.isAvailableAsync())) return false;
    await StoreReview.requestReview();
    return true;
  } catch (error) {
    logError('requestReview', error);
    return false;
  }
}

async function openStorePage() {
  const storeUrl = StoreReview.storeUrl();
  if (!storeUrl) return requestReview();
  try {
    await Linking.openURL(storeUrl);
    return true;
  } catch (error) {
    logError('openStorePage', error);
    return requestReview();
  }
}

/** @type {Review} */
export const review = { requestReview, openStorePage };
