import { getAvailableVoicesAsync } from 'expo-speech';
import { I18nManager, Platform } from 'react-native';

import { createLanguageServices } from './createLanguageServices';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));

const { layoutDirection, speechVoices } = createLanguageServices();

test.each([
  ['rtl', true],
  ['ltr', false],
])('sets the direction %s whatever the language of the device', (direction, expectedFlag) => {
  const setters = ['allowRTL', 'forceRTL'].map((name) => jest.spyOn(I18nManager, name));

  layoutDirection.setNextDirection(direction);

  expect(setters.map((setter) => setter.mock.lastCall)).toEqual([[expectedFlag], [expectedFlag]]);
});

test.each([
  ['es-MX', Platform.select({ ios: 'es-MX', android: 'es' })],
  ['es-AR', 'es'],
  ['ar', null],
])('finds the voice language of %s', async (localeTag, expectedLanguage) => {
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'es-MX' }, { language: 'arn-CL' }]);

  expect(await speechVoices.findVoiceLanguage(localeTag)).toBe(expectedLanguage);
});
