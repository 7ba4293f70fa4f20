export const MIN_DOSE_MCG = 1;
export const MAX_DOSE_MCG = 500;
export const MAX_GAP_MIN = 720;
export const MAX_TSH_BAND_LIMIT = 20;
export const MAX_NOTE_LENGTH = 1000;
