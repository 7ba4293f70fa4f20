import { createStore } from 'zustand/vanilla';
import { createFakeBackHandler } from './backHandler.fake';
import { createFakeFiles } from './files.fake';
import { createFakeId } from './id.fake';
import { createFakeLocale } from './locale.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakeReview } from './review.fake';
import { addStorageFailures, createMemoryStorage } from './storage.fake';

/**
 * A stand-in for each service in src/services/index.js; the caller supplies the two native views.
 * `deviceState` holds what a phone keeps outside the app, and each fake's configured outcome.
 */
export function createFakeServices({ storage = createMemoryStorage(), ...overrides } = {}) {
  const deviceState = createStore(() => ({ hapticCount: 0, isSplashVisible: true }));
  const { setState } = deviceState;
  return {
    deviceState,
    backHandler: createFakeBackHandler(),
    createId: createFakeId,
    files: createFakeFiles(),
    haptics: {
      confirmAction: async () => setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    },
    locale: createFakeLocale('en-GB'),
    notifier: createFakeNotifier(deviceState),
    review: createFakeReview(deviceState),
    splashScreen: { hide: () => setState({ isSplashVisible: false }) },
    storage: addStorageFailures(storage, deviceState),
    ...overrides,
  };
}
