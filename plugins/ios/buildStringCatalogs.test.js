import germanHealthMessages from '../../src/i18n/locales/de/health.json';
import { buildStringCatalogs } from './buildStringCatalogs';

const { AppShortcuts, InfoPlist, Localizable } = buildStringCatalogs(['en', 'de', 'es']);

function getText(catalog, key, language) {
  return catalog.strings[key].localizations[language].stringUnit.value;
}

test('a message is stored under its i18n key', () => {
  expect(getText(Localizable, 'intents.logSymptom.title', 'es')).toBe('Registrar síntoma');
});

test('a placeholder becomes a format specifier in the key and the text', () => {
  const key = 'intents.markDose.alreadyMarked %@';

  expect(getText(Localizable, key, 'en')).toBe('Already marked at %@');
});

test('the phrases of an intent are one set under its first English phrase', () => {
  const { localizations } = AppShortcuts.strings['Log a symptom in ${applicationName}'];

  expect(localizations.de.stringSet.values).toEqual([
    'Symptom in ${applicationName} eintragen',
    '${symptom} in ${applicationName} eintragen',
  ]);
});

test.each(['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'])(
  '%s is the translated health permission text',
  (key) => {
    expect(getText(InfoPlist, key, 'de')).toBe(germanHealthMessages.permissionText);
  },
);
