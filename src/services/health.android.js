import AsyncStorage from '@react-native-async-storage/async-storage';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthSample, findLatestSleep, getQueryStartInstant } from '../domain/healthSamples';
import { getCurrentInstant } from '../utils/clock';

// Health Connect reports only grants, so this flag distinguishes a denial from no prompt.
const PERMISSION_REQUESTED_KEY = 'levowing:healthPermissionRequested';
const SECONDS_PER_MINUTE = 60;

async function readRecentRecords(type, recordType, options) {
  const now = getCurrentInstant();
  const { records } = await HealthConnect.readRecords(recordType, {
    timeRangeFilter: {
      operator: 'between',
      startTime: getQueryStartInstant(type, now),
      endTime: now,
    },
    ascendingOrder: false,
    ...options,
  });
  return records;
}

async function readLatestWeight() {
  const [record] = await readRecentRecords('weight', 'Weight', { pageSize: 1 });
  return record ? createHealthSample('weight', record.weight.inKilograms, record.time) : null;
}

async function readLatestRestingHeartRate() {
  const [record] = await readRecentRecords('restingHR', 'RestingHeartRate', { pageSize: 1 });
  return record ? createHealthSample('restingHR', record.beatsPerMinute, record.time) : null;
}

async function readLatestSleep() {
  const sessions = await readRecentRecords('sleep', 'SleepSession');
  // Java omits zero milliseconds; instants need one format to compare as strings.
  const intervals = sessions.map(({ startTime, endTime }) => ({
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(endTime).toISOString(),
  }));
  const sleep = findLatestSleep(intervals);
  if (!sleep) return null;

  // Unlike the sessions, the aggregate excludes awake stages and follows the user's app priority.
  const { SLEEP_DURATION_TOTAL: durationSeconds } = await HealthConnect.aggregateRecord({
    recordType: 'SleepSession',
    timeRangeFilter: { operator: 'between', startTime: sleep.startAt, endTime: sleep.endAt },
  });
  if (durationSeconds === 0) return null;
  return createHealthSample('sleep', durationSeconds / SECONDS_PER_MINUTE, sleep.endAt);
}

const READERS_BY_RECORD_TYPE = {
  Weight: readLatestWeight,
  SleepSession: readLatestSleep,
  RestingHeartRate: readLatestRestingHeartRate,
};
const RECORD_TYPES = Object.keys(READERS_BY_RECORD_TYPE);

/** Resolves to false when the provider app is missing or needs an update. */
async function initializeClient() {
  const sdkStatus = await HealthConnect.getSdkStatus();
  if (sdkStatus !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return false;
  return HealthConnect.initialize();
}

// The user grants each type separately, and reading any other type rejects.
async function listGrantedRecordTypes() {
  const permissions = await HealthConnect.getGrantedPermissions();
  return RECORD_TYPES.filter((recordType) =>
    permissions.some((permission) => permission.recordType === recordType),
  );
}

async function getPermission() {
  if (!(await initializeClient())) return 'unavailable';
  if ((await listGrantedRecordTypes()).length > 0) return 'granted';
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

async function requestPermission() {
  if (!(await initializeClient())) return;
  await HealthConnect.requestPermission(
    RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
  );
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

async function readLatestSamples() {
  if (!(await initializeClient())) return [];
  const recordTypes = await listGrantedRecordTypes();
  const samples = await Promise.all(
    recordTypes.map((recordType) => READERS_BY_RECORD_TYPE[recordType]()),
  );
  return samples.filter(Boolean);
}

/** @type {import('../domain/healthSamples').Health} */
export const health = {
  providerId: 'healthConnect',
  getPermission,
  requestPermission,
  readLatestSamples,
  openSettings: async () => HealthConnect.openHealthConnectSettings(),
};
