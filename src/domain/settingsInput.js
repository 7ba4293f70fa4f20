// Field parsers for parseFields.js.
import { MAX_DOSE_MCG, MAX_GAP_MIN, MAX_TSH_BAND_LIMIT, MIN_DOSE_MCG } from '../constants/limits';
import { parseDecimalInput } from './decimalInput';
import { ValidationError } from './ValidationError';

const DOSE_UNIT_SUFFIX = /(µg|μg|ug|mcg)\s*$/i;
const GAP_UNIT_SUFFIX = /min\.?\s*$/i;

export function parseDoseInput(text, { decimalSeparator }) {
  const doseMcg = parseDecimalInput(text.replace(DOSE_UNIT_SUFFIX, ''), decimalSeparator);
  if (doseMcg < MIN_DOSE_MCG || doseMcg > MAX_DOSE_MCG) {
    const params = { min: MIN_DOSE_MCG, max: MAX_DOSE_MCG };
    throw new ValidationError('errors.doseRange', { params });
  }
  return doseMcg;
}

export function parseGapInput(text, { decimalSeparator }) {
  const gapMin = parseDecimalInput(text.replace(GAP_UNIT_SUFFIX, ''), decimalSeparator);
  if (!Number.isInteger(gapMin) || gapMin > MAX_GAP_MIN) {
    throw new ValidationError('errors.gapRange', { params: { max: MAX_GAP_MIN } });
  }
  return gapMin;
}

export function parseTshLimitInput(text, { decimalSeparator }) {
  const limit = parseDecimalInput(text, decimalSeparator);
  if (limit <= 0 || limit > MAX_TSH_BAND_LIMIT) {
    throw new ValidationError('errors.tshLimitRange', { params: { max: MAX_TSH_BAND_LIMIT } });
  }
  return limit;
}

export function parseTshHighInput(text, { decimalSeparator, parsedValues }) {
  const tshHigh = parseTshLimitInput(text, { decimalSeparator });
  if (tshHigh <= parsedValues.tshLow) throw new ValidationError('errors.limitOrder');
  return tshHigh;
}
