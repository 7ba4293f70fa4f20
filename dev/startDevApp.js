import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeServices } from './createFakeServices';
import { grantLifetimePro } from './scenarios/grantLifetimePro';
import { buildScenario, seedServices } from './scenarios/loadScenario';

const DEVICE_STATE_KEY = 'dev:deviceState';

/** Creates the fakes and the store. The fakes' state survives a reload, as a phone's would. */
export async function startDevApp(serviceOverrides, { scenarioName, isPro } = {}) {
  const services = createFakeServices({ storage: AsyncStorage, ...serviceOverrides });
  const { deviceState } = services;

  if (scenarioName) {
    await seedServices(services, buildScenario(scenarioName));
  } else {
    deviceState.setState(JSON.parse(await AsyncStorage.getItem(DEVICE_STATE_KEY)) ?? {});
  }
  if (isPro) await grantLifetimePro(services);

  const saveDeviceState = (state) => AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  await saveDeviceState(deviceState.getState());
  deviceState.subscribe(saveDeviceState);

  globalThis.devServices = services;
  return { services, store: createAppStore(services) };
}
