import { addDays } from './dates';
import { getStartingDose } from './doseChanges';
import { replaceDoseLog } from './doseLogs';
import { findLatestEntry, listEntries } from './months';
import { getTrackingStartDate } from './trackingStart';

/** The logs before the first dose change whose amount is the starting dose. */
export function listStartingDoseLogs(data) {
  const latestLog = findLatestEntry(data.months, 'doseLogs');
  if (!latestLog) return [];

  const [firstChange] = data.doseChanges;
  const range = {
    startDate: getTrackingStartDate(data),
    endDate: firstChange ? addDays(firstChange.date, -1) : latestLog.date,
  };
  const startingDoseMcg = getStartingDose(data);
  return listEntries(data.months, 'doseLogs', range).filter(
    ({ doseMcg }) => doseMcg === startingDoseMcg,
  );
}

/** Returns `months` with `doseMcg` as the amount of each of `listStartingDoseLogs`. */
export function correctStartingDoseLogs(data, doseMcg, now) {
  return listStartingDoseLogs(data).reduce(
    (months, doseLog) => replaceDoseLog(months, { ...doseLog, doseMcg }, now),
    data.months,
  );
}
