import { renderHook } from '@testing-library/react-native';

import { setDeviceLocales } from '../../test/nativeModules/localization';
import { initializeI18n } from '../i18n';
import { useSettingsStore } from '../store/settingsStore';
import { useCurrentWeek } from './useCurrentWeek';

const FRIDAY = new Date(2027, 0, 8, 12);

test.each([
  ['Sunday on a US device', 'en-US', 1, 'system', '2027-01-03'],
  ['Monday on a British device', 'en-GB', 2, 'system', '2027-01-04'],
  ['Saturday on an Egyptian device', 'ar-EG', 7, 'system', '2027-01-02'],
  ['Monday in German on a US device', 'en-US', 1, 'de', '2027-01-04'],
])('starts on %s', async (_, languageTag, firstWeekday, language, expectedFirstDate) => {
  jest.useFakeTimers({ now: FRIDAY });
  setDeviceLocales([languageTag], firstWeekday);
  useSettingsStore.setState({ language });
  await initializeI18n();

  const { result } = renderHook(useCurrentWeek);

  expect(result.current[0]).toBe(expectedFirstDate);
});
