import { getCalendarDate } from '../../src/domain/dates';
import { createRepository } from '../../src/storage/createRepository';
import { getCurrentInstant } from '../../src/utils/clock';
import { SCENARIOS } from '.';

export function buildScenario(scenarioName) {
  if (!SCENARIOS[scenarioName]) {
    throw new Error(`Unknown scenario ${scenarioName}; expected one of ${Object.keys(SCENARIOS)}`);
  }
  return SCENARIOS[scenarioName](getCalendarDate(getCurrentInstant()));
}

/** Replaces everything stored with `data`. An onboarded user has granted notifications. */
export async function seedServices(services, data) {
  const { storage, deviceState } = services;
  const storedKeys = await storage.getAllKeys();
  if (storedKeys.length > 0) await storage.multiRemove(storedKeys);
  if (!data) return;
  await createRepository(services).replaceData(data);
  deviceState.setState({ notificationPermission: 'granted' });
}
