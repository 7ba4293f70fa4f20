import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler } from 'react-native';
import { billing } from './billing';
import { createId } from './createId';
import { DateTimePicker } from './DateTimePicker';
import { eventQueue } from './eventQueue';
import { files } from './files';
import { haptics } from './haptics';
import { health } from './health';
import { intents } from './intents';
import { locale } from './locale';
import { createNotifier } from './notifier';
import { review } from './review';
import { screenReader } from './screenReader';
import { searchIndex } from './searchIndex';
import { watch } from './watch';
import { WebView } from './WebView';
import { widgets } from './widgets';

/** The real adapters. dev/createFakeServices.js has a stand-in under each name. */
export function createServices() {
  return {
    backHandler: BackHandler,
    billing,
    createId,
    DateTimePicker,
    eventQueue,
    files,
    haptics,
    health,
    intents,
    locale,
    notifier: createNotifier(),
    review,
    screenReader,
    searchIndex,
    splashScreen: SplashScreen,
    storage: AsyncStorage,
    watch,
    WebView,
    widgets,
  };
}
