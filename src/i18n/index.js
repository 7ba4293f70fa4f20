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

// One o'clock takes the singular article: "a la 01:15", but "a las 02:15".
i18n.services.formatter.add(
  'spanishArticle',
  (time) => `${/^0?1:/.test(time) ? 'la' : 'las'} ${time}`,
);
