import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { createServices } from './src/services';
import { createAppStore } from './src/store/createAppStore';

preventAutoHideAsync();

// Created at module scope: Android runs this file with no screen for a notification action.
const services = createServices();
const store = createAppStore(services);

registerRootComponent(() => <App services={services} store={store} />);
