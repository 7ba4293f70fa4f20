import { getCalendars, getLocales, Weekday } from 'expo-localization';

/**
 * @typedef {object} LocalePreferences
 * @property {string[]} languageTags BCP 47 tags in order of preference.
 * @property {string | null} regionCode
 * @property {'.' | ','} decimalSeparator
 * @property {boolean} uses24HourClock
 * @property {number} firstWeekday 0 (Sunday) to 6 (Saturday).
 *
 * @typedef {object} Locale
 * @property {() => LocalePreferences} getPreferences Reads the phone's current settings.
 */

/** @type {Locale} */
export const locale = {
  getPreferences() {
    const locales = getLocales();
    const [{ regionCode, decimalSeparator }] = locales;
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: regionCode || null,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24hourClock,
      firstWeekday: firstWeekday - Weekday.SUNDAY,
    };
  },
};
