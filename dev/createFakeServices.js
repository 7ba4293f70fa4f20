import { createStore } from 'zustand/vanilla';
import { createFakeBackHandler } from './backHandler.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeEventQueue } from './eventQueue.fake';
import { createFakeFiles } from './files.fake';
import { createFakeHealth } from './health.fake';
import { createFakeId } from './id.fake';
import { createFakeIntents } from './intents.fake';
import { createFakeLocale } from './locale.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakeReview } from './review.fake';
import { createFakeSearchIndex } from './searchIndex.fake';
import { addStorageFailures, createMemoryStorage } from './storage.fake';
import { createFakeWatch } from './watch.fake';
import { createFakeWidgets } from './widgets.fake';

/**
 * A stand-in for each service in src/services/index.js; the caller supplies the two native views.
 * `deviceState` holds what a phone keeps outside the app, and each fake's configured outcome.
 */
export function createFakeServices({ storage = createMemoryStorage(), ...overrides } = {}) {
  const deviceState = createStore(() => ({}));
  return {
    deviceState,
    backHandler: createFakeBackHandler(),
    billing: createFakeBilling(deviceState),
    createId: createFakeId,
    eventQueue: createFakeEventQueue(deviceState),
    files: createFakeFiles(),
    haptics: { async confirmAction() {} },
    health: createFakeHealth(deviceState),
    intents: createFakeIntents(deviceState),
    locale: createFakeLocale('en-GB'),
    notifier: createFakeNotifier(deviceState),
    review: createFakeReview(deviceState),
    screenReader: { moveFocus() {} },
    searchIndex: createFakeSearchIndex(deviceState),
    splashScreen: { hide() {} },
    storage: addStorageFailures(storage, deviceState),
    watch: createFakeWatch(deviceState),
    widgets: createFakeWidgets(deviceState),
    ...overrides,
  };
}
