/** The four leaves of assets/logo.svg, in a 100 × 100 view box. */
export const LOGO_PATHS = [
  { pathData: 'M47.5 53C47.5 30 33 15 8 15c0 24 14 38 39.5 38Z', opacity: 1 },
  { pathData: 'M52.5 53C52.5 30 67 15 92 15c0 24-14 38-39.5 38Z', opacity: 1 },
  { pathData: 'M47.5 58C30 58 20 68 20 85c17.5 0 27.5-10 27.5-27Z', opacity: 0.6 },
  { pathData: 'M52.5 58C70 58 80 68 80 85c-17.5 0-27.5-10-27.5-27Z', opacity: 0.6 },
];
