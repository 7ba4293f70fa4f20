import { TRANSLATIONS } from '.';

/** Adds `language`, the first of the phone's languages that the app has, to its preferences. */
export function resolveLocale({ languageTags, ...preferences }) {
  const languages = languageTags.map((languageTag) => languageTag.split('-')[0]);
  const language = languages.find((candidate) => candidate in TRANSLATIONS) ?? 'en';
  const languageTag = preferences.regionCode ? `${language}-${preferences.regionCode}` : language;
  return { ...preferences, language, languageTag };
}
