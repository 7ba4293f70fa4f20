import { sortByFields } from '../utils/sortByFields';
import { getMonth, recordEdit, updateMonth } from './months';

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
