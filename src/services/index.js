import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler } from 'react-native';
import { createId } from './createId';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { createNotifier } from './notifier';
import { review } from './review';
import { WebView } from './WebView';

/** The real adapters. dev/createFakeServices.js has a stand-in under each name. */
export function createServices() {
  return {
    backHandler: BackHandler,
    createId,
    DateTimePicker,
    files,
    haptics,
    locale,
    notifier: createNotifier(),
    review,
    splashScreen: SplashScreen,
    storage: AsyncStorage,
    WebView,
  };
}
