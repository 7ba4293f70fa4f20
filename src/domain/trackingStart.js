import { getEarliestDate } from './dateRanges';
import { getCalendarDate } from './dates';
import { findEarliestEntry } from './months';

/** The earliest of onboarding, the first dose and the first symptom. Needs every month loaded. */
export function getTrackingStartDate({ months, settings }) {
  return getEarliestDate(
    getCalendarDate(settings.disclaimerAcceptedAt),
    findEarliestEntry(months, 'doseLogs')?.date,
    findEarliestEntry(months, 'symptomLogs')?.date,
  );
}
