const mockDevice = { calendars: [{}] };

/** `firstWeekday` is 1 for Sunday, as expo-localization reports it. */
export function setDeviceLocales(languageTags, firstWeekday = 1) {
  mockDevice.locales = languageTags.map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split('-');
    return { languageTag, languageCode, regionCode };
  });
  mockDevice.calendars = [{ firstWeekday, uses24hourClock: true }];
}

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => mockDevice.locales,
  useLocales: () => mockDevice.locales,
  getCalendars: () => mockDevice.calendars,
  useCalendars: () => mockDevice.calendars,
}));

beforeEach(() => setDeviceLocales(['en-US']));
