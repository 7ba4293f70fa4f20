import { getCalendars, getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' },
    { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
});

test('getPreferences returns all languages and the formats of the first locale', () => {
  expect(locale.getPreferences()).toEqual({
    languageTags: ['de-DE', 'en-US'],
    regionCode: 'DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([
  [1, 0],
  [7, 6],
])('getPreferences maps system weekday %i to %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday }]);

  expect(locale.getPreferences().firstWeekday).toBe(expected);
});

test('getPreferences replaces an unsupported decimal separator with a point', () => {
  getLocales.mockReturnValue([
    { languageTag: 'ar-EG', regionCode: 'EG', decimalSeparator: '\u066B' },
  ]);

  expect(locale.getPreferences().decimalSeparator).toBe('.');
});

test('getPreferences returns a null regionCode for a locale without a region', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', regionCode: '', decimalSeparator: '.' }]);

  expect(locale.getPreferences().regionCode).toBeNull();
});

test('getPreferences reflects a setting changed since the previous call', () => {
  locale.getPreferences();
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 2 }]);

  expect(locale.getPreferences().uses24HourClock).toBe(false);
});
