import { Linking } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { health } from './health';

// Only the native objects are mocked, so the library's own exports and enums are exercised.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const nativeModule = NitroModules.createHybridObject();
const WEIGHT_ID = 'HKQuantityTypeIdentifierBodyMass';
const HEART_RATE_ID = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP_ID = 'HKCategoryTypeIdentifierSleepAnalysis';
const REQUEST_STATUS = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
const SLEEP_VALUES = { inBed: 0, asleep: 1, awake: 2, core: 3, deep: 4, rem: 5 };

function buildQuantitySample(quantityType, quantity, unit, localTime) {
  const date = new Date(localTime);
  return { quantityType, quantity, unit, startDate: date, endDate: date };
}

function buildSleepSample(stage, startTime, endTime) {
  const startDate = new Date(startTime);
  const endDate = new Date(endTime);
  return { categoryType: SLEEP_ID, value: SLEEP_VALUES[stage], startDate, endDate };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.isHealthDataAvailable.mockReturnValue(true);
  nativeModule.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.unnecessary);
  nativeModule.queryQuantitySamples.mockResolvedValue([]);
  nativeModule.queryCategorySamples.mockResolvedValue([]);
});

test.each([
  ['unknown', 'undetermined'],
  ['shouldRequest', 'undetermined'],
  ['unnecessary', 'granted'],
])('getPermission maps the request status %s to %s', async (status, expected) => {
  nativeModule.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS[status]);
  expect(await health.getPermission()).toBe(expected);
});

test('getPermission is unavailable on a device without HealthKit', async () => {
  nativeModule.isHealthDataAvailable.mockReturnValue(false);
  expect(await health.getPermission()).toBe('unavailable');
});

test('requestPermission asks only to read the three types', async () => {
  await health.requestPermission();
  expect(nativeModule.requestAuthorization).toHaveBeenCalledWith({
    toRead: [WEIGHT_ID, HEART_RATE_ID, SLEEP_ID],
  });
});

test('openSettings opens the Health app', async () => {
  await health.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});

describe('readLatestSamples', () => {
  test('runs no query before authorization was requested', async () => {
    nativeModule.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.shouldRequest);
    await health.readLatestSamples();
    expect(nativeModule.queryQuantitySamples).not.toHaveBeenCalled();
    expect(nativeModule.queryCategorySamples).not.toHaveBeenCalled();
  });

  test('is empty for the empty responses that follow a denial', async () => {
    expect(await health.readLatestSamples()).toEqual([]);
  });

  test('queries the newest weight of the last 30 days in kg', async () => {
    await health.readLatestSamples();
    const date = { startDate: new Date('2026-12-12T06:30'), endDate: new Date('2027-01-11T06:30') };
    expect(nativeModule.queryQuantitySamples).toHaveBeenCalledWith(WEIGHT_ID, {
      filter: { date },
      ascending: false,
      limit: 1,
      unit: 'kg',
    });
  });

  test('returns each quantity with its local date', async () => {
    const samples = [
      buildQuantitySample(WEIGHT_ID, 68.4, 'kg', '2027-01-09T00:30'),
      buildQuantitySample(HEART_RATE_ID, 62, 'count/min', '2027-01-11T06:00'),
    ];
    nativeModule.queryQuantitySamples.mockImplementation(async (identifier, { unit }) =>
      samples.filter((sample) => sample.quantityType === identifier && sample.unit === unit),
    );
    expect(await health.readLatestSamples()).toEqual([
      { type: 'weight', value: 68.4, unit: 'kg', date: '2027-01-09' },
      { type: 'restingHR', value: 62, unit: 'bpm', date: '2027-01-11' },
    ]);
  });

  test('returns the union of the asleep samples on the wake date', async () => {
    nativeModule.queryCategorySamples.mockResolvedValue([
      buildSleepSample('rem', '2027-01-11T04:00', '2027-01-11T06:00'),
      buildSleepSample('awake', '2027-01-11T03:30', '2027-01-11T04:00'),
      buildSleepSample('deep', '2027-01-11T02:00', '2027-01-11T03:30'),
      buildSleepSample('core', '2027-01-10T23:00', '2027-01-11T02:00'),
      buildSleepSample('asleep', '2027-01-10T22:45', '2027-01-11T01:00'),
      buildSleepSample('inBed', '2027-01-10T22:00', '2027-01-11T06:20'),
    ]);
    expect(await health.readLatestSamples()).toEqual([
      { type: 'sleep', value: 405, unit: 'min', date: '2027-01-11' },
    ]);
  });

  test('rejects when a query fails', async () => {
    nativeModule.queryCategorySamples.mockRejectedValue(
      new Error('Protected data is inaccessible'),
    );
    await expect(health.readLatestSamples()).rejects.toThrow('Protected data is inaccessible');
  });
});
