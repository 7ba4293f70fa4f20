import { sortByFields } from '../utils/sortByFields';
import { assertNotFuture } from './assertNotFuture';
import { resolveEditedTime } from './doseDate';
import { findLatestEntry, getMonth, recordEdit, updateMonth } from './months';

function listOtherDoseLogs(months, doseDate) {
  return getMonth(months, doseDate).doseLogs.filter(({ date }) => date !== doseDate);
}

function upsertDoseLog(months, doseLog) {
  const doseLogs = sortByFields([...listOtherDoseLogs(months, doseLog.date), doseLog], 'date');
  return updateMonth(months, doseLog.date, { doseLogs });
}

function recordDoseEdit(months, doseDate, editedAt) {
  return recordEdit(months, { date: doseDate, editKey: doseDate, editedAt });
}

export function getDoseLog(months, doseDate) {
  return getMonth(months, doseDate).doseLogs.find(({ date }) => date === doseDate) ?? null;
}

/** After westward travel the latest log can be dated after `doseDate`, which takes precedence. */
export function getCurrentOrLatestDoseLog(months, doseDate) {
  return getDoseLog(months, doseDate) ?? findLatestEntry(months, 'doseLogs');
}

export function getDoseEditedAt(months, doseDate) {
  return getMonth(months, doseDate).lastEditedAt[doseDate] ?? null;
}

/** Adds a mark. It never toggles: a date that is already marked keeps its earliest `takenAt`. */
export function addDoseLog(months, doseLog) {
  const existingLog = getDoseLog(months, doseLog.date);
  if (!existingLog) return upsertDoseLog(months, doseLog);
  if (existingLog.takenAt <= doseLog.takenAt) return months;
  return upsertDoseLog(months, { ...doseLog, doseMcg: existingLog.doseMcg });
}

export function replaceDoseLog(months, doseLog, now) {
  return recordDoseEdit(upsertDoseLog(months, doseLog), doseLog.date, now);
}

export function removeDoseLog(months, doseDate, now) {
  const doseLogs = listOtherDoseLogs(months, doseDate);
  return recordDoseEdit(updateMonth(months, doseDate, { doseLogs }), doseDate, now);
}

/** Sets the time of the log on `date`, and its amount if `doseMcg` is given. */
export function editDoseLog({ months, settings }, { date, time, doseMcg }, now) {
  const doseLog = getDoseLog(months, date);
  const entry = { date, at: doseLog.takenAt, utcOffsetMin: doseLog.utcOffsetMin };
  const { at: takenAt, utcOffsetMin } = resolveEditedTime(entry, time, settings.mode);
  assertNotFuture(takenAt, now);
  const changes = { takenAt, utcOffsetMin, doseMcg: doseMcg ?? doseLog.doseMcg };
  return replaceDoseLog(months, { ...doseLog, ...changes }, now);
}

/** Counts the log of `fromDate` for `toDate`, keeping its `takenAt`. */
export function moveDoseLog(months, { fromDate, toDate }, now) {
  const movedLog = { ...getDoseLog(months, fromDate), date: toDate };
  return replaceDoseLog(removeDoseLog(months, fromDate, now), movedLog, now);
}
