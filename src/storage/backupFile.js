import * as v from 'valibot';
import { isMonthKey } from '../domain/dates';
import { DataFormatError } from './DataFormatError';
import { instantSchema } from './fieldSchemas';
import { createMonthSchema } from './monthSchema';
import { assertSupportedVersion, SCHEMA_VERSION, validateRecord } from './parseRecord';
import { profileSchema } from './profileSchema';

export const MAX_BACKUP_SIZE_MB = 50;

// Decimal megabytes, as the file browsers of both platforms show them.
const MAX_BACKUP_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;
const APP_MARKER = 'Levowing';

const monthKeySchema = v.pipe(v.string(), v.check(isMonthKey));

// Each month's schema depends on its key, which v.record cannot express.
function createMonthsSchema(months) {
  const entries = Object.keys(months).map((monthKey) => [monthKey, createMonthSchema(monthKey)]);
  return v.object(Object.fromEntries(entries));
}

const backupSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: instantSchema,
  ...profileSchema.entries,
  months: v.pipe(v.record(monthKeySchema, v.unknown()), v.lazy(createMonthsSchema)),
});

function selectData({ settings, labResults, doseChanges, months }) {
  return { settings, labResults, doseChanges, months };
}

/** `data` must have every month loaded. */
export function serializeBackup(data, exportedAt) {
  const header = { app: APP_MARKER, schemaVersion: SCHEMA_VERSION, exportedAt };
  return JSON.stringify({ ...header, ...selectData(data) });
}

async function readFileText({ sizeBytes, readText }) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    const message = `Backup has ${sizeBytes} bytes; expected <= ${MAX_BACKUP_BYTES}`;
    throw new DataFormatError('fileTooLarge', message);
  }
  try {
    return await readText();
  } catch (error) {
    throw new DataFormatError('readFailed', `Backup is not readable as text: ${error.message}`);
  }
}

function parseFileText(text) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new DataFormatError('emptyFile', 'Backup is empty');
  try {
    return JSON.parse(json);
  } catch {
    const mayBeBackup = json.startsWith('{') || json.includes(`"${APP_MARKER}"`);
    throw new DataFormatError(mayBeBackup ? 'invalidJson' : 'otherApp', 'Backup is not valid JSON');
  }
}

/**
 * Reads and validates the whole of a picked file, or rejects with a DataFormatError.
 * @returns {Promise<{ exportedAt: string, data: object }>}
 */
export async function readBackup(file) {
  const content = parseFileText(await readFileText(file));
  if (content?.app !== APP_MARKER) {
    throw new DataFormatError('otherApp', `Backup has another app marker; expected ${APP_MARKER}`);
  }
  assertSupportedVersion(content.schemaVersion);
  const backup = validateRecord(backupSchema, content, 'backup');
  return { exportedAt: backup.exportedAt, data: selectData(backup) };
}
