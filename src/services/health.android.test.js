import AsyncStorage from '@react-native-async-storage/async-storage';
import * as HealthConnect from 'react-native-health-connect';
import { health } from './health';

// The automock has exactly the library's exports, with its constants intact.
jest.mock('react-native-health-connect');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SDK_STATUS = { missing: 1, outdated: 2, available: 3 };
const ALL_PERMISSIONS = [
  { accessType: 'read', recordType: 'Weight' },
  { accessType: 'read', recordType: 'SleepSession' },
  { accessType: 'read', recordType: 'RestingHeartRate' },
];
const RECORDS = {
  Weight: [{ time: '2027-01-08T23:30:00Z', weight: { inKilograms: 68.4, inPounds: 150.8 } }],
  RestingHeartRate: [{ time: '2027-01-11T05:00:00Z', beatsPerMinute: 62 }],
  SleepSession: [
    { startTime: '2027-01-10T22:00:00Z', endTime: '2027-01-11T05:15:00.250Z', stages: [] },
    { startTime: '2027-01-10T21:45:00Z', endTime: '2027-01-11T05:15:00Z', stages: [] },
    { startTime: '2027-01-09T22:00:00Z', endTime: '2027-01-10T06:00:00Z', stages: [] },
  ],
};

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_STATUS.available);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS);
  HealthConnect.requestPermission.mockResolvedValue([]);
  HealthConnect.readRecords.mockImplementation(async (type) => ({ records: RECORDS[type] }));
  HealthConnect.aggregateRecord.mockResolvedValue({ SLEEP_DURATION_TOTAL: 25_920 });
});

describe.each(['missing', 'outdated'])('with a provider that is %s', (status) => {
  beforeEach(() => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_STATUS[status]);
    HealthConnect.initialize.mockRejectedValue(new Error('Service not available'));
  });

  test('getPermission is unavailable', async () => {
    expect(await health.getPermission()).toBe('unavailable');
  });

  test('readLatestSamples is empty', async () => {
    expect(await health.readLatestSamples()).toEqual([]);
  });
});

describe('without a grant', () => {
  beforeEach(() => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([]);
  });

  test('getPermission is undetermined before the prompt', async () => {
    expect(await health.getPermission()).toBe('undetermined');
  });

  test('getPermission is denied after the prompt', async () => {
    await health.requestPermission();
    expect(await health.getPermission()).toBe('denied');
  });

  test('readLatestSamples is empty', async () => {
    expect(await health.readLatestSamples()).toEqual([]);
  });
});

describe('with only weight granted', () => {
  beforeEach(() => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([ALL_PERMISSIONS[0]]);
  });

  test('getPermission is granted', async () => {
    expect(await health.getPermission()).toBe('granted');
  });

  test('readLatestSamples reads only the newest weight of the last 30 days', async () => {
    await health.readLatestSamples();
    const timeRangeFilter = {
      operator: 'between',
      startTime: '2026-12-12T05:30:00.000Z',
      endTime: '2027-01-11T05:30:00.000Z',
    };
    expect(HealthConnect.readRecords.mock.calls).toEqual([
      ['Weight', { timeRangeFilter, ascendingOrder: false, pageSize: 1 }],
    ]);
  });
});

describe('readLatestSamples', () => {
  test('returns each type in its unit with its local date', async () => {
    expect(await health.readLatestSamples()).toEqual([
      { type: 'weight', value: 68.4, unit: 'kg', date: '2027-01-09' },
      { type: 'sleep', value: 432, unit: 'min', date: '2027-01-11' },
      { type: 'restingHR', value: 62, unit: 'bpm', date: '2027-01-11' },
    ]);
  });

  test('aggregates over the overlapping sessions of the latest night', async () => {
    await health.readLatestSamples();
    expect(HealthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'SleepSession',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-10T21:45:00.000Z',
        endTime: '2027-01-11T05:15:00.250Z',
      },
    });
  });

  test('omits sleep when the aggregate is 0', async () => {
    HealthConnect.aggregateRecord.mockResolvedValue({ SLEEP_DURATION_TOTAL: 0 });
    const samples = await health.readLatestSamples();
    expect(samples.map(({ type }) => type)).toEqual(['weight', 'restingHR']);
  });

  test('is empty for empty responses', async () => {
    HealthConnect.readRecords.mockResolvedValue({ records: [] });
    expect(await health.readLatestSamples()).toEqual([]);
  });

  test('rejects when a read fails', async () => {
    HealthConnect.readRecords.mockRejectedValue(new Error('Rate limited'));
    await expect(health.readLatestSamples()).rejects.toThrow('Rate limited');
  });
});

test('requestPermission asks only to read the three types', async () => {
  await health.requestPermission();
  expect(HealthConnect.requestPermission).toHaveBeenCalledWith(ALL_PERMISSIONS);
});

test('openSettings opens Health Connect', async () => {
  await health.openSettings();
  expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});
