import { registerRootComponent } from 'expo';
import { BackHandler, Platform } from 'react-native';
import { DateTimePicker } from '../src/services/DateTimePicker';
import { locale } from '../src/services/locale';
import { WebView } from '../src/services/WebView';
import { consumeScenarioRequest } from './browser/consumeScenarioRequest';
import { createBrowserServices } from './browser/createBrowserServices';
import { DevApp } from './DevApp';
import { connectToPanel, PanelPage, shouldShowPanel } from './panel/PanelPage';
import { startDevApp } from './startDevApp';

function createRootElement() {
  if (Platform.OS !== 'web') {
    const phoneServices = { backHandler: BackHandler, DateTimePicker, locale, WebView };
    return <DevApp appPromise={startDevApp(phoneServices)} />;
  }
  const scenarioRequest = consumeScenarioRequest();
  if (shouldShowPanel()) return <PanelPage initialRequest={scenarioRequest} />;

  const appPromise = startDevApp(createBrowserServices(), scenarioRequest);
  appPromise.then(({ services }) => connectToPanel(services));
  return <DevApp appPromise={appPromise} />;
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
