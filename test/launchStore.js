import { createFakeServices } from '../dev/createFakeServices';
import { grantLifetimePro } from '../dev/scenarios/grantLifetimePro';
import { seedServices } from '../dev/scenarios/loadScenario';
import { createAppStore } from '../src/store/createAppStore';
import { buildData, setLocalTime } from './builders';

/**
 * @param {object | null} [options.data] The stored data; null for a fresh install.
 * @param {string} [options.now] The local time to start at.
 * @param {object} [options.deviceState] Overrides of the fakes' state.
 * @param {boolean} [options.isPro] Grants lifetime Pro.
 * Other options replace the service of that name.
 */
export async function createTestServices(options = {}) {
  const { data = buildData(), now, isPro, deviceState = {}, ...serviceOverrides } = options;
  if (now) setLocalTime(now);
  const services = createFakeServices(serviceOverrides);
  await seedServices(services, data);
  if (isPro) await grantLifetimePro(services);
  services.deviceState.setState(deviceState);
  services.storage.writtenKeys.length = 0;
  return services;
}

/** Starts a new store on existing `services`, as a restart of the app does. */
export async function relaunchStore(services) {
  const store = createAppStore(services);
  await store.actions.enterForeground();
  return { services, store, actions: store.actions, getState: store.getState };
}

export async function launchStore(options) {
  return relaunchStore(await createTestServices(options));
}

/** The pending instant of notification `id` once queued work is done, or null. */
export async function getFireAt({ actions, services }, id) {
  await actions.waitUntilIdle();
  return services.notifier.getScheduledItems().find((item) => item.id === id)?.fireAt ?? null;
}
