import * as v from 'valibot';
import { DataFormatError } from './DataFormatError';

/** The version of both the stored data and the backup file. */
export const SCHEMA_VERSION = 1;

export function assertSupportedVersion(schemaVersion) {
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `Unsupported schemaVersion ${schemaVersion}; expected <= ${SCHEMA_VERSION}`;
    throw new DataFormatError('newerVersion', message);
  }
}

export function parseJson(text, recordName) {
  try {
    return JSON.parse(text);
  } catch {
    throw new DataFormatError('invalidData', `Record ${recordName} is not valid JSON`);
  }
}

/** Errors name the path and never the value, which keeps health data out of the device log. */
export function validateRecord(schema, value, recordName) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const path = result.issues[0].path?.map(({ key }) => key) ?? [];
  const message = `Record ${recordName} is invalid at ${path.join('.') || 'its root'}`;
  throw new DataFormatError('invalidData', message, path);
}

export function parseRecord(schema, text, recordName) {
  return validateRecord(schema, parseJson(text, recordName), recordName);
}
