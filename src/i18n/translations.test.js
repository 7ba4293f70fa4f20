import fs from 'node:fs';
import path from 'node:path';
import { i18n, TRANSLATIONS } from '.';

function flattenMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function mapPlaceholdersByKey(language) {
  const entries = flattenMessages(TRANSLATIONS[language]).map(([key, text]) => [
    key,
    [...new Set(text.match(/{{\w+(?=}}|, )|\${\w+}|<\w+>/g))].sort(),
  ]);
  return Object.fromEntries(entries);
}

function listLiteralKeysInSource() {
  const sourceDirectory = path.dirname(__dirname);
  const keyPattern = /(?<=\bt\(\s*')[\w.]+(?=')|(?<=')errors\.\w+(?=')/g;
  return fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .flatMap(
      (fileName) =>
        fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8').match(keyPattern) ?? [],
    );
}

test.each(['de', 'es'])('%s has the keys and placeholders of en', (language) => {
  expect(mapPlaceholdersByKey(language)).toEqual(mapPlaceholdersByKey('en'));
});

test('every literal key in the source exists in en', () => {
  expect(listLiteralKeysInSource().filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test.each([
  ['01:15', 'Aviso a la 01:15'],
  ['1:15 p. m.', 'Aviso a la 1:15 p. m.'],
  ['11:15', 'Aviso a las 11:15'],
])('es gives the time %s its article', (time, expected) => {
  expect(i18n.t('today.noticeAt', { lng: 'es', time })).toBe(expected);
});
