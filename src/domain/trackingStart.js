import { getEarliestDate } from './dateRanges';
import { getWallClock } from './dates';
import { findEarliestEntry } from './months';

/** The earliest of onboarding, the first dose and the first symptom. Needs every month loaded. */
export function getTrackingStartDate({ months, settings }) {
  const firstDoseLog = findEarliestEntry(months, 'doseLogs');
  return getEarliestDate(
    // Onboarding stores no UTC offset; the first dose's offset keeps its date fixed during travel.
    getWallClock(settings.disclaimerAcceptedAt, firstDoseLog?.utcOffsetMin).date,
    firstDoseLog?.date,
    findEarliestEntry(months, 'symptomLogs')?.date,
  );
}
