const path = require('node:path');

const LOCALE_DIRECTORY = path.resolve(__dirname, '../src/i18n/locales');

/** One i18n file. Config plugins run in plain Node, which cannot import src/i18n. */
function readMessages(language, topic) {
  return require(path.join(LOCALE_DIRECTORY, language, `${topic}.json`));
}

module.exports = { readMessages };
