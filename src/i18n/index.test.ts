import '../../test/limitIntlToHermes';

import i18next from 'i18next';

import { setDeviceLocales } from '../../test/nativeModules/localization';
import { useSettingsStore } from '../store/settingsStore';
import { initializeI18n } from '.';
import { formatDate, formatNumber } from './format';

async function launchWith(deviceLanguageTags, language = 'system') {
  setDeviceLocales(deviceLanguageTags);
  useSettingsStore.setState({ language });
  await initializeI18n();
}

test.each([
  [['ja-JP'], 'ja'],
  [['fr-FR', 'de-CH', 'en-US'], 'de'],
  [['fr-FR'], 'en'],
])('starts a device with the languages %j in %s', async (languageTags, expectedLanguage) => {
  await launchWith(languageTags);

  expect(i18next.resolvedLanguage).toBe(expectedLanguage);
});

test('prefers the Language setting to the device', async () => {
  await launchWith(['de-DE'], 'es');

  expect(i18next.t('common:tabs.Home')).toBe('Inicio');
});

test('loads only the active language and English', async () => {
  await launchWith(['hi-IN']);

  expect(Object.keys(i18next.store.data)).toEqual(['en', 'hi']);
});

test.each([
  ['ar', 0, /^. يوم$/],
  ['ar', 1, /^يوم واحد$/],
  ['ar', 2, /^يومان$/],
  ['ar', 3, /^. أيام$/],
  ['ar', 11, /^.. يومًا$/],
  ['ar', 100, /^... يوم$/],
  ['de', 1, /^1 Tag$/],
  ['es', 1_000_000, /^1\.000\.000 de días$/],
  ['ja', 1, /^1日$/],
])('selects the %s plural form of %d', async (language, count, expectedPattern) => {
  await launchWith([language]);

  expect(i18next.t('common:amounts.days', { count })).toMatch(expectedPattern);
});

test('treats zero as singular in Hindi', async () => {
  await launchWith(['hi']);

  expect(i18next.t('programs:amounts.weeks', { count: 0 })).toBe('0 हफ़्ता');
});

test("formats numbers in a translation for the device's region", async () => {
  await launchWith(['es-MX']);

  expect(i18next.t('common:amounts.calories', { value: 12345.5 })).toBe('12,345.5 kcal');
});

test("ignores the region if the language is not one of the device's", async () => {
  await launchWith(['en-MX'], 'es');

  expect(formatNumber(12345)).toBe('12.345');
});

test("formats dates for the device's region", async () => {
  await launchWith(['en-GB']);

  expect(formatDate('2027-01-08', { month: 'long', day: 'numeric' })).toBe('8 January');
});

test('uses the Gregorian calendar in Saudi Arabia', async () => {
  await launchWith(['ar-SA']);

  expect(formatDate('2027-01-08', { year: 'numeric', month: 'long' })).toBe('يناير ٢٠٢٧');
});
