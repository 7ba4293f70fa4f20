const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');

/** The app's `t` for `language`, so that one script drives the app in any language. */
function createTranslator(language) {
  const directory = path.join(__dirname, '../../src/i18n/locales', language);
  const topics = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.parse(fileName).name, require(path.join(directory, fileName))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(topics) } },
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}

module.exports = { createTranslator };
