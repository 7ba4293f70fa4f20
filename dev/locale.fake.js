const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX', 'JP'];

/** The preferences of a phone that uses the defaults of `languageTag`. */
export function createFakeLocale(languageTag) {
  const regionCode = languageTag.split('-')[1] ?? null;
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  const preferences = {
    languageTags: [languageTag],
    regionCode,
    decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1,
  };
  return { getPreferences: () => preferences };
}
