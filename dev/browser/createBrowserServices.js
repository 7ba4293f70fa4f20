import { createFakeLocale } from '../locale.fake';
import { createBrowserFiles } from './createBrowserFiles';
import { BrowserDateTimePicker, BrowserWebView } from './nativeViews';
import './preview.css';

/** The stand-ins that use the browser's own facilities. */
export function createBrowserServices() {
  return {
    DateTimePicker: BrowserDateTimePicker,
    files: createBrowserFiles(),
    locale: createFakeLocale(new Intl.DateTimeFormat().resolvedOptions().locale),
    WebView: BrowserWebView,
  };
}
