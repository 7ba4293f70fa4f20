import * as v from 'valibot';
import { runOrLogError } from '../utils/logError';
import { DataFormatError } from './DataFormatError';
import { idSchema } from './fieldSchemas';
import { DATA_KEY_PREFIX, getGenerationPrefix, JOURNAL_RECORD, MANIFEST_KEY } from './keys';
import {
  assertSupportedVersion,
  parseJson,
  parseRecord,
  SCHEMA_VERSION,
  validateRecord,
} from './parseRecord';

// Android accepts a larger value on write and then cannot read it.
const MAX_VALUE_BYTES = 1_900_000;

const manifestSchema = v.object({ schemaVersion: v.literal(SCHEMA_VERSION), generation: idSchema });
const journalSchema = v.array(v.tuple([v.string(), v.string()]));

function assertReadableSize([name, text]) {
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    const message = `Record ${name} has ${byteCount} bytes; expected <= ${MAX_VALUE_BYTES}`;
    throw new DataFormatError('recordTooLarge', message);
  }
}

/**
 * Named text records with atomic writes, on top of a key-value `storage` whose only atomic
 * operation is a single setItem. A record is a `[name, text]` pair. Calls must not overlap.
 */
export function createRecordStore({ storage, createId }) {
  let keyPrefix = null;
  // Records that are committed in the journal and may not be in their own keys yet.
  let journalRecords = [];
  // The keys of the last read, until that read succeeds.
  let unreadKeys = [];

  async function listDataKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(DATA_KEY_PREFIX));
  }

  async function readKeys(keys) {
    unreadKeys = keys;
    const textsByKey = new Map(await storage.multiGet(keys));
    unreadKeys = keys.filter((key) => !textsByKey.get(key));
    return textsByKey;
  }

  // Until the next launch, iOS omits a key whose file it failed to read. Opening without that key
  // would show its record as empty, and the next write would overwrite it.
  function assertNoMissingKey(dataKeys) {
    const missingKey = unreadKeys.find((key) => !dataKeys.includes(key));
    if (missingKey) throw new Error(`Key ${missingKey} is missing after a failed read`);
  }

  // After a failed setItem, iOS keeps the value in memory and stores it with the next write.
  async function writeKeyOrRollBack(key, text) {
    const previousText = await storage.getItem(key);
    try {
      await storage.setItem(key, text);
    } catch (error) {
      const rollback =
        previousText === null ? storage.multiRemove([key]) : storage.setItem(key, previousText);
      // It restores the value in memory even when its own write fails too.
      await Promise.allSettled([rollback]);
      throw error;
    }
  }

  function writeManifest(generation) {
    const manifest = { schemaVersion: SCHEMA_VERSION, generation };
    return writeKeyOrRollBack(MANIFEST_KEY, JSON.stringify(manifest));
  }

  function writeKeys(prefix, records) {
    return storage.multiSet(records.map(([name, text]) => [prefix + name, text]));
  }

  async function flushJournal() {
    if (journalRecords.length === 0) return;
    await writeKeys(keyPrefix, journalRecords);
    await storage.multiRemove([keyPrefix + JOURNAL_RECORD]);
    journalRecords = [];
  }

  /** Reads the manifest and the journal, writes nothing, and returns the record names. */
  async function openRecords() {
    const dataKeys = await listDataKeys();
    assertNoMissingKey(dataKeys);
    const manifestText = await storage.getItem(MANIFEST_KEY);
    if (manifestText === null && dataKeys.length === 0) return [];

    const manifest = parseJson(manifestText, 'manifest');
    assertSupportedVersion(manifest?.schemaVersion);
    keyPrefix = getGenerationPrefix(
      validateRecord(manifestSchema, manifest, 'manifest').generation,
    );

    const journalKey = keyPrefix + JOURNAL_RECORD;
    const journalText = dataKeys.includes(journalKey)
      ? (await readKeys([journalKey])).get(journalKey)
      : '[]';
    journalRecords = parseRecord(journalSchema, journalText, JOURNAL_RECORD);

    const storedNames = dataKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
    return [...new Set([...storedNames, ...journalRecords.map(([name]) => name)])];
  }

  /** Returns the text of each of `names`, or null for a missing record. */
  async function readRecords(names) {
    const journalTexts = new Map(journalRecords);
    const storedNames = names.filter((name) => !journalTexts.has(name));
    const storedTexts = await readKeys(storedNames.map((name) => keyPrefix + name));
    return names.map((name) => journalTexts.get(name) ?? storedTexts.get(keyPrefix + name) ?? null);
  }

  /** Writes all of `records` or none. */
  async function writeRecords(records) {
    records.forEach(assertReadableSize);
    await flushJournal();
    if (records.length === 1) {
      const [[name, text]] = records;
      await writeKeyOrRollBack(keyPrefix + name, text);
      return;
    }
    // multiSet is not atomic on iOS, so the journal write is the commit point.
    await writeKeyOrRollBack(keyPrefix + JOURNAL_RECORD, JSON.stringify(records));
    journalRecords = records;
    await runOrLogError('flushJournal', flushJournal);
  }

  /** Removes the keys of replaced generations and of interrupted restores. */
  async function removeStaleRecords() {
    const staleKeys = (await listDataKeys()).filter((key) => !key.startsWith(keyPrefix));
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  }

  /** Replaces every record. After an interruption, the next launch has the old set or the new. */
  async function replaceRecords(records) {
    records.forEach(assertReadableSize);
    // Data keys without a manifest mean corruption, so an empty store gets its manifest first.
    if ((await listDataKeys()).length === 0) await writeManifest(createId());

    const generation = createId();
    if (records.length > 0) await writeKeys(getGenerationPrefix(generation), records);
    await writeManifest(generation);
    keyPrefix = getGenerationPrefix(generation);
    journalRecords = [];
    unreadKeys = [];
    await runOrLogError('removeStaleRecords', removeStaleRecords);
  }

  /** Every key with its unparsed text; null where the read fails. */
  async function readRawData() {
    const rawData = {};
    for (const key of [MANIFEST_KEY, ...(await listDataKeys())]) {
      rawData[key] = (await runOrLogError(`getItem(${key})`, () => storage.getItem(key))) ?? null;
    }
    return rawData;
  }

  return {
    openRecords,
    readRecords,
    writeRecords,
    replaceRecords,
    removeStaleRecords,
    readRawData,
  };
}
