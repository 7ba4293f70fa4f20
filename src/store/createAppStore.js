import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createNotificationSync } from '../notifications/createNotificationSync';
import { createRepository } from '../storage/createRepository';
import * as actionFunctions from './actions';
import { INITIAL_STATE } from './initialState';

/**
 * Creates the zustand store and binds `store.actions`. An action is a plain function whose first
 * parameter is `context`.
 */
export function createAppStore(services) {
  const store = createStore(() => INITIAL_STATE);
  const context = {
    services,
    getState: store.getState,
    setState: store.setState,
    repository: createRepository(services),
    notificationSync: createNotificationSync(services.notifier),
    // Two serial queues, so that a slow notifier never delays a write.
    enqueueStorageTask: pLimit(1),
    enqueueSyncTask: pLimit(1),
    // Orders billing responses, which can arrive out of order.
    entitlementRevisions: { latest: 0, saved: 0 },
  };
  const actions = Object.fromEntries(
    Object.entries(actionFunctions).map(([name, action]) => [name, action.bind(null, context)]),
  );
  actions.refreshLocale();
  actions.subscribeToDevice();
  return { ...store, actions };
}
