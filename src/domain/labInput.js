import { LAB_UNITS } from '../constants/labs';
import { parseDecimalInput } from './decimalInput';
import { ValidationError } from './ValidationError';

// An optional sign, the number, and an optional unit, which always contains a slash.
const LAB_VALUE_PARTS = /^([<>=]?)([\d.,'’\s]*)([a-zμ][a-zμ ]*\/[a-z ]+)?$/i;
const LOWER_LIMIT_SIGN = /^\s*(>=?|≥)/;
const UPPER_LIMIT_SIGN = /^\s*(<=?|≤)/;

// Reports vary the case and print µ as u. IU is UI in Spanish and IE in German.
function normalizeUnit(unit) {
  return unit
    .toLowerCase()
    .replace(/ /g, '')
    .replace(/[µμ]/, 'u')
    .replace(/(ui|ie)\//, 'iu/');
}

function findUnit(test, unitText) {
  return LAB_UNITS[test].find((unit) => normalizeUnit(unit) === normalizeUnit(unitText));
}

/**
 * Splits text pasted from a report, such as `< 0,01 mU/l`. Text that holds anything else, such as
 * a unit of another test, is returned whole in `numberText`, where `parseLabValueInput` rejects it.
 * @returns {{ numberText: string, comparator?: '<' | '>' | null, unit?: string }} `comparator` and
 *   `unit` are undefined when the text has none.
 */
export function splitLabValueInput(text, test) {
  const [, sign, digits, unitText] = LAB_VALUE_PARTS.exec(text.normalize('NFKC').trim()) ?? [];
  const unit = unitText && findUnit(test, unitText);
  const isRecognized = unitText ? Boolean(unit) : Boolean(sign);
  if (!isRecognized) return { numberText: text };
  const comparator = { '<': '<', '>': '>', '=': null }[sign];
  return { numberText: digits.trim(), comparator, unit };
}

export function parseLabValueInput(text, { decimalSeparator }) {
  if (/\/\s*[a-z]/i.test(text)) throw new ValidationError('labs.errors.unknownUnit');
  const value = parseDecimalInput(text, decimalSeparator);
  if (value === 0) throw new ValidationError('labs.errors.valueNotPositive');
  return value;
}

function parseLimitInput(text, signPattern, decimalSeparator) {
  if (text.trim() === '') return null;
  return parseDecimalInput(text.replace(signPattern, ''), decimalSeparator);
}

export function parseRefLowInput(text, { decimalSeparator }) {
  return parseLimitInput(text, LOWER_LIMIT_SIGN, decimalSeparator);
}

export function parseRefHighInput(text, { decimalSeparator, parsedValues }) {
  const refHigh = parseLimitInput(text, UPPER_LIMIT_SIGN, decimalSeparator);
  if (refHigh === null) return null;
  if (refHigh === 0) throw new ValidationError('labs.errors.valueNotPositive');
  if (refHigh <= (parsedValues.refLow ?? 0)) throw new ValidationError('errors.limitOrder');
  return refHigh;
}
