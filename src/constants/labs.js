export const LAB_TESTS = ['TSH', 'FT4', 'FT3', 'TPO'];

/** The first unit of each test is its default. The three TSH units are numerically equal. */
export const LAB_UNITS = {
  TSH: ['mIU/L', 'µIU/mL', 'mU/L'],
  FT4: ['pmol/L', 'ng/dL', 'ng/L'],
  FT3: ['pmol/L', 'pg/mL', 'pg/dL', 'ng/L'],
  TPO: ['IU/mL', 'kIU/L', 'U/mL'],
};
