import { getDoseChangeForDate, getStartingDose } from './doseChanges';
import { replaceDoseLog } from './doseLogs';

/** The logs before the first dose change whose amount is the starting dose. */
export function listStartingDoseLogs(data) {
  const startingDoseMcg = getStartingDose(data);
  return Object.values(data.months)
    .flatMap((month) => month.doseLogs)
    .filter(({ doseMcg }) => doseMcg === startingDoseMcg)
    .filter(({ date }) => !getDoseChangeForDate(data.doseChanges, date));
}

/** Returns `months` with `doseMcg` as the amount of each of `listStartingDoseLogs`. */
export function correctStartingDoseLogs(data, doseMcg, now) {
  return listStartingDoseLogs(data).reduce(
    (months, doseLog) => replaceDoseLog(months, { ...doseLog, doseMcg }, now),
    data.months,
  );
}
