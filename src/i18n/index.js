// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';

export const TRANSLATIONS = { en, de, es };

export const i18n = createInstance();

i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, topics]) => [
      language,
      { translation: { ...topics } },
    ]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
