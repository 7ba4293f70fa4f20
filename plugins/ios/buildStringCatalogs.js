// Builds Xcode string catalogues from the i18n files. Swift uses the i18n keys as its own keys.
const { readMessages } = require('../readMessages');

const SOURCE_LANGUAGE = 'en';
const NATIVE_TOPICS = ['intents', 'symptoms', 'widgets'];
const HEALTH_PERMISSION_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const PLACEHOLDER_PATTERN = /{{\w+}}/g;

const createStringUnit = (value) => ({ stringUnit: { state: 'translated', value } });

// Swift looks up "key \(time)" as "key %@". Arrays are phrases, which have their own catalogue.
function listMessageEntries(key, message) {
  if (Array.isArray(message)) return [];
  if (typeof message === 'object') {
    return Object.entries(message).flatMap(([name, child]) =>
      listMessageEntries(`${key}.${name}`, child),
    );
  }
  const placeholderCount = message.match(PLACEHOLDER_PATTERN)?.length ?? 0;
  const format = message.replace(PLACEHOLDER_PATTERN, '%@');
  return [[key + ' %@'.repeat(placeholderCount), createStringUnit(format)]];
}

function listLocalizableEntries(language) {
  return NATIVE_TOPICS.flatMap((topic) => listMessageEntries(topic, readMessages(language, topic)));
}

function listPhraseEntries(language) {
  const sourceIntents = readMessages(SOURCE_LANGUAGE, 'intents');
  return Object.entries(readMessages(language, 'intents')).map(([intentName, { phrases }]) => [
    sourceIntents[intentName].phrases[0],
    { stringSet: { state: 'translated', values: phrases } },
  ]);
}

function listPermissionEntries(language) {
  const { permissionText } = readMessages(language, 'health');
  return HEALTH_PERMISSION_KEYS.map((key) => [key, createStringUnit(permissionText)]);
}

function buildCatalog(languages, listEntries) {
  const strings = {};
  for (const language of languages) {
    for (const [key, localization] of listEntries(language)) {
      strings[key] ??= { extractionState: 'manual', localizations: {} };
      strings[key].localizations[language] = localization;
    }
  }
  return { sourceLanguage: SOURCE_LANGUAGE, strings, version: '1.0' };
}

/** Returns the contents of each `.xcstrings` file by its table name. */
function buildStringCatalogs(languages) {
  return {
    AppShortcuts: buildCatalog(languages, listPhraseEntries),
    InfoPlist: buildCatalog(languages, listPermissionEntries),
    Localizable: buildCatalog(languages, listLocalizableEntries),
  };
}

module.exports = { buildStringCatalogs };
