import { createRecordStore } from './createRecordStore';
import { MONTH_RECORD_PREFIX, PROFILE_RECORD } from './keys';
import { createMonthSchema } from './monthSchema';
import { parseRecord, validateRecord } from './parseRecord';
import { profileSchema } from './profileSchema';

const PROFILE_FIELDS = Object.keys(profileSchema.entries);

// Both serializers validate, so the app never writes a record that a read would reject.
function serializeProfile(data) {
  return [PROFILE_RECORD, JSON.stringify(validateRecord(profileSchema, data, PROFILE_RECORD))];
}

function serializeMonth([monthKey, month]) {
  const name = MONTH_RECORD_PREFIX + monthKey;
  return [name, JSON.stringify(validateRecord(createMonthSchema(monthKey), month, name))];
}

/**
 * Maps the app's data, `{ settings, labResults, doseChanges, months }`, to one profile record and
 * one record a month.
 */
export function createRepository(services) {
  const recordStore = createRecordStore(services);

  /** Returns `{ profile, monthKeys }` with `monthKeys` oldest first, or null before onboarding. */
  async function readProfile() {
    const names = await recordStore.openRecords();
    if (names.length === 0) return null;

    const [profileText] = await recordStore.readRecords([PROFILE_RECORD]);
    const monthKeys = names
      .filter((name) => name.startsWith(MONTH_RECORD_PREFIX))
      .map((name) => name.slice(MONTH_RECORD_PREFIX.length))
      .sort();
    return { profile: parseRecord(profileSchema, profileText, PROFILE_RECORD), monthKeys };
  }

  async function readMonths(monthKeys) {
    if (monthKeys.length === 0) return {};
    const names = monthKeys.map((monthKey) => MONTH_RECORD_PREFIX + monthKey);
    const texts = await recordStore.readRecords(names);
    return Object.fromEntries(
      monthKeys.map((monthKey, index) => [
        monthKey,
        parseRecord(createMonthSchema(monthKey), texts[index], names[index]),
      ]),
    );
  }

  /** Atomically writes the records that differ by identity. Resolves to whether any did. */
  async function saveChanges(previousData, nextData) {
    const records = Object.entries(nextData.months)
      .filter(([monthKey, month]) => month !== previousData.months[monthKey])
      .map(serializeMonth);
    if (PROFILE_FIELDS.some((field) => nextData[field] !== previousData[field])) {
      records.push(serializeProfile(nextData));
    }
    if (records.length === 0) return false;
    await recordStore.writeRecords(records);
    return true;
  }

  async function replaceData(data) {
    const monthRecords = Object.entries(data.months).map(serializeMonth);
    await recordStore.replaceRecords([serializeProfile(data), ...monthRecords]);
  }

  function deleteData() {
    return recordStore.replaceRecords([]);
  }

  const { removeStaleRecords, readRawData } = recordStore;
  return {
    readProfile,
    readMonths,
    saveChanges,
    replaceData,
    deleteData,
    removeStaleRecords,
    readRawData,
  };
}
