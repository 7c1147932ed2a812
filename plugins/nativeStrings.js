/** Converts each language's native.json into the formats that the platforms read before JavaScript runs. */
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
const SOURCE_LANGUAGE = 'en';

/** @typedef {Record<'permissions' | 'watch' | 'widgets', Record<string, string>>} NativeStrings */

/** @type {Record<string, NativeStrings>} */
const STRINGS_BY_LANGUAGE = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY, { recursive: true })
    .filter((filePath) => path.basename(filePath) === 'native.json')
    .map((filePath) => [
      path.dirname(filePath),
      JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, filePath), 'utf8')),
    ]),
);

const SOURCE_STRINGS = STRINGS_BY_LANGUAGE[SOURCE_LANGUAGE];

function mapValues(object, convertValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convertValue(value)]));
}

/** Returns the app config's `locales`. Expo writes each value between double quotes without escaping it. */
function createLocalesConfig() {
  const escapeQuotes = (strings) => mapValues(strings, (text) => text.replaceAll('"', '\\"'));
  return mapValues(STRINGS_BY_LANGUAGE, ({ permissions, widgets }) => ({
    ios: escapeQuotes(permissions),
    android: escapeQuotes(widgets),
  }));
}

/** Returns an Xcode string catalog of one section. `getCatalogKey` maps a JSON key to the key in Swift. */
function createStringCatalog(sectionName, getCatalogKey = (key) => key) {
  const entries = Object.keys(SOURCE_STRINGS[sectionName]).map((key) => {
    const localizations = mapValues(STRINGS_BY_LANGUAGE, (strings) => ({
      stringUnit: { state: 'translated', value: strings[sectionName][key] },
    }));
    return [getCatalogKey(key), { extractionState: 'manual', localizations }];
  });
  const catalog = { sourceLanguage: SOURCE_LANGUAGE, strings: Object.fromEntries(entries), version: '1.0' };
  return JSON.stringify(catalog, null, 2);
}

module.exports = {
  SOURCE_LANGUAGE,
  SOURCE_STRINGS,
  STRINGS_BY_LANGUAGE,
  createLocalesConfig,
  createStringCatalog,
};
