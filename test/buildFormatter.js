import { createFakeLocale } from '../dev/locale.fake';
import { createFormatter } from '../src/i18n/createFormatter';
import { resolveLocale } from '../src/i18n/resolveLocale';

export function buildFormatter(languageTag = 'en-GB') {
  return createFormatter(resolveLocale(createFakeLocale(languageTag).getPreferences()));
}
