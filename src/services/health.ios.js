import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { createHealthSample, findLatestSleep, getQueryStartInstant } from '../domain/healthSamples';
import { getCurrentInstant } from '../utils/clock';

const QUANTITIES = [
  { type: 'weight', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  { type: 'restingHR', identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
];
const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';
const AUTHORIZATION_REQUEST = {
  toRead: [...QUANTITIES.map(({ identifier }) => identifier), SLEEP_IDENTIFIER],
};
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const NO_LIMIT = 0;

function createDateFilter(type) {
  const now = getCurrentInstant();
  return { date: { startDate: new Date(getQueryStartInstant(type, now)), endDate: new Date(now) } };
}

async function readLatestQuantity({ type, identifier, unit }) {
  const options = { filter: createDateFilter(type), ascending: false, limit: 1, unit };
  const [sample] = await queryQuantitySamples(identifier, options);
  return sample ? createHealthSample(type, sample.quantity, sample.endDate.toISOString()) : null;
}

async function readLatestSleep() {
  const options = { filter: createDateFilter('sleep'), limit: NO_LIMIT };
  const samples = await queryCategorySamples(SLEEP_IDENTIFIER, options);
  const intervals = samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({
      startAt: startDate.toISOString(),
      endAt: endDate.toISOString(),
    }));
  const sleep = findLatestSleep(intervals);
  return sleep && createHealthSample('sleep', sleep.durationMin, sleep.endAt);
}

async function getPermission() {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

async function readLatestSamples() {
  // A query for a type that was never requested crashes the app.
  if ((await getPermission()) !== 'granted') return [];
  const samples = await Promise.all([...QUANTITIES.map(readLatestQuantity), readLatestSleep()]);
  return samples.filter(Boolean);
}

/** @type {import('../domain/healthSamples').Health} */
export const health = {
  providerId: 'appleHealth',
  getPermission,
  async requestPermission() {
    await requestAuthorization(AUTHORIZATION_REQUEST);
  },
  readLatestSamples,
  openSettings: () => Linking.openURL('x-apple-health://'),
};
