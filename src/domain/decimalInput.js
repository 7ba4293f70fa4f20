import { ValidationError } from './ValidationError';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^(0*[1-9]\d*)([.,])(\d{3})$/;

// Thousands separators that cannot be decimal separators: `1 300`, `1'300`, `1,300.5`, `1.300,5`.
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}([ '’]\d{3})+([.,]\d+)?$/, groupSeparator: /[ '’]/g },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+\.\d+$/, groupSeparator: /,/g },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d+$/, groupSeparator: /\./g },
];

// Within these bounds a double keeps every digit, and String() uses no exponent.
const EXCESS_DIGITS = /[1-9]\d{9}|[.,]\d{6}0*[1-9]/;

function removeGrouping(text) {
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(text));
  return format ? text.replace(format.groupSeparator, '') : text;
}

function assertUnambiguous(text, decimalSeparator) {
  const match = AMBIGUOUS_NUMBER.exec(text);
  if (!match) return;
  const [, integerDigits, separator, trailingDigits] = match;
  if (separator === decimalSeparator) return;

  const decimalValue = Number(`${integerDigits}.${trailingDigits}`);
  const params = {
    decimalReading: String(decimalValue).replace('.', decimalSeparator),
    integerReading: String(Number(integerDigits + trailingDigits)),
  };
  throw new ValidationError('errors.ambiguousNumber', { params });
}

/**
 * Parses a non-negative number typed with a comma or a point.
 * @param {'.' | ','} decimalSeparator The locale's separator, used only to detect ambiguity.
 * @throws {ValidationError}
 */
export function parseDecimalInput(input, decimalSeparator) {
  const text = removeGrouping(input.normalize('NFKC').trim());
  if (text === '') throw new ValidationError('errors.numberRequired');
  if (!PLAIN_NUMBER.test(text)) throw new ValidationError('errors.invalidNumber');
  if (EXCESS_DIGITS.test(text)) throw new ValidationError('errors.tooManyDigits');
  assertUnambiguous(text, decimalSeparator);
  return Number(text.replace(',', '.'));
}
