import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import mailTranslations from '../../server/formcue/modules/auth/mail_translations.json';
import { LANGUAGES } from './languages';
import { loadResources } from './loadResources';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const LOCALES_DIRECTORY = path.join(__dirname, 'locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenStrings(value, key) {
  if (typeof value === 'string') return [[key, value]];
  const prefix = key.endsWith(':') ? key : `${key}.`;
  return Object.entries(value).flatMap(([name, child]) => flattenStrings(child, prefix + name));
}

function listNamespaces(language) {
  const fileNames = readdirSync(path.join(LOCALES_DIRECTORY, language));
  return fileNames.filter((name) => name.endsWith('.json')).map((name) => path.basename(name, '.json'));
}

function readNamespace(language, namespace) {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, `${namespace}.json`), 'utf8'));
}

/** Returns every string of `language` by `namespace:key`. */
function readStrings(language) {
  return Object.fromEntries(
    listNamespaces(language).flatMap((name) => flattenStrings(readNamespace(language, name), `${name}:`)),
  );
}

function listPlaceholders(text) {
  return (text.match(/\{+[^}]*\}+/g) ?? []).sort();
}

/** Returns a pattern for each key in the source. A `${}` expression stands for one segment of a key. */
function listKeyPatterns() {
  const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
  const keys = new Set(sourceText.match(/(?<=['"`])\w+:([\w.-]|\$\{[^}]*\})+/g));
  // i18next adds a suffix for a plural form or a context.
  return [...keys].map((key) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '[^.]+')}(_[a-z]+)?$`));
}

const englishStrings = readStrings('en');

test('has a directory for exactly the listed languages', () => {
  expect(readdirSync(LOCALES_DIRECTORY).sort()).toEqual([...LANGUAGES].sort());
});

test('has no English key that the source never uses', () => {
  const keyPatterns = listKeyPatterns();
  const appKeys = Object.keys(englishStrings).filter((key) => !key.startsWith('native:'));

  expect(appKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('starts every Arabic sentence with a right-to-left character, which sets its direction', () => {
  const sentences = Object.values(readStrings('ar')).filter((text) => /[ء-ي]/.test(text));
  const startsLeftToRight = (text) => /^[^ء-ي\u200f]*[a-z]/i.test(text.replace(/\{\{\w+, number\}\}/g, ''));

  expect(sentences.filter(startsLeftToRight)).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const strings = readStrings(language);

  test('has exactly the English keys, each plural in all of its own forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(strings).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every string', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      // The Arabic singular and dual state the count in the noun.
      const isCountOptional = language === 'ar' && /_(one|two)$/.test(key);
      const listRequired = (text) =>
        listPlaceholders(isCountOptional ? text.replace(COUNT_PLACEHOLDER, '') : text).join();
      return (
        listRequired(strings[key]) !==
        listRequired(englishStrings[key.replace(PLURAL_SUFFIX, '_other')] ?? '')
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty string', () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === '')).toEqual([]);
  });

  test('loads every namespace except the one for the native build', () => {
    const appNamespaces = listNamespaces(language).filter((namespace) => namespace !== 'native');

    expect(loadResources(language)).toEqual(
      Object.fromEntries(appNamespaces.map((namespace) => [namespace, readNamespace(language, namespace)])),
    );
  });

  test('has every field and placeholder of the sign-in email', () => {
    const describeFields = (mail) =>
      Object.entries(mail).map(([name, text]) => [name, listPlaceholders(text)]);

    expect(describeFields(mailTranslations[language])).toEqual(describeFields(mailTranslations.en));
  });
});
