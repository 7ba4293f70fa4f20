import { ValidationError } from './ValidationError';

/**
 * Runs each of `parsers` on its field, in order. A parser takes the typed text and
 * `{ decimalSeparator, inputValues, parsedValues }`, and returns the value or throws a
 * ValidationError. `parsedValues` holds the earlier fields that were valid.
 */
export function parseFields(inputValues, parsers, decimalSeparator) {
  const parsedValues = {};
  const errors = {};
  for (const [fieldName, parseField] of Object.entries(parsers)) {
    try {
      const options = { decimalSeparator, inputValues, parsedValues };
      parsedValues[fieldName] = parseField(inputValues[fieldName], options);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      errors[fieldName] = error;
    }
  }
  return { parsedValues, errors };
}
