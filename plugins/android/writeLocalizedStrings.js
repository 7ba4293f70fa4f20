const path = require('node:path');
const { XML } = require('expo/config-plugins');

const RESOURCE_QUALIFIERS = { en: '', de: '-de', es: '-es' };

/** Writes the resource items of `buildStrings(language)` to `fileName` for each language. */
async function writeLocalizedStrings(resourceDirectory, fileName, buildStrings) {
  for (const [language, qualifier] of Object.entries(RESOURCE_QUALIFIERS)) {
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values${qualifier}`, fileName),
      xml: { resources: { string: buildStrings(language) } },
    });
  }
}

module.exports = { RESOURCE_QUALIFIERS, writeLocalizedStrings };
