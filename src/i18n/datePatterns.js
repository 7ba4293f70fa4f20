// dayjs patterns. A style with a `…WithYear` variant switches to it outside the current year.

const COMMON_PATTERNS = {
  month: 'MMMM',
  monthWithYear: 'MMMM YYYY',
  shortMonth: 'MMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
};

const DAY_FIRST_PATTERNS = {
  en: {
    short: 'D MMM',
    shortWithYear: 'D MMM YYYY',
    long: 'D MMMM',
    longWithYear: 'D MMMM YYYY',
    full: 'dddd D MMMM',
    fullWithYear: 'dddd D MMMM YYYY',
  },
  de: {
    short: 'D. MMM',
    shortWithYear: 'D. MMM YYYY',
    long: 'D. MMMM',
    longWithYear: 'D. MMMM YYYY',
    full: 'dddd, D. MMMM',
    fullWithYear: 'dddd, D. MMMM YYYY',
  },
  es: {
    monthWithYear: 'MMMM [de] YYYY',
    short: 'D MMM',
    shortWithYear: 'D MMM YYYY',
    long: 'D [de] MMMM',
    longWithYear: 'D [de] MMMM [de] YYYY',
    full: 'dddd, D [de] MMMM',
    fullWithYear: 'dddd, D [de] MMMM [de] YYYY',
  },
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR'];
const MONTH_FIRST_PATTERNS = {
  short: 'MMM D',
  shortWithYear: 'MMM D, YYYY',
  long: 'MMMM D',
  longWithYear: 'MMMM D, YYYY',
  full: 'dddd, MMMM D',
  fullWithYear: 'dddd, MMMM D, YYYY',
};

export function getDatePatterns({ language, regionCode }) {
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(regionCode);
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS[language];
  return { ...COMMON_PATTERNS, ...patterns };
}
